/* eslint-disable no-bitwise -- GIF packs the colour table's flag and size into one byte */
const HEADER_SIZE = 13;
const HEADER_FLAGS_OFFSET = 10;
const IMAGE_INTRODUCER = 0x2c;
const IMAGE_DESCRIPTOR_SIZE = 10;
const EXTENSION_INTRODUCER = 0x21;
const TRAILER = 0x3b;
const COMMENT_LABEL = 0xfe;
const APPLICATION_LABEL = 0xff;
/** The application extensions for looping and for the colour profile. */
const RENDERING_APPLICATIONS = ['NETSCAPE', 'ANIMEXTS', 'ICCRGBG1'];

function getColorTableSize(flags: number): number {
  return flags & 0x80 ? 6 << (flags & 0x07) : 0;
}

/** A block ends with sub-blocks. Each starts with its size, and the last one is empty. */
function findBlockEnd(bytes: Buffer, blockOffset: number): number {
  let offset = blockOffset + 2;
  if (bytes[blockOffset] === IMAGE_INTRODUCER) {
    const descriptorEnd = blockOffset + IMAGE_DESCRIPTOR_SIZE;
    offset =
      descriptorEnd + getColorTableSize(bytes.readUInt8(descriptorEnd - 1)) + 1;
  }
  while (bytes[offset]) {
    offset += bytes.readUInt8(offset) + 1;
  }
  return offset + 1;
}

function isMetadataBlock(bytes: Buffer, offset: number): boolean {
  const label = bytes[offset] === EXTENSION_INTRODUCER && bytes[offset + 1];
  return (
    label === COMMENT_LABEL ||
    (label === APPLICATION_LABEL &&
      !RENDERING_APPLICATIONS.includes(
        bytes.toString('latin1', offset + 3, offset + 11),
      ))
  );
}

/** Removes comments, application data such as XMP, and appended data. */
export function stripGif(bytes: Buffer): Buffer {
  const strippedBytes = Buffer.from(bytes);
  let offset =
    HEADER_SIZE + getColorTableSize(bytes.readUInt8(HEADER_FLAGS_OFFSET));
  let byteCount = offset;
  while (offset < bytes.length && bytes[offset] !== TRAILER) {
    const isBlock =
      bytes[offset] === IMAGE_INTRODUCER ||
      bytes[offset] === EXTENSION_INTRODUCER;
    // Some encoders write padding between blocks.
    const end = isBlock ? findBlockEnd(bytes, offset) : offset + 1;
    if (isBlock && !isMetadataBlock(bytes, offset)) {
      byteCount += bytes.copy(strippedBytes, byteCount, offset, end);
    }
    offset = end;
  }
  return Buffer.concat([
    strippedBytes.subarray(0, byteCount),
    Buffer.of(TRAILER),
  ]);
}
