export const compare = {
  title: 'Change over time',
  unitTitle: '{{unit}} over time',
  mode: 'View',
  modes: { slider: 'Slider', sideBySide: 'Side by side' },
  sliderLabel: 'Divider between {{before}} and {{after}}',
  uploadedOn: 'Uploaded {{date}}',
  daysApart_zero: 'Same day',
  daysApart_one: '{{count, number}} day apart',
  daysApart_other: '{{count, number}} days apart',
  timeline: 'Timeline',
  activeSide: 'Photo to change',
  sides: { before: 'Before', after: 'After' },
  pickHints: {
    before: 'Pick the earlier photo',
    after: 'Pick the later photo',
  },
  retake: 'Retake from this angle',
  retakeHint:
    'Nothing to compare with yet. Retake this photo to see what has changed.',
  singlePhotoHint:
    'It takes two photos of the same unit to see what has changed.',
  emptyTitle: 'No photos to compare',
  share: {
    title: 'Share this comparison',
    photos: 'Both photos',
    photosDescription: 'Full size, named by date',
    pdf: 'Before and after PDF',
    pdfDescription: 'With captions, times and who uploaded them',
  },
} as const;
