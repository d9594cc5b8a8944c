/** Replaces these strings on an event's site, whose units are called areas and rooms spots. */
export const eventOverrides = {
  compare: {
    singlePhotoHint:
      'It takes two photos of the same area to see what has changed.',
  },
  drafts: { fields: { unit: 'Area', room: 'Spot' } },
  photoReport: {
    emptyMessage: 'Try another area or other dates.',
    overLimit:
      'One report holds at most {{limit}} photos. Choose one area or fewer days, and make another report for the rest.',
  },
  photos: {
    changes: {
      setUnit_one: 'Set the area of {{count}} photo',
      setUnit_other: 'Set the area of {{count}} photos',
    },
    log: {
      findUnit: 'Find an area',
      emptyMessage: 'Each photo is filed by date and area, with who added it.',
      emptyFilterMessage: 'Try another area or month.',
    },
    selection: { setUnit: 'Set area' },
    viewer: { edit: 'Edit caption and area' },
  },
  inventory: {
    fields: {
      namePlaceholder: 'e.g. Cable ties',
      locationPlaceholder: 'e.g. Crew van',
    },
  },
  issues: {
    fields: {
      titlePlaceholder: 'e.g. Power cut at the main stage',
      actionSoFarPlaceholder: 'e.g. Started the spare generator',
      actionTakenPlaceholder: 'e.g. Replaced the cable and tested it',
    },
  },
  maintenance: {
    schedule: {
      namePlaceholder: 'e.g. Refuel the generator',
      empty: {
        message: 'Plan regular work, like refueling and safety checks.',
      },
    },
  },
  ledger: {
    empty: {
      message: 'Track what vendors or sponsors pay you each month.',
    },
  },
  search: {
    start: {
      message:
        'Try an area, a name or a serial number. Search also reads the words in photos and documents.',
    },
  },
  site: {
    units: {
      label: 'Area',
      named: 'Area {{unit}}',
      none: 'No area',
      all: 'All areas',
    },
  },
  sites: {
    units: {
      title: 'Areas',
      titleWithCount: 'Areas · {{count, number}}',
      input: 'Areas to add',
      add: 'Add areas',
      search: 'Find an area',
      editHint: 'Tap an area to rename or remove it.',
      name: 'Area name',
    },
  },
  tasks: { fields: { unit: 'Area', room: 'Spot' } },
};
