const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
/** `brob` is a compressed metadata box. JPEG 2000 stores EXIF and XMP in `uuid` boxes. */
const METADATA_BOX_TYPES = ['Exif', 'xml ', 'jumb', 'brob', 'uuid'];

/** A size of 1 means that a 64-bit size follows the type, and 0 that the box reaches the end of the file. */
function readBoxSizes(bytes: Buffer, offset: number) {
  const size = bytes.readUInt32BE(offset);
  return size === 1
    ? {
        headerSize: EXTENDED_HEADER_SIZE,
        size: Number(bytes.readBigUInt64BE(offset + HEADER_SIZE)),
      }
    : { headerSize: HEADER_SIZE, size: size || bytes.length - offset };
}

/** Turns the metadata boxes of a JPEG 2000 or JPEG XL file into padding, so that its offsets stay valid. */
export function stripMetadataBoxes(bytes: Buffer): Buffer {
  const strippedBytes = Buffer.from(bytes);
  let offset = 0;
  while (offset + HEADER_SIZE <= bytes.length) {
    const { headerSize, size } = readBoxSizes(bytes, offset);
    if (size < headerSize) {
      throw new RangeError(`Box at offset=${offset} has invalid size=${size}`);
    }
    if (
      METADATA_BOX_TYPES.includes(
        bytes.toString('latin1', offset + 4, offset + HEADER_SIZE),
      )
    ) {
      strippedBytes.write('free', offset + 4, 'latin1');
      strippedBytes.fill(0, offset + headerSize, offset + size);
    }
    offset += size;
  }
  return strippedBytes;
}
