export const records = {
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'This can’t be undone.',
  noMatches: 'No matches',
  pending: 'Pending',
  rejected: 'Not saved',
  changes: {
    create: 'Add “{{name}}”',
    update: 'Edit “{{name}}”',
    delete: 'Delete “{{name}}”',
  },
} as const;
