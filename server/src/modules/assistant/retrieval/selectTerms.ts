import { sql } from 'drizzle-orm';
import type { SiteContext } from '../../../http/routeHandler';
import { matchVisibleEntries } from '../../search/visibility';
import type { Keyword } from './keywords';
import { formatTermQuery } from './matchGroups';

/** A loosely related term with more matches costs much and tells little. */
const MAX_LOOSE_MATCH_COUNT = 300;
/** A usual question has far fewer. The limit bounds the time that a long one takes. */
const MAX_TERM_COUNT = 400;

/** Keeps the terms that match entries of the site, those with the highest weights first. */
export async function selectTerms(
  context: SiteContext,
  keywords: Keyword[],
): Promise<Keyword[]> {
  const terms = keywords.flatMap(keyword => keyword.terms);
  const queries = [...new Set(terms.map(formatTermQuery))];
  const { rows } = await context.db.execute<{
    query: string;
    matchCount: number;
  }>(sql`
    select query, (
      select count(*)::int from (
        select from search_entries
        where ${matchVisibleEntries(context)} and lexemes @@ query::tsquery limit ${MAX_LOOSE_MATCH_COUNT + 1}
      ) as matches
    ) as "matchCount"
    from unnest(${sql.param(queries)}::text[]) as query`);
  const matchCounts = new Map(rows.map(row => [row.query, row.matchCount]));
  const selectedTerms = new Set(
    terms
      .filter(term => {
        const matchCount = matchCounts.get(formatTermQuery(term))!;
        return (
          matchCount > 0 &&
          (!term.isLoose || matchCount <= MAX_LOOSE_MATCH_COUNT)
        );
      })
      .sort((first, second) => second.weight - first.weight)
      .slice(0, MAX_TERM_COUNT),
  );
  return keywords.map(keyword => ({
    ...keyword,
    terms: keyword.terms.filter(term => selectedTerms.has(term)),
  }));
}
