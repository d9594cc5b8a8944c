import type { EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import { fromByteArray } from 'base64-js';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';

/** About 250 dots per inch at half the width of a page. */
const EMBEDDED_PHOTO_EDGE = 900;

export async function embedPhoto(
  { files, imageCodec }: Pick<DeviceServices, 'files' | 'imageCodec'>,
  photo: LocalFile,
  maxEdge = EMBEDDED_PHOTO_EDGE,
): Promise<EmbeddedPhoto> {
  const { file, width, height } = await imageCodec.resizeToJpeg(photo, maxEdge);
  try {
    const base64 = fromByteArray(await files.readBytes(file));
    return { dataUri: `data:image/jpeg;base64,${base64}`, width, height };
  } finally {
    await files.removePath(file);
  }
}
