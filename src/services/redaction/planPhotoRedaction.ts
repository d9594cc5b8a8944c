import { MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import { recognizeText } from '@siteroll/core/ocr/recognizeText';
import type { Quad } from '@siteroll/core/ocr/types';
import {
  planRedaction,
  REDACTION_DETECTION_SIDE,
  type RedactionPlan,
} from '@siteroll/core/redaction/planRedaction';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';

export const STALL_TIMEOUT_MS = 30_000;

/** It holds no recognized text, so the numbers themselves never reach the app's state. */
export interface PhotoRedactionPlan extends RedactionPlan {
  /** Every detected line, so that a tap can redact one whole. */
  lineQuads: Quad[];
}

interface PlanOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

const MANUAL_PLAN: PhotoRedactionPlan = {
  quads: [],
  lineQuads: [],
  accountLast4: null,
  isConclusive: false,
};

/** Never rejects: a failure, an abort or `STALL_TIMEOUT_MS` without progress gives an inconclusive plan. */
export function planPhotoRedaction(
  device: Pick<DeviceServices, 'imageCodec' | 'loadOcrModels'>,
  photo: LocalFile,
  { signal, onProgress }: PlanOptions,
): Promise<PhotoRedactionPlan> {
  return new Promise(resolve => {
    const recognition = new AbortController();
    const fallBackToManual = () => finishPlanning(MANUAL_PLAN);
    let stallTimer = setTimeout(fallBackToManual, STALL_TIMEOUT_MS);

    function finishPlanning(plan: PhotoRedactionPlan): void {
      clearTimeout(stallTimer);
      recognition.abort();
      resolve(plan);
    }

    async function handleProgress(fraction: number): Promise<void> {
      if (recognition.signal.aborted) {
        return;
      }
      clearTimeout(stallTimer);
      stallTimer = setTimeout(fallBackToManual, STALL_TIMEOUT_MS);
      onProgress(fraction);
      // A macrotask between lines lets the JavaScript thread render and handle touches.
      await new Promise<void>(resume => setTimeout(resume, 0));
    }

    async function recognizePhoto(): Promise<PhotoRedactionPlan> {
      const image = await device.imageCodec.decodeImage(photo, MAX_PHOTO_EDGE);
      const { lines } = await recognizeText(
        image,
        await device.loadOcrModels(),
        {
          detectionSide: REDACTION_DETECTION_SIDE,
          signal: recognition.signal,
          onProgress: handleProgress,
        },
      );
      return {
        ...planRedaction(lines),
        lineQuads: lines.map(line => line.quad),
      };
    }

    signal.addEventListener('abort', fallBackToManual);
    recognizePhoto().then(finishPlanning, fallBackToManual);
  });
}
