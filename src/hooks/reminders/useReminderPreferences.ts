import type { ReminderTiming } from '../../services/reminders/planReminders';
import { useAccountState } from '../app/useStoredState';

export interface ReminderPreferences extends ReminderTiming {
  isEnabled: boolean;
}

const defaultPreferences: ReminderPreferences = {
  isEnabled: false,
  hour: 8,
  leadDays: 0,
};

export function useReminderPreferences() {
  return useAccountState('reminders', defaultPreferences);
}
