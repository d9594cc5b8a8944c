import { homeRoutes } from '@siteroll/core/contracts/home';
import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { randomUUID } from 'node:crypto';
import { createLedgerClient } from '../helpers/ledgerClient';
import { createPhotoClient } from '../helpers/photoClient';
import { startTestServer } from '../helpers/testServer';

const TODAY = '2026-06-15';
const lateRule = { graceDays: 5, flatFee: '50' };

let server;
let owner;
let site;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  server.clock.setTime(new Date(`${TODAY}T12:00:00Z`));
  owner = await server.createUser();
  site = await server.createSite(owner, { timeZone: 'UTC', units: ['4B'] });
});

function createLedger(fields?) {
  return createLedgerClient(owner, site, fields);
}

describe('ledgers', () => {
  test('stores typed amounts as decimals, with defaults for the rest', async () => {
    const ledger = await createLedger({
      monthlyAmount: '$1,250.5',
      unit: '4b',
    });
    expect(await ledger.getLedger()).toMatchObject({
      monthlyAmount: '1250.50',
      openingBalance: '0.00',
      unit: '4B',
      dueDay: 1,
      lateRule: null,
      endMonth: null,
    });
  });

  test.each([
    [{ monthlyAmount: '1.250' }, 'thousands or cents'],
    [{ startMonth: '2026-13' }, 'Choose a month'],
    [{ endMonth: '2026-02' }, 'before the first month'],
    [{ dueDay: 32 }, 'from 1 to 31'],
  ])('rejects %j', async (fields, message) => {
    await expect(createLedger(fields)).rejects.toThrow(message);
  });

  test('lists every ledger once across pages', async () => {
    const ledgers = [await createLedger(), await createLedger()];
    const listPage = cursor =>
      owner.callRoute(ledgerRoutes.list, {
        params: { siteId: site.id },
        query: { limit: 1, cursor },
      });
    const firstPage = await listPage(undefined);
    const secondPage = await listPage(firstPage.nextCursor);
    expect(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ).toEqual(ledgers.map(({ id }) => id).sort());
  });

  test('calculates the states of a year', async () => {
    const ledger = await createLedger({ endMonth: '2026-05' });
    await ledger.createPayment({ amount: '1400' });
    const { items } = await ledger.callRoute(ledgerRoutes.listMonths);
    expect(items.slice(1, 6).map(month => month.state)).toEqual([
      'untracked',
      'paid',
      'partial',
      'unpaid',
      'untracked',
    ]);
  });

  test('applies a raise from its month on', async () => {
    const ledger = await createLedger();
    await ledger.callRoute(ledgerRoutes.changeTerms, {
      fromMonth: '2026-06',
      monthlyAmount: '1,050',
    });
    expect(await ledger.getTotal()).toBe('4050.00');
  });

  test('waives the fee of one month', async () => {
    const ledger = await createLedger({ lateRule });
    await ledger.callRoute(ledgerRoutes.changeFee, {
      month: '2026-04',
      lateFee: '0',
    });
    expect(await ledger.getTotal()).toBe('4150.00');
  });

  test.each([
    ['Pacific/Honolulu', '1000.00'],
    ['Pacific/Kiritimati', '1050.00'],
  ])('uses the current day in %s for the fee', async (timeZone, total) => {
    site = await server.createSite(owner, { timeZone });
    const ledger = await createLedger({
      startMonth: '2026-06',
      dueDay: 10,
      lateRule,
    });
    expect(await ledger.getTotal()).toBe(total);
  });

  test('an update leaves absent fields unchanged', async () => {
    const ledger = await createLedger({
      openingBalance: '500',
      unit: '4B',
      endMonth: '2026-12',
    });
    const previousLedger = await ledger.getLedger();
    await ledger.callRoute(ledgerRoutes.update, { payerName: 'Kofi Osei' });
    expect(await ledger.getLedger()).toEqual({
      ...previousLedger,
      payerName: 'Kofi Osei',
    });
  });

  test('rejects a start month that would hide a payment', async () => {
    const ledger = await createLedger();
    await ledger.createPayment();
    await expect(
      ledger.callRoute(ledgerRoutes.update, { startMonth: '2026-04' }),
    ).rejects.toThrow('An earlier month has a payment');
  });
});

