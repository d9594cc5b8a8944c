import { findBoxesBelow, findBoxesRightOf, type TextBox } from '@siteroll/core/ocr/layout';
import { parseWholeName } from '../fields/personName';
import { classifyLabel } from '../ticket/classifyLabel';
import { parseLine } from '../ticket/parseLine';
import type { LabelKind } from '../vocabulary/labels';

/** One or more OCR boxes that read as one piece of text. Its geometry is that of its first row. */
export interface TextBlock extends TextBox {
  boxes: TextBox[];
  /** Set when the block is a label and nothing else. */
  labelKind: LabelKind | null;
}

/** In line heights. */
const MAX_WORD_GAP = 0.5;
const MAX_LINE_PITCH = 1.45;
const MAX_INDENT = 0.8;

export function isLeftAligned(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.left - second.left) < MAX_INDENT * first.height;
}

/** True for a label alone, and for a label with its value. */
export function startsWithLabel({ text }: TextBox): boolean {
  return text.endsWith(':') || Boolean(parseLine({ text, start: 0 })[0]?.kind);
}

/** Joins boxes that the detector split between two words. `boxes` are in reading order. */
export function joinWords(boxes: TextBox[]): TextBlock[] {
  const remaining = new Set(boxes);
  const blocks: TextBlock[] = [];
  for (const box of remaining) {
    const block = { ...box, boxes: [box], labelKind: classifyLabel(box.text) };
    for (const next of findBoxesRightOf(box, [...remaining])) {
      const text = `${block.text} ${next.text}`;
      const labelKind = classifyLabel(text);
      const isSeparateLabel = !labelKind && (block.labelKind || classifyLabel(next.text));
      if (next.left - block.right > MAX_WORD_GAP * block.height || isSeparateLabel) {
        break;
      }
      Object.assign(block, { text, labelKind, right: next.right, boxes: [...block.boxes, next] });
      remaining.delete(next);
    }
    remaining.delete(box);
    blocks.push(block);
  }
  return blocks;
}

function isContinuation(line: TextBlock, next: TextBlock): boolean {
  const heightRatio = next.height / line.height;
  const nextWidth = next.right - next.left;
  const firstWordWidth = (nextWidth * (next.text.split(' ')[0]!.length + 1)) / next.text.length;
  const startsNewText = /^\p{Lu}/u.test(next.text) && /\p{Ll}/u.test(next.text) && line.text.length < 24;
  return (
    isLeftAligned(line, next) &&
    next.centerY - line.centerY < MAX_LINE_PITCH * Math.max(line.height, next.height) &&
    heightRatio > 0.75 &&
    heightRatio < 1.33 &&
    // A line wraps only when the next word does not fit on it.
    line.right + firstWordWidth + line.height > next.right &&
    !/[.!?>:]$/.test(line.text) &&
    !startsNewText &&
    !line.labelKind &&
    !(startsWithLabel(next) && /^\p{Lu}|:/u.test(next.text)) &&
    !parseWholeName({ text: line.text, start: 0 })
  );
}

/** Joins the lines of a wrapped paragraph, chat bubble or table cell. */
export function joinWrappedLines(lines: TextBlock[]): TextBlock[] {
  const remaining = new Set(lines);
  const blocks: TextBlock[] = [];
  for (const firstLine of remaining) {
    const block = { ...firstLine };
    let line = firstLine;
    for (;;) {
      const next = findBoxesBelow(line, lines)[0] as TextBlock | undefined;
      if (!next || !remaining.has(next) || !isContinuation(line, next)) {
        break;
      }
      block.text += ` ${next.text}`;
      block.boxes = [...block.boxes, ...next.boxes];
      block.bottom = next.bottom;
      remaining.delete(next);
      line = next;
    }
    blocks.push(block);
  }
  return blocks;
}
