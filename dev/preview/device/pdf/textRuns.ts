/** Text that the browser placed contiguously on one line. */
export interface TextRun {
  text: string;
  rect: DOMRect;
  /** True when the embedded font lacks its glyphs. */
  needsFallback: boolean;
}

const MAX_GAP_PIXELS = 1;

const segmenter = new Intl.Segmenter();

/** Text in the embedded font is drawn left to right, so its run ends where bidirectional text reorders it. */
function canJoinRuns(first: TextRun, second: TextRun): boolean {
  const isAdjacent =
    Math.abs(second.rect.left - first.rect.right) < MAX_GAP_PIXELS;
  return (
    first.rect.top === second.rect.top &&
    first.needsFallback === second.needsFallback &&
    (first.needsFallback || isAdjacent)
  );
}

function extendRun(run: TextRun, { text, rect }: TextRun): void {
  const left = Math.min(run.rect.left, rect.left);
  const right = Math.max(run.rect.right, rect.right);
  run.text += text;
  run.rect = new DOMRect(left, rect.top, right - left, rect.height);
}

/** Drops collapsed white space. `codePoints` are those of the embedded font. */
export function splitIntoRuns(
  node: Text,
  codePoints: ReadonlySet<number>,
): TextRun[] {
  const runs: TextRun[] = [];
  const range = node.ownerDocument.createRange();
  for (const { segment, index } of segmenter.segment(node.data)) {
    range.setStart(node, index);
    range.setEnd(node, index + segment.length);
    const rect = Array.from(range.getClientRects()).find(
      ({ width }) => width > 0,
    );
    if (!rect) {
      continue;
    }
    const text = segment.replace(/\s+/, ' ');
    const needsFallback = [...text].some(
      character => !codePoints.has(character.codePointAt(0)!),
    );
    const grapheme = { text, rect, needsFallback };
    const currentRun = runs.at(-1);
    if (currentRun && canJoinRuns(currentRun, grapheme)) {
      extendRun(currentRun, grapheme);
    } else {
      runs.push(grapheme);
    }
  }
  return runs;
}
