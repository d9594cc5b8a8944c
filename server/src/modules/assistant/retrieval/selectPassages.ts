import {
  SECRET_MASK,
  type SecretFilter,
} from '../../../services/secrets/secretFilter';
import type { TextRange } from '../../../services/secrets/textRange';
import { buildWordPattern } from '../../search/excerpts';
import type { Keyword } from './analyzeQuestion';

/** Up to 400 characters, ending at a sentence if possible, and otherwise at a word. */
const PASSAGE = /.{1,400}$|.{150,398}[.!?]\s|.{150,399}\s|.{400}/gs;
/** The index masks long numbers, after which the filter would not recognize the rest of a password that has one. */
const PARTLY_MASKED_WORD = /(?<!\S)\S{0,80}\[hidden\]\S*/g;
/** Longer than any label and value that the secret filter matches together. */
const SECRET_CONTEXT_LENGTH = 500;
/** A clause often continues in the passage after the one that has its heading. */
const PRECEDING_PASSAGE_WEIGHT = 0.2;
/** For the first and second long text. Later ones get one passage. */
const PASSAGE_COUNTS = [5, 3];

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

/** A keyword's weight is divided among the passages that contain it, so "lease" counts for little within a lease. */
function scorePassages(passages: string[], keywords: Keyword[]): number[] {
  const keywordScores = keywords.map(({ lexeme, alternatives, weight }) => {
    const pattern = buildWordPattern([lexeme, ...alternatives]);
    const matchCounts = passages.map(
      passage => passage.match(pattern)?.length ?? 0,
    );
    const passageCount = Math.max(matchCounts.filter(Boolean).length, 1);
    return matchCounts.map(
      matchCount => (weight * Math.sqrt(matchCount)) / passageCount,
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
    keywords,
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
): (text: string) => string | null {
  const selectedPassages = new Set<string>();
  let longTextCount = 0;

  return indexedText => {
    const text = indexedText.replace(PARTLY_MASKED_WORD, SECRET_MASK);
    const ranges = rankPassages(text, keywords);
    const openingRanges = ranges.filter(range => range.start === 0);
    const passageCount = PASSAGE_COUNTS[longTextCount] ?? 1;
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
      longTextCount += 1;
    }
    return joinPassages(text, [...openingRanges, ...bestRanges], filter);
  };
}
