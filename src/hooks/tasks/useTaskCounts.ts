import { taskRoutes } from '@siteroll/core/contracts/tasks';
import {
  matchesTaskFilter,
  sumTaskCounts,
  type TaskFilter,
} from '@siteroll/core/tasks/taskFilter';
import { taskCollection } from '../../services/tasks/collections';
import { listCountDeltas } from '../../services/tasks/countDeltas';
import { useApiQuery } from '../data/useApiQuery';
import { useLocalEffects } from '../data/useLocalEffects';
import { usePermission } from '../sites/usePermission';
import { encodeFilterValue, useSharedTaskList } from './useTaskList';

type CountFilter = Required<Pick<TaskFilter, 'state'>> &
  Pick<TaskFilter, 'assigneeId'>;

/**
 * The returned function counts the tasks of the site, or of one `unit`, including queued changes.
 * It returns undefined until the count is known.
 */
export function useTaskCounts(
  unit?: string | null,
): (filter: CountFilter) => number | undefined {
  const canRead = usePermission('tasks', 'read');
  const unfinishedList = useSharedTaskList(
    { state: 'unfinished', unit },
    canRead,
  );
  const completeList = useSharedTaskList({ state: 'complete', unit }, canRead);
  const { data, ackSequence } = useApiQuery(taskRoutes.listCounts, {
    query: { unit: encodeFilterValue(unit) },
    isEnabled: canRead && (unfinishedList.hasMore || completeList.hasMore),
  });
  const effects = useLocalEffects(taskCollection, ackSequence);

  return filter => {
    const list = filter.state === 'complete' ? completeList : unfinishedList;
    if (list.isLoading || list.error) {
      return undefined;
    }
    if (list.hasMore) {
      return (
        data &&
        sumTaskCounts(
          [...data.items, ...listCountDeltas(effects, unit)],
          filter,
        )
      );
    }
    return list.items.filter(task => matchesTaskFilter(task, filter)).length;
  };
}
