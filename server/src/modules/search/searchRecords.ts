import type { RecordType } from '@siteroll/core/contracts/recordLink';
import type {
  SearchGroup,
  searchRoutes,
} from '@siteroll/core/contracts/search';
import { inArray, sql, type SQL } from 'drizzle-orm';
import { searchEntries } from '../../db/schema/search';
import type { RouteContext } from '../../http/routeHandler';
import { buildWordPattern, highlightExcerpt, selectExcerpt } from './excerpts';
import { matchLexemes, parseQueryTerms } from './queryTerms';
import { getEntryDate, summaryColumns } from './recordSummaries';
import { findSimilarLexemes } from './spelling';
import { matchVisibleEntries, recordTypes } from './visibility';

type SearchContext = RouteContext<typeof searchRoutes.search>;

const MAX_TERM_COUNT = 12;
const RECENT_ROWS_PER_RESULT = 200;

/** A site has too many of these to rank every match, so they are listed newest first. */
const highVolumeTypes: RecordType[] = ['photo', 'task'];

const newestFirst = sql`occurred_at desc, id desc`;

/**
 * A common word fills the limit from the latest entries alone. The inverted index, whose cost grows
 * with the number of matches, is read only for a word that is rare among them.
 */
function selectNewestIds(
  siteId: string,
  type: RecordType,
  condition: SQL,
  limit: number,
): SQL {
  // OFFSET 0 stops the planner from scanning the whole site in date order.
  return sql`(
    with recent_matches as (
      select id from (
        select * from search_entries
        where site_id = ${siteId} and record_type = ${type} and occurred_at is not null
        order by ${newestFirst} limit ${limit * RECENT_ROWS_PER_RESULT}
      ) as search_entries
      where ${condition} order by ${newestFirst} limit ${limit}
    )
    select id from recent_matches
    union all (
      select id from (
        select id, occurred_at from search_entries where record_type = ${type} and ${condition} offset 0
      ) as matches
      where (select count(*) from recent_matches) < ${limit}
      order by ${newestFirst} limit ${limit}
    ))`;
}

function selectRankedIds(
  types: RecordType[],
  condition: SQL,
  order: SQL,
  limit: number,
): SQL {
  return sql`(
    select id from (
      select id, row_number() over (partition by record_type order by ${order}) as type_rank
      from search_entries where ${inArray(searchEntries.recordType, types)} and ${condition}
    ) as matches
    where type_rank <= ${limit})`;
}

async function findGroups(
  context: SearchContext,
  lexemeGroups: string[][],
): Promise<SearchGroup[]> {
  const { db, site, query } = context;
  const types = query.type ? [query.type] : recordTypes;
  const rankedTypes = types.filter(type => !highVolumeTypes.includes(type));
  const condition = sql`${matchLexemes(searchEntries.lexemes, lexemeGroups)} and ${matchVisibleEntries(context)}`;
  const matchesTitle = matchLexemes(searchEntries.titleLexemes, lexemeGroups);
  const order = sql`(${inArray(searchEntries.recordType, rankedTypes)} and ${matchesTitle}) desc, ${newestFirst}`;
  const idQueries = [
    selectRankedIds(rankedTypes, condition, order, query.limit + 1),
    ...types
      .filter(type => highVolumeTypes.includes(type))
      .map(type => selectNewestIds(site.id, type, condition, query.limit + 1)),
  ];
  const rows = await db
    .select({ ...summaryColumns, excerpt: selectExcerpt(lexemeGroups.flat()) })
    .from(searchEntries)
    .where(sql`id = any(array(${sql.join(idQueries, sql` union all `)}))`)
    .orderBy(order);

  const wordPattern = buildWordPattern(lexemeGroups.flat());
  const results = rows.map(row => ({
    ...row,
    date: getEntryDate(row, site.timeZone),
    excerpt: highlightExcerpt(row.excerpt ?? '', wordPattern),
  }));
  return [...new Set(results.map(result => result.type))].map(type => {
    const items = results.filter(result => result.type === type);
    return {
      type,
      items: items.slice(0, query.limit),
      hasMore: items.length > query.limit,
    };
  });
}

/** Every word must match. Spelling is corrected only when the words as typed match nothing. */
export async function searchRecords(context: SearchContext) {
  const allTerms = await parseQueryTerms(context, context.query.text);
  const keyTerms = allTerms.filter(term => !term.isStopWord);
  const terms = (keyTerms.length > 0 ? keyTerms : allTerms).slice(
    0,
    MAX_TERM_COUNT,
  );
  if (terms.length === 0) {
    return { groups: [], isApproximate: false };
  }

  const exactGroups = await findGroups(
    context,
    terms.map(term => [term.lexeme, ...term.completions]),
  );
  if (exactGroups.length > 0) {
    return { groups: exactGroups, isApproximate: false };
  }

  const correctedLexemes: string[][] = [];
  for (const { word, lexeme, completions } of terms) {
    correctedLexemes.push([
      lexeme,
      ...completions,
      ...(await findSimilarLexemes(context, word)),
    ]);
  }
  const groups = await findGroups(context, correctedLexemes);
  return { groups, isApproximate: groups.length > 0 };
}
