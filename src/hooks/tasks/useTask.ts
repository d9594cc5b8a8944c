import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { taskCollection } from '../../services/tasks/collections';
import { useRecord } from '../data/useRecord';

export function useTask(taskId: string) {
  return useRecord(taskCollection, taskRoutes.get, { taskId });
}
