export const assistant = {
  title: 'Assistant',
  subtitle: '{{site}} only',
  placeholder: 'Ask about this site',
  send: 'Send',
  waiting: 'Reading the records…',
  partial: 'Stopped before the end',
  scrollToLatest: 'Go to the latest message',
  unavailable: 'Assistant unavailable, try again',
  offline: 'The assistant needs a connection. Your question is kept.',
  empty: {
    title: 'Ask about {{site}}',
    message:
      'Answers come from this site’s records and link back to them. Only you can see this chat.',
    readOnlyTitle: 'No questions yet',
    readOnlyMessage: 'You can ask again once this site’s plan is renewed.',
  },
  suggestions: {
    overdue: 'What is overdue?',
    issues: 'Which issues are still open?',
    maintenance: 'What maintenance is coming up?',
    inventory: 'What do we need to reorder?',
    recent: 'What happened this week?',
  },
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message:
      'Your questions and their answers are deleted. The site’s records stay as they are.',
  },
} as const;
