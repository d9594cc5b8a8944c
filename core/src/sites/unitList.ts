import { getUnitKey } from './unitNames';

/** A spreadsheet's quoted cell, or the text up to the next separator. */
const CELL =
  /"([^"\r\n]*)"(?= *(?:[,;\t\r\n]|$))|[^\s,;•|][^,;•|\t\r\n\u2028]*/g;
const LIST_MARKER = /^(?:[-–—*](?: |$)|[·◦▪●] ?|\d{1,4}[.)](?: |$))/;
/** A column heading, a CSV preamble or a Markdown fence. */
const HEADER =
  /^(?:(?:unit|apartment|flat)s?(?: (?:name|number|no\.?|#))?:?|sep=|```.*|# \w+: .*)$/i;

/** Keeps the first spelling of each unit. */
export function deduplicateUnits(units: readonly string[]): string[] {
  const unitsByKey = new Map<string, string>();
  for (const unit of units) {
    const key = getUnitKey(unit);
    unitsByKey.set(key, unitsByKey.get(key) ?? unit);
  }
  return [...unitsByKey.values()];
}

/** The unit names in typed or pasted text, without list markers, column headers and duplicates. */
export function parseUnitList(text: string): string[] {
  const names = Array.from(text.matchAll(CELL), ([cell, quotedCell]) =>
    (quotedCell ?? cell)
      .normalize()
      .replace(/[\s\u200b]+/g, ' ')
      .trim()
      .replace(LIST_MARKER, ''),
  );
  return deduplicateUnits(
    names.filter(name => name !== '' && !HEADER.test(name)),
  );
}
