import type { Database } from '../../../db/database';
import { parseTerms } from '../../drafts/extraction/vocabulary/terms';
import { loadStemmer } from '../../search/queryTerms';
import { buildingSynonyms } from '../vocabulary/buildingSynonyms';
import { operationsSynonyms } from '../vocabulary/operationsSynonyms';
import { narrowerTerms, subjectsByTrade } from '../vocabulary/topics';

export const TERM_WEIGHTS = { exact: 1, synonym: 0.8, related: 0.5 };

/** A word or phrase. A text matches when it has all of the lexemes, in any order. */
export interface Term {
  lexemes: string[];
  weight: number;
}

/** The terms that each word or phrase suggests. A key is its lexemes, joined by spaces. */
export type Thesaurus = Map<string, Term[]>;

/** Two comma-separated lists. Each source suggests every target. */
type Relation = [sources: string, targets: string];

const synonymRelations = [...buildingSynonyms, ...operationsSynonyms].map(
  (group): Relation => [group, group],
);

const topicRelations = [
  ...Object.entries(narrowerTerms),
  ...[...Object.entries(narrowerTerms), ...Object.entries(subjectsByTrade)].map(
    ([general, specific]): Relation => [specific, general],
  ),
];

let cachedThesaurus: Thesaurus | undefined;

async function stemRelations(
  db: Database,
  relations: Relation[],
): Promise<Map<string, string[]>> {
  const stemPhrase = await loadStemmer(
    db,
    relations.flat().flatMap(parseTerms),
  );
  const targetsBySource = new Map<string, string[]>();
  for (const [sources, targets] of relations) {
    const stemmedTargets = parseTerms(targets).map(stemPhrase);
    for (const source of parseTerms(sources).map(stemPhrase)) {
      const previousTargets = targetsBySource.get(source) ?? [];
      targetsBySource.set(source, [...previousTargets, ...stemmedTargets]);
    }
  }
  return targetsBySource;
}

export function createTerms(stemmedPhrases: string[], weight: number): Term[] {
  return stemmedPhrases.map(phrase => ({ lexemes: phrase.split(' '), weight }));
}

/** A term inherits the topics of its synonyms, so a topic needs to list only one of them. */
async function buildThesaurus(db: Database): Promise<Thesaurus> {
  const synonymsByTerm = await stemRelations(db, synonymRelations);
  const topicsByTerm = await stemRelations(db, topicRelations);
  return new Map(
    [...synonymsByTerm.keys(), ...topicsByTerm.keys()].map(term => {
      const synonyms = synonymsByTerm.get(term) ?? [term];
      const topics = synonyms.flatMap(
        synonym => topicsByTerm.get(synonym) ?? [],
      );
      return [
        term,
        [
          ...createTerms(synonyms, TERM_WEIGHTS.synonym),
          ...createTerms(topics, TERM_WEIGHTS.related),
        ],
      ];
    }),
  );
}

/** Built once a process. It needs `db` only for the stemmer, which must be that of the index. */
export async function loadThesaurus(db: Database): Promise<Thesaurus> {
  cachedThesaurus ??= await buildThesaurus(db);
  return cachedThesaurus;
}
