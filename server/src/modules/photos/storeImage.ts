import { createHash } from 'node:crypto';
import type { SiteContext } from '../../http/routeHandler';
import { storeFile } from '../../services/storage/fileStorage';
import type { ProcessedImage } from './processImage';

/** Writes the image and its thumbnail, and returns the columns that describe them. */
export async function storeImage(
  { services, site }: SiteContext,
  { jpeg, thumbnail, thumbhash, width, height }: ProcessedImage,
) {
  const [fileKey, thumbnailKey] = await Promise.all([
    storeFile(services.storage, site.id, jpeg),
    storeFile(services.storage, site.id, thumbnail),
  ]);
  const sha256 = createHash('sha256').update(jpeg).digest('hex');
  return {
    fileKey,
    thumbnailKey,
    sha256,
    thumbhash,
    width,
    height,
    byteCount: jpeg.length,
  };
}
