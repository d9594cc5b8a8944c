import { detectImageFormat } from '@siteroll/core/images/imageFormat';
import {
  PNG_CHUNK_OVERHEAD,
  PNG_SIGNATURE_BYTE_COUNT,
} from '@siteroll/core/images/truncation';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { stripJpegMetadata } from '../../photos/stripJpegMetadata';
import { readImageMetadata } from '../../photos/validateImage';
import { stripGif } from './stripGif';
import { stripMetadataBoxes } from './stripMetadataBoxes';
import { stripTiff } from './stripTiff';

const EXIF_PREFIX = Buffer.from('Exif\0\0');
const JPEG_SIGNATURE_BYTE_COUNT = 2;
/** The APP1 marker, and the length of a segment that holds `buildOrientationExif`. */
const JPEG_EXIF_HEADER = Buffer.from('ffe10022', 'hex');
/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTE_COUNT = 33;
const PNG_METADATA_CHUNK_TYPES = ['eXIf', 'tEXt', 'zTXt', 'iTXt'];

const documentSignatures = [
  ['BigTIFF', /^(49492b00|4d4d002b)/],
  ['JPEG 2000', /^0000000c6a5020200d0a870a/],
  ['JPEG XL', /^0000000c4a584c200d0a870a/],
] as const;

/** A big-endian TIFF structure whose only tag is Orientation. */
function buildOrientationExif(orientation = 1): Buffer {
  return Buffer.from(
    `4d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
}

/** Keeps the length of `block`, so the offsets of the container stay valid. */
function overwriteBlock(bytes: Buffer, block: Buffer, content: Buffer): void {
  const offset = bytes.indexOf(block);
  if (offset >= 0) {
    bytes.set(Buffer.concat([content], block.length), offset);
  }
}

async function stripContainer(bytes: Buffer): Promise<Buffer> {
  const { exif, xmp, orientation } = await readImageMetadata(bytes);
  const strippedBytes = Buffer.from(bytes);
  if (exif) {
    const tiffOffset = exif.indexOf(EXIF_PREFIX) === 0 ? EXIF_PREFIX.length : 0;
    overwriteBlock(
      strippedBytes,
      exif.subarray(tiffOffset),
      buildOrientationExif(orientation),
    );
  }
  if (xmp) {
    overwriteBlock(strippedBytes, xmp, Buffer.alloc(xmp.length, ' '));
  }
  return strippedBytes;
}

async function stripJpeg(bytes: Buffer): Promise<Buffer> {
  const { orientation = 1 } = await readImageMetadata(bytes);
  const jpeg = stripJpegMetadata(bytes);
  if (!jpeg) {
    return sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .jpeg({ quality: 95 })
      .toBuffer();
  }
  if (orientation === 1) {
    return jpeg;
  }
  return Buffer.concat([
    jpeg.subarray(0, JPEG_SIGNATURE_BYTE_COUNT),
    JPEG_EXIF_HEADER,
    EXIF_PREFIX,
    buildOrientationExif(orientation),
    jpeg.subarray(JPEG_SIGNATURE_BYTE_COUNT),
  ]);
}

/** Metadata can also follow the pixel data, where a header parse does not find it. */
function removeMetadataChunks(bytes: Buffer): Buffer {
  const strippedBytes = Buffer.from(bytes);
  let byteCount = PNG_SIGNATURE_BYTE_COUNT;
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    const chunkEnd = offset + PNG_CHUNK_OVERHEAD + bytes.readUInt32BE(offset);
    const chunkType = bytes.toString('latin1', offset + 4, offset + 8);
    if (!PNG_METADATA_CHUNK_TYPES.includes(chunkType)) {
      byteCount += bytes.copy(strippedBytes, byteCount, offset, chunkEnd);
    }
    offset = chunkEnd;
  }
  return strippedBytes.subarray(0, byteCount);
}

function encodePngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(PNG_CHUNK_OVERHEAD + data.length);
  const content = Buffer.concat([Buffer.from(type), data]);
  const contentOffset = chunk.writeUInt32BE(data.length);
  chunk.set(content, contentOffset);
  chunk.writeUInt32BE(crc32(content), contentOffset + content.length);
  return chunk;
}

async function stripPng(bytes: Buffer): Promise<Buffer> {
  const { orientation = 1 } = await readImageMetadata(bytes);
  const png = removeMetadataChunks(bytes);
  if (orientation === 1) {
    return png;
  }
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTE_COUNT),
    encodePngChunk('eXIf', buildOrientationExif(orientation)),
    png.subarray(PNG_HEADER_BYTE_COUNT),
  ]);
}

/** Adds the formats that only documents can have to those of `detectImageFormat`. */
function detectFormat(bytes: Buffer) {
  const header = bytes.toString('hex', 0, 12);
  return (
    detectImageFormat(bytes) ??
    documentSignatures.find(([, pattern]) => pattern.test(header))?.[0]
  );
}

/**
 * Removes EXIF and XMP, which can hold a GPS position, and keeps size and orientation.
 * Other files are unchanged. Rejects for a malformed image.
 */
export async function stripImageMetadata(bytes: Buffer): Promise<Buffer> {
  switch (detectFormat(bytes)) {
    case 'JPEG':
      return stripJpeg(bytes);
    case 'PNG':
      return stripPng(bytes);
    case 'WebP':
    case 'AVIF':
    case 'HEIC':
      return stripContainer(bytes);
    case 'GIF':
      return stripGif(bytes);
    case 'TIFF':
    case 'BigTIFF':
      return stripTiff(bytes);
    case 'JPEG 2000':
    case 'JPEG XL':
      return stripMetadataBoxes(bytes);
    case 'BMP':
    case undefined:
      return bytes;
  }
}
