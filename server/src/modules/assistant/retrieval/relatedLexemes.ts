import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import {
  narrowerWords,
  subjectsByTrade,
  synonymGroups,
} from '../vocabulary/synonyms';

const wordRelations = [
  ...synonymGroups.map(group => ({ source: group, target: group })),
  ...Object.entries(narrowerWords).map(([source, target]) => ({
    source,
    target,
  })),
];

const tradeRelations = Object.entries(subjectsByTrade).map(
  ([target, source]) => ({ source, target }),
);

/** Returns a lookup of the synonyms and narrower words of `lexemes`. The database stems them, as it does the index. */
export async function loadRelatedLexemes(
  db: Database,
  lexemes: string[],
  { includesTrades }: { includesTrades: boolean },
): Promise<(lexeme: string) => string[]> {
  const relations = includesTrades
    ? [...wordRelations, ...tradeRelations]
    : wordRelations;
  const { rows } = await db.execute<{ source: string; target: string }>(sql`
    select stem_search_word(source_word) as source, stem_search_word(target_word) as target
    from json_to_recordset(${JSON.stringify(relations)}) as relations (source text, target text),
      unnest(string_to_array(relations.source, ' ')) as source_word,
      unnest(string_to_array(relations.target, ' ')) as target_word
    where stem_search_word(source_word) = any(${sql.param(lexemes)})`);
  return lexeme =>
    rows.filter(row => row.source === lexeme).map(row => row.target);
}
