import { billRoutes } from '@siteroll/core/contracts/bills';
import sharp from 'sharp';
import { createBill, defaultBillFields } from '../../../helpers/createBill';
import type { AccessRow, SeedContext } from '../accessRow';

async function buildBillRequest({ owner, site }: SeedContext, body?) {
  const bill = await createBill(owner, site.id);
  return { params: { billId: bill.id }, body };
}

/** A thin strip keeps text detection quick. */
function createBlankScan() {
  return sharp({
    create: { width: 640, height: 16, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
}

export const accessRows: AccessRow[] = [
  { route: billRoutes.list, audience: ['bills'] },
  {
    route: billRoutes.get,
    audience: ['bills'],
    buildRequest: buildBillRequest,
  },
  {
    route: billRoutes.create,
    audience: 'owner',
    buildRequest: () => ({ body: defaultBillFields }),
  },
  {
    route: billRoutes.update,
    audience: 'owner',
    buildRequest: context => buildBillRequest(context, { amount: '10' }),
  },
  {
    route: billRoutes.delete,
    audience: 'owner',
    buildRequest: buildBillRequest,
  },
  {
    route: billRoutes.scan,
    audience: 'owner',
    buildRequest: async () => ({ file: await createBlankScan() }),
  },
];
