// The parsers are imported on first use, so that they do not delay a worker that starts for a PDF upload.
import type { Row } from 'read-excel-file/node';
import type { OfficeTextRequest } from './documentParser';

/** With fewer spaces, the numbers of adjacent cells would be masked as one account number. */
const CELL_SEPARATOR = ' '.repeat(4);

/** Converts through HTML, because `extractRawText` omits footnotes and joins the words around a line break. */
async function extractWordText(buffer: Buffer): Promise<string> {
  const { default: mammoth } = await import('mammoth');
  const { htmlToText } = await import('html-to-text');
  const { value: html } = await mammoth
    .convertToHtml(
      { buffer },
      { convertImage: mammoth.images.imgElement(async () => ({ src: '' })) },
    )
    .catch(() => ({ value: '' }));
  return htmlToText(html, { wordwrap: false });
}

function formatRow(row: Row): string {
  return row
    .filter(cell => cell !== null)
    .map(cell =>
      cell instanceof Date ? cell.toISOString().slice(0, 10) : cell,
    )
    .join(CELL_SEPARATOR);
}

async function extractExcelText(buffer: Buffer): Promise<string> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(buffer).catch(() => []);
  return sheets
    .flatMap(({ sheet, data }) => [sheet, ...data.map(formatRow)])
    .filter(line => line !== '')
    .join('\n');
}

const extractors = { docx: extractWordText, xlsx: extractExcelText };

export function extractOfficeText({
  bytes,
  format,
}: OfficeTextRequest): Promise<string> {
  return extractors[format](Buffer.from(bytes));
}
