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
import { NUMBERED_ROOM_WORD, UNIT_WORD } from '../vocabulary/locations';
import {
  GREETING,
  ORGANIZATION,
  RAISED_VERB,
  RECORDED_VERB,
  REPORTING_VERB,
  ROLE,
  SIGN_OFF,
} from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { DATE_EXPRESSION } from './dateExpression';
import {
  formatPersonName,
  MAX_NAME_LENGTH,
  parsePersonName,
  parseWholeName,
} from './personName';
import { scoreRequest } from './requestTerms';

const REST = '(?=(?<value>.{2,80}))';
const UNIT_MENTION = String.raw`(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD}|number|no)\.? ?)?#?[a-z]?-?\d{1,5}-?[a-z]?\b`;
const ORIGIN = String.raw`(?: ?\([^)]{1,30}\)|,? (?:(?:in|from|at|of) )?${UNIT_MENTION},?| (?:in|from|at) (?:[\w'’]{1,15} ){0,3}?[\w'’]{1,15}|, [^,]{1,40},)`;

const RAISED_BY = compilePattern`\b(?:${RAISED_VERB}:?(?: (?:on|via|through|at) [^.]{3,20}?| ${DATE_EXPRESSION}| \S{3,10})? ?by|on behalf of|(?:call|voicemail|voice message|message|text|e-?mail|request|complaint|report|note) from|according to|spoke (?:to|with)|per|req)[ :]{1,3}${REST}`;
const RECORDED_BY = compilePattern`(?:\b${RECORDED_VERB}(?: [^.]{3,24}?)? |^)by[ :]{1,3}${REST}`;
const OCCUPANT = compilePattern`(?:\b(?:tenant|resident|guest|occupant|owner|client|customer|caller|contact is|reporter|requester|requestor)(?: is| name| (?:in|at|of|@) [^,(]{1,30}(?=[,(]))?|^\(?from)[ ,(]{1,2}${REST}`;
const BEFORE_REPORTING_VERB = compilePattern`${ORIGIN}?(?: (?:has|just|also))? (?:${REPORTING_VERB}|(?:${RAISED_VERB}|${RECORDED_VERB}) (?:a|an|this))\b`;
const INTRODUCTION = compilePattern`\b(?:this is|it['’]?s|it is|i['’]?m|i am)(?:,? u[hm],?)? ${REST}`;
const STATED_NAME = compilePattern`\bname(?: is|['’]?s) ${REST}`;
const AFTER_OCCUPANT = compilePattern`(?:,? (?:in|from|at|of) ${UNIT_MENTION}| ?\(${UNIT_MENTION}\)),? (?:has|needs|is having|can['’]?t)\b`;
const AFTER_INTRODUCTION =
  /^(?: ?[,.!(–—-]|$| (?:in|from|at|here|with|over|up|down|again|calling|i|my|the|and|unit|apt|flat)\b)/i;
const OPENING_NAME = compilePattern`^(?:${GREETING}(?: \w{2,20},)?\W{1,3})?(?<value>[^\d,]{2,40}?)(?: here\b| calling\b| speaking\b|,? (?:in|from) ${UNIT_MENTION}| ?\(${UNIT_MENTION}\))`;
const CLOSING_NAME = compilePattern`(?:\b${SIGN_OFF}[ ,.!-]{1,4}|(?:^|[ .!?])[-–—~]{1,2} ?|\d{3}[ -]\d{4},? )(?=(?<value>.{2,60})$)`;
const AFTER_CLOSING_NAME = compilePattern`^(?:\W{0,4}$| x+$| ?[,(/|–—-]| (?:in |from )?${UNIT_MENTION})`;
const ASSIGNEE_PREFIX = compilePattern`\b(?:the|an?|my|our|to|with|ask|tell|send|meet|call) $`;
const ROLE_PREFIX = compilePattern`^["'“]?(?:(?:the |our )?${ROLE}\b[ ,:(–—-]*)?`;
const SYSTEM_ADDRESS = compilePattern`\b(?:${ORGANIZATION}|info|maintenance|repairs|tickets|workorders) ?@`;

function parseLabelledName(value: Span): Span | null {
  const span = removePrefix(value, ROLE_PREFIX);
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
      const span = removePrefix(match.span, ROLE_PREFIX);
      const name = parsePersonName(span, 'prose');
      return name && requiredSuffix.test(span.text.slice(name.text.length))
        ? name
        : null;
    });
}

