import { billRoutes, type BillFields } from '@siteroll/core/contracts/bills';
import type { DemoContext } from './demoContext';

type DemoBill = Pick<BillFields, 'kind' | 'payee' | 'amount'> &
  Partial<BillFields> & { dueDayOffset: number; isPaid?: boolean };

const PAYMENT_LEAD_DAYS = 2;

/** The server adds the later occurrences of each recurring bill. */
const billsBySite: Record<'property' | 'event' | 'project', DemoBill[]> = {
  property: [
    {
      kind: 'utility',
      payee: 'Northfield Electric',
      amount: '142.67',
      dueDayOffset: -24,
      isPaid: true,
      recurring: true,
      accountLast4: '7254',
      payUrl: 'pay.northfield.example.com',
    },
    {
      kind: 'utility',
      payee: 'Clearbrook Water',
      amount: '118.35',
      dueDayOffset: -1,
      isPaid: true,
      recurring: true,
      accountLast4: '5218',
      payUrl: 'clearbrook.example.org/pay',
    },
    {
      kind: 'invoice',
      payee: 'Ortega Plumbing',
      amount: '386.00',
      dueDayOffset: -6,
      payUrl: 'ortega.example.com/pay',
    },
    {
      kind: 'vehicle_payment',
      payee: 'Summit Auto Finance',
      amount: '412.88',
      dueDayOffset: 1,
      recurring: true,
      accountLast4: '3385',
    },
    {
      kind: 'vehicle_insurance',
      payee: 'Redstone Mutual',
      amount: '127.50',
      dueDayOffset: -18,
      isPaid: true,
      recurring: true,
      accountLast4: '0397',
    },
  ],
  event: [
    {
      kind: 'invoice',
      payee: 'Tent & Table Rentals',
      amount: '2311.20',
      dueDayOffset: 9,
      accountLast4: '7729',
    },
    {
      kind: 'invoice',
      payee: 'Brightside Sound',
      amount: '1450.00',
      dueDayOffset: -2,
      isPaid: true,
    },
  ],
  project: [
    {
      kind: 'invoice',
      payee: 'Harbor Lumber',
      amount: '3874.15',
      dueDayOffset: 12,
    },
    {
      kind: 'utility',
      payee: 'Prairie Gas Company',
      amount: '96.40',
      dueDayOffset: -4,
      isPaid: true,
      recurring: true,
      accountLast4: '7961',
    },
  ],
};

export async function seedBills(demo: DemoContext): Promise<void> {
  for (const siteKey of ['property', 'event', 'project'] as const) {
    for (const { dueDayOffset, isPaid, ...fields } of billsBySite[siteKey]) {
      await demo.owner.callRoute(billRoutes.create, {
        params: { siteId: demo[siteKey].id },
        body: {
          ...fields,
          dueDate: demo.getDate(dueDayOffset),
          paidAt: isPaid
            ? demo.setPastTime(dueDayOffset - PAYMENT_LEAD_DAYS)
            : null,
        },
      });
    }
  }
}
