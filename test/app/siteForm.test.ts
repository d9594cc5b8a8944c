import { siteFieldsSchema } from '@siteroll/core/contracts/sites';
import {
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../src/services/sites/regionOptions';
import { siteFormSchema } from '../../src/services/sites/siteForm';

function parseForm(values) {
  return siteFormSchema.safeParse({
    name: 'Maple Court',
    kind: 'property',
    timeZone: 'UTC',
    currency: 'USD',
    dateOrder: 'mdy',
    unitDrafts: [],
    unitText: '',
    ...values,
  });
}

test('text left in the units input is saved', () => {
  const { data } = parseForm({
    unitDrafts: [{ name: '1A', savedName: '1A' }],
    unitText: '1a, 2B',
  });
  expect(data.fields.units).toEqual(['1A', '2B']);
});

test('only saved units with a new name are renames', () => {
  const unitDrafts = [
    { name: '1A', savedName: '1A' },
    { name: 'Loft', savedName: '4B' },
    { name: 'Roof', savedName: null },
  ];
  expect(parseForm({ unitDrafts }).data.unitRenames).toEqual([
    { formerName: '4B', currentName: 'Loft' },
  ]);
});

test.each([
  [
    '2,000 units',
    Array.from({ length: 2001 }, (_value, index) => index).join(),
  ],
  ['60 characters', 'x'.repeat(61)],
])('input past %s is rejected with that limit', (limit, unitText) => {
  expect(parseForm({ unitText }).error.issues).toMatchObject([
    { path: ['unitText'], message: expect.stringContaining(limit) },
  ]);
});

test('a time zone alias reported by the phone stays selectable', () => {
  expect(listTimeZoneOptions('Asia/Calcutta')[0]).toEqual({
    value: 'Asia/Calcutta',
    label: 'Calcutta',
  });
});

test('the server accepts every currency option', () => {
  const rejectedOptions = listCurrencyOptions('USD').filter(
    ({ value }) => !siteFieldsSchema.shape.currency.safeParse(value).success,
  );
  expect(rejectedOptions).toEqual([]);
});
