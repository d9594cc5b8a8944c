/** "[3]" or "[3, 7]", where each number is that of a record in the prompt. */
const MARKER = /(?:, ?| )?\[\d{1,3}(?:[,;] ?\d{1,3}){0,30}\]/g;
const INCOMPLETE_MARKER = / ?\[[\d,; ]{0,150}$/;

/** In the order of their first use. */
export function listCitedNumbers(reply: string): number[] {
  const numbers = reply.match(MARKER)?.join('').match(/\d+/g) ?? [];
  return [...new Set(numbers.map(Number))];
}

/** `reply` may end inside a marker while it streams. */
export function stripCitationMarkers(reply: string): string {
  return reply.replace(MARKER, '').replace(INCOMPLETE_MARKER, '').trim();
}

/** Prevents a footnote in a record's text from being parsed as a citation. */
export function escapeCitationMarkers(text: string): string {
  return text.replace(MARKER, marker =>
    marker.replace('[', '(').replace(']', ')'),
  );
}
