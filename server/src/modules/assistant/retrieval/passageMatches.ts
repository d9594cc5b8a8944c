import { inArray } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import type { TextRange } from '../../../services/secrets/textRange';
import { buildWordPattern } from '../../search/excerpts';
import { loadStemmer } from '../../search/queryTerms';
import { getEntryText, splitPassages } from './passages';
import type { Term } from './thesaurus';

export interface PassageMatch {
  range: TextRange;
  text: string;
  /** The indexes of the terms that the passage contains. */
  termIndexes: number[];
}

/** The passages of each entry, without its title. The index holds whole entries, so they are matched here. */
export async function loadPassageMatches(
  { db }: SiteContext,
  entryIds: number[],
  terms: Term[],
): Promise<Map<number, PassageMatch[]>> {
  const { id, title, body } = searchEntries;
  const rows = await db
    .select({ id, title, body })
    .from(searchEntries)
    .where(inArray(id, entryIds));
  const wordPattern = buildWordPattern(terms.flatMap(term => term.lexemes));
  const entries = rows.map(row => {
    const entryText = getEntryText(row);
    const passages = splitPassages(entryText).map(range => {
      const text = entryText.slice(range.start, range.end);
      return {
        range,
        text,
        words: text.toLowerCase().match(wordPattern) ?? [],
      };
    });
    return { id: row.id, passages: passages.slice(1) };
  });
  const stemWord = await loadStemmer(
    db,
    entries.flatMap(entry => entry.passages.flatMap(passage => passage.words)),
  );

  function findTermIndexes(words: string[]): number[] {
    const lexemes = new Set(words.map(stemWord));
    return terms.flatMap((term, index) =>
      term.lexemes.every(lexeme => lexemes.has(lexeme)) ? index : [],
    );
  }

  return new Map(
    entries.map(entry => [
      entry.id,
      entry.passages.map(({ words, ...passage }) => ({
        ...passage,
        termIndexes: findTermIndexes(words),
      })),
    ]),
  );
}
