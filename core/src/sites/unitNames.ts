const UNIT_PREFIX =
  /^(?:(?:unit|apt|apartment|flat|suite|ste)\b\.?\s*)?#?\s*(?=\S)/;

/** Equal for the spellings of one unit: "4B", "4-b", "Unit 4 B" and "#4b". A separator between digits counts. */
export function getUnitKey(unit: string): string {
  return unit
    .trim()
    .toLowerCase()
    .replace(UNIT_PREFIX, '')
    .replace(/[\s-]+/g, '-')
    .replace(/(\D)-|-(?=\D)/g, '$1');
}

/** The entry of `units` that `text` spells, if any. */
export function findUnit(
  units: readonly string[],
  text: string,
): string | undefined {
  const key = getUnitKey(text);
  return units.includes(text)
    ? text
    : units.find(unit => getUnitKey(unit) === key);
}

/** True for "4B" or "207", which need the word "Unit" before them; false for "Main stage". */
export function isUnitCode(unit: string): boolean {
  return !/[a-z]{3}/i.test(unit) && /^[\x20-\x7e]+$/.test(unit);
}
