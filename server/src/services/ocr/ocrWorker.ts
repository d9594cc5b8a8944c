import { scaleQuad } from '@siteroll/core/ocr/geometry';
import { recognizeText } from '@siteroll/core/ocr/recognizeText';
import type { OcrModels, OcrResult } from '@siteroll/core/ocr/types';
import { decodeImage, type DecodedImage } from './decodeImage';
import { loadOcrModels } from './ocrModels';

export interface OcrTask {
  bytes: Uint8Array;
  /** Shared memory. The pool sets element 0 to abort the task between two inferences. */
  abortFlag: Int32Array;
}

/** A decode failure is a value because error classes do not survive the thread boundary. */
export type OcrTaskOutcome = { result: OcrResult } | { decodeFailure: string };

let models: OcrModels | undefined;

export async function runOcrTask({
  bytes,
  abortFlag,
}: OcrTask): Promise<OcrTaskOutcome> {
  let decoded: DecodedImage;
  try {
    decoded = await decodeImage(bytes);
  } catch (error) {
    return { decodeFailure: String(error) };
  }
  models ??= await loadOcrModels();
  const { lines } = await recognizeText(decoded.image, models, {
    signal: {
      get aborted() {
        return Atomics.load(abortFlag, 0) !== 0;
      },
    },
  });
  const scale = decoded.originalSize.width / decoded.image.width;
  return {
    result: {
      ...decoded.originalSize,
      lines: lines.map(line => ({
        ...line,
        quad: scaleQuad(line.quad, scale),
      })),
    },
  };
}
