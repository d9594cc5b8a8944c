import { billRoutes } from '@siteroll/core/contracts/bills';

export const defaultBillFields = {
  kind: 'utility',
  payee: 'Northfield Electric',
  amount: '142.67',
  dueDate: '2027-01-30',
};

export function createBill(owner, siteId, fields = {}) {
  return owner.callRoute(billRoutes.create, {
    params: { siteId },
    body: { ...defaultBillFields, ...fields },
  });
}
