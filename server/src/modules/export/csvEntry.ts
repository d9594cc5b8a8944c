import { Readable } from 'node:stream';
import type { Amount } from '@siteroll/core/money/amount';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ZipEntry } from '../../services/zip/zipStream';
import type { ExportContext } from './exportContext';

/** An amount that can be negative is wrapped, so that its sign is not escaped as a formula. */
type Cell = string | number | boolean | null | undefined | { amount: Amount };

const csvOptions: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    boolean: value => (value ? 'Yes' : 'No'),
    object: ({ amount }) => ({ value: String(amount), escape_formulas: false }),
  },
};

/** `in_progress` and `dueDate` become "In progress" and "Due date". */
export function formatEnumValue(value: string): string {
  const words = value.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The keys of `columns` are the header row. */
export function createCsvEntry<Row>(
  context: ExportContext,
  path: string,
  pages: AsyncIterable<Row[]> | Iterable<Row[]>,
  columns: Record<string, (row: Row) => Cell>,
): ZipEntry {
  const cellGetters = Object.values(columns);

  async function* generateText() {
    // Excel decodes a file as UTF-8 only after a byte order mark.
    yield stringify([Object.keys(columns)], { ...csvOptions, bom: true });
    for await (const rows of pages) {
      yield stringify(
        rows.map(row => cellGetters.map(getCell => getCell(row))),
        csvOptions,
      );
    }
  }

  return {
    path,
    modifiedAt: context.formatTime(context.now),
    content: Readable.from(generateText(), { objectMode: false }),
    isCompressible: true,
  };
}
