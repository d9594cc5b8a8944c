import { taskRoutes, type Task } from '@siteroll/core/contracts/tasks';
import {
  matchesTaskFilter,
  type TaskFilter,
} from '@siteroll/core/tasks/taskFilter';
import {
  compareByCompletion,
  compareByDueDate,
} from '@siteroll/core/tasks/taskOrder';
import { useCallback } from 'react';
import { useRecordList, type RecordList } from '../data/useRecordList';
import { usePermission } from '../sites/usePermission';
import { taskCollection } from './collections';

const SHARED_PAGE_SIZE = 100;

interface TaskListOptions {
  isEnabled?: boolean;
  loadsAllPages?: boolean;
}

/** The API takes an empty value where a `TaskFilter` has null. */
export function encodeFilterValue(
  value: string | null | undefined,
): string | undefined {
  return value === null ? '' : value;
}

/**
 * The tasks that match a filter; none for a user without the Tasks module.
 *
 * All lists of unfinished tasks share one cached page, as do all lists of complete tasks. While that
 * page holds every such task, it is filtered on the device, so any filter works at once and offline.
 */
export function useTaskList(
  { state, assigneeId, unit, photoId }: TaskFilter,
  { isEnabled = true, loadsAllPages }: TaskListOptions = {},
): RecordList<Task> {
  const canFetch = usePermission('tasks', 'read') && isEnabled;
  const filter = useCallback(
    (task: Task) =>
      matchesTaskFilter(task, { state, assigneeId, unit, photoId }),
    [state, assigneeId, unit, photoId],
  );
  const compare = state === 'complete' ? compareByCompletion : compareByDueDate;

  const sharedList = useRecordList(taskCollection, taskRoutes.list, {
    query: {
      state: state === 'complete' ? 'complete' : 'unfinished',
      limit: SHARED_PAGE_SIZE,
    },
    isEnabled: canFetch && state !== undefined,
    filter,
    compare,
  });
  const isFilteredByServer = state === undefined || sharedList.hasMore;
  const serverList = useRecordList(taskCollection, taskRoutes.list, {
    query: {
      state,
      assigneeId: encodeFilterValue(assigneeId),
      unit: encodeFilterValue(unit),
      photoId,
    },
    isEnabled: canFetch && isFilteredByServer,
    loadsAllPages,
    filter,
    compare,
  });
  return isFilteredByServer ? serverList : sharedList;
}
