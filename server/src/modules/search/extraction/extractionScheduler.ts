import type { Database } from '../../../db/database';
import type { ExtractionPriority } from '../../../db/schema/search';
import { claimTask, type ExtractionTask } from './extractionQueue';

/** After this many consecutive high-priority tasks, one of normal priority runs, so that photos are not starved. */
const MAX_HIGH_PRIORITY_COUNT = 4;

export interface ExtractionScheduler {
  claimNextTask(): Promise<ExtractionTask | undefined>;
}

/** Weighted round-robin between the priorities, and round-robin between the sites within each. */
export function createExtractionScheduler(db: Database): ExtractionScheduler {
  const lastSiteIds = new Map<ExtractionPriority, string | undefined>();
  let highPriorityCount = 0;

  async function claimFromNextSite(priority: ExtractionPriority) {
    const lastSiteId = lastSiteIds.get(priority);
    let task = await claimTask(db, priority, lastSiteId);
    if (!task && lastSiteId) {
      task = await claimTask(db, priority);
    }
    lastSiteIds.set(priority, task?.siteId);
    return task;
  }

  async function claimNextTask() {
    const priorities: ExtractionPriority[] =
      highPriorityCount < MAX_HIGH_PRIORITY_COUNT
        ? ['high', 'normal']
        : ['normal', 'high'];
    for (const priority of priorities) {
      const task = await claimFromNextSite(priority);
      if (task) {
        highPriorityCount = priority === 'high' ? highPriorityCount + 1 : 0;
        return task;
      }
    }
    return undefined;
  }

  return { claimNextTask };
}
