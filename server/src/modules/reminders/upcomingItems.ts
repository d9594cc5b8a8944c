import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { hasPermission } from '@siteroll/core/access/permissions';
import type { UpcomingItem } from '@siteroll/core/contracts/reminders';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
} from '@siteroll/core/dates/calendarDate';
import {
  getCalendarMonth,
  listMonths,
} from '@siteroll/core/dates/calendarMonth';
import { calculateCharges, isOutstanding } from '@siteroll/core/ledger/charges';
import {
  and,
  between,
  eq,
  isNull,
  ne,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { bills } from '../../db/schema/bills';
import { schedules } from '../../db/schema/maintenance';
import { buildDueSortKey, tasks } from '../../db/schema/tasks';
import type { AccountContext } from '../../http/routeHandler';
import { createPendingOccurrences } from '../bills/series';
import { ChargeCache } from '../ledger/chargeCache';
import {
  listAuthorizedSites,
  type AuthorizedSite,
} from '../sites/authorizedSite';

const HORIZON_DAYS = 30;
const MAX_ITEM_COUNT = 500;

function getHorizon(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, HORIZON_DAYS);
}

function matchUpcoming(
  site: AuthorizedSite,
  siteId: SQLWrapper,
  dueDate: SQLWrapper,
) {
  return and(
    eq(siteId, site.id),
    between(dueDate, site.today, getHorizon(site.today)),
  );
}

/** As on Home, a member gets their own tasks and the unassigned ones. */
async function listTasks(
  { db, userId }: AccountContext,
  sites: AuthorizedSite[],
): Promise<UpcomingItem[]> {
  const { id, siteId, title, unit, assigneeId } = tasks;
  const dueSortKey = buildDueSortKey(tasks.dueDate);
  const siteConditions = sites.map(site =>
    and(
      matchUpcoming(site, siteId, dueSortKey),
      site.role === 'member'
        ? or(eq(assigneeId, userId), isNull(assigneeId))
        : undefined,
    ),
  );
  const rows = await db
    .select({
      id,
      siteId,
      title,
      unit,
      dueDate: sql<string>`${tasks.dueDate}::text`,
    })
    .from(tasks)
    .where(and(ne(tasks.state, 'complete'), or(...siteConditions)))
    .orderBy(dueSortKey, tasks.createdAt, id)
    .limit(MAX_ITEM_COUNT);
  return rows.map(row => ({ ...row, type: 'task' }));
}

async function listSchedules(
  { db }: AccountContext,
  sites: AuthorizedSite[],
): Promise<UpcomingItem[]> {
  const { id, siteId, title, unit, nextDue } = schedules;
  const rows = await db
    .select({ id, siteId, title, unit, dueDate: nextDue })
    .from(schedules)
    .where(or(...sites.map(site => matchUpcoming(site, siteId, nextDue))))
    .orderBy(nextDue, id)
    .limit(MAX_ITEM_COUNT);
  return rows.map(row => ({ ...row, type: 'schedule' }));
}

async function listBills(
  context: AccountContext,
  sites: AuthorizedSite[],
): Promise<UpcomingItem[]> {
  await createPendingOccurrences(context, sites);
  const { id, siteId, payee, dueDate } = bills;
  const rows = await context.db
    .select({ id, siteId, title: payee, dueDate })
    .from(bills)
    .where(
      and(
        isNull(bills.paidAt),
        or(...sites.map(site => matchUpcoming(site, siteId, dueDate))),
      ),
    )
    .orderBy(dueDate, id)
    .limit(MAX_ITEM_COUNT);
  return rows.map(row => ({ ...row, type: 'bill' }));
}

function listUpcomingCharges(ledger: Ledger, today: CalendarDate): Charge[] {
  const horizon = getHorizon(today);
  const months = listMonths(getCalendarMonth(today), getCalendarMonth(horizon));
  return calculateCharges(ledger, months, today)
    .filter(isOutstanding)
    .filter(({ dueDate }) => dueDate && dueDate >= today && dueDate <= horizon);
}

const upcomingChargeCache = new ChargeCache(listUpcomingCharges);

async function listLedgerCharges(
  { db }: AccountContext,
  sites: AuthorizedSite[],
): Promise<UpcomingItem[]> {
  const charges = await upcomingChargeCache.listCharges(db, sites);
  return charges.flatMap(({ ledger, charge: { dueDate } }) =>
    dueDate
      ? { ...ledger, type: 'ledger', title: ledger.payerName, dueDate }
      : [],
  );
}

const sources = [
  { module: 'bills', listItems: listBills },
  { module: 'maintenance', listItems: listSchedules },
  { module: 'tasks', listItems: listTasks },
  { module: 'ledger', listItems: listLedgerCharges },
] as const;

/** Home's list starts with the most overdue items, so with a backlog it never reaches the upcoming ones. */
export async function listUpcomingItems(
  context: AccountContext,
): Promise<UpcomingItem[]> {
  const sites = await listAuthorizedSites(context);
  const itemLists = await Promise.all(
    sources.map(async ({ module, listItems }) => {
      const readableSites = sites.filter(site =>
        hasPermission(site, { module, action: 'read' }),
      );
      return readableSites.length > 0 ? listItems(context, readableSites) : [];
    }),
  );
  return itemLists
    .flat()
    .sort((left, right) => countDaysBetween(right.dueDate, left.dueDate))
    .slice(0, MAX_ITEM_COUNT);
}
