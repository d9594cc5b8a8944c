import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  selectUpcomingReminders,
  type Notifier,
  type Reminder,
} from '../../src/device/notifier';

async function scheduleReminders(reminders: Reminder[]) {
  const channelId = 'reminders';
  await notifee.createChannel({ id: channelId, name: 'Reminders' });
  await notifee.cancelTriggerNotifications();
  for (const { id, title, body, link, triggerAt } of selectUpcomingReminders(
    reminders,
  )) {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { link },
        // Without `pressAction`, a tap does not open the app.
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
      { type: TriggerType.TIMESTAMP, timestamp: triggerAt.getTime() },
    );
  }
}

export function createNotifeeNotifier(): Notifier {
  const runExclusively = pLimit(1);
  const tapListeners = new Set<(link: string) => void>();
  /** The link of a tap that arrived before the app subscribed. */
  let pendingLink: string | null = null;

  function reportTap(notification?: Notification) {
    const link = notification?.data?.link;
    if (typeof link === 'string') {
      pendingLink = tapListeners.size === 0 ? link : null;
      tapListeners.forEach(listener => listener(link));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that started the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
        ? 'granted'
        : 'denied';
    },

    replaceReminders: reminders =>
      runExclusively(() => scheduleReminders(reminders)),

    clearReminders: () =>
      runExclusively(() => notifee.cancelAllNotifications()),

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingLink) {
        listener(pendingLink);
        pendingLink = null;
      }
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
}
