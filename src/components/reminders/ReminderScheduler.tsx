import { useEffect, useRef } from 'react';
import type { Notifier } from '../../device/notifier';
import { usePlannedReminders } from '../../hooks/reminders/usePlannedReminders';

/** Keeps the system's scheduled notifications equal to the plan of the signed-in user. */
export function ReminderScheduler({ notifier }: { notifier: Notifier }) {
  const reminders = usePlannedReminders();
  const scheduledJson = useRef<string>(null);

  useEffect(() => {
    // Every outbox change yields a new array, and most leave its content the same.
    const json = JSON.stringify(reminders);
    if (!reminders || json === scheduledJson.current) {
      return;
    }
    scheduledJson.current = json;
    notifier.replaceReminders(reminders).catch((error: unknown) => {
      scheduledJson.current = null;
      console.warn('Failed to schedule reminders', error);
    });
  }, [notifier, reminders]);

  return null;
}
