export type Point = [x: number, y: number];

/** Four corners, clockwise from the top left of the text as it is read. */
export type Quad = [Point, Point, Point, Point];

export interface OcrLine {
  /** Empty when a text region was detected but no character was recognized. */
  text: string;
  /** Mean character probability, from 0 to 1. */
  confidence: number;
  /** In the pixels of the input image, whatever the rotation of the page. */
  quad: Quad;
  /** The center of each character of `text`, as a fraction of the quad's width. */
  characterCenters: number[];
  /** For each character, the probability that it is right and that none beside it was dropped. */
  characterConfidences: number[];
}

export interface OcrResult {
  width: number;
  height: number;
  lines: OcrLine[];
}

export interface FloatTensor {
  data: Float32Array;
  dims: readonly number[];
}

/** The PP-OCRv4 models, loaded into the ONNX runtime of the platform. */
export interface OcrModels {
  runDetection(input: FloatTensor): Promise<FloatTensor>;
  runRecognition(input: FloatTensor): Promise<FloatTensor>;
  /** The content of the recognition model's dictionary file: one character a line. */
  dictionary: string;
}
