import { findLabelledSecrets } from './labelledSecrets';
import { MONTH } from './publicNumbers';
import type { TextRange } from './textRange';

const MIN_VALUE_LENGTH = 3;
/** From this length, a value is also matched inside a longer word. */
const MIN_EMBEDDED_LENGTH = 8;

const UNIT_OR_DATE = new RegExp(
  String.raw`\b(?:unit|apt|apartment|room|flat|suite) #?\w{1,5}\b|\b${MONTH} (?:\d\d?,? )?20\d\d\b|\b\d\d?(?:st|nd|rd|th|am|pm)\b`,
  'gi',
);
const CODE_LIKE_TOKEN = /\d|\p{Ll}\p{Lu}|\p{L}[_@#$%&*!+=]\p{L}/u;
const LOCK_COMBINATION = /\b\d\d?(?:[/,] ?\d\d?){2,}\b/g;
const VALUE_SEPARATOR = /[:=/|→\t]| [-–—] | is /;
const PUBLIC_LABEL = /^(?:location|where|room|contact) ?:/i;
const YEAR_PREFIX =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d\d?, $/i;
const WIFI_WORD = /\bwi-?fi\b|\bnetwork\b|\bssid\b|\blogin\b/i;

/** Characters that OCR confuses are folded together. */
const LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1' };

interface FoldedText {
  /** Letters and digits only, in lower case. */
  characters: string;
  /** The offset of each of `characters` in the original text. */
  offsets: number[];
}

function foldText(text: string): FoldedText {
  let characters = '';
  const offsets: number[] = [];
  for (const match of text.matchAll(/[\p{L}\p{N}]/gu)) {
    const character = match[0].normalize('NFKD').toLowerCase().charAt(0);
    characters += LOOKALIKES[character] ?? character;
    offsets.push(match.index);
  }
  return { characters, offsets };
}

function extractLineValues(line: string): string[] {
  const tokens = line.replace(UNIT_OR_DATE, ' ').split(/[\s:=,;/()]+/);
  const separatedValues = PUBLIC_LABEL.test(line)
    ? []
    : line.split(VALUE_SEPARATOR).slice(1);
  const words = line.split(/\s+/);
  const isUnlabelledLogin = WIFI_WORD.test(line) && words.length <= 4;
  return [
    ...tokens.filter(token => CODE_LIKE_TOKEN.test(token)),
    ...(line.replace(UNIT_OR_DATE, ' ').match(/\b\d+(?:[ -]\d+)*/g) ?? []),
    ...(line.match(LOCK_COMBINATION) ?? []),
    ...separatedValues.flatMap(value => [
      value,
      ...value.split(/[,;(]|\. /, 1),
    ]),
    ...(words.length === 1 || isUnlabelledLogin ? words.slice(-1) : []),
  ].filter(value => !value.endsWith(':'));
}

/** Ordinary words of the notes are not values: masking "boiler" everywhere would hide most records. */
export function extractProtectedValues(protectedNotes: string): string[] {
  const values = [
    ...findLabelledSecrets(protectedNotes).map(({ start, end }) =>
      protectedNotes.slice(start, end),
    ),
    ...protectedNotes
      .split(/[\r\n]+/)
      .flatMap(line => extractLineValues(line.trim())),
  ];
  return values.filter(
    value => !/^\W*(?:wi-?fi|network|passwords?|codes?)\W*$/i.test(value),
  );
}

function isSameCharacterClass(first = '', second = ''): boolean {
  return /^(?:\p{L}{2}|\p{N}{2})$/u.test(first + second);
}

/** Masking the code 2027 in every date would reveal it. */
function isYearOfDate(text: string, { start, end }: TextRange): boolean {
  return (
    /^20\d\d$/.test(text.slice(start, end)) &&
    (/^-[01]\d-[0-3]\d/.test(text.slice(end, end + 6)) ||
      YEAR_PREFIX.test(text.slice(Math.max(0, start - 16), start)))
  );
}

/** Returns a function that finds `protectedValues` whatever their case, spacing and punctuation. */
export function createProtectedValueFinder(
  protectedValues: string[],
): (text: string) => TextRange[] {
  const values = new Set(
    protectedValues
      .map(value => foldText(value).characters)
      .filter(value => value.length >= MIN_VALUE_LENGTH),
  );

  return text => {
    if (values.size === 0) {
      return [];
    }
    const { characters, offsets } = foldText(text);
    const ranges: TextRange[] = [];
    for (const value of values) {
      let index = characters.indexOf(value);
      while (index !== -1) {
        const start = offsets[index]!;
        const end = offsets[index + value.length - 1]! + 1;
        const isEmbedded =
          isSameCharacterClass(text[start - 1], text[start]) ||
          isSameCharacterClass(text[end - 1], text[end]);
        if (
          (!isEmbedded || value.length >= MIN_EMBEDDED_LENGTH) &&
          !isYearOfDate(text, { start, end })
        ) {
          ranges.push({ start, end });
        }
        index = characters.indexOf(value, index + 1);
      }
    }
    return ranges;
  };
}
