import { taskRoutes, type Task } from '@siteroll/core/contracts/tasks';
import { taskCollection } from '../../services/tasks/collections';
import { useRecord, type RecordQuery } from '../data/useRecord';

export function useTask(taskId: string): RecordQuery<Task> {
  return useRecord(taskCollection, taskRoutes.get, { taskId });
}
