import type { TaskEvent } from '@siteroll/core/contracts/tasks';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import type { TaskCategory } from '@siteroll/core/tasks/categories';
import type { TaskState } from '@siteroll/core/tasks/states';
import type { TFunction } from 'i18next';
import { formatShortDay } from '../../i18n/formatters';

function formatValue(
  t: TFunction<'tasks'>,
  type: TaskEvent['type'],
  value: string | null,
  today: CalendarDate,
): string {
  if (value === null) {
    return '';
  }
  switch (type) {
    case 'state':
      return t(`states.${value as TaskState}`);
    case 'category':
      return t(`categories.${value as TaskCategory}`);
    case 'dueDate':
      return formatShortDay(value, today);
    default:
      return value;
  }
}

/** No sentence repeats a name. An account deletion has "Deleted user" as both actor and assignee. */
function describeAssignment(
  t: TFunction<'tasks'>,
  { actorName: actor, value, previousValue }: TaskEvent,
): string {
  if (value) {
    return value === actor
      ? t('history.selfAssigned', { actor })
      : t('history.assigned', { actor, value });
  }
  return previousValue === actor
    ? t('history.selfUnassigned', { actor })
    : t('history.unassigned', { actor, previousValue: previousValue ?? '' });
}

/** The text of a comment, or a sentence that says who changed what. */
export function describeTaskEvent(
  t: TFunction<'tasks'>,
  event: TaskEvent,
  today: CalendarDate,
): string {
  const { type, actorName: actor } = event;
  const value = formatValue(t, type, event.value, today);
  const previousValue = formatValue(t, type, event.previousValue, today);
  switch (type) {
    case 'comment':
      return value;
    case 'created':
      return t('history.created', { actor });
    case 'description':
      return t('history.described', { actor });
    case 'title':
      return t('history.renamed', { actor, previousValue, value });
    case 'state':
      return t('history.moved', { actor, previousValue, value });
    case 'assigneeId':
      return describeAssignment(t, event);
    case 'photosAdded':
    case 'afterPhotosAdded':
    case 'photosRemoved':
      return t(`history.${type}`, { actor, count: Number(value) });
  }

  const field = t(`fields.${type}`).toLowerCase();
  if (!previousValue) {
    return t('history.set', { actor, field, value });
  }
  return value
    ? t('history.changed', { actor, field, previousValue, value })
    : t('history.cleared', { actor, field, previousValue });
}
