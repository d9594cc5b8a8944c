export const sendList = {
  title: 'Send list',
  person: 'Person',
  personWithCount: '{{name}} · {{count, number}}',
  emptyTitle: '{{name}} has nothing left to do',
  emptyMessage:
    'Unfinished tasks that are assigned to {{name}} will be listed here.',
  addTask: 'Add a task for {{name}}',
  noTeamTitle: 'No one to send a list to yet',
  noTeamMessage:
    'Once someone joins your team, assign them tasks and text them the list, with its photos.',
  partialList:
    'This phone may not have all of {{name}}’s tasks. Reconnect to get the full list.',
  messageTitle: 'Message',
  outdatedText:
    'The tasks or photo numbers changed after you edited this text.',
  resetText: 'Reset text',
  photosTitle: 'Photos · {{count, number}} attached',
  seeAllPhotos: 'See all {{count, number}} photos',
  photoLabel: 'Photo {{number}}: {{title}}',
  excludedPhotoLabel: 'Left out: {{title}}',
  excluded: 'Left out',
  asPdf: 'Send as one PDF',
  asPdfHint: 'For long lists and many photos',
  copyText: 'Copy text',
  copied: 'Text copied',
  failedPhoto: 'photo {{number}} ({{title}})',
  failedPhotosRemainder: '{{names}} and {{count, number}} more, marked above',
  failedPhotos: 'Couldn’t get {{names}}. Tap Share to try again.',
  failed: '{{number}} · Missing',
  excludeFailed: 'Leave out',
  shared: '{{name}}’s list was shared.',
  sharedWithAll: '{{name}}’s list was shared. That’s everyone.',
  next: 'Next: {{name}}',
  subject: 'Tasks for {{name}} - {{siteName}}',
  photoFileName: 'Photo {{number}} - {{title}}.jpg',
  // ASCII only: any character outside GSM-7 cuts an SMS segment from 160 characters to 70.
  message: {
    greeting_one:
      'Hi {{name}}, {{count, number}} unfinished task at {{siteName}}:',
    greeting_other:
      'Hi {{name}}, {{count, number}} unfinished tasks at {{siteName}}:',
    partialGreeting_one:
      'Hi {{name}}, {{count, number}} unfinished task at {{siteName}} (this list may be incomplete):',
    partialGreeting_other:
      'Hi {{name}}, {{count, number}} unfinished tasks at {{siteName}} (this list may be incomplete):',
    due: 'due {{date}}',
    dueToday: 'due {{date}} (today)',
    late_one: 'due {{date}} ({{count, number}} day late)',
    late_other: 'due {{date}} ({{count, number}} days late)',
    photos_one: 'photo {{numbers}}',
    photos_other: 'photos {{numbers}}',
  },
  pdf: {
    title: 'Tasks for {{name}}',
    partial: 'This list may be incomplete.',
    reporter: 'Reported by {{name}}',
    photo: 'Photo {{number}}',
  },
} as const;
