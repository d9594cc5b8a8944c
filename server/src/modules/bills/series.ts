import {
  getNextDueDate,
  getRecurrenceHorizon,
} from '@siteroll/core/bills/recurrence';
import {
  getDayOfMonth,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  getDateInMonth,
} from '@siteroll/core/dates/calendarMonth';
import { and, desc, eq, lte, or, sql } from 'drizzle-orm';
import { getOnlyRow, runInTransaction, type Database } from '../../db/database';
import { bills, billSeries } from '../../db/schema/bills';
import { matchSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import type { BaseContext, SiteContext } from '../../http/routeHandler';
import type { AuthorizedSite } from '../sites/authorizedSite';

/** Limits the bills that a mistyped year can create. */
const MAX_BACKFILL_MONTHS = 12;

function buildSchedule(dueDate: CalendarDate, today: CalendarDate) {
  const dueDay = getDayOfMonth(dueDate);
  const earliestMonth = addCalendarMonths(
    getCalendarMonth(today),
    -MAX_BACKFILL_MONTHS,
  );
  return {
    dueDay,
    nextDueDate: getNextDueDate(dueDate, dueDay, earliestMonth),
  };
}

function matchSeriesBills(siteId: string, seriesId: string) {
  return and(eq(bills.siteId, siteId), eq(bills.seriesId, seriesId));
}

async function findLatestBill(db: Database, siteId: string, seriesId: string) {
  const [bill] = await db
    .select()
    .from(bills)
    .where(matchSeriesBills(siteId, seriesId))
    .orderBy(desc(bills.dueDate))
    .limit(1);
  return bill;
}

/** Returns the id of a series that continues monthly after `dueDate`. */
export async function createSeries(
  { db, site }: SiteContext,
  dueDate: CalendarDate,
): Promise<string> {
  const rows = await db
    .insert(billSeries)
    .values({ siteId: site.id, ...buildSchedule(dueDate, site.today) })
    .returning();
  return getOnlyRow(rows).id;
}

/** Resuming skips the months in which the series was stopped. */
export async function setSeriesActive(
  context: SiteContext,
  seriesId: string,
  isActive: boolean,
): Promise<void> {
  const { db, site } = context;
  const { dueDay } = await updateSiteRecord(context, billSeries, seriesId, {
    isActive,
  });
  const currentDueDate = getDateInMonth(getCalendarMonth(site.today), dueDay);
  await updateSiteRecord(context, billSeries, seriesId, {
    nextDueDate: sql`greatest(${billSeries.nextDueDate}, ${currentDueDate})`,
  });
  await db
    .update(bills)
    .set({ recurring: isActive })
    .where(matchSeriesBills(site.id, seriesId));
}

/** A new due date on the latest bill of a series applies to the coming ones too. */
export async function rescheduleSeries(
  context: SiteContext,
  seriesId: string,
  changedBillId: string,
): Promise<void> {
  const latestBill = await findLatestBill(
    context.db,
    context.site.id,
    seriesId,
  );
  if (latestBill?.id === changedBillId) {
    await updateSiteRecord(
      context,
      billSeries,
      seriesId,
      buildSchedule(latestBill.dueDate, context.site.today),
    );
  }
}

function matchPendingSeries(site: AuthorizedSite) {
  return and(
    eq(billSeries.siteId, site.id),
    eq(billSeries.isActive, true),
    lte(billSeries.nextDueDate, getRecurrenceHorizon(site.today)),
  );
}

async function advanceSeries(
  db: Database,
  site: AuthorizedSite,
  series: typeof billSeries.$inferSelect,
) {
  const latestBill = await findLatestBill(db, site.id, series.id);
  if (!latestBill) {
    await db
      .delete(billSeries)
      .where(matchSiteRecord(billSeries, site.id, series.id));
    return;
  }
  let { nextDueDate } = series;
  while (nextDueDate <= getRecurrenceHorizon(site.today)) {
    await db.insert(bills).values({
      ...latestBill,
      id: undefined,
      dueDate: nextDueDate,
      paidAt: null,
    });
    nextDueDate = getNextDueDate(nextDueDate, series.dueDay);
  }
  await updateSiteRecord({ db, site }, billSeries, series.id, { nextDueDate });
}

/**
 * Creates the occurrences up to the horizon. Reads call it instead of a job, so
 * a list is right from midnight in the site's time zone. It starts its own
 * transaction, whose row locks keep concurrent requests from creating duplicates.
 */
export async function createPendingOccurrences(
  { services }: BaseContext,
  sites: AuthorizedSite[],
): Promise<void> {
  const pendingRows = await services.db
    .selectDistinct({ siteId: billSeries.siteId })
    .from(billSeries)
    .where(or(...sites.map(matchPendingSeries)));
  for (const site of sites.filter(({ id }) =>
    pendingRows.some(row => row.siteId === id),
  )) {
    await runInTransaction(services.db, async db => {
      const lockedSeries = await db
        .select()
        .from(billSeries)
        .where(matchPendingSeries(site))
        .orderBy(billSeries.id)
        .for('update');
      for (const series of lockedSeries) {
        await advanceSeries(db, site, series);
      }
    });
  }
}
