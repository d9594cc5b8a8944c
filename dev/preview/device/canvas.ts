import type { ImageSize } from '@siteroll/core/images/imageSize';

export function createCanvasContext({
  width,
  height,
}: ImageSize): OffscreenCanvasRenderingContext2D {
  // `willReadFrequently` keeps the pixels off the GPU, since each canvas is read back at once.
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(`Cannot create a canvas of ${width}x${height} pixels`);
  }
  return context;
}

/** Scales `source` to `size` over a white background, because JPEG turns transparency black. */
export function drawOnCanvas(
  source: CanvasImageSource,
  size: ImageSize,
): OffscreenCanvasRenderingContext2D {
  const context = createCanvasContext(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  return context;
}
