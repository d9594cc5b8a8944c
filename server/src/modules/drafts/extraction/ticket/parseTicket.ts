import { isGenericHeading } from '../fields/headings';
import { scoreRequest } from '../fields/requestTerms';
import { splitSpan, type Span } from '../span';
import type { Transcript } from '../transcript/transcript';
import { FOOTER_START, RELATED_LIST_CAPTION } from '../vocabulary/boilerplate';
import type { LabelKind } from '../vocabulary/labels';
import { SIGN_OFF } from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { parseWholeName } from '../fields/personName';
import { MONTH, WEEKDAY } from '../vocabulary/deadlines';
import { isPlaceholder } from './classifyLabel';
import { isPlausibleValue } from './isPlausibleValue';
import { parseLine, type Segment } from './parseLine';
import { splitMessages, type MessageLines } from './splitMessages';

export interface Field {
  kind: LabelKind;
  value: Span;
}

export interface TicketContent {
  fields: Field[];
  /** The sentences of the unlabelled text and of the title and description fields. */
  sentences: Span[];
  /** The lines after a sign-off. */
  signature: Span[];
}

export interface Message extends TicketContent {
  sender: Span | null;
}

export interface Ticket extends TicketContent, Transcript {
  /** Oldest first, which is also the order of the ticket's own content. */
  messages: Message[];
}

const PROSE_KINDS: (LabelKind | null)[] = [
  null,
  'title',
  'subject',
  'description',
];
const MIN_WRAPPED_LINE_LENGTH = 60;

const SIGNATURE_START = compilePattern`^(?:--|${SIGN_OFF}[ ,.!]*)$`;
const RESOLVED =
  /\b(?:was|is|been|got|for|you) (?:fixed|fixing|repaired|repairing|replaced|replacing|sorted|sorting|resolved)\b/i;
const NEW_PROBLEM =
  /^(?:\w+,? )?(?:now|however|separately)\b(?!,? it\b)|^(?!it\b).{1,200}\b(?:now|though)\W{0,3}$/i;
