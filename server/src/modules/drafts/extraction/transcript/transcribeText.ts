import {
  findMatches,
  removePrefix,
  sliceSpan,
  splitCells,
  splitSpan,
  type Span,
} from '../span';
import { classifyLabel } from '../ticket/classifyLabel';
import { joinParts, type Transcript, type TranscriptPart } from './transcript';

/** A quoted spreadsheet cell may hold line breaks. */
const LINE = /(?:(?<=[\t,;\r\n])"[^"]{0,2000}"|[^\r\n\u2028\u2029])+/g;
const QUOTE_MARKERS = /^[\s>]*/;
const TABLE_RULE = /^[\s|:+=-]*$/;
const CELL_SEPARATORS = [/\t/, /\|/, /;/, /,/];
const JSON_PROPERTY =
  /"[\w ]{1,40}"\s{0,8}:\s{0,8}(?:"[^"]{0,2000}"|[\w.-]{1,40})/;

function removeQuotes(cell: Span): Span {
  return /^".*"$/.test(cell.text) ? sliceSpan(cell, 1, -1) : cell;
}

/** A separator between double quotes does not split. */
function splitRow(row: Span, separator: RegExp): Span[] {
  const maskedText = row.text.replace(/"[^"]*"/g, quoted =>
    '_'.repeat(quoted.length),
  );
  return splitCells({ text: maskedText, start: 0 }, separator).map(
    ({ start, text }) =>
      removeQuotes(sliceSpan(row, start, start + text.length)),
  );
}

function isHeaderRow(cells: Span[]): boolean {
  const filledCells = cells.filter(cell => cell.text !== '');
  const labelCount = filledCells.filter(
    cell => !cell.text.includes(':') && classifyLabel(cell.text),
  ).length;
  return labelCount >= 2 && labelCount > 0.6 * filledCells.length;
}

/** Columns aligned with spaces are further apart than the text's words are. */
function findColumnGap(text: string): RegExp {
  const gapWidths = new Set(
    text.match(/(?<=\S)\p{Zs}+(?=\S)/gu)?.map(gap => gap.length),
  );
  const wordGapWidth = gapWidths.size > 0 ? Math.min(...gapWidths) : 1;
  return new RegExp(String.raw`(?<!\p{Zs})\p{Zs}{${wordGapWidth + 1},}`, 'u');
}

function transcribeTable(
  header: Span,
  row: Span,
  columnGap: RegExp,
): TranscriptPart[][] | null {
  for (const separator of [...CELL_SEPARATORS, columnGap]) {
    const labels = splitRow(header, separator);
    if (labels.length > 1 && isHeaderRow(labels) && separator.test(row.text)) {
      const values = splitRow(row, separator);
      return labels.map((label, index) => [
        label,
        ': ',
        values[index]?.text ? values[index] : '-',
      ]);
    }
  }
  return null;
}

function transcribeLine(line: Span, columnGap: RegExp): TranscriptPart[][] {
  const properties = findMatches(line, JSON_PROPERTY);
  if (properties.length > 0) {
    return properties.map(({ span }) =>
      splitSpan(span, /"/).flatMap(part => [part, ' ']),
    );
  }
  // Labels beside their values, as copied from a two-column table.
  const cells = splitSpan(
    line,
    /[\t|]/.test(line.text.trim()) ? /[\t|]/ : columnGap,
  );
  const isLabelledRow =
    cells.length % 2 === 0 &&
    cells.every(
      (cell, index) =>
        index % 2 === 1 ||
        (!cell.text.includes(':') && classifyLabel(cell.text)),
    );
  return isLabelledRow
    ? cells.flatMap((cell, index) =>
        index % 2 === 0 ? [[cell, ': ', cells[index + 1]!]] : [],
      )
    : [[line]];
}

function splitLines(text: string): (Span & { isQuoted: boolean })[] {
  return [...text.matchAll(LINE)]
    .map(({ 0: line, index }) => ({
      ...removePrefix({ text: line, start: index }, QUOTE_MARKERS),
      isQuoted: line.trimStart().startsWith('>'),
    }))
    .filter(line => line.text === '--' || !TABLE_RULE.test(line.text));
}

export function transcribeText(text: string): Transcript {
  const sourceLines = splitLines(text);
  const columnGap = findColumnGap(text);
  const lines: TranscriptPart[][] = [];
  for (let index = 0; index < sourceLines.length; index++) {
    const line = sourceLines[index]!;
    const previousLine = sourceLines[index - 1];
    if (
      line.isQuoted &&
      previousLine?.isQuoted === false &&
      !previousLine.text.endsWith(':')
    ) {
      lines.push(['Original message']);
    }
    const nextLine = sourceLines[index + 1];
    const table = nextLine && transcribeTable(line, nextLine, columnGap);
    lines.push(...(table ?? transcribeLine(line, columnGap)));
    if (table) {
      index++;
    }
  }

  const joined = joinParts(lines);
  return {
    text: joined.text,
    hasWrappedLines: true,
    locateSpan(span) {
      const offsets = joined.getSourceOffsets(span);
      return {
        type: 'text',
        start: Math.min(...offsets),
        end: Math.max(...offsets) + 1,
      };
    },
  };
}
