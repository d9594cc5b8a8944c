const MARKER_BYTE_COUNT = 2;
const FILL_BYTES = 0xffff;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const FIRST_SEGMENT_MARKER = 0xffc0;
const FIRST_METADATA_MARKER = 0xffe0;

/** The application segments that decoders need for the right colours. */
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;

/**
 * Removes EXIF, XMP, IPTC, comments and appended data, such as a motion photo's video, without re-encoding.
 * A JPEG that has none is returned byte for byte. Returns null when the segment structure is irregular.
 */
export function stripJpegMetadata(bytes: Buffer): Buffer | null {
  const keptParts = [bytes.subarray(0, MARKER_BYTE_COUNT)];
  let offset = MARKER_BYTE_COUNT;
  while (offset + 4 <= bytes.length) {
    const marker = bytes.readUInt16BE(offset);
    if (marker < FIRST_SEGMENT_MARKER || marker === FILL_BYTES) {
      return null;
    }
    if (marker === START_OF_SCAN) {
      const endOffset = bytes.indexOf(END_OF_IMAGE, offset);
      return endOffset === -1
        ? null
        : Buffer.concat([
            ...keptParts,
            bytes.subarray(offset, endOffset + MARKER_BYTE_COUNT),
          ]);
    }
    const segment = bytes.subarray(
      offset,
      offset +
        MARKER_BYTE_COUNT +
        bytes.readUInt16BE(offset + MARKER_BYTE_COUNT),
    );
    if (
      marker < FIRST_METADATA_MARKER ||
      COLOR_SEGMENT_PATTERN.test(segment.toString('latin1', 4, 16))
    ) {
      keptParts.push(segment);
    }
    offset += segment.length;
  }
  return null;
}
