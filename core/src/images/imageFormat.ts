export type ImageFormat =
  'JPEG' | 'PNG' | 'WebP' | 'GIF' | 'BMP' | 'TIFF' | 'AVIF' | 'HEIC';

const SIGNATURE_BYTE_COUNT = 32;

/* eslint-disable no-control-regex -- file signatures contain control bytes */
const signatures: [ImageFormat, RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG\r\n\x1a\n/],
  ['WebP', /^RIFF.{4}WEBP/s],
  ['GIF', /^GIF8[79]a/],
  ['BMP', /^BM.{4}\x00{4}/s],
  ['TIFF', /^(II\*\x00|MM\x00\*)/],
  // AVIF comes first because it shares the generic `mif1` brand with HEIC.
  ['AVIF', /^.{4}ftyp.*avi[fs]/s],
  ['HEIC', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
];
/* eslint-enable no-control-regex */

/** Identifies the format by content, because file names and media types are often wrong. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = String.fromCharCode(
    ...bytes.subarray(0, SIGNATURE_BYTE_COUNT),
  );
  return signatures.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}
