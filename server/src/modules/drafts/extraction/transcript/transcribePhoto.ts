import { buildLayout, type TextBox } from '@siteroll/core/ocr/layout';
import { getTextRangeQuad } from '@siteroll/core/ocr/textRange';
import type { OcrResult } from '@siteroll/core/ocr/types';
import type { Span } from '../span';
import { correctOcrText } from './correctOcrText';
import {
  findChatContact,
  findHeading,
  findSidebarBlocks,
  createScaleGetter,
} from './pageRegions';
import { pairLabels } from './pairLabels';
import {
  joinWords,
  joinWrappedLines,
  startsWithLabel,
  type TextBlock,
} from './textBlocks';
import { joinParts, type Transcript, type TranscriptPart } from './transcript';

const MIN_CONFIDENCE = 0.6;

function transcribeBlocks(
  blocks: TextBlock[],
  spansByBox: Map<TextBox, Span>,
): TranscriptPart[][] {
  const valuesByLabel = pairLabels(blocks);
  const values = new Set(valuesByLabel.values());
  const freeBlocks = blocks.filter(
    block => !values.has(block) && !valuesByLabel.has(block),
  );
  const contact = findChatContact(blocks);
  const heading = contact ? undefined : findHeading(freeBlocks, blocks);
  const mainBlocks = blocks.filter(
    block =>
      block === heading ||
      (valuesByLabel.has(block) && block.labelKind !== 'other') ||
      (!block.labelKind && startsWithLabel(block)),
  );
  const sidebarBlocks = new Set(findSidebarBlocks(freeBlocks, mainBlocks));

  const getParts = (block: TextBlock) =>
    block.boxes.flatMap(box => [' ', spansByBox.get(box)!]).slice(1);
  return blocks
    .filter(block => !values.has(block) && !sidebarBlocks.has(block))
    .map(block => {
      if (block.labelKind) {
        const value = valuesByLabel.get(block);
        return [
          block.text.replace(/:?$/, ': '),
          ...(value ? getParts(value) : ['-']),
        ];
      }
      return block === contact
        ? ['From: ', ...getParts(block)]
        : getParts(block);
    });
}

export function transcribePhoto({
  lines,
  width,
  height,
}: OcrResult): Transcript {
  const { boxes } = buildLayout(
    lines
      .filter(line => line.confidence >= MIN_CONFIDENCE)
      .map(line => ({ ...line, text: correctOcrText(line.text) })),
  );

  // Source offsets count through the text of all boxes in reading order.
  const spansByBox = new Map<TextBox, Span>();
  let offset = 0;
  for (const box of boxes) {
    spansByBox.set(box, { text: box.text, start: offset });
    offset += box.text.length;
  }

  const joined = joinParts(
    transcribeBlocks(joinWrappedLines(joinWords(boxes)), spansByBox),
  );
  const getScale = createScaleGetter(boxes);

  /** The characters of each box that `span` covers. */
  function findBoxRanges(span: Span) {
    const sourceOffsets = joined.getSourceOffsets(span);
    return [...spansByBox].flatMap(([box, { start, text }]) => {
      const indexes = sourceOffsets
        .map(sourceOffset => sourceOffset - start)
        .filter(index => index >= 0 && index < text.length);
      return indexes.length > 0
        ? { box, start: Math.min(...indexes), end: Math.max(...indexes) + 1 }
        : [];
    });
  }

  return {
    text: joined.text,
    hasWrappedLines: false,
    locateSpan: span => ({
      type: 'photo',
      width,
      height,
      quads: findBoxRanges(span).map(({ box, start, end }) =>
        getTextRangeQuad(box.line, start, end),
      ),
    }),
    measureSpan(span) {
      const ranges = findBoxRanges(span);
      const confidences = ranges.flatMap(({ box, start, end }) =>
        box.line.characterConfidences.filter(
          (_confidence, index) =>
            index >= start && index < end && /\w/.test(box.text[index]!),
        ),
      );
      return {
        scale: ranges[0] ? getScale(ranges[0].box) : 1,
        confidence: Math.min(1, ...confidences),
      };
    },
  };
}
