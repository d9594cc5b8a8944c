import { expect } from '@playwright/test';
import sharp from 'sharp';
import { pressButton } from './app';
import { dragTouch } from './device';

export const PHOTO_SIZE = { width: 2048, height: 1536 };

export function getCanvas(page) {
  return page.getByRole('img', { name: /^Photo with \d+ marks?$/ });
}

export function selectRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Converts `[x, y]` fractions of the element's size to viewport positions. */
async function getPositions(locator, fractions) {
  // A trial tap waits until the element is stable and no closing sheet is above it.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  return fractions.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

export async function dragAcross(locator, ...fractions) {
  await dragTouch(locator.page(), await getPositions(locator, fractions));
}

export async function tapAt(locator, fraction) {
  const [{ x, y }] = await getPositions(locator, [fraction]);
  await locator.page().touchscreen.tap(x, y);
}

export async function saveCopy(page) {
  await pressButton(page, 'Save copy');
  await expect(getCanvas(page)).toBeHidden();
}

/** From the viewer, saves a copy with a red line through the centre. */
export async function saveMarkedCopy(page) {
  await pressButton(page, 'Mark up');
  await dragAcross(getCanvas(page), [0.4, 0.5], [0.6, 0.5]);
  await saveCopy(page);
}

export function createSolidJpeg(background = 'gray') {
  return sharp({ create: { ...PHOTO_SIZE, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** The bounding box, as fractions of the image's size, of the pixels close to `hexColor`. Null when there are none. */
export async function findColorBounds(imageBytes, hexColor) {
  const expectedChannels = Buffer.from(hexColor.slice(1), 'hex');
  const { data, info } = await sharp(imageBytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    const isMatch = expectedChannels.every(
      (value, channel) => Math.abs(data[index * 3 + channel] - value) < 40,
    );
    if (isMatch) {
      const x = (index % info.width) / info.width;
      const y = Math.floor(index / info.width) / info.height;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds.left <= bounds.right ? bounds : null;
}
