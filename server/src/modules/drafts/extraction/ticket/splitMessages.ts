import { parseWholeName } from '../fields/personName';
import { findMatches, removePrefix, splitSpan, type Span } from '../span';
import { MONTH, WEEKDAY } from '../vocabulary/deadlines';
import { compilePattern } from '../vocabulary/terms';

export interface MessageLines {
  /** The name in a chat line or above a quote. A `From:` header is parsed later, as a field. */
  sender: Span | null;
  lines: Span[];
}

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const DAY = String.raw`(?:today|yesterday|(?:${WEEKDAY},? )?(?:${MONTH} \d{1,2}|\d{1,2} ${MONTH})(?:,? ?\d{4})?|${WEEKDAY}|\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?)`;
const TIMESTAMP = String.raw`[[(]?(?:(?:${DAY},? ?(?:at )?)?${TIME}(?:,? ${DAY})?|\d{1,2} ?[a-z]{1,7} ago)[\])]?`;

const THREAD_DIVIDER = /^\W*(?:(?:begin )?forwarded|original) message\W*$/i;
const QUOTE_HEADER = compilePattern`^on .{4,60}(?:\d|\d ?[ap]m),? (?![ap]m\b)(?<value>[^\d<][^<]{0,60}?)(?: ?<.{0,80})? wrote ?:$`;
const FROM_HEADER = /^from ?:/i;
const CHAT_PREFIXES = [
  compilePattern`^(?:${TIMESTAMP}(?: -)? ?)?(?<value>[^\d:([]{2,40})(?:\([^)]{1,30}\)|${TIMESTAMP})? ?:(?!\d)`,
  compilePattern`^(?<value>[^\d:,([·•]{2,40}?)(?: ?[,·•-])? ?${TIMESTAMP}$`,
];
const ADDRESS_LINE = /^(?<value>[^\d:<]{2,40})<[^@]{1,60}@/d;
/** The line under a contact's name in a messaging or mail app. */
const CONTACT_SUBTITLE = compilePattern`^(?:${TIMESTAMP}$|online$|active now|last seen|imessage|text message|to me\b)`;

function findSenderPrefix(
  line: Span,
  nextLine?: Span,
): { sender: Span; rest: Span } | null {
  for (const pattern of [...CHAT_PREFIXES, ADDRESS_LINE]) {
    const [match] = findMatches(line, pattern);
    if (match && parseWholeName(match.span)) {
      return { sender: match.span, rest: removePrefix(line, pattern) };
    }
  }
  const isContactName =
    nextLine && CONTACT_SUBTITLE.test(nextLine.text) && parseWholeName(line);
  return isContactName ? { sender: line, rest: line } : null;
}

/** Splits an e-mail thread or a chat into its messages, newest first. Other text is one message. */
export function splitMessages(text: string): MessageLines[] {
  // Each e-mail of a thread is older than the one above it; each chat message is newer.
  const emails: MessageLines[][] = [[{ sender: null, lines: [] }]];
  let hasFromHeader = false;

  const lines = splitSpan({ text, start: 0 }, /\n/);
  lines.forEach((line, index) => {
    const [quoteHeader] = findMatches(line, QUOTE_HEADER);
    if (quoteHeader || THREAD_DIVIDER.test(line.text)) {
      emails.push([{ sender: quoteHeader?.span ?? null, lines: [] }]);
      hasFromHeader = false;
      return;
    }
    if (FROM_HEADER.test(line.text)) {
      if (hasFromHeader) {
        emails.push([{ sender: null, lines: [] }]);
      }
      hasFromHeader = true;
    }
    const messages = emails.at(-1)!;
    const prefix = findSenderPrefix(line, lines[index + 1]);
    if (prefix) {
      // What stands between the name and the text, such as "(Apt 4)", is kept as a line.
      const annotations = findMatches(
        line,
        /^[^:(]{2,60}\((?<value>[^)]{1,30})\)/d,
      ).map(match => match.span);
      messages.push({
        sender: prefix.sender,
        lines: [...annotations, prefix.rest],
      });
    } else {
      messages.at(-1)!.lines.push(line);
    }
  });

  return emails.flatMap(messages => messages.reverse());
}
