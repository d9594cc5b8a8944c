import { getUnitKey } from '@siteroll/core/sites/unitNames';
import { isEnglishWord } from '../../drafts/extraction/vocabulary/english';

const MAX_UNIT_WORD_COUNT = 4;
/** Numbers that belong to a duration or a date, on a site whose units are "1", "2" and "3". */
const TIME_EXPRESSION =
  /\b\d{1,4} (?:hour|day|week|month|year)s?\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)? \d\d?\b/gi;

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function findNamedUnits(question: string, units: string[]): string[] {
  const words = splitWords(question.replace(TIME_EXPRESSION, '').toLowerCase());
  const phrases = words.flatMap((_word, start) =>
    Array.from({ length: MAX_UNIT_WORD_COUNT }, (_value, offset) =>
      words.slice(start, start + offset + 1).join(' '),
    ),
  );
  // "Unit A" names a unit, and the article alone does not.
  const keys = new Set(
    phrases.filter(phrase => phrase !== 'a' && phrase !== 'i').map(getUnitKey),
  );
  return units.filter(unit => keys.has(getUnitKey(unit)));
}

/** A name that is also an ordinary word, such as Will or Bill, counts only when capitalized mid-sentence. */
export function isPersonNamed(question: string, displayName: string): boolean {
  const nameParts = splitWords(displayName.toLowerCase()).filter(
    part => part.length > 1,
  );
  return splitWords(question).some((word, index) => {
    const lowerCaseWord = word.toLowerCase();
    const isProperNoun = index > 0 && word !== lowerCaseWord;
    return (
      nameParts.includes(lowerCaseWord) &&
      (isProperNoun || !isEnglishWord(lowerCaseWord))
    );
  });
}
