/** The files that `npm run assets` generates, relative to the root of the app's assets. */
export const assetPaths = {
  ocrDetection: 'ocr/detection.onnx',
  ocrRecognition: 'ocr/recognition.onnx',
  ocrDictionary: 'ocr/dictionary.txt',
  viewerPage: 'viewer/viewer.html',
} as const;
