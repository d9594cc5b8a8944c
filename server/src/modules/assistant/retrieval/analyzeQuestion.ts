import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { getUnitKey } from '@siteroll/core/sites/unitNames';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { memberships, sites } from '../../../db/schema/sites';
import { requireRow } from '../../../http/errors';
import type { SiteContext } from '../../../http/routeHandler';
import { parseQueryTerms } from '../../search/queryTerms';
import { findSimilarLexemes } from '../../search/spelling';
import { recordTypes } from '../../search/visibility';
import {
  fillerWords,
  presentStatePattern,
  recordTypePatterns,
} from '../vocabulary/questionWords';
import { parsePeriod, type Period } from './parsePeriod';
import { loadRelatedLexemes } from './relatedLexemes';

const MAX_KEYWORD_COUNT = 16;
const MAX_UNIT_WORD_COUNT = 4;
const PREVIOUS_QUESTION_WEIGHT = 0.4;
const FOLLOW_UP =
  /^(?:and|what about|how about)\b|\b(?:it|that|they|them|those|he|she|his|her|their)\b|^\S+$/i;

export interface Keyword {
  lexeme: string;
  /** Synonyms and spelling corrections. */
  alternatives: string[];
  weight: number;
}

export interface QuestionAnalysis {
  keywords: Keyword[];
  units: string[];
  personIds: string[];
  types: RecordType[];
  period?: Period;
  isAboutPresentState: boolean;
}

async function extractKeywords(
  context: SiteContext,
  text: string,
  weight: number,
): Promise<Keyword[]> {
  const terms = (await parseQueryTerms(context, text))
    .filter(term => !term.isStopWord && !fillerWords.has(term.word))
    .slice(0, MAX_KEYWORD_COUNT);
  const getRelatedLexemes = await loadRelatedLexemes(
    context.db,
    terms.map(term => term.lexeme),
    { includesTrades: recordTypePatterns.contact.test(text) },
  );
  const keywords: Keyword[] = [];
  for (const { word, lexeme, completions } of terms) {
    const relatedLexemes = getRelatedLexemes(lexeme);
    const isKnownWord =
      completions.length > 0 ||
      relatedLexemes.length > 0 ||
      presentStatePattern.test(word);
    const alternatives = isKnownWord
      ? relatedLexemes
      : await findSimilarLexemes(context, word);
    keywords.push({ lexeme, alternatives, weight });
  }
  return keywords;
}

async function findNamedUnits(
  { db, site }: SiteContext,
  words: string[],
): Promise<string[]> {
  const { units } = requireRow(
    await db
      .select({ units: sites.units })
      .from(sites)
      .where(eq(sites.id, site.id)),
  );
  const phrases = words.flatMap((_word, start) =>
    Array.from({ length: MAX_UNIT_WORD_COUNT }, (_value, offset) =>
      words.slice(start, start + offset + 1).join(' '),
    ),
  );
  // "Unit A" names a unit, and the article alone does not.
  const keys = new Set(
    phrases.filter(phrase => phrase !== 'a' && phrase !== 'i').map(getUnitKey),
  );
  return units.filter(unit => keys.has(getUnitKey(unit)));
}

async function findNamedPersonIds(
  { db, site, userId }: SiteContext,
  words: string[],
): Promise<string[]> {
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.siteId, site.id));
  const namesAsker = /\bmy (?:\w+ )?(?:task|job)s?\b|\bassigned to me\b/.test(
    words.join(' '),
  );
  return people
    .filter(
      ({ id, name }) =>
        (namesAsker && id === userId) ||
        splitWords(name).some(part => part.length > 1 && words.includes(part)),
    )
    .map(person => person.id);
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A follow-up such as "who did it?" also takes the keywords of `previousQuestion`. */
export async function analyzeQuestion(
  context: SiteContext,
  question: string,
  previousQuestion?: string,
): Promise<QuestionAnalysis> {
  const words = splitWords(question);
  const keywords = await extractKeywords(context, question, 1);
  const antecedent = (FOLLOW_UP.test(question) && previousQuestion) || '';
  if (antecedent) {
    keywords.push(
      ...(await extractKeywords(context, antecedent, PREVIOUS_QUESTION_WEIGHT)),
    );
  }
  return {
    keywords,
    units: await findNamedUnits(context, words),
    personIds: await findNamedPersonIds(context, words),
    types: recordTypes.filter(type => recordTypePatterns[type].test(question)),
    period: parsePeriod(question, context.site.today),
    isAboutPresentState: presentStatePattern.test(`${question}\n${antecedent}`),
  };
}
