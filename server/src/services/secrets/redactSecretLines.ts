import type { OcrLine, OcrResult } from '@siteroll/core/ocr/types';
import sharp from 'sharp';
import type { SecretFilter } from './secretFilter';

/** About 1,000 tokens for a vision model, which fits Ollama's default context. */
const MAX_EDGE = 1024;

export function findSecretLines(
  lines: OcrLine[],
  filter: SecretFilter,
): OcrLine[] {
  const secrets = filter.findSecrets(lines.map(line => line.text).join('\n'));
  let offset = 0;
  return lines.filter(line => {
    const start = offset;
    offset += line.text.length + 1;
    return secrets.some(range => range.start < offset - 1 && range.end > start);
  });
}

/** Returns a JPEG without metadata in which each line that holds a secret is painted black. */
export async function redactSecretLines(
  photo: Buffer,
  ocrResult: OcrResult,
  filter: SecretFilter,
): Promise<Buffer> {
  const scale = Math.min(
    1,
    MAX_EDGE / Math.max(ocrResult.width, ocrResult.height),
  );
  const width = Math.max(1, Math.round(ocrResult.width * scale));
  const height = Math.max(1, Math.round(ocrResult.height * scale));
  const polygons = findSecretLines(ocrResult.lines, filter).map(
    ({ quad }) => `<polygon points="${quad.join(' ')}"/>`,
  );
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="scale(${scale})" stroke="black" stroke-width="${4 / scale}">${polygons.join('')}</g></svg>`;
  return sharp(photo)
    .autoOrient()
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg()
    .toBuffer();
}
