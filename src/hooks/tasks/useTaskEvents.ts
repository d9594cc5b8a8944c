import { taskRoutes, type TaskEvent } from '@siteroll/core/contracts/tasks';
import { useCallback } from 'react';
import { useRecordList, type RecordList } from '../data/useRecordList';
import { taskEventCollection } from './collections';

function compareNewestFirst(left: TaskEvent, right: TaskEvent): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

export function useTaskEvents(taskId: string): RecordList<TaskEvent> {
  return useRecordList(taskEventCollection, taskRoutes.listEvents, {
    params: { taskId },
    filter: useCallback(
      (event: TaskEvent) => event.taskId === taskId,
      [taskId],
    ),
    compare: compareNewestFirst,
  });
}
