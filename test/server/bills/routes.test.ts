import { billRoutes } from '@siteroll/core/contracts/bills';
import { homeRoutes } from '@siteroll/core/contracts/home';
import { createBill, defaultBillFields } from '../../helpers/createBill';
import { startTestServer } from '../../helpers/testServer';

let server;
let owner;
let siteId;

function setToday(date) {
  server.clock.setTime(new Date(`${date}T12:00:00Z`));
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  setToday('2027-01-07');
  owner = await server.createUser();
  siteId = (
    await server.createSite(owner, { trialEndsAt: '2030-01-01T00:00:00Z' })
  ).id;
});

function updateBill({ id: billId }, body) {
  return owner.callRoute(billRoutes.update, {
    params: { siteId, billId },
    body,
  });
}

function deleteBill({ id: billId }) {
  return owner.callRoute(billRoutes.delete, { params: { siteId, billId } });
}

async function listBills(query = {}) {
  return (await owner.callRoute(billRoutes.list, { params: { siteId }, query }))
    .items;
}

async function listDueDates(query = {}) {
  return (await listBills(query)).map(bill => bill.dueDate);
}

test('stores a typed amount as a decimal', async () => {
  expect(await createBill(owner, siteId, { amount: '$1,250.5' })).toMatchObject(
    { amount: '1250.50' },
  );
});

test.each([
  ['accountLast4', '482019937254'],
  ['payUrl', 'file:///bill.html'],
  ['amount', '1.250'],
])('rejects the %s %s', async (field, value) => {
  const response = await owner.sendRequest(billRoutes.create, {
    params: { siteId },
    body: { ...defaultBillFields, [field]: value },
  });
  expect(Object.keys((await response.json()).fields)).toEqual([field]);
});

test('an update leaves the other fields as they are', async () => {
  const bill = await createBill(owner, siteId, {
    accountLast4: '0397',
    payUrl: 'pay.example.com',
    recurring: true,
  });
  expect(await updateBill(bill, { payee: 'Prairie Gas' })).toEqual({
    ...bill,
    payee: 'Prairie Gas',
  });
});

describe('with paid and unpaid bills', () => {
  beforeEach(async () => {
    const paidAt = '2027-01-02T09:00:00Z';
    await createBill(owner, siteId, { dueDate: '2027-02-03' });
    await createBill(owner, siteId, { dueDate: '2027-01-04' });
    await createBill(owner, siteId, { dueDate: '2026-12-20', paidAt });
    await updateBill(
      await createBill(owner, siteId, { dueDate: '2027-01-20' }),
      { paidAt },
    );
  });

  test.each([
    [{ status: 'unpaid' }, ['2027-01-04', '2027-02-03']],
    [{ status: 'paid' }, ['2027-01-20', '2026-12-20']],
    [
      { startDate: '2027-01-01', endDate: '2027-01-31' },
      ['2027-01-04', '2027-01-20'],
    ],
  ])('lists %j', async (query, expected) => {
    expect(await listDueDates(query)).toEqual(expected);
  });

  test('the tile counts the unpaid bills', async () => {
    const summaries = await owner.callRoute(homeRoutes.getTileSummaries, {
      params: { siteId },
    });
    expect(summaries.bills).toEqual({ count: 2 });
  });

  test('the unpaid bills are attention items', async () => {
    const { items } = await owner.callRoute(homeRoutes.listAttentionItems);
    expect(items).toMatchObject([
      {
        type: 'bill',
        title: 'Northfield Electric',
        amount: '142.67',
        daysLate: 3,
      },
      { type: 'bill', daysLate: 0 },
    ]);
  });
});

describe('a recurring bill', () => {
  let firstBill;

  beforeEach(async () => {
    firstBill = await createBill(owner, siteId, { recurring: true });
  });

  test('appears each month without drift, although none was paid', async () => {
    setToday('2027-03-01');
    expect(await listDueDates()).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('appears once for concurrent requests', async () => {
    setToday('2027-02-01');
    const lists = await Promise.all(
      Array.from({ length: 6 }, () => listBills()),
    );
    expect(lists.map(list => list.length)).toEqual([2, 2, 2, 2, 2, 2]);
  });

  test('appears unpaid with the latest amount', async () => {
    await updateBill(firstBill, {
      amount: '150',
      paidAt: '2027-01-07T12:00:00Z',
    });
    setToday('2027-02-01');
    expect(await listBills({ status: 'unpaid' })).toMatchObject([
      { amount: '150.00', dueDate: '2027-02-28' },
    ]);
  });

  test('follows a new due day', async () => {
    await updateBill(firstBill, { dueDate: '2027-01-20' });
    setToday('2027-02-01');
    expect(await listDueDates()).toEqual(['2027-01-20', '2027-02-20']);
  });

  test('skips a deleted month and continues', async () => {
    setToday('2027-02-01');
    await deleteBill((await listBills())[1]);
    setToday('2027-03-01');
    expect(await listDueDates()).toEqual(['2027-01-30', '2027-03-30']);
  });

  test('ends when its only bill is deleted', async () => {
    await deleteBill(firstBill);
    setToday('2027-03-01');
    expect(await listBills()).toEqual([]);
  });

  test('stops from any of its bills', async () => {
    setToday('2027-02-01');
    await listBills();
    await updateBill(firstBill, { recurring: false });
    setToday('2027-05-01');
    expect(await listBills()).toMatchObject([
      { recurring: false },
      { recurring: false },
    ]);
  });

  test('resumes without the months in which it was stopped', async () => {
    await updateBill(firstBill, { recurring: false });
    setToday('2027-05-01');
    await updateBill(firstBill, { recurring: true });
    expect(await listDueDates()).toEqual(['2027-01-30', '2027-05-30']);
  });
});

test('a bill that starts to recur from a mistyped year is backfilled by one year only', async () => {
  await updateBill(await createBill(owner, siteId, { dueDate: '1927-01-30' }), {
    recurring: true,
  });
  expect((await listDueDates())[1]).toBe('2026-01-30');
});

test('rejects a scan that is not an image', async () => {
  const response = await owner.sendRequest(billRoutes.scan, {
    params: { siteId },
    file: Buffer.from('plain text'),
  });
  expect(response.status).toBe(415);
});
