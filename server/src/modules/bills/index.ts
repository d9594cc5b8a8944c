import { billRoutes } from '@siteroll/core/contracts/bills';
import { bills } from '../../db/schema/bills';
import { deleteSiteRecord, getSiteRecord } from '../../db/siteRecords';
import { createDisconnectSignal } from '../../http/abortSignal';
import { handleRoute, type RouteContext } from '../../http/routeHandler';
import { recognizeUpload } from '../photos/recognizeUpload';
import type { ServerModule } from '../serverModule';
import { extractBillFields } from './extraction/extractBillFields';
import { createBill, updateBill } from './mutations';
import { getTileSummary, listAttentionItems, listBills } from './queries';

/** The scan stays in memory: neither it nor its text is stored or logged. */
async function scanBill({
  services,
  file,
  site,
  reply,
}: RouteContext<typeof billRoutes.scan>) {
  const { lines } = await recognizeUpload(
    services,
    file.bytes,
    createDisconnectSignal(reply),
  );
  return extractBillFields(lines, site);
}

export const billsModule: ServerModule = {
  key: 'bills',
  routes: [
    handleRoute(billRoutes.list, listBills),
    handleRoute(billRoutes.get, context =>
      getSiteRecord(context, bills, context.params.billId),
    ),
    handleRoute(billRoutes.create, createBill),
    handleRoute(billRoutes.update, updateBill),
    handleRoute(billRoutes.delete, context =>
      deleteSiteRecord(context, bills, context.params.billId),
    ),
    handleRoute(billRoutes.scan, scanBill, {
      rateLimit: { maxRequests: 100, windowMinutes: 10 },
      skipTransaction: true,
    }),
  ],
  getTileSummary,
  listAttentionItems,
};
