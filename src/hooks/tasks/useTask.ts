import { taskRoutes, type Task } from '@siteroll/core/contracts/tasks';
import { useRecord, type RecordQuery } from '../data/useRecord';
import { taskCollection } from './collections';

export function useTask(taskId: string): RecordQuery<Task> {
  return useRecord(taskCollection, taskRoutes.get, { taskId });
}
