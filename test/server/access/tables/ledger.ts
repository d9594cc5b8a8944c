import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import {
  createLedgerClient,
  buildSettlement,
  defaultLedgerFields,
} from '../../../helpers/ledgerClient';
import { createPhotoClient } from '../../../helpers/photoClient';
import type { AccessRow, SeedContext } from '../accessRow';

async function uploadLedgerPhoto({ owner, site }: SeedContext) {
  const photo = await createPhotoClient(owner, site).uploadPhoto({
    module: 'ledger',
  });
  return photo.id;
}

async function buildLedgerRequest({ owner, site }: SeedContext, body?) {
  const { params } = await createLedgerClient(owner, site);
  return { params, body };
}

async function buildPaymentRequest({ owner, site }: SeedContext, body?) {
  const ledger = await createLedgerClient(owner, site);
  const payment = await ledger.createPayment();
  return { params: { ...ledger.params, paymentId: payment.id }, body };
}

export const accessRows: AccessRow[] = [
  { route: ledgerRoutes.list, audience: ['ledger'] },
  {
    route: ledgerRoutes.get,
    audience: ['ledger'],
    buildRequest: buildLedgerRequest,
  },
  {
    route: ledgerRoutes.listMonths,
    audience: ['ledger'],
    buildRequest: buildLedgerRequest,
  },
  {
    route: ledgerRoutes.getStatement,
    audience: ['ledger'],
    buildRequest: buildLedgerRequest,
  },
  {
    route: ledgerRoutes.create,
    audience: 'owner',
    buildRequest: async context => ({
      body: {
        ...defaultLedgerFields,
        oldRecordPhotoId: await uploadLedgerPhoto(context),
      },
    }),
  },
  {
    route: ledgerRoutes.update,
    audience: 'owner',
    buildRequest: async context =>
      buildLedgerRequest(context, {
        oldRecordPhotoId: await uploadLedgerPhoto(context),
      }),
  },
  {
    route: ledgerRoutes.delete,
    audience: 'owner',
    buildRequest: buildLedgerRequest,
  },
  {
    route: ledgerRoutes.changeTerms,
    audience: 'owner',
    buildRequest: context =>
      buildLedgerRequest(context, { fromMonth: '2026-07', dueDay: 5 }),
  },
  {
    route: ledgerRoutes.changeFee,
    audience: 'owner',
    buildRequest: context =>
      buildLedgerRequest(context, { month: '2026-03', lateFee: '25' }),
  },
  {
    route: ledgerRoutes.settle,
    audience: 'owner',
    buildRequest: context =>
      buildLedgerRequest(context, buildSettlement(['2026-03'], '2026-03-01')),
  },
  {
    route: ledgerRoutes.createPayment,
    audience: 'owner',
    buildRequest: async context =>
      buildLedgerRequest(context, {
        month: null,
        amount: '10',
        date: '2026-03-01',
        photoId: await uploadLedgerPhoto(context),
      }),
  },
  {
    route: ledgerRoutes.updatePayment,
    audience: 'owner',
    buildRequest: async context =>
      buildPaymentRequest(context, {
        photoId: await uploadLedgerPhoto(context),
      }),
  },
  {
    route: ledgerRoutes.deletePayment,
    audience: 'owner',
    buildRequest: buildPaymentRequest,
  },
];
