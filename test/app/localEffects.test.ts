import {
  applyEffects,
  listLocalEffects,
} from '../../src/services/outbox/applyEffects';
import { buildLocalList } from '../../src/services/outbox/buildLocalList';
import { defineCollection } from '../../src/services/outbox/collection';

const items = defineCollection('items');
const soap = { id: 'soap', qty: 5 };
const compare = (left, right) => left.id.localeCompare(right.id);

function applyChange(records, change, responseAckSequence = 0) {
  return applyEffects(
    records,
    listLocalEffects([change], items, responseAckSequence),
  );
}

test('a queued update applies to the latest server record', () => {
  const change = { effects: [items.update(soap, { qty: 6 })] };
  expect(applyChange([{ ...soap, name: 'Soap' }], change)).toEqual([
    { id: 'soap', name: 'Soap', qty: 6, syncState: 'pending' },
  ]);
});

test.each([
  ['before', 9, 6],
  ['after', 10, 5],
])(
  'a response requested %s the acknowledgement',
  (_order, responseAckSequence, expectedQuantity) => {
    const change = {
      effects: [items.update(soap, { qty: 6 })],
      ackSequence: 10,
    };
    expect(applyChange([soap], change, responseAckSequence)).toEqual([
      { id: 'soap', qty: expectedQuantity },
    ]);
  },
);

test('a queued insert that the server already has appears once', () => {
  expect(applyChange([soap], { effects: [items.insert(soap)] })).toHaveLength(
    1,
  );
});

test('a rejected insert stays visible', () => {
  expect(
    applyChange([], { effects: [items.insert(soap)], rejection: {} }),
  ).toEqual([{ ...soap, syncState: 'rejected' }]);
});

test('a rejected delete restores the record', () => {
  expect(
    applyChange([soap], { effects: [items.delete(soap)], rejection: {} }),
  ).toEqual([soap]);
});

test('an update moves a record into a filtered list', () => {
  const filter = item => item.qty === 0;
  expect(
    buildLocalList(
      [],
      [items.update(soap, { qty: 0 })],
      { filter, compare },
      false,
    ),
  ).toEqual([{ id: 'soap', qty: 0 }]);
});

test('an insert that sorts after the loaded pages is not shown yet', () => {
  const effects = [
    items.insert({ id: 'bleach' }),
    items.insert({ id: 'towels' }),
  ];
  expect(
    buildLocalList([soap], effects, { compare }, true).map(item => item.id),
  ).toEqual(['bleach', 'soap']);
});
