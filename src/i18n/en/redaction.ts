export const redaction = {
  title: 'Cover numbers',
  batchPosition: '{{siteName}} · {{position}} of {{total}}',
  status: {
    recognizing: {
      title: 'Looking for numbers',
      message:
        'This happens on your phone. Nothing is sent until you have checked it.',
    },
    redacted: {
      title: 'Numbers covered',
      message:
        'Check that no account, routing or card number can still be read.',
    },
    noNumbers: {
      title: 'No numbers found',
      message:
        'If you can see an account, routing or card number, cover it yourself.',
    },
    inconclusive: {
      title: 'Cover the numbers yourself',
      message:
        'This photo wasn’t fully read. Cover every account, routing and card number to go on.',
    },
  },
  hint: 'Tap or drag to cover more.\nTap your box to remove it.',
  photoLabel_one: 'Payment photo with {{count, number}} covered area',
  photoLabel_other: 'Payment photo with {{count, number}} covered areas',
  undoBox: 'Undo last box',
  skipRecognition: 'Cover by hand instead',
  confirm: 'Use this photo',
} as const;
