import type { QuestionAnalysis } from './analyzeQuestion';
import { sortByScore, type ScoredExcerpt } from './excerpt';
import type { GroupScorer } from './groupScorer';
import type { MatchGroup } from './matchGroups';

/** The gain of an entry from today. An entry of a year ago gains half of it. */
const RECENCY_GAINS = { latest: 0.5, other: 0.05 };
const DAYS_PER_YEAR = 365;
/** The tenth entry of a series keeps half of its score. */
const SERIES_RANK_EXPONENT = -0.3;
/** An entry that is one of 30 alike keeps half of its score. */
const COPY_COUNT_EXPONENT = -0.2;

interface SeriesEntry extends ScoredExcerpt {
  ageDays: number;
  /** The entries of the series that match the question in the same way. */
  copyCount: number;
}

/** A series is the entries of one type and title, such as each year's "Boiler service". */
function listSeries(
  groups: MatchGroup[],
  scoreGroup: GroupScorer,
): SeriesEntry[][] {
  const seriesByKey = new Map<string, SeriesEntry[]>();
  for (const group of groups) {
    const { type, hasUnit, hasPerson, isInPeriod, entries } = group;
    const score = scoreGroup(group);
    for (const { id, titleHash, ageDays } of entries) {
      const key = [type, titleHash, hasUnit, hasPerson, isInPeriod].join();
      const series = seriesByKey.get(key) ?? [];
      seriesByKey.set(key, series);
      series.push({
        entryId: id,
        score,
        ageDays: Math.max(0, ageDays ?? DAYS_PER_YEAR),
        copyCount: entries.filter(other => other.titleHash === titleHash)
          .length,
      });
    }
  }
  return [...seriesByKey.values()];
}

/** The newest entry stands for its series, even when an older one has more of the terms. The rest make room for other records. */
function discountRepeats(
  series: SeriesEntry[],
  { isAboutLatest }: QuestionAnalysis,
): SeriesEntry[] {
  const [newest, ...older] = series.toSorted(
    (first, second) => first.ageDays - second.ageDays,
  );
  const score = sortByScore(series)[0]!.score;
  return [{ ...newest!, score }, ...sortByScore(older)].map((entry, index) =>
    isAboutLatest && index === 0
      ? entry
      : {
          ...entry,
          score:
            entry.score *
            (index + 1) ** SERIES_RANK_EXPONENT *
            entry.copyCount ** COPY_COUNT_EXPONENT,
        },
  );
}

export function scoreShortEntries(
  groups: MatchGroup[],
  analysis: QuestionAnalysis,
  scoreGroup: GroupScorer,
): ScoredExcerpt[] {
  const gain = RECENCY_GAINS[analysis.isAboutLatest ? 'latest' : 'other'];
  return listSeries(groups, scoreGroup)
    .flatMap(series =>
      analysis.isListRequest ? series : discountRepeats(series, analysis),
    )
    .map(({ entryId, score, ageDays }) => ({
      entryId,
      score: score * (1 + gain / (1 + ageDays / DAYS_PER_YEAR)),
    }));
}
