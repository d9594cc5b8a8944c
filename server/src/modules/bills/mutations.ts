import type { billRoutes } from '@siteroll/core/contracts/bills';
import { getOnlyRow } from '../../db/database';
import { bills } from '../../db/schema/bills';
import { getSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import type { RouteContext } from '../../http/routeHandler';
import { createSeries, rescheduleSeries, setSeriesActive } from './series';

export async function createBill(
  context: RouteContext<typeof billRoutes.create>,
) {
  const { db, site, body } = context;
  const seriesId = body.recurring
    ? await createSeries(context, body.dueDate)
    : null;
  return getOnlyRow(
    await db
      .insert(bills)
      .values({ ...body, siteId: site.id, seriesId })
      .returning(),
  );
}

export async function updateBill(
  context: RouteContext<typeof billRoutes.update>,
) {
  const { body, params } = context;
  const previous = await getSiteRecord(context, bills, params.billId);
  const { recurring = previous.recurring, dueDate = previous.dueDate } = body;
  if (!previous.seriesId) {
    const seriesId = recurring
      ? await createSeries(context, dueDate)
      : undefined;
    return updateSiteRecord(context, bills, previous.id, { ...body, seriesId });
  }

  if (recurring !== previous.recurring) {
    await setSeriesActive(context, previous.seriesId, recurring);
  }
  const bill = await updateSiteRecord(context, bills, previous.id, body);
  if (dueDate !== previous.dueDate) {
    await rescheduleSeries(context, previous.seriesId, bill.id);
  }
  return bill;
}
