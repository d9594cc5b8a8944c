import type { SiteContext } from '../../../http/routeHandler';
import { isEnglishWord } from '../../drafts/extraction/vocabulary/english';
import {
  loadStemmer,
  parseQueryTerms,
  type QueryTerm,
} from '../../search/queryTerms';
import { findSimilarLexemes } from '../../search/spelling';
import { fillerWords, verbParticles } from '../vocabulary/questionWords';
import {
  createTerms,
  loadThesaurus,
  suggestTerms,
  type Term,
  type Thesaurus,
} from './thesaurus';

const MAX_KEYWORD_COUNT = 16;
const PHRASE_WORD_COUNTS = [2, 3];
const MAX_PARTICLE_DISTANCE = 4;
/** A shorter word is a part of too many unrelated ones. */
const MIN_WORD_PART_LENGTH = 4;
/** "Loo" and "roll" say less than "loo roll". */
const PHRASE_WORD_WEIGHT = 0.7;
/** A term that several concepts suggest moves toward the weight of an exact match. */
const REPEATED_TERM_GAIN = 0.3;

/** One concept of a question, and the terms by which a record may express it. */
export interface Keyword {
  terms: Term[];
  weight: number;
}

interface Phrase {
  tokens: QueryTerm[];
  /** The stemmed phrase, and its stemmed spelling as one word. */
  spellings: string[];
}

function isContentWord({ word, isStopWord }: QueryTerm): boolean {
  return !isStopWord && !fillerWords.has(word);
}

function mergeTerms(terms: Term[]): Term[] {
  const termsByPhrase = new Map<string, Term>();
  for (const term of terms) {
    const phrase = term.lexemes.join(' ');
    const { weight, isLoose } = termsByPhrase.get(phrase) ?? {
      weight: 0,
      isLoose: true,
    };
    const maxWeight = Math.max(weight, term.weight);
    termsByPhrase.set(phrase, {
      ...term,
      weight:
        maxWeight +
        REPEATED_TERM_GAIN * Math.min(weight, term.weight) * (1 - maxWeight),
      isLoose: isLoose && term.isLoose,
    });
  }
  return [...termsByPhrase.values()];
}

function expandSpellings(spellings: string[], thesaurus: Thesaurus): Term[] {
  return [
    ...createTerms(spellings, 'exact'),
    ...spellings.flatMap(spelling => suggestTerms(spelling, thesaurus)),
  ];
}

/** "Doorframe" gives "door" and "frame". */
function splitCompound(word: string): string[] {
  return Array.from(word, (_letter, index) => [
    word.slice(0, index),
    word.slice(index),
  ])
    .filter(parts =>
      parts.every(
        part => part.length >= MIN_WORD_PART_LENGTH && isEnglishWord(part),
      ),
    )
    .flat();
}

/** A particle with each of the words before it, because "kick anyone out" means "kick out". */
function listPhrasalVerbs(tokens: QueryTerm[]): QueryTerm[][] {
  return tokens.flatMap((token, index) =>
    verbParticles.has(token.word)
      ? tokens
          .slice(Math.max(0, index - MAX_PARTICLE_DISTANCE), index)
          .slice(0, -1)
          .map(verb => [verb, token])
      : [],
  );
}

/** The runs of `tokens` that the thesaurus lists, or that the site's records spell as one word. */
async function findPhrases(
  { db }: SiteContext,
  tokens: QueryTerm[],
  thesaurus: Thesaurus,
): Promise<Phrase[]> {
  const runs = PHRASE_WORD_COUNTS.flatMap(wordCount =>
    tokens
      .map((_token, index) => tokens.slice(index, index + wordCount))
      .filter(run => run.length === wordCount),
  );
  runs.push(...listPhrasalVerbs(tokens));
  const joinWords = (run: QueryTerm[]) => run.map(({ word }) => word).join('');
  const stemPhrase = await loadStemmer(db, runs.map(joinWords));
  return runs.flatMap(run => {
    const phrase = run.map(token => token.lexeme).join(' ');
    const compound = stemPhrase(joinWords(run));
    const isKnown =
      thesaurus.has(phrase) ||
      thesaurus.has(compound) ||
      run[0]?.completions.includes(compound);
    return isKnown ? [{ tokens: run, spellings: [phrase, compound] }] : [];
  });
}

async function expandWord(
  context: SiteContext,
  { word, lexeme, completions }: QueryTerm,
  thesaurus: Thesaurus,
): Promise<Term[]> {
  const spellings = [lexeme];
  const relatedLexemes =
    word.length >= MIN_WORD_PART_LENGTH ? [...completions] : [];
  if (completions.length === 0 && !thesaurus.has(lexeme)) {
    const parts = splitCompound(word);
    relatedLexemes.push(...parts.map(await loadStemmer(context.db, parts)));
    // A word of the dictionary is less likely to be a typo.
    const corrections = isEnglishWord(word) ? relatedLexemes : spellings;
    corrections.push(...(await findSimilarLexemes(context, word)));
  }
  return [
    ...expandSpellings(spellings, thesaurus),
    ...createTerms(relatedLexemes, 'related'),
  ];
}

export async function extractKeywords(
  context: SiteContext,
  text: string,
  weight: number,
): Promise<Keyword[]> {
  const thesaurus = await loadThesaurus(context.db);
  const tokens = await parseQueryTerms(context, text);
  const phrases = await findPhrases(context, tokens, thesaurus);
  const keywords = phrases.slice(0, MAX_KEYWORD_COUNT).map(phrase => ({
    terms: mergeTerms(expandSpellings(phrase.spellings, thesaurus)),
    weight,
  }));
  const contentTokens = tokens.filter(isContentWord);
  for (const token of contentTokens.slice(0, MAX_KEYWORD_COUNT)) {
    const isInPhrase = phrases.some(phrase => phrase.tokens.includes(token));
    keywords.push({
      terms: mergeTerms(await expandWord(context, token, thesaurus)),
      weight: isInPhrase ? weight * PHRASE_WORD_WEIGHT : weight,
    });
  }
  return keywords;
}
