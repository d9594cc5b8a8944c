/** A part of a transcript. `start` is its offset there, which leads back to its source. */
export interface Span {
  text: string;
  start: number;
}

/** An extracted value and the text that supports it. */
export interface Extracted {
  value: string;
  span: Span;
  /** Absent when a rule decided the value without ranking. */
  probability?: number;
}

export interface SpanMatch {
  /** The pattern's `value` group, or the whole match. */
  span: Span;
  groups: Partial<Record<string, string>>;
  /** The text next to the whole match, of bounded length so that testing it takes constant time. */
  before: string;
  after: string;
}

const CONTEXT_LENGTH = 80;

/** Slices and trims. */
export function sliceSpan(span: Span, start: number, end?: number): Span {
  const text = span.text.slice(start, end);
  const trimmedCount = text.length - text.trimStart().length;
  return { text: text.trim(), start: span.start + start + trimmedCount };
}

const globalPatterns = new WeakMap<RegExp, RegExp>();

/** `pattern` must not be global, and with the `u` flag it must not match an empty string. */
export function matchAll(text: string, pattern: RegExp): RegExpExecArray[] {
  if (!globalPatterns.has(pattern)) {
    globalPatterns.set(pattern, new RegExp(pattern, `${pattern.flags}g`));
  }
  // String.prototype.matchAll copies the pattern on every call, which costs more than most matches.
  const globalPattern = globalPatterns.get(pattern)!;
  const matches: RegExpExecArray[] = [];
  for (let match; (match = globalPattern.exec(text));) {
    matches.push(match);
    globalPattern.lastIndex += match[0] === '' ? 1 : 0;
  }
  return matches;
}

/** Splits at `separator` and keeps empty parts. */
export function splitCells(span: Span, separator: RegExp): Span[] {
  const parts: Span[] = [];
  let offset = 0;
  for (const match of matchAll(span.text, separator)) {
    parts.push(sliceSpan(span, offset, match.index));
    offset = match.index + match[0].length;
  }
  return [...parts, sliceSpan(span, offset)];
}

export function splitSpan(span: Span, separator: RegExp): Span[] {
  return splitCells(span, separator).filter(part => part.text !== '');
}

export function findMatches(span: Span, pattern: RegExp): SpanMatch[] {
  return matchAll(span.text, pattern).map(match => {
    const matchEnd = match.index + match[0].length;
    const [start, end] = match.indices?.groups?.value ?? [
      match.index,
      matchEnd,
    ];
    return {
      span: sliceSpan(span, start, end),
      groups: match.groups ?? {},
      before: span.text.slice(
        Math.max(0, match.index - CONTEXT_LENGTH),
        match.index,
      ),
      after: span.text.slice(matchEnd, matchEnd + CONTEXT_LENGTH),
    };
  });
}

/** `prefix` must be anchored at the start. */
export function removePrefix(span: Span, prefix: RegExp): Span {
  return sliceSpan(span, prefix.exec(span.text)?.[0].length ?? 0);
}

/** The first of the items with the highest score. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
