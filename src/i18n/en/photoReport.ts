export const photoReport = {
  title: 'Photo report',
  description:
    'A PDF of up to {{limit}} photos, each with its caption, times and who added it. Retakes show as before and after.',
  startDate: 'From',
  endDate: 'To',
  noStartDate: 'The first photo',
  noEndDate: 'The latest photo',
  includeMarkup: 'Include marked-up copies',
  includeMarkupHint: 'Each is labeled as a copy',
  emptyTitle: 'No photos to report',
  emptyMessage: 'Try another unit or other dates.',
  overLimit:
    'One report holds at most {{limit}} photos. Choose one unit or fewer days, and make another report for the rest.',
  share: 'Share the PDF',
  shareAnyway: 'Share anyway',
  failure: {
    byCaption: '“{{caption}}”',
    byTime: 'the photo from {{time}}',
    message_zero: 'Couldn’t get {{names}}. Tap Share the PDF to try again.',
    message_one:
      'Couldn’t get {{names}} and {{count}} other photo. Tap Share the PDF to try again.',
    message_other:
      'Couldn’t get {{names}} and {{count}} other photos. Tap Share the PDF to try again.',
  },
  fileName: 'Photo report {{date}} - {{siteName}}',
  pdf: {
    location: 'Location',
    period: 'Period',
    photos: 'Photos',
    countWithMissing: '{{photoCount}}, with {{missingCount}} not shown',
    author: 'Prepared by',
    pairs: 'Before and after',
    otherPhotos: 'Other photos',
    photoNumber: 'Photo {{number}}',
    taken: 'Taken',
    uploaded: 'Uploaded',
    uploader: 'Added by',
    fingerprint: 'Fingerprint',
    noCaptureTime: 'Unknown, so filed by upload time',
    notUploaded: 'Not uploaded yet',
    markup: 'Marked-up copy',
    markupOf: 'Marked-up copy of photo {{number}}',
    redacted: 'Numbers covered',
    missingImage: 'This photo couldn’t be loaded when the report was made.',
    notes: {
      title: 'How to read this report',
      times:
        '“Taken” is the time that the camera or phone gave the photo. “Uploaded” is the time that the Siteroll server received it. Neither can be edited in Siteroll. All times are in the {{timeZone}} time zone.',
      fingerprint:
        'The fingerprint is the SHA-256 checksum of the full-size photo as Siteroll stores it: a file with the same checksum is that photo, unaltered. The photos in this report are reduced in size. Marking up a photo makes a separate copy and leaves the original as it was.',
    },
  },
} as const;