const FOOTER = compilePattern`^\W?${FOOTER_START}`;
const RELATED_LIST = compilePattern`^(?:${RELATED_LIST_CAPTION})(?: (?:at|for|in) [a-z ]{1,30})?[ :(\d)]*$`;
const SENTENCE_END = compilePattern`(?<=[!?]|(?<!\b(?:apt|ste|rm|bldg|no|mr|mrs|ms|dr|st|approx|[ap]\.m|(?<![/-])[a-z]))\.) (?!(?<=\b${MONTH}\. )\d|(?<=\b${WEEKDAY}\. )${MONTH} \d)`;
export const UNFINISHED_LINE =
  /\b(?:the|an|my|our|in|of|to|by|before|from|with|for|and|is|are|has|it['’]?s|unit|apt|flat)$/i;
/** A short value also ends where an unknown label starts. */
const SHORT_VALUE_END = compilePattern`${SENTENCE_END.source}| (?=[a-z]{2,20}: )`;

export function getFieldValues(
  { fields }: TicketContent,
  ...kinds: LabelKind[]
): Span[] {
  return kinds.flatMap(kind =>
    fields.filter(field => field.kind === kind).map(field => field.value),
  );
}

function isWrappedLine(previous: Segment, next: Segment): boolean {
  const { text, start } = previous.value;
  const ending = text.slice(-MIN_WRAPPED_LINE_LENGTH);
  return (
    (previous.kind === null || previous.kind === 'description') &&
    next.kind === null &&
    next.value.start >= start + text.length &&
    !SIGNATURE_START.test(next.value.text) &&
    (UNFINISHED_LINE.test(ending) ||
      (text.length >= MIN_WRAPPED_LINE_LENGTH &&
        /[a-z,]$/i.test(ending) &&
        /^\w/.test(next.value.text) &&
        !parseWholeName(next.value)))
  );
}

/** Joins a label to a value on the next line, and the lines of a hard-wrapped paragraph. */
function joinLines(lines: Span[], hasWrappedLines: boolean): Segment[] {
  const segments: Segment[] = [];
  for (const line of lines) {
    const [first, ...others] = parseLine(line);
    const previous = segments.at(-1);
    if (!first) {
      continue;
    }
    if (
      previous?.kind &&
      previous.value.text === '' &&
      !first.kind &&
      isPlausibleValue(previous.kind, first.value.text)
    ) {
      previous.value = first.value;
    } else if (hasWrappedLines && previous && isWrappedLine(previous, first)) {
      const { text, start } = previous.value;
      previous.value = { start, text: `${text} ${first.value.text}` };
    } else {
      segments.push(first);
    }
    segments.push(...others);
  }
  return segments;
}

/** "The sink in 12 was fixed. Now 14 is leaking." is about unit 14 only. */
function removeResolvedProblems(sentences: Span[]): Span[] {
  return sentences.filter(
    (sentence, index) =>
      !RESOLVED.test(sentence.text) ||
      !NEW_PROBLEM.test(sentences[index + 1]?.text ?? ''),
  );
}

function parseMessage(
  { sender, lines }: MessageLines,
  hasWrappedLines: boolean,
): Message {
  const message: Message = { sender, fields: [], sentences: [], signature: [] };
  const listIndex = lines.findIndex(
    (line, index) => index > 1 && RELATED_LIST.test(line.text),
  );
  const ownLines = lines
    .slice(0, listIndex === -1 ? undefined : listIndex)
    .filter(line => !FOOTER.test(line.text));
  let isInSignature = false;

  for (const { kind, value, whole } of joinLines(ownLines, hasWrappedLines)) {
    if (!kind && SIGNATURE_START.test(value.text)) {
      isInSignature = true;
    } else if (isPlaceholder(value.text)) {
      continue;
    } else if (
      !kind &&
      isInSignature &&
      scoreRequest(value.text) < 3 &&
      !/^p\.?s\b/i.test(value.text)
    ) {
      message.signature.push(value);
    } else if (PROSE_KINDS.includes(kind)) {
      message.sentences.push(...splitSpan(value, SENTENCE_END));
    } else if (kind !== 'other' && scoreRequest(value.text) === 3) {
      // "Tenant: my sink is leaking" is a line of a conversation.
      message.sentences.push(
        ...splitSpan(kind === 'unit' ? whole : value, SENTENCE_END),
      );
    } else {
      message.sentences.push(...splitSpan(value, SHORT_VALUE_END).slice(1));
      // "Submitted: Jan 6 by Ana" names the reporter under a date's label.
      message.sentences.push(
        ...(kind === 'other' && / by \w/i.test(value.text) ? [whole] : []),
      );
    }
    if (kind) {
      message.fields.push({
        kind,
        value: splitSpan(value, SHORT_VALUE_END)[0]!,
      });
    }
  }
  if (
    message.sentences.every(
      ({ text }) => scoreRequest(text) === 0 || isGenericHeading(text),
    )
  ) {
    // The request may stand under a label that is normally ignored, such as "Instructions".
    message.sentences.push(
      ...getFieldValues(message, 'other').filter(
        ({ text }) => scoreRequest(text) === 3 && splitWords(text).length > 3,
      ),
    );
  }
  message.sentences = removeResolvedProblems(message.sentences);
  message.sender ??= getFieldValues(message, 'sender')[0] ?? null;
  return message;
}

export function parseTicket(transcript: Transcript): Ticket {
  const { text, hasWrappedLines } = transcript;
  const messages = splitMessages(text)
    .map(message => parseMessage(message, hasWrappedLines))
    .reverse();
  return {
    ...transcript,
    messages,
    fields: messages.flatMap(message => message.fields),
    sentences: messages.flatMap(message => message.sentences),
    signature: messages.flatMap(message => message.signature),
  };
}
