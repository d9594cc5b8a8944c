import {
  collectMentions,
  listFlags,
  MAX_CANDIDATE_COUNT,
  type SpanCandidate,
} from '../ranking/candidates';
import type { TicketFeatures } from '../ranking/ticketFeatures';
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
import { functionWords } from '../vocabulary/english';
import { honorifics } from '../vocabulary/people';
import * as cues from '../vocabulary/reporterCues';
import { splitWords } from '../vocabulary/terms';
import {
  formatPersonName,
  MAX_NAME_LENGTH,
  parsePersonName,
  parseWholeName,
  type NameContext,
} from './personName';
import { scoreRequest } from './requestTerms';

const MAX_SIGNATURE_WORD_COUNT = 6;
const FULL_SENTENCE_END = /[\w'’]{2} \(?\w{1,30}\)?[.!?]$/;
const WHOLE_LINE = /^.+/;
const NAME_START_CLASS = /name>|<honorific>/i;
const WORD_RUN =
  /(?<=^|\n|[:,] |\()\p{L}[\p{L}'’-]{1,30}(?: \p{L}[\p{L}'’-]{1,30}){1,2}(?=[\n,.)]| [(<|])/u;
const POSSESSIVE = /['’]s\b/i;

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

/** Every name in the text, whoever it belongs to. */
function findAllNames(
  { ticket, tokens }: TicketFeatures,
  context: NameContext,
): Span[] {
  return tokens
    .filter(token => NAME_START_CLASS.test(token.tokenClass))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ start }) => {
      const [text = ''] = ticket.text
        .slice(start, start + MAX_NAME_LENGTH)
        .split(POSSESSIVE);
      return parsePersonName({ text, start }, context) ?? [];
    });
}

/** Two or three words that stand alone. They may be a name of ordinary words: "Wilma Two Crow". */
function findNameRuns(ticketFeatures: TicketFeatures): Span[] {
  return findMatches({ text: ticketFeatures.ticket.text, start: 0 }, WORD_RUN)
    .map(match => match.span)
    .filter(span => {
      const tokens = ticketFeatures.getTokens(span);
      return (
        tokens.some(token => NAME_START_CLASS.test(token.tokenClass)) &&
        !tokens.some(token => functionWords.has(token.text))
      );
    });
}

/** True for "Olivia", "Ms Stanton" and "O. Stanton" against "Olivia Stanton". */
function isShortFormOf(name: Span, fullName: Span): boolean {
  const words = splitWords(name.text);
  const [givenName = '', ...surnames] = splitWords(fullName.text);
  const isAbbreviation = (word = '') =>
    word.length === 1 || honorifics.has(word);
  if (surnames.length === 0 || isAbbreviation(givenName)) {
    return false;
  }
  return words.length === 1
    ? words[0] === givenName
    : isAbbreviation(words[0]) && words.slice(1).join() === surnames.join();
}

/** A form with separate fields for the first and the last name. */
export function findSplitName(ticket: Ticket): Extracted | null {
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

export function listReporterCandidates(
  ticketFeatures: TicketFeatures,
  title: Span | null,
): SpanCandidate[] {
  const { ticket } = ticketFeatures;
  const { sentences, messages } = ticket;
  const message = findOriginalMessage(ticket);
  const authors = message ? findAuthors(message) : [];
  const isFirstHand =
    messages.length === 1 &&
    sentences.some(({ text }) => cues.FIRST_HAND.test(text));
  const names = findAllNames(ticketFeatures, 'prose');
  const spansByCue = {
    label: getFieldValues(ticket, 'reporter').map(parseLabelledName),
    raisedBy: findNamesAfter(sentences, cues.RAISED_BY),
    occupantLabel: getFieldValues(ticket, 'occupant').map(parseLabelledName),
    receivedFrom: findNamesAfter(sentences, cues.RECEIVED_FROM),
    firstHandAuthor: isFirstHand ? authors : [],
    heardFrom: findNamesAfter(sentences, cues.HEARD_FROM),
    reportingVerb: findNamesBefore(sentences, cues.BEFORE_REPORTING_VERB),
    occupant: [
      ...findNamesAfter(sentences, cues.OCCUPANT),
      ...findNamesBefore(sentences, cues.AFTER_OCCUPANT),
    ],
    authorLabel: getFieldValues(ticket, 'author').map(parseLabelledName),
    recordedBy: findNamesAfter(sentences, cues.RECORDED_BY),
    author: authors,
    sender: messages.map(({ sender }) => sender && parseLabelledName(sender)),
    name: names,
    any: findAllNames(ticketFeatures, 'labelled'),
    wordRun: findNameRuns(ticketFeatures),
  };
  return collectMentions(spansByCue, ticketFeatures, title).map(mention => {
    const fullName = names.find(name => isShortFormOf(mention.span, name));
    const span = fullName ?? mention.span;
    const tokens = ticketFeatures.getTokens(span);
    const sameNames = names.filter(
      name => name.text.toLowerCase() === span.text.toLowerCase(),
    );
    return {
      value: formatPersonName(span.text),
      span,
      features: [
        ...mention.features,
        `classes=${tokens.map(token => token.tokenClass).join(' ')}`,
        `lastClass=${tokens.at(-1)?.tokenClass}`,
        `firstWordLength=${Math.min(tokens[0]?.text.length ?? 0, 4)}`,
        ...listFlags({
          isShortForm: fullName !== undefined,
          isRepeated: sameNames.length > 1,
        }),
      ],
    };
  });
}
