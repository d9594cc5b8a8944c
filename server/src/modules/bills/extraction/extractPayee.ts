import { normalizeLabel } from '@siteroll/core/ocr/labelledValues';
import {
  findBoxesBelow,
  findBoxesRightOf,
  getNearbyBoxes,
  type PageLayout,
  type TextBox,
} from '@siteroll/core/ocr/layout';
import {
  COMPANY_WORD,
  CUSTOMER_LABEL,
  headingWords,
  PAYEE_LABEL,
} from './vocabulary';

const LETTERHEAD_ROW_COUNT = 6;
const MAX_NAME_LENGTH = 60;
/** A score is the text's height relative to body text, plus these. */
const SCORE = {
  companyWord: 0.35,
  domainMatch: 0.6,
  perRow: -0.12,
  minimum: 1,
};
const MIN_LARGE_TEXT_RATIO = 1.25;
const DOCUMENT_TITLE_SUFFIX =
  /[ |·—-]+(?:tax |billing )?(?:invoice|statement|bill)$/i;

function isPossibleName(text: string): boolean {
  const words = text.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  return (
    text.length <= MAX_NAME_LENGTH &&
    !/\d{3}|^\d+ |[$@:#]|\.(com|net|org)\b/i.test(text) &&
    !CUSTOMER_LABEL.test(text) &&
    words.some(word => !headingWords.has(word))
  );
}

function hasSimilarHeight(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.height - second.height) < 0.22 * first.height;
}

/** The detector splits large type at its spaces. */
function joinAdjacentBoxes(row: TextBox[]): TextBox[] {
  const phrases: TextBox[] = [];
  for (const box of row) {
    const phrase = phrases.at(-1);
    if (
      phrase &&
      box.left - phrase.right < box.height / 2 &&
      phrase.text.length > 1
    ) {
      phrase.text += ` ${box.text}`;
      phrase.right = box.right;
    } else {
      phrases.push({ ...box });
    }
  }
  return phrases;
}

function findLabels(boxes: TextBox[], pattern: RegExp) {
  return boxes.flatMap((label, index) =>
    pattern.test(label.text)
      ? [{ label, nearbyBoxes: getNearbyBoxes(boxes, index) }]
      : [],
  );
}

function findLabelledPayee(boxes: TextBox[]): string | undefined {
  return findLabels(boxes, PAYEE_LABEL)
    .flatMap(({ label, nearbyBoxes }) => {
      const inlineName = label.text
        .split(PAYEE_LABEL)[1]
        ?.split(/ and (?:mail|send|return)|, ?(?:p\.?o|\d)/i)[0];
      const adjacentBoxes = findBoxesRightOf(label, nearbyBoxes).filter(
        box => box.left - label.right < 3 * label.height,
      );
      return (
        inlineName ||
        ([...adjacentBoxes, ...findBoxesBelow(label, nearbyBoxes)][0]?.text ??
          [])
      );
    })
    .find(isPossibleName)
    ?.replace(/(?<!\b(?:inc|co|corp|ltd))\.$/i, '');
}

function findLetterheadPayee({ rows, boxes }: PageLayout): string | undefined {
  const heights = boxes
    .map(box => box.height)
    .sort((first, second) => first - second);
  const bodyHeight = heights[Math.floor(heights.length / 2)] ?? 1;
  const addresses = boxes
    .flatMap(box => box.text.toLowerCase().split(' '))
    .filter(word => /\w\.[a-z]{2}/.test(word));
  const customerLines = findLabels(boxes, CUSTOMER_LABEL).map(
    ({ label, nearbyBoxes }) => findBoxesBelow(label, nearbyBoxes)[0]?.line,
  );
  const phraseRows = rows.slice(0, LETTERHEAD_ROW_COUNT).map(joinAdjacentBoxes);

  function appendSecondLine(phrase: TextBox): string {
    const [next] = findBoxesBelow(phrase, phraseRows.flat(), 0.3);
    const isWrapped =
      next &&
      next.height > MIN_LARGE_TEXT_RATIO * bodyHeight &&
      hasSimilarHeight(phrase, next) &&
      !/invoice|statement|bill|notice|\d/i.test(next.text);
    return isWrapped ? `${phrase.text} ${next.text}` : phrase.text;
  }

  function scorePhrase(phrase: TextBox, rowIndex: number) {
    const name = appendSecondLine(phrase).replace(DOCUMENT_TITLE_SUFFIX, '');
    const nameStart = normalizeLabel(name).slice(0, 5);
    const score =
      phrase.height / bodyHeight +
      rowIndex * SCORE.perRow +
      (COMPANY_WORD.test(name) ? SCORE.companyWord : 0) +
      (addresses.some(address => address.includes(nameStart))
        ? SCORE.domainMatch
        : 0);
    return { name, score };
  }

  return phraseRows
    .flatMap((phrases, rowIndex) =>
      phrases
        .filter(
          phrase =>
            phrase.text.length > 2 &&
            isPossibleName(phrase.text) &&
            !customerLines.includes(phrase.line),
        )
        .map(phrase => scorePhrase(phrase, rowIndex)),
    )
    .filter(({ score }) => score >= SCORE.minimum)
    .sort((first, second) => second.score - first.score)[0]?.name;
}

/** Restores what OCR gets wrong in names: dropped spaces, 0 for O, l for I and m for rn. */
function repairName(name: string): string {
  return name
    .replace(/(?<=\b(?:inc|co|corp|ltd)),$/i, '.')
    .replace(/,(?=\S)/g, ', ')
    .replace(/(?<=[a-z]{2}) ?& ?/g, ' & ')
    .replace(/(?<=[a-z])0/g, 'o')
    .replace(/(?<!\d)0(?=[a-z])/gi, 'O')
    .replace(/\bl(?=[nrs])/g, 'I')
    .replace(/(?<=\b(?:Inte|Weste|Easte|Northe|Southe))m/g, 'rn');
}

/** The name after "payable to" or the like, else the most prominent name in the letterhead. */
export function extractPayee(layout: PageLayout): string | null {
  const name = findLabelledPayee(layout.boxes) ?? findLetterheadPayee(layout);
  return name ? repairName(name) : null;
}
