export const walkthroughs = {
  title: 'Walkthroughs',
  add: 'Start a walkthrough',
  unfinished: 'Not finished',
  empty: {
    title: 'No walkthroughs yet',
    message: 'Walk, talk and take photos. Siteroll writes it up.',
  },
  fields: {
    title: 'Name',
    summary: 'Summary',
    text: 'Words',
  },
  start: {
    title: 'New walkthrough',
    defaultTitle: '{{date}} walkthrough',
    submit: 'Start recording',
  },
  recorder: {
    title: 'Walkthrough',
    finish: 'Finish',
    record: 'Record',
    takePhoto: 'Take photo',
    addFromLibrary: 'Add from library',
    status: {
      starting: 'Starting',
      recording: 'Recording {{time}}',
      paused: 'Paused {{time}}',
      stopped: 'Stopped {{time}}',
      photosOnly: 'Photos only',
    },
    empty: {
      title: 'Say what you see',
      message:
        'Then take its photo. Each photo keeps your words, and everything is saved as you go.',
    },
    prompts: {
      nextPhoto: 'Say what you see, then take its photo.',
      previousPhoto: 'Say what this photo shows.',
    },
    noteLabel: 'Note',
    notePlaceholders: {
      nextPhoto: 'Type what you see, then take its photo.',
      previousPhoto: 'Type what this photo shows.',
    },
    targetLabel: 'These words go with',
    targets: { previousPhoto: 'Photo above', nextPhoto: 'Next photo' },
    photoLimit:
      'A walkthrough holds {{limit}} photos. Finish this one and start another.',
  },
  speechErrors: {
    permission: 'Siteroll can’t use the microphone',
    unavailable: 'Speech recognition isn’t available',
    network:
      'Recording stopped: this phone needs a connection to understand speech. Type a note, or tap Record to try again.',
    failed:
      'Recording stopped. Your words so far are saved. Type a note, or tap Record to try again.',
  },
  photosOnly: {
    permission:
      'Allow the microphone and speech recognition in Settings, or take photos and type your notes.',
    unavailable:
      'Turn on dictation for this phone, or take photos and type your notes.',
    accept: 'Continue with photos only',
    openSettings: 'Open Settings',
  },
  writeUp: {
    title: 'Write-up',
    editTitle: 'Edit write-up',
    recordMore: 'Record more',
    segments: 'Photos and notes',
    noSegments: 'No photos or notes in this walkthrough.',
    pendingText: 'Since the last photo',
    deleteMessage:
      'Its words and its PDF are deleted. Its photos stay in the photo log.',
  },
  segment: {
    photo: 'Open photo {{number}}',
    menu: 'Options for note {{number}}',
    menuTitle: 'Note {{number}}',
    noText: 'No words',
    addText: 'Tap to add words',
    edit: 'Edit words',
    makeTask: 'Make a task',
  },
  move: {
    titles: {
      previous: 'Move words to the previous photo',
      next: 'Move words to the next photo',
    },
    sheetTitle: 'Move words',
    targets: { previous: 'Previous photo', next: 'Next photo' },
    hints: {
      previous: 'Tap the last word to move.',
      next: 'Tap the first word to move.',
    },
    wordCount: 'words to move',
    selectAll: 'Select all',
    submit_one: 'Move {{count, number}} word',
    submit_other: 'Move {{count, number}} words',
  },
  pdf: {
    export: 'Export PDF',
    fileName: '{{title}} {{date}} {{siteName}}',
    author: 'Walked by {{name}}',
    badge: 'PDF',
    stored: 'Saved PDF',
    storedAt: 'As exported {{time}}',
    photoOmitted: 'This photo couldn’t be included.',
    loadFailure_one:
      '{{count}} photo couldn’t be loaded. Check your connection.',
    loadFailure_other:
      '{{count}} photos couldn’t be loaded. Check your connection.',
    exportAnyway: 'Export anyway',
  },
  changes: {
    createSegment: 'Add to “{{title}}”',
    updateSegment: 'Edit words in “{{title}}”',
    storePdf: 'Save the PDF of “{{title}}”',
  },
} as const;
