import type { AttentionItem } from '@siteroll/core/contracts/home';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import type { Change } from '../outbox/change';

type DueItem = Pick<AttentionItem, 'id' | 'dueDate'>;

/** The fields of tasks, issues, bills and schedules that decide whether they are finished. */
interface QueuedFields {
  isDeleted?: boolean;
  state?: string;
  status?: string;
  paidAt?: string | null;
  nextDue?: CalendarDate;
}

export const attentionGroups = [
  'late',
  'today',
  'upcoming',
  'undated',
] as const;

export function getAttentionGroup(
  dueDate: CalendarDate | null,
  today: CalendarDate,
): (typeof attentionGroups)[number] {
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'late' : 'upcoming';
}

/** Later changes overwrite earlier ones, so an Undo restores the item. */
function mergeQueuedFields(
  changes: readonly Change[],
  ackSequence: number,
): Map<string, QueuedFields> {
  const fieldsById = new Map<string, QueuedFields>();
  const effects = changes
    .filter(
      change =>
        !change.rejection && (change.ackSequence ?? Infinity) > ackSequence,
    )
    .flatMap(change => change.effects);
  for (const effect of effects) {
    const { id } = effect.record;
    if (effect.type === 'delete') {
      fieldsById.set(id, { isDeleted: true });
    } else if (effect.type === 'update') {
      fieldsById.set(id, { ...fieldsById.get(id), ...effect.fields });
    }
  }
  return fieldsById;
}

function isFinished(item: DueItem, fields: QueuedFields = {}): boolean {
  const isRescheduled =
    fields.nextDue && item.dueDate && fields.nextDue > item.dueDate;
  return Boolean(
    fields.isDeleted ||
    fields.state === 'complete' ||
    fields.status === 'resolved' ||
    fields.paidAt ||
    isRescheduled,
  );
}

/** Omits the items that were finished or deleted on this device after the response with `ackSequence`. */
export function omitFinishedItems<Item extends DueItem>(
  items: readonly Item[],
  changes: readonly Change[],
  ackSequence: number,
): Item[] {
  const fieldsById = mergeQueuedFields(changes, ackSequence);
  return items.filter(item => !isFinished(item, fieldsById.get(item.id)));
}