/** The names that end where `cue` starts, longest first: "Tina Alvarez called". */
function findNamesBefore(sentences: Span[], cue: RegExp): (Span | null)[] {
  return sentences.flatMap(sentence =>
    findMatches(sentence, cue).flatMap(({ span }) => {
      const end = span.start - sentence.start;
      const subject = sliceSpan(
        sentence,
        Math.max(0, end - MAX_NAME_LENGTH),
        end,
      );
      return findMatches(subject, /\S+/)
        .slice(-4)
        .filter(word => !ASSIGNEE_PREFIX.test(word.before))
        .map(word =>
          parseWholeName(sliceSpan(subject, word.span.start - subject.start)),
        );
    }),
  );
}

function findAuthors({
  sender,
  sentences,
  signature,
}: Message): (Span | null)[] {
  const closingLines = [
    ...signature.slice(0, 1),
    ...sentences.slice(1).slice(-3).reverse(),
  ];
  const requestIndex = sentences.findIndex(
    sentence => scoreRequest(sentence.text) > 0,
  );
  const requestStart = sentences[requestIndex]?.start ?? 0;
  return [
    sender && !SYSTEM_ADDRESS.test(sender.text)
      ? parseLabelledName(sender)
      : null,
    ...findNamesAfter(sentences, STATED_NAME),
    ...findNamesAfter(sentences, INTRODUCTION, AFTER_INTRODUCTION),
    ...sentences
      .slice(0, 2)
      .flatMap(sentence => findMatches(sentence, OPENING_NAME))
      .map(match => parseWholeName(match.span)),
    ...findNamesAfter(signature.slice(0, 1), /^.+/, AFTER_CLOSING_NAME),
    ...findNamesAfter(sentences.slice(-2), CLOSING_NAME, AFTER_CLOSING_NAME),
    // A bare name counts only under a full sentence: under a heading it may be the assignee.
    ...(sentences.some(sentence =>
      /\w{2} \w+[.!?]$/.test(sentence.text.slice(-40)),
    )
      ? findNamesAfter(
          closingLines.filter(
            line =>
              line.start > requestStart &&
              splitWords(line.text).length <= 6 &&
              scoreRequest(line.text) !== 1,
          ),
          /^.+/,
          compilePattern`^(?:[.! ]{0,3}$|[ ,(–—-]{1,3}(?:${UNIT_MENTION}|[\d(]))`,
        )
      : []),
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

export function extractReporter(ticket: Ticket): Extracted | null {
  const message = findOriginalMessage(ticket);
  const name = [
    ...getFieldValues(ticket, 'reporter').map(parseLabelledName),
    ...findNamesAfter(ticket.sentences, RAISED_BY),
    ...getFieldValues(ticket, 'occupant').map(parseLabelledName),
    ...findNamesBefore(ticket.sentences, BEFORE_REPORTING_VERB),
    ...findNamesAfter(ticket.sentences, OCCUPANT),
    ...findNamesBefore(ticket.sentences, AFTER_OCCUPANT),
    ...getFieldValues(ticket, 'author').map(parseLabelledName),
    ...findNamesAfter(ticket.sentences, RECORDED_BY),
    ...(message ? findAuthors(message) : []),
  ].find(Boolean);
  if (!name) {
    return null;
  }
  const span = findFullestForm(name, ticket);
  return { value: formatPersonName(span.text), span };
}
