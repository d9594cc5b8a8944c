export const device = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  panHint: 'Move around with two fingers',
  imageErrors: {
    notAnImage: 'This file isn’t a photo.',
    empty:
      'This photo is empty or couldn’t be downloaded. Check your connection and add it again.',
    truncated: 'This photo is damaged or incomplete. Try the original file.',
    tooLarge:
      'This photo is too large. The limit is {{megabytes}} MB and {{megapixels}} megapixels.',
    unsupportedFormat:
      'This device can’t open {{formatName}} photos. Save it as a JPEG and try again.',
  },
} as const;
