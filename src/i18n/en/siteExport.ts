export const siteExport = {
  title: 'Export',
  heading: 'Keep a copy of {{name}}',
  message: 'One ZIP file that opens on any computer, without Siteroll.',
  estimate: 'About {{size}}',
  contents: 'In the file',
  filesByDate: 'In a folder for each day',
  documents_one: '{{count, number}} document',
  documents_other: '{{count, number}} documents',
  documentsHint: 'Each in its own format',
  spreadsheets: 'A spreadsheet for each list',
  spreadsheetsHint: 'CSV files, and any walkthrough PDFs',
  exclusions: {
    owner:
      'Protected notes, and other people’s to-dos and assistant chats, are left out.',
    member:
      'It holds only what you can open in the app. Protected notes are left out.',
  },
  unsent_one:
    '{{count, number}} change hasn’t been sent, so it won’t be in the file.',
  unsent_other:
    '{{count, number}} changes haven’t been sent, so they won’t be in the file.',
  start: 'Export this site',
  progressLabel: 'Export progress',
  received: '{{size}} downloaded',
  keepOpen: 'Keep Siteroll open until it finishes.',
  failed: 'The export didn’t finish, and nothing was saved. {{reason}}',
  ready: 'Your export is ready',
  share: 'Save or share',
  leaveTitle: 'Stop the export?',
  leaveMessage: 'Leaving this screen cancels the download.',
} as const;
