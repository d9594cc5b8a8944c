import { advanceNextDue } from '@siteroll/core/maintenance/recurrence';
import { and, desc, eq } from 'drizzle-orm';
import { schedules, serviceEntries } from '../../db/schema/maintenance';
import { updateSiteRecord } from '../../db/siteRecords';
import type { SiteContext } from '../../http/routeHandler';

export type ScheduleRow = typeof schedules.$inferSelect;

/** Derives `nextDue` and `lastServicedAt` from the service log. The caller must hold the lock on `schedule`. */
export async function recalculateSchedule(
  context: SiteContext,
  schedule: ScheduleRow,
): Promise<void> {
  const entries = await context.db
    .select({
      servicedAt: serviceEntries.servicedAt,
      fulfilledDueDate: serviceEntries.fulfilledDueDate,
      scheduleRevision: serviceEntries.scheduleRevision,
    })
    .from(serviceEntries)
    .where(
      and(
        eq(serviceEntries.siteId, schedule.siteId),
        eq(serviceEntries.scheduleId, schedule.id),
      ),
    )
    .orderBy(desc(serviceEntries.servicedAt));

  await updateSiteRecord(context, schedules, schedule.id, {
    nextDue: advanceNextDue(
      { ...schedule, nextDue: schedule.anchorDate },
      entries.filter(entry => entry.scheduleRevision === schedule.revision),
    ),
    lastServicedAt: entries[0]?.servicedAt ?? null,
  });
}
