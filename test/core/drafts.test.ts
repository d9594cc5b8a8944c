import { areTitlesSimilar } from '@siteroll/core/drafts/similarTitles';
import { getSourceViewport } from '@siteroll/core/drafts/sourceViewport';

test.each([
  ['Sink leaking under cabinet', 'Fix the leak under the sink', true],
  ['Toilet is clogged', 'CLOGGED TOILET', true],
  ['Dripping tap', 'Tap drips again', true],
  ['Kitchen sink leak', 'Kitchen light', false],
  ['Dryer not working', 'Oven not working', false],
])('areTitlesSimilar(%j, %j) is %s', (first, second, expected) => {
  expect(areTitlesSimilar(first, second)).toBe(expected);
});

test('the viewport centers sideways text and rotates it upright', () => {
  const quad = [
    [124, 200],
    [124, 400],
    [76, 400],
    [76, 200],
  ];
  const { frame, rotation } = getSourceViewport(
    [quad],
    { width: 800, height: 600 },
    { width: 300, height: 200 },
  );
  expect(rotation).toBeCloseTo(-Math.PI / 2);
  expect(frame).toEqual({
    width: 400,
    height: 300,
    left: expect.closeTo(100),
    top: expect.closeTo(-50),
  });
});
