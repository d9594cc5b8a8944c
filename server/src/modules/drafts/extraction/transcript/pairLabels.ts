import { findBoxesBelow, findBoxesRightOf } from '@siteroll/core/ocr/layout';
import { isPlausibleValue } from '../ticket/isPlausibleValue';
import { isLeftAligned, startsWithLabel, type TextBlock } from './textBlocks';

/** A table's first row can be this many line heights under its header. */
const MAX_GAP_BELOW = 3.5;
const MAX_CAPTION_PITCH = 0.65;
const MIN_CAPTION_COUNT = 3;

interface Candidates {
  label: TextBlock;
  right?: TextBlock;
  below?: TextBlock;
}

function findCandidates(label: TextBlock, blocks: TextBlock[]): Candidates {
  const acceptValue = (block?: TextBlock) =>
    block &&
    !startsWithLabel(block) &&
    isPlausibleValue(label.labelKind!, block.text)
      ? block
      : undefined;
  return {
    label,
    right: acceptValue(
      findBoxesRightOf(label, blocks)[0] as TextBlock | undefined,
    ),
    below: acceptValue(
      findBoxesBelow(label, blocks, MAX_GAP_BELOW)[0] as TextBlock | undefined,
    ),
  };
}

/** Labels with one candidate show where this form puts its values. Those in the same column count most. */
function hasValueBelow(
  { label, right, below }: Candidates,
  allCandidates: Candidates[],
): boolean {
  if (!below || (!right && below.top - label.bottom < label.height / 2)) {
    return Boolean(below);
  }
  let voteCount = 0;
  for (const other of allCandidates) {
    const weight = isLeftAligned(label, other.label) ? 2 : 1;
    // A description is often under its label in a form whose other values are beside theirs.
    if (other.label.labelKind !== 'description') {
      voteCount +=
        weight * (Number(Boolean(other.below)) - Number(Boolean(other.right)));
    }
  }
  return (
    voteCount > 0 ||
    (!right && ['title', 'description'].includes(label.labelKind!))
  );
}

/** In some lists each label is a caption, much nearer to the line above it than to the line below. */
function pairCaptions(blocks: TextBlock[]): Map<TextBlock, TextBlock> {
  const findNext = (block: TextBlock) =>
    findBoxesBelow(block, blocks, MAX_GAP_BELOW)[0] as TextBlock | undefined;
  return new Map(
    blocks
      .filter(block => !block.labelKind)
      .flatMap(value => {
        const label = findNext(value);
        if (!label?.labelKind || !isLeftAligned(label, value)) {
          return [];
        }
        const pitchAbove = label.centerY - value.centerY;
        const pitchBelow =
          (findNext(label)?.centerY ?? Infinity) - label.centerY;
        return pitchAbove <
          MAX_CAPTION_PITCH * Math.min(pitchBelow, 2.5 * value.height) &&
          findBoxesRightOf(label, blocks).length === 0 &&
          isPlausibleValue(label.labelKind, value.text)
          ? [[label, value] as const]
          : [];
      }),
  );
}

/** Maps each label to the block beside, under or above it. A block is the value of one label at most. */
export function pairLabels(blocks: TextBlock[]): Map<TextBlock, TextBlock> {
  const labels = blocks.filter(block => block.labelKind);
  const valuesByCaption = pairCaptions(blocks);
  if (
    valuesByCaption.size >= Math.max(MIN_CAPTION_COUNT, 0.6 * labels.length)
  ) {
    return valuesByCaption;
  }
  const allCandidates = labels.map(label => findCandidates(label, blocks));
  const pairs = allCandidates.flatMap(candidates => {
    const isBelow = hasValueBelow(candidates, allCandidates);
    const value = isBelow ? candidates.below : candidates.right;
    return value ? [{ label: candidates.label, value, isBelow }] : [];
  });

  const isMostlyBelow =
    pairs.filter(pair => pair.isBelow).length > pairs.length / 2;
  const labelsByValue = new Map<TextBlock, TextBlock>();
  for (const { label, value, isBelow } of pairs) {
    if (!labelsByValue.has(value) || isBelow === isMostlyBelow) {
      labelsByValue.set(value, label);
    }
  }
  return new Map([...labelsByValue].map(([value, label]) => [label, value]));
}