describe('settlements', () => {
  test('pay only what remains after a payment that the client has not seen', async () => {
    const ledger = await createLedger();
    await ledger.createPayment({ amount: '600' });
    const { payments } = await ledger.settleMonths(['2026-03'], TODAY);
    expect(payments).toMatchObject([{ amount: '400.00', date: TODAY }]);
  });

  test('pay once when several clients settle concurrently', async () => {
    const ledger = await createLedger();
    await Promise.all(
      Array.from({ length: 6 }, () =>
        ledger.settleMonths(['2026-03', '2026-04'], TODAY),
      ),
    );
    expect(await ledger.getTotal()).toBe('2000.00');
  });

  test('add no fee when marked offline within the grace period and sent later', async () => {
    const ledger = await createLedger({ lateRule, startMonth: '2026-06' });
    const { payments } = await ledger.settleMonths(['2026-06'], '2026-06-03');
    expect(payments).toMatchObject([{ amount: '1000.00' }]);
    expect(await ledger.getTotal()).toBe('0.00');
  });

  test('are not dated after the current day of the site', async () => {
    const ledger = await createLedger({ lateRule });
    const { payments } = await ledger.settleMonths(['2026-07'], '2026-12-01');
    expect(payments).toMatchObject([{ amount: '1000.00', date: TODAY }]);
  });

  test('are undone, fee included, by deleting the payment', async () => {
    const ledger = await createLedger({ lateRule, startMonth: '2026-06' });
    const { payments } = await ledger.settleMonths(['2026-06'], TODAY, true);
    await ledger.callRoute(
      ledgerRoutes.deletePayment,
      undefined,
      payments[0].id,
    );
    expect(await ledger.getTotal()).toBe('1050.00');
  });
});

describe('payments', () => {
  test('are stored with their split', async () => {
    const ledger = await createLedger({ openingBalance: '500' });
    await ledger.createPayment({ amount: '1,200.10' });
    expect((await ledger.getLedger()).payments).toMatchObject([
      {
        amount: '1200.10',
        date: '2026-03-01',
        allocations: [
          { month: '2026-03', amount: '1000.00' },
          { month: null, amount: '200.10' },
        ],
      },
    ]);
  });

  test('are stored once when a request is repeated after a lost response', async () => {
    const ledger = await createLedger();
    const request = {
      params: ledger.params,
      body: { month: '2026-03', amount: '300', date: TODAY },
      headers: { 'idempotency-key': randomUUID() },
    };
    await owner.callRoute(ledgerRoutes.createPayment, request);
    await owner.callRoute(ledgerRoutes.createPayment, request);
    expect(await ledger.getTotal()).toBe('3700.00');
  });

  test.each([
    [{ date: '2026-06-16' }, 'today or an earlier date'],
    [{ month: '2026-02' }, 'doesn’t track that month'],
    [{ amount: '0' }, 'above zero'],
  ])('reject %j', async (fields, message) => {
    const ledger = await createLedger();
    await expect(ledger.createPayment(fields)).rejects.toThrow(message);
  });

  test('cannot be deleted through another ledger', async () => {
    const payment = await (await createLedger()).createPayment();
    const otherLedger = await createLedger();
    await expect(
      otherLedger.callRoute(ledgerRoutes.deletePayment, undefined, payment.id),
    ).rejects.toThrow('not_found');
  });
});

