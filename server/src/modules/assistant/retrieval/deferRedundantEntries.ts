import { inArray, sql } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';

/** The best entries keep their rank, because "when was it serviced?" is answered by similar records. */
const FIXED_ENTRY_COUNT = 12;
const MIN_NEW_LEXEME_SHARE = 0.3;
/** Longer texts are deduplicated by passage instead. */
const MAX_LEXEME_COUNT = 60;

/** Moves to the end each short entry whose words nearly all occur in the entries before it. */
export async function deferRedundantEntries(
  { db }: SiteContext,
  entryIds: number[],
): Promise<number[]> {
  const rows = await db
    .select({
      id: searchEntries.id,
      lexemes: sql<string[]>`tsvector_to_array(lexemes)`,
    })
    .from(searchEntries)
    .where(
      sql`${inArray(searchEntries.id, entryIds)} and length(lexemes) <= ${MAX_LEXEME_COUNT}`,
    );
  const seenLexemes = new Set<string>();
  const distinctIds: number[] = [];
  const redundantIds: number[] = [];
  for (const [index, id] of entryIds.entries()) {
    const lexemes = rows.find(row => row.id === id)?.lexemes ?? [];
    const newLexemes = lexemes.filter(lexeme => !seenLexemes.has(lexeme));
    const isRedundant =
      index >= FIXED_ENTRY_COUNT &&
      newLexemes.length < lexemes.length * MIN_NEW_LEXEME_SHARE;
    (isRedundant ? redundantIds : distinctIds).push(id);
    newLexemes.forEach(lexeme => seenLexemes.add(lexeme));
  }
  return [...distinctIds, ...redundantIds];
}
