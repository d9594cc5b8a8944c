import { inArray, sql } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import type { Excerpt } from './excerpt';

/** The best entries keep their rank, because "when was it serviced?" is answered by similar records. */
const FIXED_ENTRY_COUNT = 6;
const MIN_NEW_LEXEME_SHARE = 0.3;

/** Moves to the end each short entry whose words nearly all occur in the entries before it. */
export async function deferRedundantExcerpts(
  { db }: SiteContext,
  excerpts: Excerpt[],
): Promise<Excerpt[]> {
  const entryIds = excerpts
    .filter(({ range }) => !range)
    .map(({ entryId }) => entryId);
  const rows = await db
    .select({
      id: searchEntries.id,
      lexemes: sql<string[]>`tsvector_to_array(lexemes)`,
    })
    .from(searchEntries)
    .where(inArray(searchEntries.id, entryIds));
  const lexemesById = new Map(rows.map(row => [row.id, row.lexemes]));
  const seenLexemes = new Set<string>();
  const distinctExcerpts: Excerpt[] = [];
  const redundantExcerpts: Excerpt[] = [];
  for (const [index, excerpt] of excerpts.entries()) {
    const lexemes = lexemesById.get(excerpt.entryId) ?? [];
    const newLexemes = lexemes.filter(lexeme => !seenLexemes.has(lexeme));
    const isRedundant =
      index >= FIXED_ENTRY_COUNT &&
      newLexemes.length < lexemes.length * MIN_NEW_LEXEME_SHARE;
    (isRedundant ? redundantExcerpts : distinctExcerpts).push(excerpt);
    newLexemes.forEach(lexeme => seenLexemes.add(lexeme));
  }
  return [...distinctExcerpts, ...redundantExcerpts];
}
