import { fitWithinEdge } from '@siteroll/core/images/imageSize';
import { padQuad, scaleQuad } from '@siteroll/core/ocr/geometry';
import { buildLayout, getLayoutText } from '@siteroll/core/ocr/layout';
import type { OcrResult } from '@siteroll/core/ocr/types';
import { paintQuads } from '@siteroll/core/redaction/paintQuads';
import sharp from 'sharp';
import { findSecretLines } from './findSecretLines';
import { SECRET_MASK, type SecretFilter } from './secretFilter';

/** About 1,000 tokens for a vision model, which fits Ollama's default context. */
const MAX_EDGE = 1024;
const PADDING_PIXELS = 2;

export interface RecognizedPhoto {
  bytes: Buffer;
  ocrResult: OcrResult;
}

/** Returns the photo, without metadata, and its text, with each line that holds a secret removed from both. */
export async function redactPhoto(
  { bytes, ocrResult }: RecognizedPhoto,
  filter: SecretFilter,
): Promise<{ jpeg: Buffer; text: string }> {
  const secretLines = findSecretLines(ocrResult.lines, filter);
  const { width, height } = fitWithinEdge(ocrResult, MAX_EDGE);
  const data = await sharp(bytes)
    .autoOrient()
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  paintQuads(
    { data, width, height },
    [...secretLines].map(({ quad }) =>
      padQuad(
        scaleQuad(quad, width / ocrResult.width),
        PADDING_PIXELS,
        PADDING_PIXELS,
      ),
    ),
  );

  const maskedLines = ocrResult.lines.map(line =>
    secretLines.has(line) ? { ...line, text: SECRET_MASK } : line,
  );
  return {
    jpeg: await sharp(data, { raw: { width, height, channels: 4 } })
      .jpeg()
      .toBuffer(),
    text: getLayoutText(buildLayout(maskedLines)),
  };
}
