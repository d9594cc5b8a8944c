export const home = {
  switchSite: '{{name}}, switch site',
  assistant: 'Ask the assistant',
  settings: 'Settings',
  tasksFromPhotos: 'Tasks from photos',
  takePhotos: 'Take photos',
  switcher: {
    title: 'Your sites',
    newSite: 'New site',
    editSite: 'Edit site',
    member: 'Team member',
    lapsed: 'Read-only',
  },
  trial: {
    badge_one: 'Trial: {{count}} day left',
    badge_other: 'Trial: {{count}} days left',
    warning_one:
      'This site turns read-only within a day. Choose a plan to keep editing.',
    warning_other:
      'This site turns read-only in {{count}} days. Choose a plan to keep editing.',
  },
  attention: {
    title: 'What needs you',
    subtitle: 'All your sites',
    seeAll: 'See all {{count, number}}',
    titleWithAmount: '{{title}}, {{amount}}',
    emptyTitle: 'You’re all caught up',
    emptyMessage: 'Unfinished work shows up here.',
    groups: {
      late: 'Late',
      today: 'Today',
      upcoming: 'Coming up',
      undated: 'No due date',
    },
    truncated:
      'These are the {{count, number}} most urgent. Open a site’s tiles for the rest.',
  },
  welcome: {
    ownerTitle: 'Welcome, {{name}}',
    ownerMessage:
      'A site is one property, event or project, with its own photos, tasks and team. Each one starts with a free 30-day trial.',
    createSite: 'Create your first site',
    memberTitle: 'No sites yet — ask your owner to invite you',
    memberMessage:
      'They need your address, {{email}}. The site shows up here as soon as they add you.',
    shareAddress: 'Send them my address',
    shareText: 'Please invite me to Siteroll. My address is {{email}}',
    checkAgain: 'Check again',
  },
} as const;
