import type { UpcomingItem } from '@siteroll/core/contracts/reminders';
import {
  addCalendarDays,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import {
  ATTENTION_LINK,
  buildRecordLink,
} from '@siteroll/core/sites/deepLinks';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { i18n as I18n } from 'i18next';
import type { Reminder } from '../../device/notifier';
import { formatDue, formatUnit, joinDetails } from '../../i18n/formatters';

/** Without a daily limit, one busy day would use all of the system's notification slots. */
const MAX_REMINDERS_PER_DAY = 5;

export interface ReminderTiming {
  /** The hour of the day in the device's time zone. */
  hour: number;
  /** How many days before the due date a reminder is shown. */
  leadDays: number;
}

export type ReminderItem = UpcomingItem & { siteName: string };

function planDay(
  items: ReminderItem[],
  dueDate: CalendarDate,
  { hour, leadDays }: ReminderTiming,
  i18n: I18n,
): Reminder[] {
  const triggerDate = addCalendarDays(dueDate, -leadDays);
  const triggerAt = setHours(parseISO(triggerDate), hour);
  const dueLabel = formatDue(i18n.t, dueDate, triggerDate);
  const reminders = items.map(item => ({
    id: `${item.siteId} ${item.id} ${dueDate}`,
    title: item.title,
    body: joinDetails([
      dueLabel,
      item.siteName,
      item.unit && formatUnit(i18n.getFixedT(null, 'site'), item.unit),
    ]),
    triggerAt,
    link: buildRecordLink(item.siteId, item),
  }));
  if (reminders.length <= MAX_REMINDERS_PER_DAY) {
    return reminders;
  }

  const t = i18n.getFixedT(null, 'reminders');
  const recordReminders = reminders.slice(0, MAX_REMINDERS_PER_DAY - 1);
  const overflowReminder = {
    id: dueDate,
    title: t('notification.overflowTitle', {
      count: reminders.length - recordReminders.length,
    }),
    body: joinDetails([dueLabel, t('notification.overflowBody')]),
    triggerAt,
    link: ATTENTION_LINK,
  };
  return [...recordReminders, overflowReminder];
}

export function planReminders(
  items: ReminderItem[],
  timing: ReminderTiming,
  i18n: I18n,
): Reminder[] {
  const dueDates = new Set(items.map(item => item.dueDate));
  return [...dueDates].flatMap(dueDate =>
    planDay(
      items.filter(item => item.dueDate === dueDate),
      dueDate,
      timing,
      i18n,
    ),
  );
}
