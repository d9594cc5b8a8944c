import type { billRoutes } from '@siteroll/core/contracts/bills';
import { and, eq, gte, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import { createKeyset } from '../../db/keyset';
import { bills } from '../../db/schema/bills';
import type {
  AccountContext,
  RouteContext,
  SiteContext,
} from '../../http/routeHandler';
import type { AttentionResult } from '../serverModule';
import type { AuthorizedSite } from '../sites/authorizedSite';
import { createPendingOccurrences } from './series';

const statusConditions = {
  unpaid: isNull(bills.paidAt),
  paid: isNotNull(bills.paidAt),
};

export async function listBills(context: RouteContext<typeof billRoutes.list>) {
  const { db, site, query } = context;
  await createPendingOccurrences(context, [site]);
  const keyset = createKeyset<typeof bills.$inferSelect>(
    query.status === 'paid' ? 'desc' : 'asc',
    [
      [bills.dueDate, bill => bill.dueDate],
      [bills.id, bill => bill.id],
    ],
  );
  return keyset.fetchPage(
    db.select().from(bills).$dynamic(),
    and(
      eq(bills.siteId, site.id),
      query.status && statusConditions[query.status],
      query.startDate ? gte(bills.dueDate, query.startDate) : undefined,
      query.endDate ? lte(bills.dueDate, query.endDate) : undefined,
    ),
    query,
  );
}

export async function getTileSummary(context: SiteContext) {
  const { db, site } = context;
  await createPendingOccurrences(context, [site]);
  return {
    count: await db.$count(
      bills,
      and(eq(bills.siteId, site.id), statusConditions.unpaid),
    ),
  };
}

export async function listAttentionItems(
  context: AccountContext,
  sites: AuthorizedSite[],
  limit: number,
): Promise<AttentionResult> {
  await createPendingOccurrences(context, sites);
  const siteIds = sites.map(site => site.id);
  const condition = and(
    inArray(bills.siteId, siteIds),
    statusConditions.unpaid,
  );
  const rows = await context.db
    .select()
    .from(bills)
    .where(condition)
    .orderBy(bills.dueDate, bills.id)
    .limit(limit);
  return {
    items: rows.map(({ id, siteId, payee, dueDate, amount }) => ({
      type: 'bill',
      id,
      siteId,
      title: payee,
      dueDate,
      amount,
    })),
    totalCount:
      rows.length < limit
        ? rows.length
        : await context.db.$count(bills, condition),
  };
}
