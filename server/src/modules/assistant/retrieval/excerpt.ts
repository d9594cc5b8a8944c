import type { TextRange } from '../../../services/secrets/textRange';

/** A short entry, or one passage of a long one. */
export interface Excerpt {
  entryId: number;
  range?: TextRange;
}

export type ScoredExcerpt = Excerpt & { score: number };

export function sortByScore<Item extends { score: number }>(
  items: Item[],
): Item[] {
  return items.toSorted((first, second) => second.score - first.score);
}
