import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { memberships, sites } from '../../../db/schema/sites';
import { requireRow } from '../../../http/errors';
import type { SiteContext } from '../../../http/routeHandler';
import { functionWords } from '../../drafts/extraction/vocabulary/english';
import { parseQueryTerms } from '../../search/queryTerms';
import { findSimilarLexemes } from '../../search/spelling';
import { recordTypes } from '../../search/visibility';
import {
  fillerWords,
  presentStatePattern,
  recordTypePatterns,
} from '../vocabulary/questionWords';
import { findNamedUnits, isPersonNamed, splitWords } from './namedEntities';
import { parsePeriod, type Period } from './parsePeriod';
import { loadRelatedLexemes } from './relatedLexemes';

const MAX_KEYWORD_COUNT = 16;
const PREVIOUS_QUESTION_WEIGHT = 0.4;
const FOLLOW_UP =
  /^(?:and|what about|how about)\b|\b(?:it|that|they|them|those|he|she|his|her|their)\b|^\S+$/i;

const OWN_TASKS = /\bmy (?:\w+ )?(?:task|job)s?\b|\bassigned to me\b/i;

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
  /** True for "when are the gutters due?", false for "what is due in 4B?". */
  hasSubject: boolean;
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

async function loadUnits({ db, site }: SiteContext): Promise<string[]> {
  const rows = await db
    .select({ units: sites.units })
    .from(sites)
    .where(eq(sites.id, site.id));
  return requireRow(rows).units;
}

async function findNamedPersonIds(
  { db, site, userId }: SiteContext,
  question: string,
): Promise<string[]> {
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.siteId, site.id));
  return people
    .filter(
      ({ id, name }) =>
        (id === userId && OWN_TASKS.test(question)) ||
        isPersonNamed(question, name),
    )
    .map(person => person.id);
}

function hasSubjectWords(question: string): boolean {
  const remainingText = [
    presentStatePattern,
    ...Object.values(recordTypePatterns),
  ].reduce(
    (text, pattern) => text.replace(pattern, ''),
    question.toLowerCase(),
  );
  return splitWords(remainingText).some(
    word =>
      /^\D{3,}$/.test(word) &&
      !functionWords.has(word) &&
      !fillerWords.has(word),
  );
}

/** A follow-up such as "who did it?" also takes the keywords of `previousQuestion`. */
export async function analyzeQuestion(
  context: SiteContext,
  question: string,
  previousQuestion?: string,
): Promise<QuestionAnalysis> {
  const keywords = await extractKeywords(context, question, 1);
  const antecedent = (FOLLOW_UP.test(question) && previousQuestion) || '';
  if (antecedent) {
    keywords.push(
      ...(await extractKeywords(context, antecedent, PREVIOUS_QUESTION_WEIGHT)),
    );
  }
  return {
    keywords,
    units: findNamedUnits(question, await loadUnits(context)),
    personIds: await findNamedPersonIds(context, question),
    hasSubject: hasSubjectWords(question),
    types: recordTypes.filter(type => recordTypePatterns[type].test(question)),
    period: parsePeriod(question, context.site.today),
    isAboutPresentState: presentStatePattern.test(`${question}\n${antecedent}`),
  };
}
