import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { count } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { matchVisibleEntries } from '../../search/visibility';
import type { QuestionAnalysis } from './analyzeQuestion';
import { deferRedundantEntries } from './deferRedundantEntries';
import type { Keyword } from './keywords';
import { loadMatchGroups, type MatchGroup } from './matchGroups';
import { selectDiverseEntries, type Signal } from './selectDiverseEntries';
import { TERM_WEIGHTS, type Term } from './thesaurus';

const TITLE_FACTOR = 1.3;
/** For each doubling of a text's length, because a long text contains most words by chance. */
const LENGTH_FACTOR = 0.9;
/** On the scale of `calculateRarity`, where a term in one entry of 20 scores 3. */
const ATTRIBUTE_SCORES = { hasUnit: 1.5, hasPerson: 4, isInPeriod: 4 };
/** Multiplies the rarity of a record type that the question names. */
const NAMED_TYPE_WEIGHT = 0.8;
/** The types that often answer a question without being named in it. */
const unnamedTypeWeights: Partial<Record<RecordType, number>> = {
  document: 0.35,
  issue: 0.35,
  sop: 0.3,
  contact: 0.15,
  inventoryItem: 0.15,
};
const DEFAULT_TYPE_WEIGHT = 0.05;

function sumEntryCounts(groups: { entryCount: number }[]): number {
  return groups.reduce((sum, group) => sum + group.entryCount, 0);
}

/** BM25's inverse document frequency. */
function calculateRarity(matchCount: number, entryCount: number): number {
  return Math.log((entryCount + 1) / (matchCount + 0.5));
}

function hasBit(mask: string, index: number): boolean {
  return mask[index] === '1';
}

/** Returns a function that gives the signal of the best term of `keyword` that a group matches, if any. */
function createKeywordScorer(
  keyword: Keyword,
  terms: Term[],
  groups: MatchGroup[],
  entryCount: number,
): (group: MatchGroup) => Signal[] {
  function getRarity(anyOfTerms: Term[]): number {
    const indexes = anyOfTerms.map(term => terms.indexOf(term));
    const matchedGroups = groups.filter(group =>
      indexes.some(index => hasBit(group.termMask, index)),
    );
    return calculateRarity(sumEntryCounts(matchedGroups), entryCount);
  }

  // "Mend" is a rare term for a common concept, so both rarities count.
  const conceptRarity = getRarity(
    keyword.terms.filter(term => term.weight >= TERM_WEIGHTS.synonym),
  );
  const termScores = keyword.terms.map(term => {
    const termRarity = getRarity([term]);
    const rarity = (termRarity + Math.min(termRarity, conceptRarity)) / 2;
    return {
      index: terms.indexOf(term),
      score: keyword.weight * term.weight * rarity,
    };
  });
  return group =>
    termScores
      .filter(({ index }) => hasBit(group.termMask, index))
      .map(({ index, score }) => ({
        key: `term ${index}`,
        score:
          score *
          (hasBit(group.titleTermMask, index)
            ? TITLE_FACTOR
            : LENGTH_FACTOR ** group.lengthClass),
      }))
      .sort((first, second) => second.score - first.score)
      .slice(0, 1);
}

function getTypeWeight(
  { type, lengthClass }: MatchGroup,
  namedTypes: RecordType[],
): number {
  if (namedTypes.includes(type)) {
    return NAMED_TYPE_WEIGHT;
  }
  // A long text takes too much of the budget to be included without a match.
  const weight = lengthClass === 0 ? unnamedTypeWeights[type] : undefined;
  return weight ?? DEFAULT_TYPE_WEIGHT;
}

/** Every type has a score, so that spare room goes to the site's few procedures and contacts before its photos. */
function listAttributeSignals(
  group: MatchGroup,
  namedTypes: RecordType[],
  typeRarity: number,
): Signal[] {
  const attributes = ['hasUnit', 'hasPerson', 'isInPeriod'] as const;
  return [
    { key: group.type, score: getTypeWeight(group, namedTypes) * typeRarity },
    ...attributes
      .filter(attribute => group[attribute])
      .map(attribute => ({
        key: `${group.type} ${attribute}`,
        score: ATTRIBUTE_SCORES[attribute],
      })),
  ];
}

/** The ids of the visible entries that are most likely to answer the question, best first. */
export async function rankEntries(
  context: SiteContext,
  analysis: QuestionAnalysis,
): Promise<number[]> {
  const terms = analysis.keywords.flatMap(keyword => keyword.terms);
  const groups = await loadMatchGroups(context, analysis, terms);
  const typeCounts = await context.db
    .select({ type: searchEntries.recordType, entryCount: count() })
    .from(searchEntries)
    .where(matchVisibleEntries(context))
    .groupBy(searchEntries.recordType);
  const entryCount = sumEntryCounts(typeCounts);
  // The 1 keeps a score for photos on a site that has little else.
  const getTypeRarity = (type: RecordType) =>
    1 +
    calculateRarity(
      sumEntryCounts(typeCounts.filter(row => row.type === type)),
      entryCount,
    );
  const scorers = analysis.keywords.map(keyword =>
    createKeywordScorer(keyword, terms, groups, entryCount),
  );
  const candidates = groups.map(group => ({
    entryIds: group.entryIds,
    signals: [
      ...scorers.flatMap(listSignals => listSignals(group)),
      ...listAttributeSignals(group, analysis.types, getTypeRarity(group.type)),
    ],
  }));
  const entryIds = selectDiverseEntries(candidates);
  // "What did we do last week?" and "What did Theo finish?" need similar records too.
  const isListRequest = !analysis.hasSubject || analysis.personIds.length > 0;
  return isListRequest ? entryIds : deferRedundantEntries(context, entryIds);
}
