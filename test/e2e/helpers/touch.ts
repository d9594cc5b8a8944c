import type { Locator, Page } from '@playwright/test';

interface Position {
  x: number;
  y: number;
}

const STEPS_PER_SEGMENT = 10;

/** Waits until `locator` has stopped moving, and returns its centre in the viewport. */
export async function getCenter(locator: Locator): Promise<Position> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function interpolatePath([start, ...waypoints]: Position[]): Position[] {
  const positions = [start];
  for (const target of waypoints) {
    const origin = positions.at(-1);
    for (let step = 1; step <= STEPS_PER_SEGMENT; step++) {
      const fraction = step / STEPS_PER_SEGMENT;
      positions.push({
        x: origin.x + (target.x - origin.x) * fraction,
        y: origin.y + (target.y - origin.y) * fraction,
      });
    }
  }
  return positions;
}

/** Moves one finger along each path with real touch events, which Playwright has no API for. */
async function dispatchTouches(page: Page, fingerPaths: Position[][]) {
  const session = await page.context().newCDPSession(page);
  const paths = fingerPaths.map(interpolatePath);
  for (const stepIndex of paths[0].keys()) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) => ({ id, ...path[stepIndex] })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Drags one finger through two or more viewport positions. */
export function dragTouch(page: Page, waypoints: Position[]) {
  return dispatchTouches(page, [waypoints]);
}

/** Moves two fingers from `startDistance` to `endDistance` apart, horizontally around `center`. */
export function pinchTouch(
  page: Page,
  center: Position,
  startDistance: number,
  endDistance: number,
) {
  const fingerPaths = [-1, 1].map(direction =>
    [startDistance, endDistance].map(distance => ({
      x: center.x + (direction * distance) / 2,
      y: center.y,
    })),
  );
  return dispatchTouches(page, fingerPaths);
}
