import {
  buildLayout,
  findBoxesBelow,
  type TextBox,
} from '@siteroll/core/ocr/layout';
import type { OcrLine } from '@siteroll/core/ocr/types';
import type { SecretFilter } from './secretFilter';

/** Below this confidence, a line could be a secret whose text the filter cannot match. */
const MIN_CONFIDENCE = 0.7;

function findSecretBoxes(
  boxes: TextBox[],
  separator: string,
  filter: SecretFilter,
): TextBox[] {
  const secrets = filter.findSecrets(
    boxes.map(box => box.text).join(separator),
  );
  let nextStart = 0;
  return boxes.filter(box => {
    const start = nextStart;
    const end = start + box.text.length;
    nextStart = end + separator.length;
    return secrets.some(secret => secret.start < end && secret.end > start);
  });
}

/** A label and its value are often separate lines, so each line is filtered with its neighbors too. */
export function findSecretLines(
  lines: OcrLine[],
  filter: SecretFilter,
): Set<OcrLine> {
  const { rows, boxes } = buildLayout(lines);
  const secretBoxes = [
    ...rows.flatMap(row => findSecretBoxes(row, ' ', filter)),
    ...boxes.flatMap(box =>
      findSecretBoxes(
        [box, ...findBoxesBelow(box, boxes).slice(0, 1)],
        '\n',
        filter,
      ),
    ),
  ];
  return new Set([
    ...secretBoxes.map(box => box.line),
    ...lines.filter(line => line.confidence < MIN_CONFIDENCE),
  ]);
}
