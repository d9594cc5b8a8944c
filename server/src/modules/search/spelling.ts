import { sql } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';
import type { SiteContext } from '../../http/routeHandler';

/** Numbers and codes are never corrected: 4B is not a typo of 4C. */
const CORRECTABLE_WORD = /^[a-z]{4,24}$/;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const SHARED_PREFIX_LENGTH = 3;
const MAX_PREFIX_CANDIDATES = 500;

/** Every string that is one deletion, transposition, substitution or insertion from `word`. */
function listSingleEdits(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_value, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.map(letter => head + letter + tail.slice(1)),
      ...ALPHABET.map(letter => head + letter + tail),
    ];
  }).flat();
}

/** The lexemes of the site's words that are one edit from `word`, or two from a long word. */
export async function findSimilarLexemes(
  { db, site }: SiteContext,
  word: string,
): Promise<string[]> {
  if (!CORRECTABLE_WORD.test(word)) {
    return [];
  }
  const edits = listSingleEdits(word);
  const prefixPattern = `${word.slice(0, SHARED_PREFIX_LENGTH)}%`;
  const prefixLimit =
    word.length >= MIN_LENGTH_FOR_TWO_EDITS ? MAX_PREFIX_CANDIDATES : 0;
  const { rows } = await db.execute<{ word: string; lexeme: string }>(sql`
    select word, stem_search_word(word) as lexeme from (
      select word from search_words where site_id = ${site.id} and word = any(${sql.param(edits)})
      union all
      (select word from search_words where site_id = ${site.id} and word like ${prefixPattern} limit ${prefixLimit})
    ) as candidates`);
  return rows
    .filter(row => distance(row.word, word) <= 2)
    .map(row => row.lexeme);
}
