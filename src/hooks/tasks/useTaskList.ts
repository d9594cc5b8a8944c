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
import type { ListRules } from '../../services/outbox/buildLocalList';
import { SHARED_PAGE_SIZE } from '../../services/tasks/assignedTasks';
import { taskCollection } from '../../services/tasks/collections';
import { useRecordList, type RecordList } from '../data/useRecordList';
import { usePermission } from '../sites/usePermission';

export const sharedListOptions = {
  unfinished: {
    query: { state: 'unfinished', limit: SHARED_PAGE_SIZE },
    compare: compareByDueDate,
  },
  complete: {
    query: { state: 'complete', limit: SHARED_PAGE_SIZE },
    compare: compareByCompletion,
  },
} as const;

function getSharedListOptions(state: TaskFilter['state']) {
  return sharedListOptions[state === 'complete' ? 'complete' : 'unfinished'];
}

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

function useListRules({
  state,
  assigneeId,
  unit,
  photoId,
  issueId,
}: TaskFilter): ListRules<Task> {
  const filter = useCallback(
    (task: Task) =>
      matchesTaskFilter(task, { state, assigneeId, unit, photoId, issueId }),
    [state, assigneeId, unit, photoId, issueId],
  );
  return {
    filter,
    compare: getSharedListOptions(state).compare,
  };
}

/**
 * Filters, on the device, the one cached page that all lists of unfinished tasks share, or the one
 * that all lists of complete tasks share. The result lacks no task unless `hasMore` is true.
 */
export function useSharedTaskList(
  filter: TaskFilter,
  isEnabled = true,
): RecordList<Task> {
  return useRecordList(taskCollection, taskRoutes.list, {
    ...useListRules(filter),
    query: getSharedListOptions(filter.state).query,
    isEnabled,
  });
}

/**
 * The tasks that match `filter`; nothing is fetched for a user without the Tasks module.
 * While the site's tasks fit in the shared page, any filter works at once and offline.
 */
export function useTaskList(
  filter: TaskFilter,
  { isEnabled = true, loadsAllPages }: TaskListOptions = {},
): RecordList<Task> {
  const canFetch = usePermission('tasks', 'read') && isEnabled;
  const hasState = filter.state !== undefined;
  const sharedList = useSharedTaskList(filter, canFetch && hasState);
  const isFilteredByServer = !hasState || sharedList.hasMore;
  const serverList = useRecordList(taskCollection, taskRoutes.list, {
    ...useListRules(filter),
    query: {
      ...filter,
      assigneeId: encodeFilterValue(filter.assigneeId),
      unit: encodeFilterValue(filter.unit),
    },
    isEnabled: canFetch && isFilteredByServer,
    loadsAllPages,
  });
  return isFilteredByServer ? serverList : sharedList;
}
