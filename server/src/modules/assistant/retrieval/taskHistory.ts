import type { TaskEvent } from '@siteroll/core/contracts/tasks';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';

const MAX_EVENT_COUNT = 6;

/** Omits the values of free-text fields: the entry has the current ones, with secrets masked. */
function describeAction({ type, value, previousValue }: TaskEvent): string {
  switch (type) {
    case 'created':
      return 'created it';
    case 'comment':
      return 'commented';
    case 'photosAdded':
    case 'afterPhotosAdded':
      return 'added photos';
    case 'photosRemoved':
      return 'removed photos';
    case 'state':
      return `marked it ${value?.replace('_', ' ')}`;
    case 'assigneeId':
      return value ? `assigned it to ${value}` : 'unassigned it';
    case 'dueDate':
      return `changed the due date from ${previousValue ?? 'none'} to ${value ?? 'none'}`;
    default:
      return `changed the ${type}`;
  }
}

function isNewestOfType(event: TaskEvent, events: TaskEvent[]): boolean {
  return event === events.find(({ type }) => type === event.type);
}

/** The newest event of each type has priority, so that a run of comments cannot displace the completion. */
function selectEvents(events: TaskEvent[]): TaskEvent[] {
  return [
    ...events.filter(event => isNewestOfType(event, events)),
    ...events.filter(event => !isNewestOfType(event, events)),
  ].slice(0, MAX_EVENT_COUNT);
}

/** `events` are newest first. The result is oldest first, and always has the last change of state. */
export function describeTaskHistory(
  events: TaskEvent[],
  { timeZone, isDetailed }: { timeZone: string; isDetailed: boolean },
): string {
  const selectedEvents = [
    events.find(event => event.type === 'state'),
    ...(isDetailed ? selectEvents(events) : []),
  ];
  return events
    .filter(event => selectedEvents.includes(event))
    .reverse()
    .map(
      event =>
        `${event.actorName} ${describeAction(event)} on ${getCalendarDate(event.createdAt, timeZone)}`,
    )
    .join('; ');
}
