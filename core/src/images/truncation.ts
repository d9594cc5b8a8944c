import type { ImageFormat } from './imageFormat';

const JPEG_FILL_BYTES = 0xffff;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = 0xffd9;
export const PNG_SIGNATURE_BYTE_COUNT = 8;
/** The length, type and checksum fields. */
export const PNG_CHUNK_OVERHEAD = 12;
const PNG_END_CHUNK_TYPE = 0x49454e44;
const RIFF_HEADER_BYTE_COUNT = 8;
const BOX_HEADER_BYTE_COUNT = 8;
const MEDIA_DATA_BOX_TYPE = 0x6d646174;

/** Skips the metadata segments, whose thumbnails have their own end markers. */
function findJpegScanOffset(view: DataView): number {
  let offset = 2;
  while (offset + 4 <= view.byteLength) {
    const marker = view.getUint16(offset);
    if (marker === JPEG_START_OF_SCAN) {
      return offset;
    }
    const isSegment =
      view.getUint8(offset) === 0xff && marker !== JPEG_FILL_BYTES;
    offset += isSegment ? 2 + view.getUint16(offset + 2) : 1;
  }
  return view.byteLength;
}

function isJpegTruncated(view: DataView): boolean {
  const scanOffset = findJpegScanOffset(view);
  // Motion photos append a video, so the end marker is not always last.
  for (let offset = view.byteLength - 2; offset > scanOffset; offset--) {
    if (view.getUint16(offset) === JPEG_END_OF_IMAGE) {
      return false;
    }
  }
  return true;
}

function isPngTruncated(view: DataView): boolean {
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  while (offset + PNG_CHUNK_OVERHEAD <= view.byteLength) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) {
      return false;
    }
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return true;
}

function isHeifTruncated(view: DataView): boolean {
  let offset = 0;
  while (offset + BOX_HEADER_BYTE_COUNT <= view.byteLength) {
    const boxSize = view.getUint32(offset);
    // Sizes 0 and 1 mean "to the end of the file" and "64-bit size"; the decoder checks those.
    if (boxSize < BOX_HEADER_BYTE_COUNT) {
      return false;
    }
    if (view.getUint32(offset + 4) === MEDIA_DATA_BOX_TYPE) {
      return offset + boxSize > view.byteLength;
    }
    offset += boxSize;
  }
  return true;
}

/** Platform decoders accept a truncated file and fill the missing rows with grey. */
export function isImageTruncated(
  bytes: Uint8Array,
  format: ImageFormat,
): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (format) {
    case 'JPEG':
      return isJpegTruncated(view);
    case 'PNG':
      return isPngTruncated(view);
    case 'WebP':
      return RIFF_HEADER_BYTE_COUNT + view.getUint32(4, true) > bytes.length;
    case 'HEIC':
    case 'AVIF':
      return isHeifTruncated(view);
    default:
      return false;
  }
}
