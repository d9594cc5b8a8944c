import {
  adjustLedgerSummary,
  adjustSummary,
  adjustWalkthroughSummary,
} from '../../src/services/home/tileSummaries';
import { listRecordDeltas } from '../../src/services/outbox/applyEffects';
import { defineCollection } from '../../src/services/outbox/collection';
import { addPayment, createLedger } from '../core/ledger/ledgerOperations';

const collection = defineCollection('records');

test('two effects of one edit change the count once', () => {
  const schedule = { id: 'schedule', nextDue: '2027-01-04' };
  const deltas = listRecordDeltas([
    collection.update(schedule, { nextDue: '2027-02-04' }),
    collection.update(schedule, {
      nextDue: '2027-02-04',
      anchorDate: '2027-02-04',
    }),
  ]);
  const isDue = ({ nextDue }) => nextDue <= '2027-01-08';
  expect(adjustSummary({ count: 3 }, deltas, isDue)).toEqual({ count: 2 });
});

describe('ledger', () => {
  const today = '2027-01-08';
  const ledger = createLedger();
  const countPayers = (ledgerEffects, paymentEffects = []) =>
    adjustLedgerSummary({ count: 2 }, ledgerEffects, paymentEffects, today)
      .count;
  const buildPaidLedger = amount =>
    addPayment(ledger, { month: '2027-01', date: today, amount });

  test.each([
    ['1000.00', 1],
    ['400.00', 2],
  ])('a payment of %s leaves %i of 2 payers owing', (amount, expectedCount) => {
    const { payments } = buildPaidLedger(amount);
    expect(
      countPayers(
        [collection.update(ledger, {})],
        payments.map(collection.insert),
      ),
    ).toBe(expectedCount);
  });

  test('deleting the payment of a settled ledger adds a payer', () => {
    const paidLedger = buildPaidLedger('1000.00');
    expect(
      countPayers(
        [collection.update(paidLedger, {})],
        paidLedger.payments.map(collection.delete),
      ),
    ).toBe(3);
  });

  test.each([
    ['insert', 3],
    ['delete', 1],
  ])('the %s of an unpaid ledger gives %i', (type, expectedCount) => {
    expect(countPayers([collection[type](ledger)])).toBe(expectedCount);
  });
});

describe('walkthroughs', () => {
  const earlier = { id: 'earlier', startedAt: '2027-01-02T15:00:00Z' };
  const latest = { id: 'latest', startedAt: '2027-01-05T15:00:00Z' };
  const getSummary = (effect, cachedWalkthroughs = [latest, earlier]) =>
    adjustWalkthroughSummary(
      { count: 2, date: '2027-01-05' },
      [effect],
      cachedWalkthroughs,
      'America/New_York',
    );

  test('a new one sets the date in the site’s time zone', () => {
    const record = { id: 'new', startedAt: '2027-01-09T02:00:00Z' };
    expect(getSummary(collection.insert(record))).toEqual({
      count: 3,
      date: '2027-01-08',
    });
  });

  test('deleting an earlier one keeps the date', () => {
    expect(getSummary(collection.delete(earlier), []).date).toBe('2027-01-05');
  });

  test('deleting the latest gives the date of the one before', () => {
    expect(getSummary(collection.delete(latest)).date).toBe('2027-01-02');
  });

  test('deleting the latest with no cached list gives an empty summary', () => {
    expect(getSummary(collection.delete(latest), [])).toEqual({ count: 0 });
  });
});
