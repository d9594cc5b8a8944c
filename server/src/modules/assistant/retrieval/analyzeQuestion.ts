import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { memberships, sites } from '../../../db/schema/sites';
import { requireRow } from '../../../http/errors';
import type { SiteContext } from '../../../http/routeHandler';
import { functionWords } from '../../drafts/extraction/vocabulary/english';
import { recordTypes } from '../../search/visibility';
import {
  fillerWords,
  latestPattern,
  listPattern,
  peoplePattern,
  presentStatePattern,
  recordTypePatterns,
} from '../vocabulary/questionWords';
import { extractKeywords, type Keyword } from './keywords';
import { findNamedUnits, isPersonNamed, splitWords } from './namedEntities';
import { parsePeriod, type Period } from './parsePeriod';
import { selectTerms } from './selectTerms';

const PREVIOUS_QUESTION_WEIGHT = 0.4;
const FOLLOW_UP =
  /^(?:and|what about|how about)\b|\b(?:it|that|they|them|those|he|she|his|her|their)\b|^\S+$/i;

const OWN_TASKS = /\bmy (?:\w+ )?(?:task|job)s?\b|\bassigned to me\b/i;

export interface QuestionAnalysis {
  keywords: Keyword[];
  units: string[];
  personIds: string[];
  types: RecordType[];
  period?: Period;
  isAboutPresentState: boolean;
  isAboutPeople: boolean;
  isAboutLatest: boolean;
  /** True for "when are the gutters due?", false for "what is due in 4B?". */
  hasSubject: boolean;
  /** "What did we do last week?" and "What did Theo finish?" need similar records too. */
  isListRequest: boolean;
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

/** The earlier questions that `question` continues, newest first. */
function listAntecedents(
  question: string,
  earlierQuestions: string[],
): string[] {
  const previous = earlierQuestions.at(-1);
  return previous && FOLLOW_UP.test(question)
    ? [previous, ...listAntecedents(previous, earlierQuestions.slice(0, -1))]
    : [];
}

/** A follow-up such as "who did it?" also takes the keywords of the questions that it continues. */
export async function analyzeQuestion(
  context: SiteContext,
  question: string,
  earlierQuestions: string[] = [],
): Promise<QuestionAnalysis> {
  const keywords = await extractKeywords(context, question, 1);
  const antecedent = listAntecedents(question, earlierQuestions).join('\n');
  if (antecedent) {
    keywords.push(
      ...(await extractKeywords(context, antecedent, PREVIOUS_QUESTION_WEIGHT)),
    );
  }
  const personIds = await findNamedPersonIds(context, question);
  const hasSubject = hasSubjectWords(question);
  return {
    keywords: await selectTerms(context, keywords),
    units: findNamedUnits(question, await loadUnits(context)),
    personIds,
    isAboutPeople: personIds.length > 0 || peoplePattern.test(question),
    isAboutLatest: latestPattern.test(question),
    hasSubject,
    isListRequest:
      !hasSubject || personIds.length > 0 || listPattern.test(question),
    types: recordTypes.filter(type => recordTypePatterns[type].test(question)),
    period: parsePeriod(question, context.site.today),
    isAboutPresentState: presentStatePattern.test(`${question}\n${antecedent}`),
  };
}
