import type { Schedule } from '@siteroll/core/contracts/schedules';
import {
  serviceEntryRoutes,
  type ServiceFields,
} from '@siteroll/core/contracts/serviceEntries';
import { getLaterDate } from '@siteroll/core/dates/calendarDate';
import { advanceNextDue } from '@siteroll/core/maintenance/recurrence';
import { createId } from '../../services/createId';
import { useAccount } from '../app/useAccount';
import { useRecordActions } from '../data/useRecordActions';
import { useSite } from '../sites/useSite';
import { scheduleCollection, serviceCollection } from './useMaintenance';

function buildScheduleEffect(schedule: Schedule, service: ServiceFields) {
  const { servicedAt } = service;
  return scheduleCollection.update(schedule, {
    nextDue: advanceNextDue(schedule, [service]),
    lastServicedAt: getLaterDate(
      servicedAt,
      schedule.lastServicedAt ?? servicedAt,
    ),
  });
}

export function useServiceActions() {
  const { user } = useAccount();
  const site = useSite();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: serviceCollection,
    routes: serviceEntryRoutes,
    idParameter: 'serviceId',
    getName: entry => entry.title,
  });

  function logService(fields: ServiceFields, schedule?: Schedule) {
    const body = { ...fields, scheduleId: schedule?.id ?? null };
    const entry = {
      ...body,
      id: createId(),
      siteId: site.id,
      servicedBy: user.id,
      servicedByName: user.displayName,
      createdAt: new Date().toISOString(),
    };
    return createRecord(
      entry,
      body,
      schedule ? [buildScheduleEffect(schedule, fields)] : [],
    );
  }

  return {
    logService,
    updateService: updateRecord,
    deleteService: deleteRecord,
  };
}
