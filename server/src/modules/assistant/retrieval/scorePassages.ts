import type { SiteContext } from '../../../http/routeHandler';
import { sortByScore, type ScoredExcerpt } from './excerpt';
import type { GroupScorer } from './groupScorer';
import type { MatchGroup } from './matchGroups';
import { loadPassageMatches, type PassageMatch } from './passageMatches';
import type { TermFactors } from './termScorer';
import type { Term } from './thesaurus';

/** Each can be 200 kB. */
const MAX_ENTRY_COUNT = 16;
/** A passage takes more of the budget than most short entries. */
const PASSAGE_FACTOR = 0.95;
const MAX_PASSAGES_PER_ENTRY = 10;
/** The tenth passage of an entry keeps two thirds of its score. */
const PASSAGE_RANK_EXPONENT = -0.18;
const TITLE_TERM_FACTOR = 0.7;
/** A clause often continues in the passage after the one that has its heading. */
const PRECEDING_TERM_FACTOR = 0.6;

/** The later entries of a group score less, so that the copies of one lease leave room for other documents. */
function selectEntries(groups: MatchGroup[], scoreGroup: GroupScorer) {
  const entries = groups.flatMap(group => {
    const score = scoreGroup(group);
    return group.entries.map(({ id }, index) => ({
      entryId: id,
      group,
      score: score / Math.sqrt(index + 1),
    }));
  });
  return sortByScore(entries).slice(0, MAX_ENTRY_COUNT);
}

function getPassageFactors(
  group: MatchGroup,
  passage: PassageMatch,
  previous?: PassageMatch,
): TermFactors {
  const factors: TermFactors = new Map();
  if (previous && !previous.text.endsWith('\n')) {
    previous.termIndexes.forEach(index =>
      factors.set(index, PRECEDING_TERM_FACTOR),
    );
  }
  group.titleTermIndexes.forEach(index =>
    factors.set(index, TITLE_TERM_FACTOR),
  );
  passage.termIndexes.forEach(index => factors.set(index, 1));
  return factors;
}

/** A manual mentions its subject in every passage, and must leave room for other records. */
function discountFurtherPassages(excerpts: ScoredExcerpt[]): ScoredExcerpt[] {
  return sortByScore(excerpts)
    .slice(0, MAX_PASSAGES_PER_ENTRY)
    .map((excerpt, index) => ({
      ...excerpt,
      score:
        PASSAGE_FACTOR * excerpt.score * (index + 1) ** PASSAGE_RANK_EXPONENT,
    }));
}

/** A long text contains most terms by chance, so its passages compete one by one. Copies of a lease give each passage once. */
export async function scorePassages(
  context: SiteContext,
  groups: MatchGroup[],
  terms: Term[],
  scoreGroup: GroupScorer,
): Promise<ScoredExcerpt[]> {
  const entries = selectEntries(groups, scoreGroup);
  const passagesByEntryId = await loadPassageMatches(
    context,
    entries.map(entry => entry.entryId),
    terms,
  );
  const earlierTexts = new Set<string>();
  return entries.flatMap(({ entryId, group }) => {
    const passages = passagesByEntryId.get(entryId) ?? [];
    const excerpts = passages.flatMap((passage, index) => {
      const factors = getPassageFactors(group, passage, passages[index - 1]);
      const hasMatch =
        passage.termIndexes.length > 0 ||
        factors.size > group.titleTermIndexes.length;
      const isRepeated = earlierTexts.has(passage.text) && !group.hasUnit;
      // The opening stands for an entry that matches only by its title or attributes.
      return index === 0 || (hasMatch && !isRepeated)
        ? { entryId, range: passage.range, score: scoreGroup(group, factors) }
        : [];
    });
    passages.forEach(({ text }) => earlierTexts.add(text));
    return discountFurtherPassages(excerpts);
  });
}
