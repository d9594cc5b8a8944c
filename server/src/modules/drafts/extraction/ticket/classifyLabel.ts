import { distance } from 'fastest-levenshtein';
import { isEnglishWord } from '../vocabulary/english';
import { labelRules, PLACEHOLDERS, type LabelKind } from '../vocabulary/labels';
import { buildAlternation, compilePattern } from '../vocabulary/terms';

export const MAX_LABEL_LENGTH = 40;
const MIN_CORRECTED_LENGTH = 3;

const labelPatterns = labelRules.map(
  ({ kind, prefixes = '', heads, suffixes = '' }) => ({
    kind,
    pattern: compilePattern`^(?:${buildAlternation(prefixes)} ){0,4}${buildAlternation(heads)}(?: ${buildAlternation(suffixes)}){0,4}$`,
  }),
);

const labelWords = new Set(
  labelRules.flatMap(
    ({ prefixes, heads, suffixes }) =>
      [prefixes, heads, suffixes].join().match(/[a-z]{2,}/g) ?? [],
  ),
);

const PLACEHOLDER = compilePattern`^[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]*(?:${buildAlternation(PLACEHOLDERS)}\W*)?$`;

/** Repairs one wrong character or one missing space, as OCR and typing produce them. */
function correctWord(word: string): string {
  if (
    word.length < MIN_CORRECTED_LENGTH ||
    labelWords.has(word) ||
    isEnglishWord(word)
  ) {
    return word;
  }
  for (const labelWord of labelWords) {
    if (
      word.startsWith(labelWord) &&
      labelWords.has(word.slice(labelWord.length))
    ) {
      return `${labelWord} ${word.slice(labelWord.length)}`;
    }
  }
  // A short name is often one edit away from a label word ("Nate", "date"), so short words are
  // corrected only for characters that look alike.
  const foldLookalikes = (text: string) =>
    text.replace(/rn/g, 'm').replace(/l/g, 'i').replace(/c/g, 'e');
  return (
    [...labelWords].find(labelWord =>
      labelWord.length >= 7
        ? distance(word, labelWord) === 1
        : foldLookalikes(word) === foldLookalikes(labelWord),
    ) ?? word
  );
}

/** Returns null when `text` as a whole is not a known label. */
export function classifyLabel(text: string): LabelKind | null {
  if (text.length > MAX_LABEL_LENGTH || /[\d,@]/.test(text)) {
    return null;
  }
  const words =
    text
      .toLowerCase()
      .replace(/\(.*\)/, '')
      .match(/\p{L}+/gu) ?? [];
  const label = words.map(correctWord).join(' ');
  return labelPatterns.find(({ pattern }) => pattern.test(label))?.kind ?? null;
}

/**
 * Returns `text` as a known label, with one misrecognized word corrected if need be, or null.
 * Labels are the smallest and faintest text on a screen, so OCR errs on them most.
 */
export function correctLabel(text: string): string | null {
  if (classifyLabel(text)) {
    return text;
  }
  const words =
    text.length > MAX_LABEL_LENGTH ? [] : (text.match(/[a-z]+/gi) ?? []);
  const couldBeValue =
    words.length === 1 &&
    !text.endsWith(':') &&
    (/^[A-Z][a-z]{1,5}$/.test(text) || isEnglishWord(text.toLowerCase()));
  if (couldBeValue) {
    return null;
  }
  const corrections = words
    .filter(
      word =>
        word.length >= MIN_CORRECTED_LENGTH &&
        !isEnglishWord(word.toLowerCase()),
    )
    .flatMap(word =>
      [...labelWords]
        .filter(
          labelWord =>
            distance(word.toLowerCase(), labelWord) <=
            (labelWord.length >= 8 ? 2 : 1),
        )
        .map(labelWord => text.replace(word, labelWord)),
    );
  return corrections.find(classifyLabel) ?? null;
}

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}
