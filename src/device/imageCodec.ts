import type { RgbaImage } from '@siteroll/core/images/rgbaImage';
import type { Svg } from 'react-native-svg';
import type { LocalFile } from './files';

/** An upright JPEG with no metadata, in the temporary area. The caller copies or removes it. */
export interface JpegFile {
  file: LocalFile;
  width: number;
  height: number;
}

/** No method enlarges an image or changes its source. Each rejects when the source cannot be decoded. */
export interface ImageCodec {
  /** Applies the EXIF orientation and scales the longer edge to at most `maxEdge` pixels. */
  resizeToJpeg(source: LocalFile, maxEdge: number): Promise<JpegFile>;
  /** Like `resizeToJpeg`, with the result in memory. */
  decodeImage(source: LocalFile, maxEdge: number): Promise<RgbaImage>;
  encodeJpeg(image: RgbaImage): Promise<JpegFile>;
  /**
   * Draws `overlay` over `photo` at the photo's full size. `overlay` is a mounted `<Svg>` with a
   * transparent background, whose `viewBox` and layout have the aspect ratio of the photo.
   */
  flattenOverlay(photo: LocalFile, overlay: Svg): Promise<JpegFile>;
}
