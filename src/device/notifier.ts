import type { PermissionStatus } from './permission';

/** iOS keeps 64 pending notifications per app, and some Android versions 50 alarms. */
export const MAX_REMINDER_COUNT = 50;

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The `siteroll://` link that a tap opens. */
  link: string;
}

export interface Notifier {
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels all scheduled reminders, then schedules `selectUpcomingReminders(reminders)`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels the scheduled reminders and removes the displayed ones. */
  clearReminders(): Promise<void>;
  /** Reports each tap, including the one that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (link: string) => void): () => void;
}

export function selectUpcomingReminders(reminders: Reminder[]): Reminder[] {
  const now = new Date();
  return reminders
    .filter(reminder => reminder.triggerAt > now)
    .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
