import type { Task, TaskCount } from '@siteroll/core/contracts/tasks';
import { matchesTaskFilter } from '@siteroll/core/tasks/taskFilter';
import type { Effect } from '../outbox/collection';

/** What `effects` add to and subtract from the server's counts for `unit`. */
export function listCountDeltas(
  effects: readonly Effect<Task>[],
  unit: string | null | undefined,
): TaskCount[] {
  function buildDelta(task: Task, taskCount: 1 | -1): TaskCount[] {
    const { state, assigneeId } = task;
    return matchesTaskFilter(task, { unit })
      ? [{ state, assigneeId, taskCount }]
      : [];
  }

  return effects.flatMap(effect => {
    if (effect.type === 'update') {
      return [
        ...buildDelta(effect.record, -1),
        ...buildDelta({ ...effect.record, ...effect.fields }, 1),
      ];
    }
    return buildDelta(effect.record, effect.type === 'delete' ? -1 : 1);
  });
}
