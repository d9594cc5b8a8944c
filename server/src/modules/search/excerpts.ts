import type { SearchResult } from '@siteroll/core/contracts/search';
import { sql, type SQL } from 'drizzle-orm';
import { searchEntries } from '../../db/schema/search';

const EXCERPT_LENGTH = 160;
const LEADING_LENGTH = 30;

/** Alternatives that match the start of the lexemes' words, valid in both JavaScript and PostgreSQL. */
function buildPrefixPattern(lexemes: string[]): string {
  // The stem of "battery" is "batteri".
  const prefixes = lexemes.map(lexeme => lexeme.replace(/i$/, '[iy]'));
  return `(?:${[...new Set(prefixes)].join('|')})`;
}

/** Captures each whole word that starts with one of `lexemes`. */
export function buildWordPattern(lexemes: string[]): RegExp {
  return new RegExp(
    String.raw`(?<![\p{L}\p{N}])(${buildPrefixPattern(lexemes)}[\p{L}\p{N}]*)`,
    'giu',
  );
}

/** The entry's body around its first match, or null. It is cut in SQL because a body can be 200 kB. */
export function selectExcerpt(lexemes: string[]): SQL<string | null> {
  const pattern = String.raw`\m${buildPrefixPattern(lexemes)}`;
  return sql`(
    select case
      when match_offset <= ${LEADING_LENGTH} then left(${searchEntries.body}, ${EXCERPT_LENGTH})
      else regexp_replace(
        substr(${searchEntries.body}, match_offset - ${LEADING_LENGTH}, ${EXCERPT_LENGTH}),
        '^[[:alnum:]]*[^[:alnum:]]*', '…')
    end
    from regexp_instr(${searchEntries.body}, ${pattern}, 1, 1, 0, 'i') as match_offset
    where match_offset > 0)`;
}

export function highlightExcerpt(
  excerpt: string,
  wordPattern: RegExp,
): SearchResult['excerpt'] {
  return excerpt
    .replace(/\s+/g, ' ')
    .split(wordPattern)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(part => part.text !== '');
}
