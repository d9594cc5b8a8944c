import {
  scheduleRoutes,
  type Schedule,
  type ScheduleFormValues,
} from '@siteroll/core/contracts/schedules';
import { buildIntervalFields } from '@siteroll/core/maintenance/interval';
import { restartRecurrence } from '@siteroll/core/maintenance/recurrence';
import { createId } from '../../services/createId';
import { useRecordActions } from '../data/useRecordActions';
import { useSite } from '../sites/useSite';
import { scheduleCollection } from './useMaintenance';

function buildScheduleFields({ interval, ...fields }: ScheduleFormValues) {
  return { ...fields, ...buildIntervalFields(interval) };
}

export function useScheduleActions() {
  const site = useSite();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: scheduleCollection,
    routes: scheduleRoutes,
    idParameter: 'scheduleId',
    getName: schedule => schedule.title,
  });

  function createSchedule(values: ScheduleFormValues) {
    const fields = buildScheduleFields(values);
    return createRecord(
      {
        ...fields,
        id: createId(),
        siteId: site.id,
        anchorDate: fields.nextDue,
        lastServicedAt: null,
      },
      fields,
    );
  }

  function updateSchedule(schedule: Schedule, values: ScheduleFormValues) {
    const fields = buildScheduleFields(values);
    const newRecurrence = restartRecurrence(schedule, fields);
    return updateRecord(
      schedule,
      fields,
      newRecurrence ? [scheduleCollection.update(schedule, newRecurrence)] : [],
    );
  }

  return { createSchedule, updateSchedule, deleteSchedule: deleteRecord };
}
