import {
  fitWithinEdge,
  JPEG_QUALITY_PERCENT,
} from '@siteroll/core/images/imageSize';
import type { LocalFile } from '../../../src/device/files';
import type { ImageCodec, JpegFile } from '../../../src/device/imageCodec';
import { readBlob, writeTemporaryBlob } from './blobStore';
import { createCanvasContext, drawOnCanvas } from './canvas';
import { rasterizeSvg } from './rasterizeSvg';

async function loadUprightImage(source: LocalFile, maxEdge: number) {
  const bitmap = await createImageBitmap(await readBlob(source), {
    imageOrientation: 'from-image',
  });
  const context = drawOnCanvas(bitmap, fitWithinEdge(bitmap, maxEdge));
  bitmap.close();
  return context;
}

async function saveJpeg({
  canvas,
}: OffscreenCanvasRenderingContext2D): Promise<JpegFile> {
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
  });
  const file = await writeTemporaryBlob(blob, '.jpg');
  return { file, width: canvas.width, height: canvas.height };
}

export const imageCodec: ImageCodec = {
  async resizeToJpeg(source, maxEdge) {
    return saveJpeg(await loadUprightImage(source, maxEdge));
  },

  async decodeImage(source, maxEdge) {
    const context = await loadUprightImage(source, maxEdge);
    const { width, height } = context.canvas;
    const { data } = context.getImageData(0, 0, width, height);
    return { data: new Uint8Array(data.buffer), width, height };
  },

  async encodeJpeg({ data, width, height }) {
    const context = createCanvasContext({ width, height });
    context.putImageData(
      new ImageData(new Uint8ClampedArray(data), width, height),
      0,
      0,
    );
    return saveJpeg(context);
  },

  async flattenOverlay(photo, overlay) {
    const context = await loadUprightImage(photo, Infinity);
    context.drawImage(await rasterizeSvg(overlay, context.canvas), 0, 0);
    return saveJpeg(context);
  },
};
