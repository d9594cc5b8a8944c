import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { SiteContext } from '../../http/routeHandler';

const MAX_COMPLETION_COUNT = 40;
const UNIT_PREFIX = /^(?:unit|apt|apartment|flat|suite|ste)$/;

export type QueryTerm = {
  word: string;
  lexeme: string;
  isStopWord: boolean;
  /** The lexemes of the site's words that start with `word`. */
  completions: string[];
};

/** Tokenizes `text` as the index does, and drops the "unit" of "unit 4B". */
export async function parseQueryTerms(
  { db, site }: SiteContext,
  text: string,
): Promise<QueryTerm[]> {
  // A short token with a digit is a unit name, and "4" must not match "4B".
  const { rows } = await db.execute<QueryTerm>(sql`
    select
      token as word,
      stem_search_word(token) as lexeme,
      ts_lexize('english_stem', token) = '{}' as "isStopWord",
      array(
        select stem_search_word(word) from search_words
        where token ~ '^([^0-9]{2}|.{3})'
          and site_id = ${site.id} and word ~>=~ token and word ~<~ (token || chr(1114111))
        order by word using ~<~ limit ${MAX_COMPLETION_COUNT}
      ) as completions
    from unnest(split_search_words(${text.replaceAll('\0', ' ')})) with ordinality as tokens (token, token_index)
    order by token_index`);
  return rows.filter(
    ({ word }, index) =>
      !(UNIT_PREFIX.test(word) && /\d/.test(rows[index + 1]?.word ?? '')),
  );
}

/** Returns a function that stems each word of any of `phrases`, as the index does. */
export async function loadStemmer(
  db: Database,
  phrases: string[],
): Promise<(phrase: string) => string> {
  const words = [...new Set(phrases.flatMap(phrase => phrase.split(' ')))];
  const { rows } = await db.execute<{ word: string; lexeme: string }>(
    sql`select word, stem_search_word(word) as lexeme from unnest(${sql.param(words)}::text[]) as word`,
  );
  const lexemesByWord = new Map(rows.map(row => [row.word, row.lexeme]));
  return phrase =>
    phrase.replace(/\S+/g, word => lexemesByWord.get(word) ?? word);
}

/** A tsquery for a lexeme of every group. The tokenizer leaves no quote or backslash in a lexeme. */
export function formatTextQuery(lexemeGroups: string[][]): string {
  return lexemeGroups
    .map(group => [...new Set(group)].map(lexeme => `'${lexeme}'`))
    .map(group => `(${group.join(' | ')})`)
    .join(' & ');
}

export function matchLexemes(
  vector: SQLWrapper,
  lexemeGroups: string[][],
): SQL {
  return sql`${vector} @@ ${formatTextQuery(lexemeGroups)}::tsquery`;
}
