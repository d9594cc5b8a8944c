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

function foldLookalikes(word: string): string {
  return word.replaceAll('rn', 'm').replaceAll('l', 'i').replaceAll('c', 'e');
}

const labelWordsByShape = new Map(
  [...labelWords].map(word => [foldLookalikes(word), word]),
);

/** Repairs characters that look alike ("Flat" as "Fiat") and a missing space ("dueDate"). */
function correctWord(word: string): string {
  if (
    word.length < MIN_CORRECTED_LENGTH ||
    labelWords.has(word) ||
    isEnglishWord(word)
  ) {
    return word;
  }
  for (let index = 2; index < word.length - 1; index++) {
    if (
      labelWords.has(word.slice(0, index)) &&
      labelWords.has(word.slice(index))
    ) {
      return `${word.slice(0, index)} ${word.slice(index)}`;
    }
  }
  return labelWordsByShape.get(foldLookalikes(word)) ?? word;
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
        (word.length >= MIN_CORRECTED_LENGTH ||
          (word.length === 2 && words.length > 1)) &&
        !isEnglishWord(word.toLowerCase()),
    )
    .flatMap(word =>
      [...labelWords]
        .filter(labelWord => Math.abs(labelWord.length - word.length) <= 1)
        .filter(
          labelWord =>
            distance(word.toLowerCase(), labelWord) <=
            (labelWord.length >= 8 ? 2 : 1),
        )
        .map(labelWord => text.replace(word, labelWord)),
    );
  // A correction that yields a draft field is likelier than one that yields an ignored label.
  return (
    corrections.find(label => (classifyLabel(label) ?? 'other') !== 'other') ??
    corrections.find(classifyLabel) ??
    null
  );
}

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}
