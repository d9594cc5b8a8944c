import { photoRoutes } from '@siteroll/core/contracts/photos';
import type { ImageSize } from '@siteroll/core/images/imageSize';
import sharp from 'sharp';
import {
  buildStrokePath,
  getStrokeWidth,
} from '../../src/services/markup/strokePath';
import { markupColors } from '../../src/theme/colors';
import type { DemoContext } from './demoContext';

/** A circle around the damp patch of the living room scene, and an arrow to it. */
function buildOverlaySvg(size: ImageSize): string {
  const scalePoint = (x: number, y: number) => ({
    x: x * size.width,
    y: y * size.height,
  });
  const paths = [
    buildStrokePath(
      {
        type: 'circle',
        points: [scalePoint(0.17, 0.06), scalePoint(0.58, 0.51)],
      },
      size,
    ),
    buildStrokePath(
      {
        type: 'arrow',
        points: [scalePoint(0.76, 0.68), scalePoint(0.56, 0.46)],
      },
      size,
    ),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <path d="${paths.join(' ')}" fill="none" stroke="${markupColors.red}" stroke-width="${getStrokeWidth(size)}" stroke-linecap="round"/>
  </svg>`;
}

export async function seedMarkup({
  rosa,
  property,
  setPastTime,
}: DemoContext): Promise<void> {
  const params = { siteId: property.id };
  const { items } = await rosa.callRoute(photoRoutes.list, { params });
  const original = items.find(photo => photo.retakeOfId !== null);
  if (!original) {
    throw new Error('seedMarkup requires the retake that seedPhotos uploads');
  }
  const response = await rosa.sendRequest(photoRoutes.getImage, {
    params: { ...params, photoId: original.id },
  });
  setPastTime(0, '09:15');
  await rosa.callRoute(photoRoutes.upload, {
    params,
    body: { originalId: original.id, caption: 'The wet area, circled' },
    file: await sharp(await response.arrayBuffer())
      .composite([{ input: Buffer.from(buildOverlaySvg(original)) }])
      .jpeg()
      .toBuffer(),
  });
}
