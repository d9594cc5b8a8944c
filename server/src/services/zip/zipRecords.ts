// The records of PKWARE's APPNOTE.TXT, section 4.3.

export interface EntryMetadata {
  path: string;
  /** Wall time as `YYYY-MM-DD HH:mm:ss`; the format has no time zone. */
  modifiedAt: string;
  /** The position of the local header in the archive. */
  offset: number;
  checksum: number;
  compressedSize: number;
  size: number;
}

const ZIP64_VERSION = 45;
const DEFLATE_VERSION = 20;
const DEFLATE_METHOD = 8;
/** Unix as the host system, without which Info-ZIP decodes names as an MS-DOS code page. */
const CREATOR_VERSION = 0x0300 + ZIP64_VERSION;
/** Bit 3: a data descriptor follows the content. Bit 11: the path is UTF-8. */
const ENTRY_FLAGS = 0x0808;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 0x10000;
const ZIP64_EXTRA_FIELD_ID = 1;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const MIN_DOS_TIME = '1980-01-01 00:00:00';
const MAX_DOS_TIME = '2107-12-31 23:59:58';

type Field = [byteCount: 2 | 4 | 8, value: number];

/** Little-endian. Throws a RangeError for a value that does not fit its field. */
function encodeFields(fields: Record<string, Field>): Buffer {
  return Buffer.concat(
    Object.values(fields).map(([byteCount, value]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, Math.min(byteCount, 6));
      return bytes;
    }),
  );
}

function buildTimeFields(wallTime: string): Record<string, Field> {
  const isInRange = wallTime >= MIN_DOS_TIME && wallTime <= MAX_DOS_TIME;
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = (
    isInRange ? wallTime : MIN_DOS_TIME
  )
    .split(/\D/)
    .map(Number);
  return {
    time: [2, hour * 2048 + minute * 32 + Math.floor(second / 2)],
    date: [2, (year - 1980) * 512 + month * 32 + day],
  };
}

function buildContentFields(entry: EntryMetadata): Record<string, Field> {
  return {
    checksum: [4, entry.checksum],
    compressedSize: [4, entry.compressedSize],
    size: [4, entry.size],
  };
}

function buildHeaderFields(entry: EntryMetadata): Record<string, Field> {
  return {
    requiredVersion: [
      2,
      entry.offset >= MAX_UINT32 ? ZIP64_VERSION : DEFLATE_VERSION,
    ],
    flags: [2, ENTRY_FLAGS],
    method: [2, DEFLATE_METHOD],
    ...buildTimeFields(entry.modifiedAt),
    ...buildContentFields(entry),
    pathLength: [2, Buffer.byteLength(entry.path)],
  };
}

export function encodeLocalHeader(entry: EntryMetadata): Buffer {
  const header = encodeFields({
    signature: [4, 0x04034b50],
    ...buildHeaderFields(entry),
    extraFieldLength: [2, 0],
  });
  return Buffer.concat([header, Buffer.from(entry.path)]);
}

export function encodeDataDescriptor(entry: EntryMetadata): Buffer {
  return encodeFields({
    signature: [4, 0x08074b50],
    ...buildContentFields(entry),
  });
}

export function encodeDirectoryHeader(entry: EntryMetadata): Buffer {
  const extraField =
    entry.offset >= MAX_UINT32
      ? encodeFields({
          id: [2, ZIP64_EXTRA_FIELD_ID],
          length: [2, 8],
          offset: [8, entry.offset],
        })
      : Buffer.alloc(0);
  const header = encodeFields({
    signature: [4, 0x02014b50],
    creatorVersion: [2, CREATOR_VERSION],
    ...buildHeaderFields(entry),
    extraFieldLength: [2, extraField.length],
    commentLength: [2, 0],
    diskIndex: [2, 0],
    internalAttributes: [2, 0],
    externalAttributes: [4, REGULAR_FILE_ATTRIBUTES],
    offset: [4, Math.min(entry.offset, MAX_UINT32)],
  });
  return Buffer.concat([header, Buffer.from(entry.path), extraField]);
}

interface CentralDirectory {
  entryCount: number;
  offset: number;
  size: number;
}

function encodeZip64End({
  entryCount,
  offset,
  size,
}: CentralDirectory): Buffer {
  const record = encodeFields({
    signature: [4, 0x06064b50],
    remainingLength: [8, 44],
    creatorVersion: [2, CREATOR_VERSION],
    requiredVersion: [2, ZIP64_VERSION],
    diskIndex: [4, 0],
    directoryDiskIndex: [4, 0],
    diskEntryCount: [8, entryCount],
    entryCount: [8, entryCount],
    size: [8, size],
    offset: [8, offset],
  });
  const locator = encodeFields({
    signature: [4, 0x07064b50],
    diskIndex: [4, 0],
    recordOffset: [8, offset + size],
    diskCount: [4, 1],
  });
  return Buffer.concat([record, locator]);
}

export function encodeArchiveEnd(directory: CentralDirectory): Buffer {
  const { entryCount, offset, size } = directory;
  const record = encodeFields({
    signature: [4, 0x06054b50],
    diskIndex: [2, 0],
    directoryDiskIndex: [2, 0],
    diskEntryCount: [2, Math.min(entryCount, MAX_UINT16)],
    entryCount: [2, Math.min(entryCount, MAX_UINT16)],
    size: [4, Math.min(size, MAX_UINT32)],
    offset: [4, Math.min(offset, MAX_UINT32)],
    commentLength: [2, 0],
  });
  const needsZip64 = entryCount >= MAX_UINT16 || offset + size >= MAX_UINT32;
  return needsZip64
    ? Buffer.concat([encodeZip64End(directory), record])
    : record;
}
