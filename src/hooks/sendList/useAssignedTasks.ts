import { taskRoutes, type Task } from '@siteroll/core/contracts/tasks';
import {
  getAssignedFilter,
  getAssignedListOptions,
  readAssignedTasks,
} from '../../services/tasks/assignedTasks';
import { taskCollection } from '../../services/tasks/collections';
import type { QueryStatus } from '../data/queryStatus';
import { useRecordList } from '../data/useRecordList';
import { useCacheContext } from '../data/useRouteQuery';
import { useSharedTaskList } from '../tasks/useTaskList';

interface AssignedTasks extends QueryStatus {
  tasks: Task[];
  /** False when the phone may lack some of the tasks. */
  isComplete: boolean;
  ackSequence: number;
}

/** One person's unfinished tasks. With no connection, those that the phone holds. */
export function useAssignedTasks(assigneeId: string): AssignedTasks {
  const context = useCacheContext();
  const sharedList = useSharedTaskList(getAssignedFilter(assigneeId));
  const { isLoading, error, refetch, ackSequence } = useRecordList(
    taskCollection,
    taskRoutes.list,
    {
      ...getAssignedListOptions(assigneeId),
      isEnabled: sharedList.hasMore,
    },
  );
  return sharedList.hasMore
    ? {
        isLoading,
        error,
        refetch,
        // A list that was never fetched has the sequence 0 and supplies no task.
        ackSequence: Math.min(ackSequence || Infinity, sharedList.ackSequence),
        ...readAssignedTasks(context, assigneeId),
      }
    : { ...sharedList, tasks: sharedList.items, isComplete: !sharedList.error };
}
