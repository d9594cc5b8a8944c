import type { ExtractedFields } from './extractFields';
import type { Extracted } from './span';
import type { Ticket } from './ticket/parseTicket';
import { nameParticles } from './vocabulary/people';

const MIN_CHARACTER_CONFIDENCE = 0.55;
/** Higher than for text, because a photo's lines can also be paired with the wrong labels. */
const MIN_PROBABILITY = 0.85;

/** "Beatriz Lem os" has a misread space, and "Lake house" is no name. */
function hasIrregularCase(name: string): boolean {
  const words = name.split(' ').filter(word => !nameParticles.has(word));
  return (
    words.some(word => /^\p{Lu}/u.test(word)) &&
    words.some(word => /^\p{Ll}+$/u.test(word))
  );
}

/** Blanks the values of a photo that may have been misread. */
export function removeDoubtfulValues(
  { title, unit, room, reporter, dueDate }: ExtractedFields,
  ticket: Ticket,
): ExtractedFields {
  function filterValue(field: Extracted | null): Extracted | null {
    if (!field) {
      return null;
    }
    const { probability = 1, span } = field;
    const confidence = ticket.measureSpan?.(span).confidence ?? 1;
    return probability >= MIN_PROBABILITY &&
      confidence >= MIN_CHARACTER_CONFIDENCE
      ? field
      : null;
  }

  return {
    title,
    unit: filterValue(unit),
    room: filterValue(room),
    reporter:
      reporter && hasIrregularCase(reporter.value)
        ? null
        : filterValue(reporter),
    dueDate: filterValue(dueDate),
  };
}
