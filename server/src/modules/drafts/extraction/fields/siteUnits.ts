import { getUnitKey } from '@siteroll/core/sites/unitNames';
import { findMatches, sliceSpan, type Extracted, type Span } from '../span';
import { NUMBERED_ROOM_WORD, UNIT_WORD } from '../vocabulary/locations';
import { compilePattern } from '../vocabulary/terms';

const MAX_NAME_WORD_COUNT = 5;
const UNIT_WORD_PREFIX = compilePattern`^(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\b\.?(?=.*\w)`;

function createKey(unit: string): string {
  return getUnitKey(unit.replace(UNIT_WORD_PREFIX, '')).replace(
    /^0+(?=\d)/,
    '',
  );
}

/** Looks up a site's units whatever their case, punctuation and leading "Unit" or "Apt". */
export class SiteUnits {
  private readonly unitsByKey = new Map<string, string[]>();

  constructor(units: readonly string[]) {
    for (const unit of units) {
      const key = createKey(unit);
      this.unitsByKey.set(key, [...(this.unitsByKey.get(key) ?? []), unit]);
    }
  }

  /** The site's spelling of `text`, or null when no unit or several units match. */
  findSpelling(text: string): string | null {
    const units = this.unitsByKey.get(createKey(text)) ?? [];
    return units.length === 1
      ? units[0]!
      : (units.find(unit => unit.toLowerCase() === text.toLowerCase()) ?? null);
  }

  /** Finds units with a name, such as "Garden Cottage". A bare number in a sentence is no evidence. */
  findNamedUnits(span: Span): Extracted[] {
    if (this.unitsByKey.size === 0) {
      return [];
    }
    const words = findMatches(span, /[\p{L}\d]+/u).map(match => match.span);
    return words.flatMap((firstWord, index) =>
      words
        .slice(index, index + MAX_NAME_WORD_COUNT)
        .reverse()
        .flatMap(lastWord => {
          const name = sliceSpan(
            span,
            firstWord.start - span.start,
            lastWord.start + lastWord.text.length - span.start,
          );
          const value = /\p{L}{3}/u.test(createKey(name.text))
            ? this.findSpelling(name.text)
            : null;
          return value ? [{ value, span: name }] : [];
        }),
    );
  }
}
