import { JPEG_QUALITY_PERCENT } from '@siteroll/core/images/imageSize';
import { convertToRgba } from '@siteroll/core/images/pixelFormat';
import { Images, type Image } from 'react-native-nitro-image';
import { createTemporaryPath } from '../fileNames';
import type { ImageCodec, JpegFile } from '../imageCodec';
import { runInImageScope } from './imageScope';
import { loadUprightImage } from './loadUprightImage';
import { prepareDestination } from './paths';
import { rasterizeSvg } from './rasterizeSvg';

async function saveJpeg(image: Image): Promise<JpegFile> {
  const file = createTemporaryPath('.jpg');
  await image.saveToFileAsync(
    await prepareDestination(file),
    'jpg',
    JPEG_QUALITY_PERCENT,
  );
  return { file, width: image.width, height: image.height };
}

export const imageCodec: ImageCodec = {
  resizeToJpeg: (source, maxEdge) =>
    runInImageScope(async trackImage =>
      saveJpeg(await loadUprightImage(source, maxEdge, trackImage)),
    ),

  decodeImage: (source, maxEdge) =>
    runInImageScope(async trackImage => {
      const image = await loadUprightImage(source, maxEdge, trackImage);
      const { buffer, width, height, pixelFormat } =
        await image.toRawPixelDataAsync();
      const data = new Uint8Array(buffer);
      convertToRgba(data, pixelFormat);
      return { data, width, height };
    }),

  encodeJpeg: ({ data, width, height }) =>
    runInImageScope(async trackImage => {
      // The native side reads the whole buffer, and `data` may be a view of a larger one.
      const { buffer } = new Uint8Array(data);
      return saveJpeg(
        await trackImage(
          Images.loadFromRawPixelDataAsync({
            buffer,
            width,
            height,
            pixelFormat: 'RGBA',
          }),
        ),
      );
    }),

  flattenOverlay: (photo, overlay) =>
    runInImageScope(async trackImage => {
      const image = await loadUprightImage(photo, Infinity, trackImage);
      const { width, height } = image;
      const overlayImage = await rasterizeSvg(
        overlay,
        { width, height },
        trackImage,
      );
      // Android takes the last two arguments as right and bottom, which is equivalent only at the origin.
      return saveJpeg(
        await trackImage(
          image.renderIntoAsync(overlayImage, 0, 0, width, height),
        ),
      );
    }),
};
