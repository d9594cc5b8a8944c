/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** The range of the `value` group of each match. `pattern` needs the `d` and `g` flags. */
export function findValueRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].flatMap(match => {
    const offsets = match.indices?.groups?.value;
    return offsets ? [{ start: offsets[0], end: offsets[1] }] : [];
  });
}

/** `ranges` are sorted and do not overlap. */
export function replaceRanges(
  text: string,
  ranges: TextRange[],
  getReplacement: (range: TextRange) => string,
): string {
  let result = '';
  let offset = 0;
  for (const range of ranges) {
    result += text.slice(offset, range.start) + getReplacement(range);
    offset = range.end;
  }
  return result + text.slice(offset);
}
