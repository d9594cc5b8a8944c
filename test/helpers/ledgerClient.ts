import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import { randomUUID } from 'node:crypto';

export const defaultLedgerFields = {
  payerName: 'K. Osei',
  monthlyAmount: '1000',
  startMonth: '2026-03',
};

export function buildSettlement(months, markedOn, isOnTime = false) {
  const charges = months.map(month => ({ month, paymentId: randomUUID() }));
  return { charges, markedOn, isOnTime };
}

/** Creates a ledger and returns its routes, called as `owner`. */
export async function createLedgerClient(owner, site, fields = {}) {
  const { id } = await owner.callRoute(ledgerRoutes.create, {
    params: { siteId: site.id },
    body: { ...defaultLedgerFields, ...fields },
  });
  const params = { siteId: site.id, ledgerId: id };
  const callRoute = (route, body?, paymentId?) =>
    owner.callRoute(route, { params: { ...params, paymentId }, body });
  return {
    id,
    params,
    callRoute,
    getLedger: () => callRoute(ledgerRoutes.get),
    getTotal: async () => (await callRoute(ledgerRoutes.getStatement)).total,
    createPayment: (paymentFields = {}) =>
      callRoute(ledgerRoutes.createPayment, {
        month: '2026-03',
        amount: '1000',
        date: '2026-03-01',
        ...paymentFields,
      }),
    settleMonths: (months, markedOn, isOnTime?) =>
      callRoute(
        ledgerRoutes.settle,
        buildSettlement(months, markedOn, isOnTime),
      ),
  };
}
