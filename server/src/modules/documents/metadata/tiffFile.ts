const BIG_TIFF_VERSION = 43;
/** The size of one value, indexed by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];
/** The size of a tag, of a field type and of the version. */
const SHORT_SIZE = 2;
/** These limits end the work on a file whose directories form a cycle or share their values. */
const MAX_READ_COUNT = 1_000_000;
const MAX_ERASED_BYTE_COUNT = 200_000_000;

interface TiffEntry {
  tag: number;
  /** The entry as its directory stores it. */
  bytes: Buffer;
}

/** Edits the directories of a TIFF or BigTIFF file in place. Every method throws for a malformed file. */
export class TiffFile {
  readonly firstDirectoryOffset: number;
  private readonly isLittleEndian: boolean;
  private readonly offsetSize: number;
  private readonly entryCountSize: number;
  private readCount = 0;
  private erasedByteCount = 0;

  constructor(private readonly bytes: Buffer) {
    this.isLittleEndian = bytes.toString('latin1', 0, 2) === 'II';
    const isBigTiff =
      this.readInteger(bytes, 2, SHORT_SIZE) === BIG_TIFF_VERSION;
    this.offsetSize = isBigTiff ? 8 : 4;
    this.entryCountSize = isBigTiff ? 8 : 2;
    this.firstDirectoryOffset = this.readInteger(bytes, isBigTiff ? 8 : 4);
  }

  readDirectory(offset: number) {
    const entryCount = this.readInteger(
      this.bytes,
      offset,
      this.entryCountSize,
    );
    const entrySize = 2 * (SHORT_SIZE + this.offsetSize);
    const entries: TiffEntry[] = [];
    let entryOffset = offset + this.entryCountSize;
    while (entries.length < entryCount) {
      const bytes = this.bytes.subarray(entryOffset, entryOffset + entrySize);
      entries.push({ tag: this.readInteger(bytes, 0, SHORT_SIZE), bytes });
      entryOffset += entrySize;
    }
    const trailer = this.bytes.subarray(
      entryOffset,
      entryOffset + this.offsetSize,
    );
    return { entries, trailer, nextOffset: this.readInteger(trailer, 0) };
  }

  /** The offsets of the directories to which the entries with `tag` point. */
  readOffsets(entries: TiffEntry[], tag: number): number[] {
    const offsets: number[] = [];
    for (const entry of entries.filter(candidate => candidate.tag === tag)) {
      const { values, valueSize } = this.locateValues(entry);
      for (let offset = 0; offset < values.length; offset += valueSize) {
        offsets.push(this.readInteger(values, offset, valueSize));
      }
    }
    return offsets.filter(offset => offset !== 0);
  }

  /** Removes entries from the directory at `offset`, and fills their values with zeros. */
  eraseEntries(offset: number, shouldErase: (tag: number) => boolean): void {
    const { entries, trailer } = this.readDirectory(offset);
    const keptEntries = entries.filter(entry => !shouldErase(entry.tag));
    const directory = Buffer.concat([
      this.encodeEntryCount(keptEntries.length),
      ...keptEntries.map(entry => entry.bytes),
      trailer,
    ]);
    for (const entry of entries) {
      if (shouldErase(entry.tag)) {
        this.eraseBytes(this.locateValues(entry).values);
      }
      this.eraseBytes(entry.bytes);
    }
    this.bytes.set(directory, offset);
  }

  /** Values that fit in an entry are stored in place of their offset. */
  private locateValues({ bytes }: TiffEntry) {
    const valueSize =
      TYPE_SIZES[this.readInteger(bytes, SHORT_SIZE, SHORT_SIZE)] ?? 0;
    const byteCount = valueSize * this.readInteger(bytes, 2 * SHORT_SIZE);
    const field = bytes.subarray(-this.offsetSize);
    const source =
      byteCount <= field.length
        ? field
        : this.bytes.subarray(this.readInteger(field, 0));
    return { values: source.subarray(0, byteCount), valueSize };
  }

  private readInteger(
    source: Buffer,
    offset: number,
    size = this.offsetSize,
  ): number {
    this.readCount += 1;
    if (this.readCount > MAX_READ_COUNT) {
      throw new RangeError(`TIFF exceeds MAX_READ_COUNT=${MAX_READ_COUNT}`);
    }
    if (size === 8) {
      return Number(
        this.isLittleEndian
          ? source.readBigUInt64LE(offset)
          : source.readBigUInt64BE(offset),
      );
    }
    return this.isLittleEndian
      ? source.readUIntLE(offset, size)
      : source.readUIntBE(offset, size);
  }

  private encodeEntryCount(entryCount: number): Buffer {
    const bytes = Buffer.alloc(this.entryCountSize);
    bytes.writeUInt16LE(entryCount);
    return this.isLittleEndian ? bytes : bytes.reverse();
  }

  private eraseBytes(bytes: Buffer): void {
    this.erasedByteCount += bytes.length;
    if (this.erasedByteCount > MAX_ERASED_BYTE_COUNT) {
      throw new RangeError(
        `TIFF exceeds MAX_ERASED_BYTE_COUNT=${MAX_ERASED_BYTE_COUNT}`,
      );
    }
    bytes.fill(0);
  }
}
