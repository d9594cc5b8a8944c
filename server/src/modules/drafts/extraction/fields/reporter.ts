import {
  findBest,
  findMatches,
  removePrefix,
  sliceSpan,
  type Extracted,
  type Span,
} from '../span';
import {
  getFieldValues,
  type Message,
  type Ticket,
} from '../ticket/parseTicket';
import * as cues from '../vocabulary/reporterCues';
import { splitWords } from '../vocabulary/terms';
import {
  formatPersonName,
  MAX_NAME_LENGTH,
  parsePersonName,
  parseWholeName,
} from './personName';
import { scoreRequest } from './requestTerms';

const MAX_SIGNATURE_WORD_COUNT = 6;
const FULL_SENTENCE_END = /[\w'’]{2} \(?\w{1,30}\)?[.!?]$/;
const WHOLE_LINE = /^.+/;

function parseLabelledName(value: Span): Span | null {
  const span = removePrefix(value, cues.ROLE_PREFIX);
  const name = parsePersonName(span, 'labelled');
  // "Whitfield, Dana" is one name.
  const [inverted] = findMatches(span, /^[^\s,]{2,30}, ?(?<value>.{2,40})/d);
  const givenName = name && inverted && parsePersonName(inverted.span, 'prose');
  return givenName
    ? sliceSpan(span, 0, givenName.start + givenName.text.length - span.start)
    : name;
}

function findNamesAfter(
  sentences: Span[],
  cue: RegExp,
  requiredSuffix = /^/,
): (Span | null)[] {
  return sentences
    .flatMap(sentence => findMatches(sentence, cue))
    .map(match => {
      const span = removePrefix(match.span, cues.ROLE_PREFIX);
      const name = parsePersonName(span, 'prose');
      return name && requiredSuffix.test(span.text.slice(name.text.length))
        ? name
        : null;
    });
}

/** The names that end where `cue` starts, longest first: "Tina Alvarez called". */
function findNamesBefore(sentences: Span[], cue: RegExp): (Span | null)[] {
  return sentences.flatMap(sentence =>
    findMatches(sentence, cue)
      .filter(({ after }) => !cues.RELAYED_REPORT.test(after))
      .flatMap(({ span }) => {
        const end = span.start - sentence.start;
        const subject = sliceSpan(
          sentence,
          Math.max(0, end - MAX_NAME_LENGTH),
          end,
        );
        return findMatches(subject, /\S+/)
          .slice(-4)
          .filter(word => !cues.ASSIGNEE_PREFIX.test(word.before))
          .map(word =>
            parseWholeName(sliceSpan(subject, word.span.start - subject.start)),
          );
      }),
  );
}

/** A name alone on one of the last lines. It counts only after full sentences: under a heading it may be the assignee. */
function findBareSignatures(sentences: Span[]): (Span | null)[] {
  if (!sentences.some(sentence => FULL_SENTENCE_END.test(sentence.text))) {
    return [];
  }
  const requestIndex = sentences.findIndex(
    sentence => scoreRequest(sentence.text) > 0,
  );
  const closingLines = sentences
    .slice(Math.max(0, requestIndex) + 1)
    .slice(-3)
    .filter(
      ({ text }) =>
        splitWords(text).length <= MAX_SIGNATURE_WORD_COUNT &&
        scoreRequest(text) !== 1,
    );
  return findNamesAfter(
    closingLines.reverse(),
    cues.BARE_NAME,
    cues.AFTER_BARE_NAME,
  );
}

function findAuthors({
  sender,
  sentences,
  signature,
}: Message): (Span | null)[] {
  return [
    sender && !cues.SYSTEM_ADDRESS.test(sender.text)
      ? parseLabelledName(sender)
      : null,
    ...findNamesAfter(sentences, cues.STATED_NAME),
    ...findNamesAfter(sentences, cues.INTRODUCTION, cues.AFTER_INTRODUCTION),
    ...sentences
      .slice(0, 2)
      .flatMap(sentence => findMatches(sentence, cues.OPENING_NAME))
      .map(match => parseWholeName(match.span)),
    ...findNamesAfter(
      signature.slice(0, 1),
      WHOLE_LINE,
      cues.AFTER_CLOSING_NAME,
    ),
    ...findNamesAfter(
      sentences.slice(-2),
      cues.CLOSING_NAME,
      cues.AFTER_CLOSING_NAME,
    ),
    ...findBareSignatures(sentences),
  ];
}

/** The writer of the first message that describes the problem raised it; others forward or reply. */
function findOriginalMessage({ messages }: Ticket): Message | undefined {
  return findBest(messages, message => {
    const isRequest = message.sentences.some(
      sentence => scoreRequest(sentence.text) >= 2,
    );
    const hasAuthor =
      messages.length === 1 ||
      message.sender !== null ||
      findAuthors(message).some(Boolean);
    return hasAuthor ? 1 + Number(isRequest) : 0;
  });
}

/** A message signed "Olivia" may give "Olivia Stanton" elsewhere. */
function findFullestForm(name: Span, ticket: Ticket): Span {
  const forms = findMatches({ text: ticket.text, start: 0 }, /[\p{L}'’-]+/u)
    .filter(({ span }) => span.text.toLowerCase() === name.text.toLowerCase())
    .filter(({ before }) => /(?:^|\n|from ?: ?)$/i.test(before))
    .flatMap(
      ({ span, after }) =>
        parsePersonName({ ...span, text: span.text + after }, 'prose') ?? [],
    );
  return findBest([name, ...forms], form => form.text.length)!;
}

/** A form with separate fields for the first and the last name. */
function findSplitName(ticket: Ticket): Extracted | null {
  const [givenName] = getFieldValues(ticket, 'givenName');
  const [surname] = getFieldValues(ticket, 'surname');
  const name =
    givenName &&
    surname &&
    parsePersonName(
      { text: `${givenName.text} ${surname.text}`, start: 0 },
      'labelled',
    );
  return name ? { value: formatPersonName(name.text), span: givenName } : null;
}

/** The candidates are listed from the strongest evidence to the weakest. */
export function extractReporter(ticket: Ticket): Extracted | null {
  const message = findOriginalMessage(ticket);
  const authors = message ? findAuthors(message) : [];
  const isFirstHand =
    ticket.messages.length === 1 &&
    ticket.sentences.some(({ text }) => cues.FIRST_HAND.test(text));
  const name = [
    ...getFieldValues(ticket, 'reporter').map(parseLabelledName),
    ...findNamesAfter(ticket.sentences, cues.RAISED_BY),
    ...getFieldValues(ticket, 'occupant').map(parseLabelledName),
    ...findNamesAfter(ticket.sentences, cues.RECEIVED_FROM),
    ...(isFirstHand ? authors : []),
    ...findNamesAfter(ticket.sentences, cues.HEARD_FROM),
    ...findNamesBefore(ticket.sentences, cues.BEFORE_REPORTING_VERB),
    ...findNamesAfter(ticket.sentences, cues.OCCUPANT),
    ...findNamesBefore(ticket.sentences, cues.AFTER_OCCUPANT),
    ...getFieldValues(ticket, 'author').map(parseLabelledName),
    ...findNamesAfter(ticket.sentences, cues.RECORDED_BY),
    ...authors,
  ].find(Boolean);
  if (!name) {
    return findSplitName(ticket);
  }
  const span = findFullestForm(name, ticket);
  return { value: formatPersonName(span.text), span };
}
