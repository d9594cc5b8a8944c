import sharp from 'sharp';

/** Above the JPEG noise inside a black box. */
const BLACK_THRESHOLD = 32;
/** High, because the copy has already been compressed once. */
const JPEG_QUALITY_PERCENT = 90;

/** Blackens each pixel of `markupJpeg` that is black in `redactedJpeg`, the redacted version of its original. */
export async function copyRedaction(
  redactedJpeg: Buffer,
  markupJpeg: Buffer,
): Promise<Buffer> {
  const markup = sharp(markupJpeg, { failOn: 'error' });
  const { width, height } = await markup.metadata();
  const mask = await sharp(redactedJpeg, { failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .threshold(BLACK_THRESHOLD)
    .png()
    .toBuffer();
  return markup
    .composite([{ input: mask, blend: 'multiply' }])
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer();
}
