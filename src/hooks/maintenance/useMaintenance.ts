import {
  scheduleRoutes,
  type Schedule,
} from '@siteroll/core/contracts/schedules';
import {
  serviceEntryRoutes,
  type ServiceEntry,
} from '@siteroll/core/contracts/serviceEntries';
import { limits } from '@siteroll/core/limits';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { useCallback } from 'react';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const scheduleCollection = defineCollection<Schedule>('schedules');
export const serviceCollection =
  defineCollection<ServiceEntry>('serviceEntries');

const compareSchedules = createKeyComparator<Schedule>(
  'asc',
  schedule => `${schedule.nextDue} ${schedule.id}`,
);

const compareEntries = createKeyComparator<ServiceEntry>(
  'desc',
  entry => `${entry.servicedAt} ${entry.createdAt} ${entry.id}`,
);

export const scheduleListOptions = {
  query: { limit: limits.pageSize },
  compare: compareSchedules,
  loadsAllPages: true,
};

export function useScheduleList() {
  return useRecordList(
    scheduleCollection,
    scheduleRoutes.list,
    scheduleListOptions,
  );
}

export function useSchedule(scheduleId: string) {
  return useRecord(scheduleCollection, scheduleRoutes.get, { scheduleId });
}

export function getServiceLogOptions(scheduleId?: string) {
  return { query: { scheduleId }, compare: compareEntries };
}

/** The entries of one schedule or, without `scheduleId`, of the whole site. */
export function useServiceLog(scheduleId?: string) {
  const filter = useCallback(
    (entry: ServiceEntry) => !scheduleId || entry.scheduleId === scheduleId,
    [scheduleId],
  );
  return useRecordList(serviceCollection, serviceEntryRoutes.list, {
    ...getServiceLogOptions(scheduleId),
    filter,
  });
}

export function useServiceEntry(serviceId: string) {
  return useRecord(serviceCollection, serviceEntryRoutes.get, { serviceId });
}
