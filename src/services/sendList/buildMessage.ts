import type { Task } from '@siteroll/core/contracts/tasks';
import {
  countDaysLate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import type { i18n as I18n } from 'i18next';
import {
  formatShortDay,
  formatUnit,
  getFirstName,
} from '../../i18n/formatters';
import type { SendList, SendListEntry } from './buildSendList';

/** "Unit 4B, Bathroom". Empty for a task with neither a unit nor a room. */
export function formatLocation(i18n: I18n, { unit, room }: Task): string {
  return [unit && formatUnit(i18n.getFixedT(null, 'site'), unit), room]
    .filter(Boolean)
    .join(', ');
}

/** Always includes the date, because a message can be read on a later day. Empty for an undated task. */
export function formatDueDate(
  i18n: I18n,
  { dueDate }: Task,
  today: CalendarDate,
): string {
  if (dueDate === null) {
    return '';
  }
  const t = i18n.getFixedT(null, 'sendList');
  const date = formatShortDay(dueDate, today);
  const daysLate = countDaysLate(dueDate, today);
  if (daysLate > 0) {
    return t('message.late', { date, count: daysLate });
  }
  return t(dueDate === today ? 'message.dueToday' : 'message.due', { date });
}

function formatEntry(
  i18n: I18n,
  { number, task, attachments }: SendListEntry,
  today: CalendarDate,
): string {
  const t = i18n.getFixedT(null, ['sendList', 'tasks']);
  const numbers = attachments.map(attachment => attachment.number).join(', ');
  return [
    `${number}. ${task.title}`,
    formatLocation(i18n, task),
    formatDueDate(i18n, task, today),
    task.state === 'on_hold' && t('tasks:states.on_hold'),
    attachments.length > 0 &&
      t('message.photos', { count: attachments.length, numbers }),
  ]
    .filter(Boolean)
    .join(' - ')
    .replace(/\s+/g, ' ');
}

/** The greeting, then one paragraph for each task. */
export function buildMessageParagraphs(
  i18n: I18n,
  { recipientName, siteName, today, isPartial, entries }: SendList,
): string[] {
  const t = i18n.getFixedT(null, 'sendList');
  return [
    t(isPartial ? 'message.partialGreeting' : 'message.greeting', {
      name: getFirstName(recipientName),
      count: entries.length,
      siteName,
    }),
    ...entries.map(entry => formatEntry(i18n, entry, today)),
  ];
}
