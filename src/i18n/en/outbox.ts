export const outbox = {
  title: 'Waiting changes',
  changeCount_one: '{{count, number}} change on this phone',
  changeCount_other: '{{count, number}} changes on this phone',
  offline: 'Offline · changes send when you reconnect',
  emptyTitle: 'Nothing is waiting',
  emptyMessage:
    'Changes you make with no signal wait here until you reconnect.',
  states: {
    sending: 'Sending',
    waiting: 'Waiting',
    blocked: 'Waiting for another change',
    rejected: 'Not saved',
    inaccessible: 'Can’t be sent',
  },
  inaccessibleSite: 'From a former site',
  inaccessibleReason:
    'You no longer have access to this site. Share this to keep it, or discard it.',
  sendNow: 'Send now',
  retryAll: 'Retry all',
  retryChange: 'Retry: {{label}}',
  discardAll: 'Discard all',
  shareAll: 'Share unsent photos and files',
  shareDescription: 'Keep a copy, or send it another way',
  photoFileName: 'Unsent photo {{number}}.jpg',
  discard: {
    title_one: 'Discard this change?',
    title_other: 'Discard these {{count, number}} changes?',
    message_one: 'It won’t be sent. This can’t be undone.',
    message_other: 'They won’t be sent. This can’t be undone.',
    uploadMessage_one:
      'This may be the only copy. Share it first if you want to keep it.',
    uploadMessage_other:
      'Their photos and files may be the only copies. Share them first if you want to keep them.',
    alreadySent: 'Too late to discard: that change is already on its way.',
  },
} as const;
