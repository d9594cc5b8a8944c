import {
  getBounds,
  getQuadCenter,
  getQuadHeight,
  type Bounds,
} from './geometry';
import type { OcrLine } from './types';
import { createUprightTransform } from './uprightTransform';

/** Exceeds the number of boxes in three rows of a wide table. */
const NEARBY_BOX_COUNT = 60;

/** An OCR line in upright coordinates. Only differences between coordinates are meaningful. */
export interface TextBox extends Bounds {
  text: string;
  height: number;
  centerY: number;
  line: OcrLine;
}

export interface PageLayout {
  /** In reading order. */
  boxes: TextBox[];
  /** Top to bottom, each from left to right. */
  rows: TextBox[][];
}

export function isSameRow(first: TextBox, second: TextBox): boolean {
  return (
    Math.abs(first.centerY - second.centerY) <
    (first.height + second.height) / 4
  );
}

/** Negative when there is a gap between the boxes. */
export function getHorizontalOverlap(first: Bounds, second: Bounds): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

export function groupIntoRows(boxes: readonly TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  for (const box of [...boxes].sort(
    (first, second) => first.centerY - second.centerY,
  )) {
    const row = rows.at(-1);
    if (row?.every(member => isSameRow(member, box))) {
      row.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows.map(row => row.sort((first, second) => first.left - second.left));
}

/** Converts every line, with or without text, and keeps their order. */
export function convertToTextBoxes(lines: readonly OcrLine[]): TextBox[] {
  const transformPoint = createUprightTransform(lines.map(line => line.quad));
  return lines.map(line => {
    const { left, right } = getBounds(line.quad.map(transformPoint));
    const [, centerY] = transformPoint(getQuadCenter(line.quad));
    const height = getQuadHeight(line.quad);
    const top = centerY - height / 2;
    return {
      text: line.text,
      left,
      top,
      right,
      bottom: top + height,
      height,
      centerY,
      line,
    };
  });
}

/** Lays out the lines that have text as they would stand on a flat, upright page. */
export function buildLayout(lines: readonly OcrLine[]): PageLayout {
  const rows = groupIntoRows(
    convertToTextBoxes(lines.filter(line => line.text !== '')),
  );
  return { boxes: rows.flat(), rows };
}

/** The text of the page, one row a line. */
export function getLayoutText({ rows }: PageLayout): string {
  return rows.map(row => row.map(box => box.text).join(' ')).join('\n');
}

/** The boxes around `index` in reading order. Searching only these keeps a pass over a page linear. */
export function getNearbyBoxes(
  boxes: readonly TextBox[],
  index: number,
): TextBox[] {
  return boxes.slice(
    Math.max(0, index - NEARBY_BOX_COUNT),
    index + NEARBY_BOX_COUNT,
  );
}

/** The boxes to the right of `label` on its row, nearest first. */
export function findBoxesRightOf(
  label: TextBox,
  boxes: readonly TextBox[],
): TextBox[] {
  return boxes
    .filter(
      box => box.left > (label.left + label.right) / 2 && isSameRow(label, box),
    )
    .sort((first, second) => first.left - second.left);
}

/** The boxes under `label` and within `maxGapInLines` of its height, nearest first. */
export function findBoxesBelow(
  label: TextBox,
  boxes: readonly TextBox[],
  maxGapInLines = 2,
): TextBox[] {
  return boxes
    .filter(
      box =>
        box.centerY > label.centerY &&
        !isSameRow(label, box) &&
        box.top - label.bottom <= maxGapInLines * label.height &&
        getHorizontalOverlap(label, box) > 0,
    )
    .sort((first, second) => first.centerY - second.centerY);
}
