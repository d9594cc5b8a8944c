import {
  findBoxesBelow,
  findBoxesRightOf,
  type TextBox,
} from '@siteroll/core/ocr/layout';
import { parseWholeName } from '../fields/personName';
import { classifyLabel, correctLabel } from '../ticket/classifyLabel';
import { parseLine } from '../ticket/parseLine';
import { UNFINISHED_LINE } from '../ticket/parseTicket';
import { MONTH, WEEKDAY } from '../vocabulary/deadlines';
import type { LabelKind } from '../vocabulary/labels';
import { compilePattern } from '../vocabulary/terms';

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

const MIN_WRAPPED_LINE_LENGTH = 25;
const MIN_PARAGRAPH_LINE_LENGTH = 50;
const SPLIT_DATE = compilePattern`^(?:${WEEKDAY}[.,]? ${MONTH}\b|${MONTH}\.? \d|(?:eod|cob|next|this) ${WEEKDAY}\b)`;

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
    const boxText = correctLabel(box.text) ?? box.text;
    const block = {
      ...box,
      text: boxText,
      boxes: [box],
      labelKind: classifyLabel(boxText),
    };
    for (const next of findBoxesRightOf(box, [...remaining])) {
      const text = `${block.text} ${next.text}`;
      const labelKind = classifyLabel(text);
      const isSeparateLabel =
        !labelKind && (block.labelKind || classifyLabel(next.text));
      if (
        next.left - block.right > MAX_WORD_GAP * block.height ||
        isSeparateLabel
      ) {
        break;
      }
      Object.assign(block, {
        text,
        labelKind,
        right: next.right,
        boxes: [...block.boxes, next],
      });
      remaining.delete(next);
    }
    remaining.delete(box);
    blocks.push(block);
  }
  return blocks;
}

function isNextLine(line: TextBlock, next: TextBlock): boolean {
  const isCentered =
    Math.abs(line.left + line.right - next.left - next.right) < line.height;
  const heightRatio = next.height / line.height;
  return (
    (isLeftAligned(line, next) || isCentered) &&
    next.centerY - line.centerY <
      MAX_LINE_PITCH * Math.max(line.height, next.height) &&
    heightRatio > 0.75 &&
    heightRatio < 1.33
  );
}

/** True when a name or a date runs across the end of a long line. */
function splitsValue(line: TextBlock, next: TextBlock): boolean {
  const lastWord = line.text.split(' ').at(-1)!;
  const firstWord = next.text.split(' ')[0]!;
  return (
    line.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    !startsWithLabel(next) &&
    (SPLIT_DATE.test(`${lastWord} ${firstWord}`) ||
      (/^\p{Lu}\p{Ll}+$/u.test(lastWord) &&
        !startsWithLabel(line) &&
        parseWholeName({ text: `${lastWord} ${firstWord}`, start: 0 }) !==
          null))
  );
}

function isWrappedText(line: TextBlock, next: TextBlock): boolean {
  const joinedText = `${line.text} ${next.text}`;
  if (splitsValue(line, next)) {
    return true;
  }
  if (/[.!?>:]$/.test(line.text)) {
    return false;
  }
  if (line.labelKind || classifyLabel(joinedText)) {
    return (
      /^(?:by|to|on|date|no\.?|number|name)$/i.test(next.text) &&
      classifyLabel(joinedText) !== null
    );
  }
  if (parseWholeName({ text: line.text, start: 0 })) {
    return (
      joinedText.split(' ').length === 2 &&
      parseWholeName({ text: joinedText, start: 0 }) !== null
    );
  }
  const startsWithCapital = /^\p{Lu}/u.test(next.text);
  const startsNewText = startsWithLabel(next)
    ? startsWithCapital || next.text.includes(':')
    : startsWithCapital &&
      /\p{Ll}/u.test(next.text) &&
      !UNFINISHED_LINE.test(line.text) &&
      line.text.length < MIN_PARAGRAPH_LINE_LENGTH;
  // A line wraps only when the next word does not fit on it.
  const firstWordWidth =
    ((next.right - next.left) * (next.text.split(' ')[0]!.length + 1)) /
    next.text.length;
  return (
    !startsNewText && line.right + firstWordWidth + line.height > next.right
  );
}

/** Joins the lines of a wrapped paragraph, chat bubble or table cell. */
export function joinWrappedLines(lines: TextBlock[]): TextBlock[] {
  const remaining = new Set(lines);
  const valuesBesideLabels = new Set(
    lines
      .filter(line => line.labelKind)
      .map(label => findBoxesRightOf(label, lines)[0]),
  );
  const blocks: TextBlock[] = [];
  for (const firstLine of remaining) {
    const block = { ...firstLine };
    let line = firstLine;
    for (;;) {
      const next = findBoxesBelow(line, lines)[0] as TextBlock | undefined;
      if (
        !next ||
        !remaining.has(next) ||
        !isNextLine(line, next) ||
        !isWrappedText(line, next) ||
        (valuesBesideLabels.has(next) && !/^\p{Ll}/u.test(next.text))
      ) {
        break;
      }
      block.text += ` ${next.text}`;
      block.labelKind = classifyLabel(block.text);
      block.boxes = [...block.boxes, ...next.boxes];
      block.bottom = next.bottom;
      remaining.delete(next);
      line = next;
    }
    blocks.push(block);
  }
  return blocks;
}
