import { getQuadWidth } from '@siteroll/core/ocr/geometry';
import { getHorizontalOverlap, type TextBox } from '@siteroll/core/ocr/layout';
import { isGenericHeading } from '../fields/headings';
import { parsePersonName } from '../fields/personName';
import { scoreRequest } from '../fields/requestTerms';
import { findBest } from '../span';
import { RELATED_LIST_CAPTION } from '../vocabulary/boilerplate';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { isLeftAligned, startsWithLabel, type TextBlock } from './textBlocks';

/** A heading is at least this much larger than the page's median line. */
const MIN_HEADING_SCALE = 1.15;
const MIN_LIST_LENGTH = 3;

const LIST_CAPTION = compilePattern`^(?:${RELATED_LIST_CAPTION})\b[^.]{0,24}$`;
const CHAT_COMPOSER =
  /^\W*(?:(?:text|type a|write a|send a|rcs|sms) ?)?i?message\b.{0,12}$/i;

/** A box's height alone grows with its length and descenders, so the width of its characters counts too. */
function estimateFontSize({ height, line }: TextBox): number {
  return Math.sqrt((height * getQuadWidth(line.quad)) / (line.text.length + 1));
}

/** Returns a function that gives the size of a box's text, relative to the median of `boxes`. */
export function createScaleGetter(boxes: TextBox[]): (box: TextBox) => number {
  const sizes = boxes
    .map(estimateFontSize)
    .sort((first, second) => first - second);
  const medianSize = sizes[Math.floor((sizes.length - 1) / 2)]!;
  return box => estimateFontSize(box) / medianSize;
}

/** The largest text that says what is to be done. */
export function findHeading(
  freeBlocks: TextBlock[],
  allBlocks: TextBlock[],
): TextBlock | undefined {
  const getScale = createScaleGetter(allBlocks);
  return findBest(
    freeBlocks.filter(
      block =>
        getScale(block) >= MIN_HEADING_SCALE &&
        splitWords(block.text).length > 1 &&
        scoreRequest(block.text) > 0 &&
        !startsWithLabel(block) &&
        !isGenericHeading(block.text),
    ),
    block => getScale(block) * (1 + scoreRequest(block.text) / 4),
  );
}

function statesProblem({ labelKind, text }: TextBlock): boolean {
  return labelKind === 'title' || scoreRequest(text) > 0;
}

/** Menus and lists of other tickets, whose units and dates are not this ticket's. */
export function findSidebarBlocks(
  freeBlocks: TextBlock[],
  mainBlocks: TextBlock[],
): TextBlock[] {
  const captionedBlocks = freeBlocks
    .filter(block => LIST_CAPTION.test(block.text))
    .flatMap(caption => {
      const column = freeBlocks.filter(
        block =>
          block.top >= caption.top &&
          Math.abs(block.left - caption.left) < 2 * caption.height,
      );
      // Above the ticket itself, "My requests" is a link back to the list.
      const isAboveTicket = mainBlocks.some(
        block =>
          block.top > caption.top && getHorizontalOverlap(block, caption) > 0,
      );
      return isAboveTicket ? [caption] : column;
    });

  const mainLeft = Math.min(...mainBlocks.map(block => block.left));
  const leftBlocks =
    mainBlocks.length > 0
      ? freeBlocks.filter(block => block.right < mainLeft)
      : [];
  const listedBlocks = leftBlocks.filter(block => {
    const column = freeBlocks.filter(other => isLeftAligned(block, other));
    const leftCount = column.filter(other => other.right < mainLeft).length;
    return leftCount >= MIN_LIST_LENGTH && leftCount >= 0.7 * column.length;
  });
  const mainRight = Math.max(...mainBlocks.map(block => block.right));
  const rightBlocks = mainBlocks.some(statesProblem)
    ? freeBlocks.filter(block => block.left > mainRight)
    : [];
  const relatedBlocks = rightBlocks.filter(block => {
    const column = rightBlocks.filter(other => isLeftAligned(block, other));
    return (
      column.length >= MIN_LIST_LENGTH &&
      column.some(other => scoreRequest(other.text) === 3)
    );
  });
  return [...captionedBlocks, ...listedBlocks, ...relatedBlocks];
}

/** The contact's name at the top of a messaging app. */
export function findChatContact(blocks: TextBlock[]): TextBlock | undefined {
  if (!blocks.some(block => CHAT_COMPOSER.test(block.text))) {
    return undefined;
  }
  const firstMessageIndex = blocks.findIndex(
    block => splitWords(block.text).length > 4,
  );
  return blocks
    .slice(0, Math.max(0, firstMessageIndex))
    .find(
      ({ text }) =>
        (parsePersonName({ text: text.replace(/^\W+/, ''), start: 0 }, 'prose')
          ?.text.length ?? 0) > 3,
    );
}
