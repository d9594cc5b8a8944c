import type { Database } from '../../../db/database';
import { parseTerms } from '../../drafts/extraction/vocabulary/terms';
import { loadStemmer } from '../../search/queryTerms';
import { thesaurusLines } from '../vocabulary/thesaurus';

/** By how a term relates to a word of the question. */
const relationWeights = {
  exact: 1,
  synonym: 0.65,
  related: 0.42,
  referring: 0.33,
};

/** A word or phrase. A text matches when it has all of the lexemes, in any order. */
export interface Term {
  lexemes: string[];
  weight: number;
  /** False for the word itself and its synonyms. */
  isLoose: boolean;
}

/** Each phrase is its lexemes, joined by spaces. */
interface Concept {
  synonyms: string[];
  relatedPhrases: string[];
}

/** The concepts that list each phrase. */
export type Thesaurus = Map<string, Concept[]>;

let cachedThesaurus: Thesaurus | undefined;

export function createTerms(
  stemmedPhrases: string[],
  relation: keyof typeof relationWeights,
): Term[] {
  return stemmedPhrases.map(phrase => ({
    lexemes: phrase.split(' '),
    weight: relationWeights[relation],
    isLoose: relation === 'related' || relation === 'referring',
  }));
}

/** Lines that start with the same term share their related terms. */
function listRelatedPhrases(
  { synonyms: [head = ''] }: Concept,
  thesaurus: Thesaurus,
): string[] {
  return (thesaurus.get(head) ?? [])
    .filter(({ synonyms }) => synonyms[0] === head)
    .flatMap(concept => concept.relatedPhrases);
}

/** The terms that `phrase` suggests: its synonyms, their related terms, and the concepts that refer to it. */
export function suggestTerms(phrase: string, thesaurus: Thesaurus): Term[] {
  return (thesaurus.get(phrase) ?? []).flatMap(concept =>
    concept.synonyms.includes(phrase)
      ? [
          ...createTerms(concept.synonyms, 'synonym'),
          ...createTerms(listRelatedPhrases(concept, thesaurus), 'related'),
        ]
      : createTerms(concept.synonyms, 'referring'),
  );
}

async function buildThesaurus(db: Database): Promise<Thesaurus> {
  const lines = thesaurusLines.map(line => line.split(':').map(parseTerms));
  const stemPhrase = await loadStemmer(db, lines.flat(2));
  const thesaurus: Thesaurus = new Map();
  for (const line of lines) {
    const [synonyms = [], relatedPhrases = []] = line.map(phrases =>
      phrases.map(stemPhrase),
    );
    const concept = { synonyms, relatedPhrases };
    for (const phrase of new Set([...synonyms, ...relatedPhrases])) {
      thesaurus.set(phrase, [...(thesaurus.get(phrase) ?? []), concept]);
    }
  }
  return thesaurus;
}

/** Built once a process. It needs `db` only for the stemmer, which must be that of the index. */
export async function loadThesaurus(db: Database): Promise<Thesaurus> {
  cachedThesaurus ??= await buildThesaurus(db);
  return cachedThesaurus;
}
