import { brandColors, buildMarkSvg } from '@siteroll/core/brand/mark';
import sharp from 'sharp';

let pendingPng: Promise<Buffer> | undefined;

/** Mail clients do not display SVG. */
export function getBrandMarkPng(): Promise<Buffer> {
  const svg = buildMarkSvg({
    size: 120,
    color: brandColors.white,
    backgroundColor: brandColors.green,
    cornerRatio: 0.24,
    scale: 0.66,
  });
  pendingPng ??= sharp(Buffer.from(svg)).png().toBuffer();
  return pendingPng;
}
