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
