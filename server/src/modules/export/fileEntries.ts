import { sanitizeFileName } from '@siteroll/core/files/fileName';
import { eq } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ZipEntry } from '../../services/zip/zipStream';
import type { ExportContext } from './exportContext';

/** With the time, the id and the extension, a name stays under 255 bytes. */
const MAX_LABEL_LENGTH = 40;

export interface ExportFile {
  directory: string;
  recordId: string;
  /** User text. */
  label: string;
  extension: string;
  datedAt: string;
  fileKey: string;
}

/** `photos/2027-01-07/091233 4B Damp patch <id>.jpg`. The id makes the path unique without a set of used names. */
export function buildFilePath(
  context: ExportContext,
  file: ExportFile,
): string {
  const [date, time] = context
    .formatTime(file.datedAt)
    .replaceAll(':', '')
    .split(' ');
  const label = Array.from(file.label).slice(0, MAX_LABEL_LENGTH).join('');
  const stem = sanitizeFileName(`${time} ${label}`);
  return `${file.directory}/${date}/${stem} ${file.recordId}${file.extension}`;
}

/** Null if the record was deleted after its page was read. Any other failure fails the export. */
async function openStoredFile(
  { db, services }: ExportContext,
  keyColumn: AnyPgColumn,
  fileKey: string,
) {
  try {
    return await services.storage.openStream(fileKey);
  } catch (error) {
    if ((await db.$count(keyColumn.table, eq(keyColumn, fileKey))) > 0) {
      throw error;
    }
    return null;
  }
}

export async function* generateFileEntries<Row>(
  context: ExportContext,
  keyColumn: AnyPgColumn,
  pages: AsyncIterable<Row[]>,
  describeFile: (row: Row) => ExportFile | null,
): AsyncGenerator<ZipEntry> {
  for await (const rows of pages) {
    for (const file of rows.flatMap(row => describeFile(row) ?? [])) {
      const content = await openStoredFile(context, keyColumn, file.fileKey);
      if (content) {
        yield {
          path: buildFilePath(context, file),
          modifiedAt: context.formatTime(file.datedAt),
          content,
          isCompressible: false,
        };
      }
    }
  }
}
