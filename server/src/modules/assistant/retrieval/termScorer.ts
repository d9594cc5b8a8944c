import type { Keyword } from './keywords';
import type { MatchGroup } from './matchGroups';

/** A weekly check makes its subject frequent but no less specific, so a repeated title counts for little. */
const REPEATED_TITLE_WEIGHT = 0.02;
/** "Mend" is a rare term for a common concept, so both rarities count. */
const CONCEPT_RARITY_SHARE = 0.3;
/** For each better term of the same keyword that the text contains. */
const FURTHER_TERM_FACTOR = 0.35;
/** For a term whose words have already matched another. */
const REUSED_WORDS_FACTOR = 0.5;

/** The terms that a text contains, by index, and how much the position of each counts. */
export type TermFactors = Map<number, number>;

/** BM25's inverse document frequency. */
export function calculateRarity(
  matchCount: number,
  entryCount: number,
): number {
  return Math.log((entryCount + 1) / (matchCount + 0.5));
}

function countMatches(groups: MatchGroup[]): number {
  return [...new Set(groups)].reduce(
    (sum, { entryCount, titleCount }) =>
      sum + titleCount + REPEATED_TITLE_WEIGHT * (entryCount - titleCount),
    0,
  );
}

/** A term's index is its position among the terms of all `keywords`. */
function scoreTerms(
  keywords: Keyword[],
  groups: MatchGroup[],
  entryCount: number,
) {
  const terms = keywords.flatMap(keyword => keyword.terms);
  const groupsByTerm = new Map(terms.map(term => [term, [] as MatchGroup[]]));
  for (const group of groups) {
    for (const index of group.termIndexes) {
      groupsByTerm.get(terms[index]!)!.push(group);
    }
  }
  const getRarity = (anyOfTerms: typeof terms) =>
    calculateRarity(
      countMatches(anyOfTerms.flatMap(term => groupsByTerm.get(term)!)),
      entryCount,
    );

  return keywords.flatMap(keyword => {
    const conceptRarity = getRarity(
      keyword.terms.filter(term => !term.isLoose),
    );
    return keyword.terms.map(term => {
      const termRarity = getRarity([term]);
      const rarity =
        termRarity -
        CONCEPT_RARITY_SHARE * Math.max(0, termRarity - conceptRarity);
      const score = keyword.weight * term.weight * rarity;
      return { keyword, lexemes: term.lexemes, score };
    });
  });
}

/** Returns a function that scores a text by the terms that it contains. */
export function createTermScorer(
  keywords: Keyword[],
  groups: MatchGroup[],
  entryCount: number,
): (factors: TermFactors) => number {
  const terms = scoreTerms(keywords, groups, entryCount);
  return factors => {
    const matches = [...factors]
      .map(([index, factor]) => ({
        ...terms[index]!,
        score: terms[index]!.score * factor,
      }))
      .sort((first, second) => second.score - first.score);
    const matchCounts = new Map<Keyword, number>();
    const usedLexemes = new Set<string>();
    let total = 0;
    for (const { keyword, lexemes, score } of matches) {
      const matchCount = matchCounts.get(keyword) ?? 0;
      const isReused = lexemes.every(lexeme => usedLexemes.has(lexeme));
      total +=
        score *
        FURTHER_TERM_FACTOR ** matchCount *
        (isReused ? REUSED_WORDS_FACTOR : 1);
      matchCounts.set(keyword, matchCount + 1);
      lexemes.forEach(lexeme => usedLexemes.add(lexeme));
    }
    return total;
  };
}
