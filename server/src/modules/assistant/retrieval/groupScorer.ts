import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { count } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { matchVisibleEntries } from '../../search/visibility';
import type { QuestionAnalysis } from './analyzeQuestion';
import type { MatchGroup } from './matchGroups';
import {
  calculateRarity,
  createTermScorer,
  type TermFactors,
} from './termScorer';

const TITLE_FACTOR = 1.5;
/** For each doubling of a text's length, because a long text contains most words by chance. */
const LENGTH_FACTOR = 0.9;
/** For the unit, person or period of the question. For scale, a term in one entry of 50 scores 4. */
const ATTRIBUTE_SCORE = 4;
/** Multiplies the rarity of a record type that the question names. */
const NAMED_TYPE_WEIGHT = 0.8;
/** The types that often answer a question without being named in it. They fill spare room. */
const unnamedTypeWeights: Partial<Record<RecordType, number>> = {
  document: 0.2,
  issue: 0.2,
  sop: 0.2,
  contact: 0.1,
  inventoryItem: 0.1,
};
const DEFAULT_TYPE_WEIGHT = 0.05;

/** `factors` describe a passage. Without them, the score is that of the group's whole entries. */
export type GroupScorer = (group: MatchGroup, factors?: TermFactors) => number;

function getEntryFactors(group: MatchGroup): TermFactors {
  return new Map(
    group.termIndexes.map(index => [
      index,
      group.titleTermIndexes.includes(index)
        ? TITLE_FACTOR
        : LENGTH_FACTOR ** group.lengthClass,
    ]),
  );
}

export async function countEntriesByType(
  context: SiteContext,
): Promise<Map<RecordType, number>> {
  const rows = await context.db
    .select({ type: searchEntries.recordType, entryCount: count() })
    .from(searchEntries)
    .where(matchVisibleEntries(context))
    .groupBy(searchEntries.recordType);
  return new Map(rows.map(row => [row.type, row.entryCount]));
}

export function createGroupScorer(
  { keywords, types }: QuestionAnalysis,
  groups: MatchGroup[],
  countsByType: Map<RecordType, number>,
): GroupScorer {
  const entryCount = [...countsByType.values()].reduce(
    (sum, value) => sum + value,
    0,
  );
  const scoreText = createTermScorer(keywords, groups, entryCount);

  function scoreType(type: RecordType): number {
    const typeCount = countsByType.get(type) ?? 0;
    const weight = types.includes(type)
      ? NAMED_TYPE_WEIGHT
      : (unnamedTypeWeights[type] ?? DEFAULT_TYPE_WEIGHT);
    // The 1 keeps a score for photos on a site that has little else.
    return weight * (1 + calculateRarity(typeCount, entryCount));
  }

  return (group, factors = getEntryFactors(group)) => {
    const attributes = [group.hasUnit, group.hasPerson, group.isInPeriod];
    return (
      scoreText(factors) +
      scoreType(group.type) +
      ATTRIBUTE_SCORE * attributes.filter(Boolean).length
    );
  };
}
