export const site = {
  units: {
    label: 'Unit',
    named: 'Unit {{unit}}',
    none: 'No unit',
    all: 'All units',
  },
  noAccess: {
    title: 'You can’t open this',
    message: 'Ask the site’s owner if you need access.',
  },
  missing: {
    title: 'This is no longer here',
    message: 'It was deleted, or you no longer have access to it.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your photos and changes are still saved on this phone.',
    restart: 'Start again',
    copy: 'Copy details',
    copied: 'Copied',
    details:
      'If it keeps happening, clear the cache while you have a connection. Waiting changes and drafts stay.',
    clearCache: 'Clear cache and start again',
  },
} as const;
