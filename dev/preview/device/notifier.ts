import {
  selectUpcomingReminders,
  type Notifier,
  type Reminder,
} from '../../../src/device/notifier';

/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const tapListeners = new Set<(link: string) => void>();
const shownNotifications: Notification[] = [];
let timerIds: number[] = [];

function showReminder({ id, title, body, link }: Reminder) {
  const notification = new Notification(title, { body, tag: id });
  shownNotifications.push(notification);
  notification.addEventListener('click', () => {
    window.focus();
    tapListeners.forEach(listener => listener(link));
  });
}

function scheduleReminder(reminder: Reminder): number {
  const delayMs = Math.min(
    reminder.triggerAt.getTime() - Date.now(),
    MAX_DELAY_MS,
  );
  return window.setTimeout(() => showReminder(reminder), delayMs);
}

/** Shows reminders as browser notifications while the preview is open. */
export const notifier: Notifier = {
  async requestPermission() {
    return (await Notification.requestPermission()) === 'granted'
      ? 'granted'
      : 'denied';
  },

  async replaceReminders(reminders) {
    timerIds.forEach(timerId => clearTimeout(timerId));
    timerIds = selectUpcomingReminders(reminders).map(scheduleReminder);
  },

  async clearReminders() {
    await notifier.replaceReminders([]);
    shownNotifications.splice(0).forEach(notification => notification.close());
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },
};
