export const sync = {
  errors: {
    unreachable:
      'Siteroll can’t reach the server. Check your connection and try again.',
    timeout: 'The server is taking too long to answer. Try again.',
    too_large: 'This file is too large for the server.',
    download_failed: 'This file couldn’t be downloaded.',
    file_missing: 'This file is no longer on this phone.',
    unexpected: 'That didn’t work. Try again.',
  },
  partialList: 'Only what’s saved on this phone. There may be more.',
  banner: {
    offline: 'Offline · showing what’s saved on this phone',
    offlineChanges_one:
      'Offline · {{count, number}} change will send when you reconnect',
    offlineChanges_other:
      'Offline · {{count, number}} changes will send when you reconnect',
    retrying_one: '{{count, number}} change is waiting to send',
    retrying_other: '{{count, number}} changes are waiting to send',
    rejected_one: '{{count, number}} change wasn’t saved · See why',
    rejected_other: '{{count, number}} changes weren’t saved · See why',
    lapsedOwner: 'Read-only · choose a plan to edit this site again',
    lapsedMember: 'Read-only until the owner renews this site’s plan',
  },
} as const;
