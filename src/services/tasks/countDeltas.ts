import type { Task, TaskCount } from '@siteroll/core/contracts/tasks';
import { matchesTaskFilter } from '@siteroll/core/tasks/taskFilter';
import { listRecordDeltas } from '../outbox/applyEffects';
import type { Effect } from '../outbox/collection';

/** What `effects` add to and subtract from the server's counts for `unit`. */
export function listCountDeltas(
  effects: readonly Effect<Task>[],
  unit: string | null | undefined,
): TaskCount[] {
  return listRecordDeltas(effects)
    .filter(({ record }) => matchesTaskFilter(record, { unit }))
    .map(({ record: { state, assigneeId }, delta }) => ({
      state,
      assigneeId,
      taskCount: delta,
    }));
}
