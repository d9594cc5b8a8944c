import { applyLedgerChanges } from '../../src/services/home/applyLedgerChanges';
import { omitFinishedItems } from '../../src/services/home/attentionItems';
import {
  ledgerCollection,
  paymentCollection,
} from '../../src/services/ledger/collections';
import { defineCollection } from '../../src/services/outbox/collection';
import { addPayment, createLedger } from '../core/ledger/ledgerOperations';

const ACK_SEQUENCE = 10;
const collection = defineCollection('records');
const item = { id: 'record-1', dueDate: '2027-01-04' };
const completion = {
  effects: [collection.update(item, { state: 'complete' })],
};

function isListed(...changes) {
  return omitFinishedItems([item], changes, ACK_SEQUENCE).length === 1;
}

test.each([
  { state: 'complete' },
  { status: 'resolved' },
  { paidAt: '2027-01-08T10:00:00Z' },
  { nextDue: '2027-02-04' },
])('a queued update to %j hides the item', fields => {
  expect(isListed({ effects: [collection.update(item, fields)] })).toBe(false);
});

test('a queued deletion hides the item', () => {
  expect(isListed({ effects: [collection.delete(item)] })).toBe(false);
});

test('an undone completion shows the item again', () => {
  expect(
    isListed(completion, {
      effects: [collection.update(item, { state: 'open' })],
    }),
  ).toBe(true);
});

test('a rejected completion does not hide the item', () => {
  expect(isListed({ ...completion, rejection: { code: 'site_lapsed' } })).toBe(
    true,
  );
});

test('an acknowledged completion applies only to older responses', () => {
  expect(isListed({ ...completion, ackSequence: ACK_SEQUENCE + 1 })).toBe(
    false,
  );
  expect(isListed({ ...completion, ackSequence: ACK_SEQUENCE })).toBe(true);
});

test.each([
  ['400.00', '2027-01-01', '600.00'],
  ['1000.00', '2027-01-01', undefined],
  ['1000.00', '2027-02-01', '1000.00'],
])(
  'with %s queued for January, the month due %s shows %s',
  (amount, dueDate, expectedAmount) => {
    const today = '2027-02-10';
    const ledger = createLedger();
    const [payment] = addPayment(ledger, {
      month: '2027-01',
      date: today,
      amount,
    }).payments;
    const change = {
      effects: [
        ledgerCollection.update(ledger, {}),
        paymentCollection.insert(payment),
      ],
    };
    const monthItem = {
      type: 'ledger',
      id: ledger.id,
      dueDate,
      amount: '1000.00',
    };
    expect(
      applyLedgerChanges(monthItem, [change], ACK_SEQUENCE, today)?.amount,
    ).toBe(expectedAmount);
  },
);
