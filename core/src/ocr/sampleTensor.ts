import type { RgbaImage } from '../images/rgbaImage';
import type { FloatTensor, Quad } from './types';

type PerPlane = readonly [blue: number, green: number, red: number];

export interface TensorFormat {
  width: number;
  height: number;
  mean: PerPlane;
  deviation: PerPlane;
}

/**
 * Resamples the rectangle `quad` of `image` bilinearly into normalized BGR
 * planes. The loop is written out because Hermes interprets it, a million
 * times a photo.
 */
export function sampleTensor(
  image: RgbaImage,
  quad: Quad,
  format: TensorFormat,
): FloatTensor {
  const { width, height, mean, deviation } = format;
  const [[originX, originY], topRight, , bottomLeft] = quad;
  const columnStepX = (topRight[0] - originX) / width;
  const columnStepY = (topRight[1] - originY) / width;
  const rowStepX = (bottomLeft[0] - originX) / height;
  const rowStepY = (bottomLeft[1] - originY) / height;

  const pixels = image.data;
  const stride = image.width * 4;
  const maxX = image.width - 1;
  const maxY = image.height - 1;
  const planeSize = width * height;
  const data = new Float32Array(3 * planeSize);
  const gains = Float32Array.from(deviation, value => 1 / (255 * value));
  const offsets = Float32Array.from(mean, value => 255 * value);
  const { floor } = Math;

  for (let row = 0; row < height; row++) {
    const startX = originX + (row + 0.5) * rowStepX + columnStepX / 2 - 0.5;
    const startY = originY + (row + 0.5) * rowStepY + columnStepY / 2 - 0.5;
    for (let column = 0; column < width; column++) {
      let x = startX + column * columnStepX;
      let y = startY + column * columnStepY;
      x = x < 0 ? 0 : x > maxX ? maxX : x;
      y = y < 0 ? 0 : y > maxY ? maxY : y;
      const left = floor(x);
      const top = floor(y);
      const weightX = x - left;
      const weightY = y - top;
      const rightOffset = left < maxX ? 4 : 0;
      const belowOffset = top < maxY ? stride : 0;
      const blueIndex = top * stride + left * 4 + 2;

      for (let plane = 0; plane < 3; plane++) {
        const upperIndex = blueIndex - plane;
        const lowerIndex = upperIndex + belowOffset;
        const upperLeft = pixels[upperIndex]!;
        const lowerLeft = pixels[lowerIndex]!;
        const upper =
          upperLeft + (pixels[upperIndex + rightOffset]! - upperLeft) * weightX;
        const lower =
          lowerLeft + (pixels[lowerIndex + rightOffset]! - lowerLeft) * weightX;
        data[plane * planeSize + row * width + column] =
          (upper + (lower - upper) * weightY - offsets[plane]!) * gains[plane]!;
      }
    }
  }
  return { data, dims: [1, 3, height, width] };
}
