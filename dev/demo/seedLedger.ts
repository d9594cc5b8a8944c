import type { RouteBodyInput } from '@siteroll/core/api/route';
import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import {
  addCalendarMonths,
  getCalendarMonth,
  getDateInMonth,
} from '@siteroll/core/dates/calendarMonth';
import type { DemoContext } from './demoContext';
import { uploadScene } from './uploadScene';

interface DemoLedger extends Omit<
  RouteBodyInput<typeof ledgerRoutes.create>,
  'startMonth'
> {
  /** What was paid in each month from the first to `lastMonth`. */
  monthlyPayments: string[];
  /** Defaults to the current month. */
  lastMonth?: string;
  /** Attached to the last payment. */
  paymentPhotoId?: string;
}

function getMonth(demo: DemoContext, monthOffset: number): string {
  return addCalendarMonths(getCalendarMonth(demo.getDate(0)), monthOffset);
}

function repeatAmount(amount: string, count: number): string[] {
  return Array<string>(count).fill(amount);
}

async function createLedger(
  demo: DemoContext,
  site: { id: string },
  {
    monthlyPayments,
    lastMonth = getMonth(demo, 0),
    paymentPhotoId,
    ...fields
  }: DemoLedger,
) {
  const today = demo.getDate(0);
  const startMonth = addCalendarMonths(lastMonth, 1 - monthlyPayments.length);
  const ledger = await demo.owner.callRoute(ledgerRoutes.create, {
    params: { siteId: site.id },
    body: { ...fields, startMonth },
  });
  const params = { siteId: site.id, ledgerId: ledger.id };
  const payments = monthlyPayments.map((amount, index) => ({
    amount,
    month: addCalendarMonths(startMonth, index),
  }));
  for (const payment of payments) {
    const dueDate = getDateInMonth(payment.month, ledger.dueDay);
    await demo.owner.callRoute(ledgerRoutes.createPayment, {
      params,
      body: {
        ...payment,
        date: dueDate < today ? dueDate : today,
        photoId: payment === payments.at(-1) ? paymentPhotoId : null,
      },
    });
  }
  return params;
}

async function uploadPaperRecord(
  demo: DemoContext,
  site: { id: string },
  lines: string[],
): Promise<string> {
  const photo = await uploadScene(demo.owner, site, 'paperRecord', {
    lines,
    caption: lines[0],
    module: 'ledger',
    redacted: 'true',
  });
  return photo.id;
}

async function seedProperty(demo: DemoContext): Promise<void> {
  const yesterday = demo.getDate(-1);
  const lateRule = { graceDays: 5, flatFee: '50' };
  await createLedger(demo, demo.property, {
    payerName: 'R. Adeyemi',
    unit: '1A',
    monthlyAmount: '950',
    // Eight months at once, so that the first grid is filled in January too.
    monthlyPayments: [...repeatAmount('950', 11), '7600'],
  });
  await createLedger(demo, demo.property, {
    payerName: 'K. Osei',
    unit: '1C',
    monthlyAmount: '1000',
    openingBalance: '500',
    // Due yesterday on any date, so that it is late without heading Home's list.
    dueDay: Number(yesterday.slice(-2)),
    lastMonth: getCalendarMonth(yesterday),
    lateRule: { graceDays: 0, flatFee: '50' },
    monthlyPayments: ['1500', ...repeatAmount('1000', 8), '600'],
    oldRecordPhotoId: await uploadPaperRecord(demo, demo.property, [
      'Rent book, Unit 1C',
      'Rent: 1,000 a month',
      'Charged so far: 6,000',
      'Received so far: 5,500',
      'Still owed: 500',
    ]),
    paymentPhotoId: await uploadPaperRecord(demo, demo.property, [
      'Rent receipt',
      'From K. Osei, Unit 1C',
      'Received 600 in cash',
      'Rest to follow',
    ]),
  });
  const params = await createLedger(demo, demo.property, {
    payerName: 'P. Novak',
    unit: '2A',
    monthlyAmount: '1250',
    lateRule,
    monthlyPayments: repeatAmount('1250', 14),
  });
  await demo.owner.callRoute(ledgerRoutes.changeTerms, {
    params,
    body: { fromMonth: getMonth(demo, 2), monthlyAmount: '1295' },
  });
  await createLedger(demo, demo.property, {
    payerName: 'D. Whitfield',
    unit: '4B',
    monthlyAmount: '1180',
    lateRule: { graceDays: 3, percent: '5', maxFee: '75' },
    monthlyPayments: [...repeatAmount('1180', 5), '3540'],
  });
}

export async function seedLedger(demo: DemoContext): Promise<void> {
  await seedProperty(demo);
  await createLedger(demo, demo.event, {
    payerName: 'Saffron Street Kitchen',
    unit: 'Food marquee',
    monthlyAmount: '450',
    dueDay: 28,
    endMonth: getMonth(demo, 1),
    monthlyPayments: ['450', '450', '200'],
  });
  await createLedger(demo, demo.project, {
    payerName: 'Tidewater Coffee',
    unit: 'Lobby',
    monthlyAmount: '820',
    dueDay: 15,
    monthlyPayments: repeatAmount('820', 5),
  });
}
