import { createQuadrantImage } from './testImages';

/** Stands for a position in every metadata block. It has the size of three TIFF rationals. */
export const POSITION_MARKER = Buffer.from('51.50897N 0.12767W 11.0m');

const tiffTypes = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5 };
const valueSizes = { byte: 1, ascii: 1, short: 2, long: 4, rational: 8 };

/** Two pages of 2 × 2 pixels, each with GPS, EXIF and XMP data. Sharp writes no GPS data to a TIFF. */
export function createTiff({
  isBigEndian = false,
  isBigTiff = false,
  isCyclic = false,
} = {}) {
  const offsetSize = isBigTiff ? 8 : 4;
  let content = Buffer.alloc(2 * offsetSize);

  function encodeInteger(value, size = offsetSize) {
    const bytes = Buffer.alloc(size);
    bytes.writeUInt16LE(value);
    return isBigEndian ? bytes.reverse() : bytes;
  }

  function appendBytes(...parts) {
    const offset = content.length;
    content = Buffer.concat([content, ...parts]);
    return offset;
  }

  function encodeEntry([tag, type, value]) {
    const bytes = Buffer.isBuffer(value)
      ? value
      : encodeInteger(value, valueSizes[type]);
    return Buffer.concat([
      encodeInteger(tag, 2),
      encodeInteger(tiffTypes[type], 2),
      encodeInteger(bytes.length / valueSizes[type]),
      bytes.length > offsetSize
        ? encodeInteger(appendBytes(bytes))
        : Buffer.concat([bytes], offsetSize),
    ]);
  }

  function appendDirectory(entriesByName, nextOffset = 0) {
    const entries = Object.values(entriesByName).map(encodeEntry);
    return appendBytes(
      encodeInteger(entries.length, isBigTiff ? 8 : 2),
      ...entries,
      encodeInteger(nextOffset),
    );
  }

  function appendPage(pixels, nextOffset) {
    const exifOffset = appendDirectory({
      cameraOwnerName: [42032, 'ascii', POSITION_MARKER],
    });
    const gpsOffset = appendDirectory({
      latitude: [2, 'rational', POSITION_MARKER],
    });
    return appendDirectory(
      {
        width: [256, 'short', 2],
        height: [257, 'short', 2],
        bitsPerSample: [258, 'short', 8],
        photometric: [262, 'short', 1],
        stripOffsets: [273, 'long', appendBytes(Buffer.from(pixels))],
        orientation: [274, 'short', 3],
        stripByteCounts: [279, 'long', pixels.length],
        xmp: [700, 'byte', POSITION_MARKER],
        exif: [34665, 'long', exifOffset],
        gps: [34853, 'long', gpsOffset],
      },
      nextOffset,
    );
  }

  const firstOffset = appendPage(
    [0, 50, 100, 150],
    appendPage([9, 8, 7, 6], 0),
  );
  const versionFields = isBigTiff ? [43, 8, 0] : [42];
  content.set(
    Buffer.concat([
      Buffer.from(isBigEndian ? 'MM' : 'II'),
      ...versionFields.map(value => encodeInteger(value, 2)),
      encodeInteger(firstOffset),
    ]),
  );
  if (isCyclic) {
    content.set(encodeInteger(firstOffset), content.length - offsetSize);
  }
  return content;
}

/** A GIF with a comment, an XMP extension and appended data. */
export async function createTaggedGif() {
  const gif = await createQuadrantImage().gif().toBuffer();
  const frameOffset = gif.indexOf('21f904', 'hex');
  const xmpTrailer = [
    1,
    ...Array.from({ length: 256 }, (_value, index) => 255 - index),
    0,
  ];
  return Buffer.concat([
    gif.subarray(0, frameOffset),
    Buffer.of(0x21, 0xfe, POSITION_MARKER.length, ...POSITION_MARKER, 0),
    Buffer.from('\x21\xff\x0bXMP DataXMP', 'latin1'),
    Buffer.of(...POSITION_MARKER, ...xmpTrailer),
    gif.subarray(frameOffset),
    POSITION_MARKER,
  ]);
}

/** The container of JPEG 2000 and JPEG XL. Sharp encodes neither, so `codestream` is any text. */
export function createBoxImage(signatureType, codestream) {
  const boxes = [
    [signatureType, Buffer.from('0d0a870a', 'hex')],
    ['Exif', POSITION_MARKER],
    ['uuid', POSITION_MARKER],
    ['jxlc', Buffer.from(codestream)],
    ['xml ', POSITION_MARKER],
  ];
  return Buffer.concat(
    boxes.flatMap(([type, content]) => [
      Buffer.of(0, 0, 0, 8 + content.length),
      Buffer.from(type),
      content,
    ]),
  );
}