describe('photos', () => {
  let ledger;
  let payment;
  let photos;

  beforeEach(async () => {
    const { uploadPhoto } = createPhotoClient(owner, site);
    photos = [
      await uploadPhoto({ module: 'ledger' }),
      await uploadPhoto({ module: 'ledger' }),
    ];
    ledger = await createLedger({ oldRecordPhotoId: photos[0].id });
    payment = await ledger.createPayment({ photoId: photos[1].id });
  });

  /** The statuses for the old-records photo and the payment photo. */
  function getImageStatuses(user) {
    const { getStatus } = createPhotoClient(user, site);
    return Promise.all(
      photos.map(photo => getStatus(photoRoutes.getImage, photo)),
    );
  }

  test.each([
    ['ledger', 200],
    ['photos', 404],
  ])('a member with only the %s module gets %i', async (module, status) => {
    const member = await server.createMember(site, { modules: [module] });
    expect(await getImageStatuses(member)).toEqual([status, status]);
  });

  test('a photo from the log cannot be attached', async () => {
    const logPhoto = await createPhotoClient(owner, site).uploadPhoto();
    await expect(
      ledger.createPayment({ photoId: logPhoto.id }),
    ).rejects.toThrow('can’t be attached');
  });

  test('an edit of another field keeps both', async () => {
    await ledger.callRoute(ledgerRoutes.update, { payerName: 'Kofi Osei' });
    expect(await getImageStatuses(owner)).toEqual([200, 200]);
  });

  test('removing the old-records photo deletes it', async () => {
    await ledger.callRoute(ledgerRoutes.update, { oldRecordPhotoId: null });
    expect(await getImageStatuses(owner)).toEqual([404, 200]);
  });

  test('deleting a payment deletes its photo', async () => {
    await ledger.callRoute(ledgerRoutes.deletePayment, undefined, payment.id);
    expect(await getImageStatuses(owner)).toEqual([200, 404]);
  });

  test('deleting the ledger deletes both', async () => {
    await ledger.callRoute(ledgerRoutes.delete);
    expect(await getImageStatuses(owner)).toEqual([404, 404]);
  });
});

describe('Home', () => {
  beforeEach(async () => {
    const ledger = await createLedger({ openingBalance: '500', lateRule });
    await ledger.settleMonths(['2026-03', '2026-04'], TODAY, true);
    await createLedger({ startMonth: '2026-07' });
  });

  test('lists each outstanding charge, most overdue first', async () => {
    const { items } = await owner.callRoute(homeRoutes.listAttentionItems);
    expect(items).toMatchObject([
      { title: 'K. Osei, May', amount: '1050.00', daysLate: 45 },
      { title: 'K. Osei, June', amount: '1050.00', daysLate: 14 },
      { title: 'K. Osei, opening balance', amount: '500.00', daysLate: 0 },
    ]);
  });

  test('counts the payers who owe', async () => {
    const summaries = await owner.callRoute(homeRoutes.getTileSummaries, {
      params: { siteId: site.id },
    });
    expect(summaries.ledger).toEqual({ count: 1 });
  });
});

describe('Home, after an earlier request', () => {
  let ledger;

  async function listItems() {
    return (await owner.callRoute(homeRoutes.listAttentionItems)).items;
  }

  beforeEach(async () => {
    ledger = await createLedger({ startMonth: '2026-06', unit: '4B' });
    expect(await listItems()).toHaveLength(1);
  });

  test('follows a payment and its deletion', async () => {
    const payment = await ledger.createPayment({ month: '2026-06' });
    expect(await listItems()).toHaveLength(0);
    await ledger.callRoute(ledgerRoutes.deletePayment, undefined, payment.id);
    expect(await listItems()).toHaveLength(1);
  });

  test('includes a new ledger', async () => {
    await createLedger({ startMonth: '2026-06' });
    expect(await listItems()).toHaveLength(2);
  });

  test('includes a new month', async () => {
    server.clock.setTime(new Date('2026-07-02T12:00:00Z'));
    expect(await listItems()).toHaveLength(2);
  });

  test('shows a renamed unit', async () => {
    await owner.callRoute(siteRoutes.update, {
      params: { siteId: site.id },
      body: { unitRenames: [{ formerName: '4B', currentName: '4C' }] },
    });
    expect(await listItems()).toMatchObject([{ unit: '4C' }]);
  });
});
