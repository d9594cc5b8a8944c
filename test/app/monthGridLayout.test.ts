import { getMonthIndexAt } from '../../src/hooks/ledger/monthGridLayout';

test.each([
  ['in the first row', { x: 125, y: 49 }, 2],
  ['in the second row', { x: 125, y: 50 }, 8],
  ['above and left of the grid', { x: -20, y: -20 }, 0],
  ['below and right of the grid', { x: 400, y: 400 }, 11],
])('a point %s maps to the nearest month', (_title, point, monthIndex) => {
  expect(getMonthIndexAt(point, { width: 300, height: 100 })).toBe(monthIndex);
});
