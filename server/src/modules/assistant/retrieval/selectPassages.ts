import {
  SECRET_MASK,
  type SecretFilter,
} from '../../../services/secrets/secretFilter';
import type { TextRange } from '../../../services/secrets/textRange';
import { listBaseForms } from '../../drafts/extraction/vocabulary/terms';
import { buildWordPattern } from '../../search/excerpts';
import type { Keyword } from './keywords';
import type { Term } from './thesaurus';

/** Up to 400 characters, ending at a sentence if possible, and otherwise at a word. */
const PASSAGE = /.{1,400}$|.{150,398}[.!?]\s|.{150,399}\s|.{400}/gs;
/** The index masks long numbers, after which the filter would not recognize the rest of a password that has one. */
const PARTLY_MASKED_WORD = /(?<!\S)\S{0,80}\[hidden\]\S*/g;
/** Longer than any label and value that the secret filter matches together. */
const SECRET_CONTEXT_LENGTH = 500;
/** A clause often continues in the passage after the one that has its heading. */
const PRECEDING_PASSAGE_WEIGHT = 0.2;
/** Besides the opening. Only the first long text among the top records gets the higher count. */
const PASSAGE_COUNTS = { top: 5, other: 2 };
/** A shorter lexeme, such as "ac", is the prefix of too many unrelated words. */
const MIN_PREFIX_LENGTH = 4;

/** Searches the surrounding text too, because a secret or its label may cross the boundary of the range. */
function maskRange(
  text: string,
  { start, end }: TextRange,
  filter: SecretFilter,
): string {
  const contextStart = Math.max(0, start - SECRET_CONTEXT_LENGTH);
  const secrets = filter
    .findSecrets(text.slice(contextStart, end + SECRET_CONTEXT_LENGTH))
    .map(secret => ({
      start: secret.start + contextStart,
      end: secret.end + contextStart,
    }))
    .filter(secret => secret.end > start && secret.start < end);
  let maskedText = '';
  let offset = start;
  for (const secret of secrets) {
    maskedText += text.slice(offset, secret.start) + SECRET_MASK;
    offset = secret.end;
  }
  return maskedText + text.slice(offset, end);
}

function isFormOf(word: string, lexeme: string): boolean {
  if (lexeme.length < MIN_PREFIX_LENGTH) {
    return [word, ...listBaseForms(word)].includes(lexeme);
  }
  // The stem of "battery" is "batteri".
  return word.startsWith(lexeme.replace(/i$/, ''));
}

/** A term's weight is divided among the passages that contain it, so "lease" counts for little within a lease. */
function scoreTerm(term: Term, passageWords: string[][]): number[] {
  const matchCounts = passageWords.map(words =>
    Math.min(
      ...term.lexemes.map(
        lexeme => words.filter(word => isFormOf(word, lexeme)).length,
      ),
    ),
  );
  const passageCount = Math.max(matchCounts.filter(Boolean).length, 1);
  return matchCounts.map(
    matchCount => (term.weight * Math.sqrt(matchCount)) / passageCount,
  );
}

function scorePassages(passages: string[], keywords: Keyword[]): number[] {
  const keywordScores = keywords.map(({ terms, weight }) => {
    const pattern = buildWordPattern(terms.flatMap(term => term.lexemes));
    const passageWords = passages.map(
      passage => passage.toLowerCase().match(pattern) ?? [],
    );
    const termScores = terms.map(term => scoreTerm(term, passageWords));
    return passages.map(
      (_passage, index) =>
        weight * Math.max(...termScores.map(scores => scores[index] ?? 0)),
    );
  });
  return passages
    .map((_passage, index) =>
      keywordScores.reduce((sum, scores) => sum + (scores[index] ?? 0), 0),
    )
    .map(
      (score, index, scores) =>
        score + PRECEDING_PASSAGE_WEIGHT * (scores[index - 1] ?? 0),
    );
}

/** Ordered best first. */
function rankPassages(text: string, keywords: Keyword[]): TextRange[] {
  const matches = [...text.matchAll(PASSAGE)];
  const scores = scorePassages(
    matches.map(match => match[0]),
    matches.length > 1 ? keywords : [],
  );
  return matches
    .map((match, index) => ({
      start: match.index,
      end: match.index + match[0].length,
      score: scores[index] ?? 0,
    }))
    .sort((first, second) => second.score - first.score);
}

function joinPassages(
  text: string,
  ranges: TextRange[],
  filter: SecretFilter,
): string {
  return ranges
    .toSorted((first, second) => first.start - second.start)
    .map((range, index, sortedRanges) => {
      const nextStart = sortedRanges[index + 1]?.start ?? text.length;
      return (
        maskRange(text, range, filter) + (nextStart > range.end ? '… ' : '')
      );
    })
    .join('');
}

/**
 * Returns a function that reduces a record's text to its opening and best passages, with secrets masked.
 * It returns null for a long text whose best passages were already selected, as in copies of one lease.
 */
export function createPassageSelector(
  keywords: Keyword[],
  filter: SecretFilter,
): (text: string, isTopRecord: boolean) => string | null {
  const selectedPassages = new Set<string>();

  return (indexedText, isTopRecord) => {
    const text = indexedText.replace(PARTLY_MASKED_WORD, SECRET_MASK);
    const ranges = rankPassages(text, keywords);
    const openingRanges = ranges.filter(range => range.start === 0);
    const passageCount =
      isTopRecord && selectedPassages.size === 0
        ? PASSAGE_COUNTS.top
        : PASSAGE_COUNTS.other;
    const bestRanges = ranges
      .filter(range => range.start > 0)
      .slice(0, passageCount);
    const passages = bestRanges.map(({ start, end }) => text.slice(start, end));
    if (passages.length > 0) {
      const isOpeningBest = ranges[0]?.start === 0;
      if (
        !isOpeningBest &&
        passages.every(passage => selectedPassages.has(passage))
      ) {
        return null;
      }
      passages.forEach(passage => selectedPassages.add(passage));
    }
    return joinPassages(text, [...openingRanges, ...bestRanges], filter);
  };
}
