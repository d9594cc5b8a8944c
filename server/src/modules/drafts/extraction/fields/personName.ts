import { sliceSpan, type Span } from '../span';
import {
  functionWords,
  informalWords,
  isDerivedWord,
  isEnglishWord,
} from '../vocabulary/english';
import { ROOM_NOUN, STREET_WORD, UNIT_WORD } from '../vocabulary/locations';
import {
  ambiguousGivenNames,
  ambiguousSurnames,
  honorifics,
  nameParticles,
  ORGANIZATION,
  ROLE,
} from '../vocabulary/people';
import { compilePattern } from '../vocabulary/terms';
import { MONTH } from '../vocabulary/deadlines';
import { classifyLabel } from '../ticket/classifyLabel';
import { scoreRequest } from './requestTerms';

/** After a label such as "Tenant:", an ordinary word is more likely a surname than it is in prose. */
export type NameContext = 'labelled' | 'prose';

export const MAX_NAME_LENGTH = 80;
const MAX_WORD_COUNT = 5;
const NAME_WORD =
  /^ ?(\p{L}[\p{L}\p{M}]*(?:['’-]\p{L}[\p{L}\p{M}]*)*)(?![\p{L}\d@_/]|\.\w+@)(\.?)/u;
const NOT_A_NAME = compilePattern`^(?:${ROLE}|${UNIT_WORD}|${ROOM_NOUN}|room|today|tomorrow|yesterday|please|thanks|calling|called|\w+['’](?:s|t|m|re|ll|ve|d))$`;
const ORGANIZATION_SUFFIX = compilePattern`^,? ?(?:${ORGANIZATION}|maintenance|plumbing|heating|electric|electrical)\b(?! manager)`;
const STREET_SUFFIX = compilePattern`^ (?:${STREET_WORD}|house|towers?)\b`;
/** An abbreviation or an OCR error. */
const CONSONANTS_ONLY = /^[b-df-hj-np-tv-xz]+$/;
const DATE_START = compilePattern`^ ?${MONTH}\.? \d`;

function isExcluded(word: string): boolean {
  return (
    functionWords.has(word) || informalWords.has(word) || NOT_A_NAME.test(word)
  );
}

function isDistinctiveName(word: string): boolean {
  if (ambiguousGivenNames.has(word)) {
    return true;
  }
  return (
    word.length > 1 &&
    !CONSONANTS_ONLY.test(word) &&
    !isExcluded(word) &&
    !isDerivedWord(word) &&
    !word
      .split('-')
      .every(part => isEnglishWord(part) && !ambiguousSurnames.has(part)) &&
    scoreRequest(word) === 0 &&
    !classifyLabel(word)
  );
}

function isSurname(
  word: string,
  context: NameContext,
  isLastWord: boolean,
): boolean {
  if (
    isDistinctiveName(word) ||
    ambiguousSurnames.has(word) ||
    nameParticles.has(word)
  ) {
    return true;
  }
  const isOrdinaryWord =
    isExcluded(word) ||
    classifyLabel(word) !== null ||
    ORGANIZATION_SUFFIX.test(word);
  return (
    !isOrdinaryWord &&
    (context === 'labelled' ||
      (isLastWord &&
        scoreRequest(word) === 0 &&
        !STREET_SUFFIX.test(` ${word}`) &&
        !/(?:ing|ed)$/.test(word)))
  );
}

/** Parses the personal name at the start of `span`. Letter case is no evidence, so it is ignored. */
export function parsePersonName(span: Span, context: NameContext): Span | null {
  const text = span.text.slice(0, MAX_NAME_LENGTH);
  let offset = 0;
  let nameEnd = 0;
  let nameCount = 0;

  for (let index = 0; index < MAX_WORD_COUNT; index++) {
    const match = NAME_WORD.exec(text.slice(offset));
    if (!match || DATE_START.test(text.slice(offset))) {
      break;
    }
    const word = match[1]!.toLowerCase();
    const hasPeriod = match[2] === '.';
    offset += match[0].length;
    const isLastWord =
      hasPeriod ||
      /^(?:$| ?[^\p{L}\d ]| (?:in|from|at|here|on)\b)/iu.test(
        text.slice(offset),
      );

    if (
      word.length === 1 &&
      (hasPeriod ||
        isLastWord ||
        !functionWords.has(word) ||
        (index === 1 && nameCount === 0))
    ) {
      nameEnd = nameCount === 1 && word !== 'x' ? offset : nameEnd;
    } else if (index > 0 || !honorifics.has(word)) {
      const isName =
        index === 0
          ? isDistinctiveName(word) ||
            (context === 'labelled' && ambiguousSurnames.has(word))
          : isSurname(
              word,
              nameCount < 2 ? context : 'prose',
              nameCount < 2 && isLastWord,
            );
      if (!isName) {
        break;
      }
      nameCount += nameParticles.has(word) && index > 0 ? 0 : 1;
      nameEnd = offset - match[2]!.length;
      if (hasPeriod && word !== 'st') {
        break;
      }
    }
  }

  const rest = text.slice(nameEnd);
  const isOrganization =
    (!rest.startsWith(',') && ORGANIZATION_SUFFIX.test(rest)) ||
    STREET_SUFFIX.test(rest);
  return nameEnd === 0 || isOrganization ? null : sliceSpan(span, 0, nameEnd);
}

/** Returns the name only when `span` holds nothing else. */
export function parseWholeName(span: Span): Span | null {
  const name = parsePersonName(span, 'prose');
  return name && /^\W{0,4}$/.test(span.text.slice(name.text.length))
    ? name
    : null;
}

/** Keeps mixed case as written ("DiNapoli") and capitalizes a name typed in one case. */
export function formatPersonName(name: string): string {
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) {
    return name;
  }
  return name
    .toLowerCase()
    .replace(/(?<![\p{L}\p{M}])\p{L}/gu, letter => letter.toUpperCase());
}
