export const reminders = {
  title: 'Reminders',
  subtitle: 'Notifications and a morning e-mail',
  device: {
    section: 'On this phone',
    title: 'Remind me what’s due',
    subtitle: 'Tasks, maintenance, bills and rent, on all your sites',
    unavailableTitle: 'This version of the app can’t show notifications',
    unavailableMessage: 'The morning e-mail below works in every version.',
    denied: 'Notifications are turned off for Siteroll.',
    openSettings: 'Open Settings',
    day: 'Day',
    onTheDay: 'On the day',
    dayBefore: 'The day before',
    time: 'Time',
  },
  next: {
    section: 'Next reminders',
    quote: '“{{body}}”',
    emptyTitle: 'Nothing is coming up',
    emptyMessage: 'Give a task a due date and it shows here.',
  },
  digest: {
    section: 'By e-mail',
    title: 'Morning e-mail',
    subtitle:
      'What needs you, at {{time}}. Nothing is sent when you’re caught up.',
    recipient: 'Goes to {{email}}',
    otherZone: 'It follows the time in {{city}}.',
    useDeviceZone: 'Use this phone’s',
  },
  notification: {
    overflowTitle: '{{count}} more things',
    overflowBody: 'See them in What needs you',
  },
} as const;
