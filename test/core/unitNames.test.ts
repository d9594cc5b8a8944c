import { findUnit } from '@siteroll/core/sites/unitNames';

const units = ['4B', '1-12', '112', 'Main stage', 'Flat'];

test.each([
  ['4b', '4B'],
  ['Unit 4-B', '4B'],
  ['Apt. #4 b', '4B'],
  ['1 12', '1-12'],
  ['#112', '112'],
  ['MAIN  STAGE', 'Main stage'],
  ['flat', 'Flat'],
  ['11-2', undefined],
])('"%s" resolves to unit %s', (text, expected) => {
  expect(findUnit(units, text)).toBe(expected);
});
