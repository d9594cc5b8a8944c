export const settings = {
  title: 'Settings',
  sections: { account: 'Account', device: 'This phone', help: 'Help' },
  name: {
    title: 'Name',
    label: 'Your name',
    hint: 'Your team sees it on your photos and tasks.',
    edit: '{{name}}, {{email}}, change your name',
  },
  accountType: {
    title: 'Account type',
    hint: 'This only decides whether you can create sites. You keep the sites you have, with the same access.',
  },
  password: {
    title: 'Password',
    subtitle: 'Change it, or set one',
    sheetTitle: 'Change your password',
    current: 'Current password',
    useCode: 'Forgot it, or never set one?',
    submit: 'Change password',
    saved: 'Password changed. Your other devices are signed out.',
  },
  theme: {
    title: 'Theme',
    options: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  },
  outbox: { empty: 'Everything has been sent' },
  editSite: { subtitle: 'Name, units and time zone' },
  signOutEverywhere: {
    title: 'Sign out everywhere',
    subtitle: 'If you lost a phone',
  },
  deletion: {
    permanent: 'This can’t be undone.',
    label: 'Type “{{name}}” to confirm',
    mismatch: 'That doesn’t match “{{name}}”.',
    planTitle: 'A paid plan is not canceled',
    planMessage:
      'Cancel it in the App Store or Google Play, or the store keeps charging you.',
  },
  deleteSite: {
    title: 'Delete site',
    subtitle: 'With all its photos and records',
    heading: 'Delete “{{name}}”?',
    recordsTitle: 'Every photo and record is erased',
    recordsMessage:
      'Tasks, documents, bills and the ledger too. Your other sites stay as they are.',
    teamTitle: 'Your team loses access at once',
    teamMessage: 'The site is removed from their phones.',
    exportTitle: 'Export a copy first',
    exportMessage: 'One ZIP file with everything in it.',
    submit: 'Delete this site for good',
    done: '“{{name}}” was deleted',
  },
  deleteAccount: {
    title: 'Delete account',
    subtitle: 'With the sites you own',
    heading: 'Delete your account?',
    sitesTitle_one: 'The site you own is erased, for your team too',
    sitesTitle_other:
      'The {{count}} sites you own are erased, for your teams too',
    personalTitle: 'Your details are erased',
    personalMessage:
      'Name, e-mail address, to-dos, assistant chats, and everything on this phone, unsent changes included.',
    teamTitle: 'Your work on other people’s sites stays',
    teamMessage: 'Photos and records that you added there show “Deleted user”.',
    submit: 'Delete my account for good',
    done: 'Your account was deleted',
  },
  storage: {
    title: 'Storage',
    subtitle: 'Space used, and clear cache',
    total: 'Used on this phone',
    categories: {
      cachedFiles: {
        title: 'Photos and documents',
        description: 'Cached copies of what you opened',
      },
      cachedRecords: {
        title: 'Lists and records',
        description: 'Cached for use with no signal',
      },
      drafts: {
        title: 'Unsaved work',
        description: 'Drafts and preferences. Never cleared.',
      },
      outbox: {
        title: 'Waiting changes',
        description: 'Not sent yet. Never cleared.',
      },
    },
    clear: 'Clear cache',
    confirmTitle: 'Clear {{size}} of cached copies?',
    confirmMessage:
      'They download again when you open them, so you’ll need a connection. Waiting changes and drafts stay.',
    cleared: 'Cache cleared',
  },
  privacy: {
    title: 'What is stored and sent',
    subtitle: 'Your data, in plain words',
    topics: {
      server: {
        title: 'On the server',
        body: 'Your name and e-mail address, and each site’s photos, documents and records. Your password is stored only as a hash. Photos are stored without their GPS position.',
      },
      device: {
        title: 'On this phone',
        body: 'Your sign-in, drafts, changes that haven’t been sent, and copies of what you opened. Signing out removes the sign-in and the copies.',
      },
      team: {
        title: 'Who sees what',
        body: 'A site’s owner sees its records and chooses what each member sees. Your to-dos and assistant chats are private, from the owner too.',
      },
      secrets: {
        title: 'Codes and account numbers',
        body: 'Protected notes are encrypted on the server and never saved on the phone. Numbers on payment photos are covered before the photo leaves the phone. A bill keeps its last four digits, and its scan is not kept.',
      },
      model: {
        title: 'The assistant and drafts',
        body: 'The server reads the text in photos and tickets. If it has an AI model, that model gets your question and the open site’s records that you may see, or the photo or ticket being drafted. Codes, passwords and account numbers are masked first.',
      },
      thirdParties: {
        title: 'Other companies',
        body: 'There are no ads, analytics or trackers. Walkthroughs use your phone’s speech recognition, which may send the audio to Apple or Google; Siteroll keeps only the words. Plans are paid through the App Store or Google Play.',
      },
      deletion: {
        title: 'Taking it with you',
        body: 'You can export a site at any time, with or without a plan. Deleting a site or your account erases its records and files from the server. Backups keep them until they expire.',
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    versionLabel: 'Version',
    server: 'Server',
  },
  licenses: {
    title: 'Licenses',
    subtitle: 'The open-source work in Siteroll',
    search: 'Search licenses',
    noText:
      'Published under the {{license}} license. The package includes no license file.',
  },
} as const;
