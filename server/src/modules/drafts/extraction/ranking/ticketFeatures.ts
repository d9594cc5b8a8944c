import { scoreRequest } from '../fields/requestTerms';
import type { Span } from '../span';
import type { Message, Ticket } from '../ticket/parseTicket';
import { LINE_BREAK, tokenize, type Token } from '../ticket/tokenize';

const WINDOW_SIZE = 10;
const SENTENCE_ENDS = new Set([LINE_BREAK, '.', '!', '?', '|']);

function getMessagePosition(index: number, messageCount: number): string {
  if (messageCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'oldest';
  }
  return index === messageCount - 1 ? 'newest' : 'middle';
}

function listMessageSpans(message: Message): Span[] {
  return [
    message.sender ?? [],
    message.fields.map(field => field.value),
    message.sentences,
    message.signature,
  ].flat();
}

/** `tokens` are on one `side` of a span, nearest first. */
function describeNeighbors(side: string, tokens: Token[]): string[] {
  const words = tokens.filter(token => !token.isPunctuation);
  const joinFirst = (list: Token[], count: number, key: keyof Token) =>
    list
      .slice(0, count)
      .map(token => token[key])
      .join(' ');
  return [
    ...[1, 2].map(count => `${side}=${joinFirst(tokens, count, 'text')}`),
    ...[1, 2].map(count => `${side}Words=${joinFirst(words, count, 'text')}`),
    ...[1, 2, 3].map(
      count => `${side}Classes=${joinFirst(tokens, count, 'tokenClass')}`,
    ),
  ];
}

function describeSentencePart(side: string, tokens: Token[]): string[] {
  const endIndex = tokens.findIndex(token => SENTENCE_ENDS.has(token.text));
  return tokens
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .flatMap(token => [
      `${side}Has=${token.text}`,
      `${side}Has=${token.tokenClass}`,
    ]);
}

/** Describes where a span stands in a ticket. Each call takes a time that is independent of the ticket's length. */
export class TicketFeatures {
  readonly tokens: Token[];
  /** For each offset, the index of the token that holds or precedes it. */
  private readonly tokenIndexes: Int32Array;
  private readonly tagsByToken: string[][];
  private readonly messagesByToken: (Message | undefined)[];

  constructor(readonly ticket: Ticket) {
    this.tokens = tokenize(ticket.text);
    this.tokenIndexes = new Int32Array(ticket.text.length);
    this.tokens.forEach(({ start }, index) =>
      this.tokenIndexes.fill(index, start, this.tokens[index + 1]?.start),
    );
    this.tagsByToken = this.tokens.map(() => []);
    this.messagesByToken = this.tokens.map(() => undefined);
    const messages = ticket.messages.filter(
      message => listMessageSpans(message).length > 0,
    );
    messages.forEach((message, index) =>
      this.tagMessage(message, getMessagePosition(index, messages.length)),
    );
  }

  private findTokenRange({ start, text }: Span): [number, number] {
    const firstIndex = this.tokenIndexes[start] ?? 0;
    const lastIndex = this.tokenIndexes[start + text.length - 1] ?? firstIndex;
    return [firstIndex, lastIndex + 1];
  }

  private tagSpan(span: Span, tag: string): void {
    for (const tags of this.tagsByToken.slice(...this.findTokenRange(span))) {
      tags.push(tag);
    }
  }

  private tagMessage(message: Message, position: string): void {
    for (const span of listMessageSpans(message)) {
      this.messagesByToken.fill(message, ...this.findTokenRange(span));
      this.tagSpan(span, `message=${position}`);
    }
    for (const { kind, value } of message.fields) {
      this.tagSpan(value, `label=${kind}`);
    }
    for (const sentence of message.sentences) {
      this.tagSpan(sentence, `sentenceScore=${scoreRequest(sentence.text)}`);
    }
    message.signature.forEach((line, index) =>
      this.tagSpan(line, `signatureLine=${Math.min(index, 2)}`),
    );
  }

  getTokens(span: Span): Token[] {
    return this.tokens.slice(...this.findTokenRange(span));
  }

  /** The label, sentence, signature and message that hold `span`. */
  getTags(span: Span): string[] {
    return this.tagsByToken[this.findTokenRange(span)[0]] ?? [];
  }

  describeContext(span: Span): string[] {
    const [start, end] = this.findTokenRange(span);
    const before = this.tokens
      .slice(Math.max(0, start - WINDOW_SIZE), start)
      .reverse();
    const after = this.tokens.slice(end, end + WINDOW_SIZE);
    return [
      'bias',
      ...this.getTags(span),
      ...describeNeighbors('before', before),
      ...describeNeighbors('after', after),
      ...describeSentencePart('before', before),
      ...describeSentencePart('after', after),
      `between=${before[0]?.tokenClass} ${after[0]?.tokenClass}`,
      `fromStart=${Math.floor(Math.log2(start + 1))}`,
      `fromEnd=${Math.floor(Math.log2(this.tokens.length - end + 1))}`,
    ];
  }

  /** A value that stands near the request is likelier to belong to it. */
  describeTitleDistance(span: Span, title: Span | null): string[] {
    if (!title) {
      return [];
    }
    const [start, end] = this.findTokenRange(span);
    const [titleStart, titleEnd] = this.findTokenRange(title);
    const distance = Math.max(0, titleStart - end + 1, start - titleEnd + 1);
    const side = end <= titleStart ? '-' : '+';
    const isSameMessage =
      this.messagesByToken[start] === this.messagesByToken[titleStart];
    return [
      `titleDistance=${side}${Math.ceil(Math.log2(distance + 1))}`,
      `isInTitleMessage=${isSameMessage}`,
    ];
  }
}
