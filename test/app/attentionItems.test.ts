import { omitFinishedItems } from '../../src/services/home/attentionItems';
import { defineCollection } from '../../src/services/outbox/collection';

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
