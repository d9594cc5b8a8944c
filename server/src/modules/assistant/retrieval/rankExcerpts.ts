import type { SiteContext } from '../../../http/routeHandler';
import type { QuestionAnalysis } from './analyzeQuestion';
import { deferRedundantExcerpts } from './deferRedundantExcerpts';
import { sortByScore, type Excerpt } from './excerpt';
import { countEntriesByType, createGroupScorer } from './groupScorer';
import { loadMatchGroups } from './matchGroups';
import { scorePassages } from './scorePassages';
import { scoreShortEntries } from './scoreShortEntries';

const MAX_EXCERPT_COUNT = 300;

/** The parts of the visible entries that are most likely to answer the question, best first. */
export async function rankExcerpts(
  context: SiteContext,
  analysis: QuestionAnalysis,
): Promise<Excerpt[]> {
  const terms = analysis.keywords.flatMap(keyword => keyword.terms);
  const [groups, countsByType] = await Promise.all([
    loadMatchGroups(context, analysis, terms),
    countEntriesByType(context),
  ]);
  const scoreGroup = createGroupScorer(analysis, groups, countsByType);
  const shortGroups = groups.filter(group => group.lengthClass === 0);
  const longGroups = groups.filter(group => group.lengthClass > 0);
  const excerpts = sortByScore([
    ...scoreShortEntries(shortGroups, analysis, scoreGroup),
    ...(await scorePassages(context, longGroups, terms, scoreGroup)),
  ]).slice(0, MAX_EXCERPT_COUNT);
  return analysis.isListRequest
    ? excerpts
    : deferRedundantExcerpts(context, excerpts);
}
