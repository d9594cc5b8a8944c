import { between, inArray, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/database';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { matchLexemes } from '../../search/queryTerms';
import { matchVisibleEntries } from '../../search/visibility';
import type { Keyword, QuestionAnalysis } from './analyzeQuestion';

const MAX_CANDIDATE_COUNT = 2_000;
const MAX_ENTRY_COUNT = 40;
/** Each further entry with the same title, or of the same type, scores less, so that routine records leave room for others. */
const SAME_TITLE_PENALTY = 0.1;
const SAME_TYPE_PENALTY = sql`(case record_type when 'document' then 0.08 else 0.02 end)`;

/** Applies to the best entry of each type that the question names. */
const NAMED_TYPE_BOOST = 1.5;

interface RankingSignal {
  condition: SQL;
  weight: SQL | number;
}

/** A long text contains most words by chance, so a match in it counts for less. */
const lengthFactor = sql`power(greatest(length(${searchEntries.lexemes})::float / 40, 1), -0.15)`;

function buildKeywordSignals({
  lexeme,
  alternatives,
  weight,
}: Keyword): RankingSignal[] {
  const { lexemes, titleLexemes } = searchEntries;
  const allForms = [[lexeme, ...alternatives]];
  return [
    {
      condition: matchLexemes(lexemes, allForms),
      weight: sql`${0.7 * weight} * ${lengthFactor}`,
    },
    { condition: matchLexemes(lexemes, [[lexeme]]), weight: 0.15 * weight },
    { condition: matchLexemes(titleLexemes, allForms), weight: 0.3 * weight },
  ];
}

function buildSignals(
  { keywords, units, personIds, types, period }: QuestionAnalysis,
  timeZone: string,
): RankingSignal[] {
  const { unit, personId, recordType, occurredOn, occurredAt } = searchEntries;
  const entryDate = sql`coalesce(${occurredOn}, (${occurredAt} at time zone ${timeZone})::date)`;
  return [
    ...keywords.flatMap(buildKeywordSignals),
    ...types.map(type => ({
      condition: sql`${recordType} = ${type}`,
      weight: 0.5,
    })),
    { condition: inArray(unit, units), weight: 0.3 },
    { condition: inArray(personId, personIds), weight: 1 },
    ...(period
      ? [{ condition: between(entryDate, ...period), weight: 1 }]
      : []),
  ];
}

/** BM25's inverse document frequency. */
function calculateRarity(matchCount: number, entryCount: number): number {
  return Math.log(1 + (entryCount - matchCount + 0.5) / (matchCount + 0.5));
}

/** The ids of the visible entries that best match the question. Among equals, the latest comes first. */
export async function rankEntries(
  context: SiteContext,
  analysis: QuestionAnalysis,
): Promise<number[]> {
  const { db, site } = context;
  const signals = buildSignals(analysis, site.timeZone);
  const isVisible = matchVisibleEntries(context);
  const countExpressions = signals.map(
    ({ condition }) => sql`count(*) filter (where ${condition})`,
  );
  const { entryCount, matchCounts } = getOnlyRow(
    await db
      .select({
        entryCount: sql<number>`count(*)::int`,
        matchCounts: sql<
          number[]
        >`array[${sql.join(countExpressions, sql`, `)}]::int[]`,
      })
      .from(searchEntries)
      .where(isVisible),
  );

  const scoreTerms = signals.map(({ condition, weight }, index) => {
    const rarity = calculateRarity(matchCounts[index] ?? 0, entryCount);
    return sql`case when ${condition} then ${rarity}::float * (${weight})::float else 0 end`;
  });
  const { rows } = await db.execute<{ id: string }>(sql`
    with candidates as (
      select id, record_type, title, occurred_at, ${sql.join(scoreTerms, sql` + `)} as score
      from search_entries where ${isVisible}
      order by score desc, occurred_at desc limit ${MAX_CANDIDATE_COUNT}
    ), title_adjusted as (
      select id, record_type, occurred_at, score / (1 + ${SAME_TITLE_PENALTY}::float * row_number() over (
        partition by record_type, title order by score desc, occurred_at desc)) as score
      from candidates where score > 0
    ), type_ranked as (
      select id, record_type, score,
        row_number() over (partition by record_type order by score desc, occurred_at desc) - 1 as type_rank
      from title_adjusted
    )
    select id from type_ranked
    order by score / (1 + ${SAME_TYPE_PENALTY} * type_rank)
      * case when type_rank = 0 and record_type = any(${sql.param(analysis.types)}) then ${NAMED_TYPE_BOOST}::float else 1 end desc
    limit ${MAX_ENTRY_COUNT}`);
  return rows.map(row => Number(row.id));
}
