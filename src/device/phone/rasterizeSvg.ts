import type { ImageSize } from '@siteroll/core/images/imageSize';
import { toByteArray } from 'base64-js';
import { PixelRatio, Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type { Svg } from 'react-native-svg';
import type { TrackImage } from './imageScope';

function exportPng(
  svg: Svg,
  { width, height }: ImageSize,
): Promise<Uint8Array> {
  // `toDataURL` takes pixels on Android and whole points on iOS.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return new Promise((resolve, reject) =>
    svg.toDataURL(
      base64 =>
        base64
          ? resolve(toByteArray(base64))
          : reject(new Error('Svg.toDataURL returned no data')),
      {
        width: Math.ceil(width / pixelsPerUnit),
        height: Math.ceil(height / pixelsPerUnit),
      },
    ),
  );
}

/** Renders the view box of `svg` at `size`, or up to two pixels larger. */
export async function rasterizeSvg(
  svg: Svg,
  size: ImageSize,
  trackImage: TrackImage,
): Promise<Image> {
  const { buffer } = new Uint8Array(await exportPng(svg, size));
  const image = await trackImage(
    Images.loadFromEncodedImageDataAsync({
      buffer,
      imageFormat: 'png',
      ...size,
    }),
  );

  // Rounding to points changes the aspect ratio, which leaves margins around the centred view box.
  const scale = Math.min(image.width / size.width, image.height / size.height);
  const marginX = Math.round((image.width - size.width * scale) / 2);
  const marginY = Math.round((image.height - size.height * scale) / 2);
  return trackImage(
    image.cropAsync(
      marginX,
      marginY,
      image.width - marginX,
      image.height - marginY,
    ),
  );
}
