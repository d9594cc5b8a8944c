import {
  listFlags,
  MAX_CANDIDATE_COUNT,
  type SpanCandidate,
} from '../ranking/candidates';
import type { TicketFeatures } from '../ranking/ticketFeatures';
import { findBest, type Extracted, type Span } from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { tokenize } from '../ticket/tokenize';
import * as cues from '../vocabulary/titleCues';
import { isGenericHeading, isPhrase } from './headings';
import {
  findCategoryTerms,
  hasOpenRequest,
  scoreRequest,
} from './requestTerms';
import { createTitle, listClauseRuns, listTopicWords } from './titleText';

const PROSE_LABELS = ['title', 'subject', 'description'] as const;
const SCALE_STEPS = [0, 0.9, 1.05, 1.2, 1.4];
const MIN_HEADING_SCALE = 1.3;
/** A heading and its description can both state the request, and the heading is the better title. */
const HEADING_BONUS = 2.5;
/** The characters that are examined on each side of a title. */
const OMISSION_LENGTH = 200;

interface Sentence {
  span: Span;
  score: number;
  topicWords: Set<string>;
  features: string[];
}

function listCueFlags(text: string): string[] {
  return listFlags({
    isAside: cues.ASIDE.test(text),
    isInstruction: cues.INSTRUCTION.test(text),
    isPleasantry: cues.PLEASANTRY.test(text),
    isGenericHeading: isGenericHeading(text),
    statesNoFault: cues.NO_FAULT.test(text),
    hasPronounOnly: cues.PRONOUN_ONLY.test(text),
  });
}

/** The features that depend on the title's own words. */
export function describeTitleWording(title: string): string[] {
  const tokens = tokenize(title);
  const classes = ['^', ...tokens.map(token => token.tokenClass), '$'];
  const categories = new Set(
    findCategoryTerms(title).map(term => term.category),
  );
  return [
    `score=${scoreRequest(title)}`,
    `length=${Math.round(2 * Math.log2(tokens.length))}`,
    `first=${tokens[0]?.text}`,
    `categoryCount=${Math.min(4, categories.size)}`,
    ...tokens.flatMap(token => [
      `has=${token.text}`,
      `has=${token.tokenClass}`,
    ]),
    ...classes.slice(1).map((name, index) => `has=${classes[index]} ${name}`),
    ...listCueFlags(title),
    ...listFlags({
      isPhrase: isPhrase(title),
      hasOpenRequest: hasOpenRequest(title),
    }),
  ];
}

function listSentences(ticketFeatures: TicketFeatures): Sentence[] {
  const { ticket } = ticketFeatures;
  const labelledRequests = getFieldValues(ticket, 'other', 'category').filter(
    ({ text }) => scoreRequest(text) > 0,
  );
  // A description never replaces a title field. In a photo, a tab or a column can pass for such a field.
  const hasClearTitle = getFieldValues(ticket, 'title').some(({ text }) =>
    ticket.measureSpan ? scoreRequest(text) === 3 : !isGenericHeading(text),
  );
  return [...ticket.sentences, ...labelledRequests]
    .filter(
      span =>
        !hasClearTitle ||
        !ticketFeatures.getTags(span).includes('label=description'),
    )
    .filter(({ text }) => /\p{L}/u.test(text))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(span => ({
      span,
      score: isGenericHeading(span.text) ? 0 : scoreRequest(span.text),
      topicWords: new Set(listTopicWords(span.text)),
      features: listCueFlags(span.text).map(flag => `sentence=${flag}`),
    }));
}

/** The request usually comes before its details. */
function describeOrder(
  sentence: Sentence,
  sentences: Sentence[],
  score: number,
): string[] {
  const earlier = sentences.slice(0, sentences.indexOf(sentence));
  const countEarlier = (minScore: number) =>
    Math.min(2, earlier.filter(other => other.score >= minScore).length);
  const otherScores = sentences
    .filter(other => other !== sentence)
    .map(other => other.score);
  return [
    `earlierRequests=${countEarlier(3)}`,
    `earlierRequests=${countEarlier(3)} ${score}`,
    `earlierObjects=${countEarlier(2)}`,
    `previousScore=${earlier.at(-1)?.score}`,
    `bestOtherScore=${Math.max(-1, ...otherScores)} ${score}`,
  ];
}

/** What the title leaves out of its sentence. */
function describeOmission(
  title: Span,
  sentence: Span,
  score: number,
): string[] {
  const start = title.start - sentence.start;
  return [
    `skippedScore=${scoreRequest(sentence.text.slice(Math.max(0, start - OMISSION_LENGTH), start))} ${score}`,
    `restScore=${scoreRequest(sentence.text.slice(start + title.text.length).slice(0, OMISSION_LENGTH))} ${score}`,
  ];
}

/** In a photo, the title is often set larger than the rest. */
function describeScale(scale: number, score: number): string[] {
  return SCALE_STEPS.filter(step => scale > step).flatMap(step => [
    `scale>${step}`,
    `scale>${step} ${score}`,
  ]);
}

export function listTitleCandidates(
  ticketFeatures: TicketFeatures,
): SpanCandidate[] {
  const { ticket } = ticketFeatures;
  const sentences = listSentences(ticketFeatures);
  const ticketLabels = PROSE_LABELS.filter(
    kind => getFieldValues(ticket, kind).length > 0,
  );

  function createCandidate(run: Span, sentence: Sentence): SpanCandidate {
    const { value, span } = createTitle(run);
    const score = scoreRequest(value);
    const scale = ticket.measureSpan?.(span).scale ?? 0;
    const label =
      ticketFeatures.getTags(span).find(tag => tag.startsWith('label=')) ??
      'label=none';
    const repeatedWords = listTopicWords(value).filter(word =>
      sentences.some(other => other !== sentence && other.topicWords.has(word)),
    );
    const features = [
      ...describeTitleWording(value),
      ...ticketFeatures.describeContext(span),
      ...sentence.features,
      ...describeOrder(sentence, sentences, score),
      ...describeOmission(span, sentence.span, score),
      ...describeScale(scale, score),
      `${label} score=${score}`,
      `${label} ticketLabels=${ticketLabels.join()}`,
      `${label} repeatedWords=${Math.min(3, repeatedWords.length)}`,
    ];
    const isHeading = sentence.score === 3 && scale > MIN_HEADING_SCALE;
    return { value, span, features, bonus: isHeading ? HEADING_BONUS : 0 };
  }

  return sentences
    .flatMap(sentence =>
      listClauseRuns(sentence.span).map(run => ({ run, sentence })),
    )
    .sort((first, second) => second.sentence.score - first.sentence.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ run, sentence }) => createCandidate(run, sentence))
    .filter(({ value }) => /\p{L}/u.test(value));
}

/** A labelled title or description needs no known word, and nor does a ticket that names no known object. Either may be in any language. */
export function findPlainTitle(ticket: Ticket): Extracted | null {
  const isSpecific = ({ text }: Span) =>
    !isGenericHeading(text) && !cues.PLEASANTRY.test(text);
  const phrases = ticket.sentences
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(sentence => isSpecific(sentence) && isPhrase(sentence.text));
  const best = findBest(phrases, ({ text }) => scoreRequest(text));
  const isUnambiguous =
    best && (phrases.length === 1 || scoreRequest(best.text) < 2);
  const span =
    getFieldValues(ticket, 'title', 'description').find(isSpecific) ??
    (isUnambiguous ? best : null);
  const title = span && createTitle(span);
  return title?.value ? title : null;
}
