import { taskRoutes, type TaskEvent } from '@siteroll/core/contracts/tasks';
import { useCallback } from 'react';
import { taskEventCollection } from '../../services/tasks/collections';
import { useRecordList, type RecordList } from '../data/useRecordList';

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
