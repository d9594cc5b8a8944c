import fc from 'fast-check';
import {
  clampZoom,
  MAX_ZOOM_SCALE,
  NO_ZOOM,
  scaleZoom,
} from '../../src/services/photos/zoomGeometry';

const coordinate = fc.integer({ min: -400, max: 400 });
const scale = fc.double({ min: 1, max: MAX_ZOOM_SCALE, noNaN: true });

test('scaling keeps the point under the focus in place', () => {
  fc.assert(
    fc.property(
      fc.record({ scale, x: coordinate, y: coordinate }),
      scale,
      fc.record({ x: coordinate, y: coordinate }),
      (zoom, nextScale, focus) => {
        const nextZoom = scaleZoom(zoom, nextScale, focus);
        for (const axis of ['x', 'y']) {
          expect((focus[axis] - nextZoom[axis]) / nextZoom.scale).toBeCloseTo(
            (focus[axis] - zoom[axis]) / zoom.scale,
          );
        }
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [0.2, 1],
  [100, MAX_ZOOM_SCALE],
])(
  'a requested scale of %d is limited to %d',
  (requestedScale, expectedScale) => {
    expect(scaleZoom(NO_ZOOM, requestedScale, { x: 0, y: 0 }).scale).toBe(
      expectedScale,
    );
  },
);

test('a photo pans only along the axes on which it overflows the viewport', () => {
  const zoom = clampZoom(
    { scale: 2, x: 999, y: 999 },
    { width: 2000, height: 1000 },
    { width: 400, height: 600 },
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
