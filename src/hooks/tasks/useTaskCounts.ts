import { taskRoutes } from '@siteroll/core/contracts/tasks';
import {
  sumTaskCounts,
  type TaskFilter,
} from '@siteroll/core/tasks/taskFilter';
import { listCountDeltas } from '../../services/tasks/countDeltas';
import { useApiQuery } from '../data/useApiQuery';
import { useLocalEffects } from '../data/useLocalEffects';
import { usePermission } from '../sites/usePermission';
import { taskCollection } from './collections';
import { encodeFilterValue } from './useTaskList';

/** Returns undefined until the counts have loaded. */
type CountTasks = (
  filter: Pick<TaskFilter, 'state' | 'assigneeId'>,
) => number | undefined;

/** Counts the tasks of the site, or of one `unit`, including queued changes. */
export function useTaskCounts(unit?: string | null): CountTasks {
  const { data, ackSequence } = useApiQuery(taskRoutes.listCounts, {
    query: { unit: encodeFilterValue(unit) },
    isEnabled: usePermission('tasks', 'read'),
  });
  const effects = useLocalEffects(taskCollection, ackSequence);
  const counts = data && [...data.items, ...listCountDeltas(effects, unit)];
  return filter => counts && sumTaskCounts(counts, filter);
}
