import type { Extracted, Span } from '../span';
import type { Candidate } from './chooseCandidate';
import type { TicketFeatures } from './ticketFeatures';

export type SpanCandidate = Candidate & Extracted;

/** A span that one or more cues found. */
interface Mention {
  span: Span;
  features: string[];
}

/** A ticket has far fewer. The limit bounds the time that a long paste takes. */
export const MAX_CANDIDATE_COUNT = 150;

/** The names of the flags that are set. */
export function listFlags(flags: Record<string, boolean>): string[] {
  return Object.keys(flags).filter(name => flags[name]);
}

/** Merges the spans that several cues found, and describes each. List the cues from the strongest to the weakest. */
export function collectMentions(
  spansByCue: Record<string, (Span | null)[]>,
  ticketFeatures: TicketFeatures,
  title: Span | null,
): Mention[] {
  const mentions = new Map<string, { span: Span; cues: string[] }>();
  for (const [cue, spans] of Object.entries(spansByCue)) {
    for (const span of spans.filter(item => item !== null)) {
      const key = `${span.start} ${span.text.length}`;
      const cues = mentions.get(key)?.cues ?? [];
      mentions.set(key, { span, cues: [...cues, cue] });
    }
  }
  const sourceType = ticketFeatures.ticket.measureSpan ? 'photo' : 'text';
  const [strongest] = mentions.values();
  return [...mentions.values()]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ span, cues }) => ({
      span,
      features: [
        ...cues.map(cue => `cue=${cue}`),
        `bestCue=${cues[0]}`,
        `bestCue=${cues[0]} ${sourceType}`,
        span.text.toLowerCase() === strongest!.span.text.toLowerCase()
          ? `strongest=${strongest!.cues[0]}`
          : `otherThanStrongest=${strongest!.cues[0]}`,
        ...ticketFeatures.describeContext(span),
        ...ticketFeatures.describeTitleDistance(span, title),
      ],
    }));
}
