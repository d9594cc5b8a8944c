import { billKinds, type BillKind } from '@siteroll/core/bills/billKinds';
import {
  findLabelledValues,
  type LabelledValue,
} from '@siteroll/core/ocr/labelledValues';
import {
  buildLayout,
  findBoxesBelow,
  getLayoutText,
  type TextBox,
} from '@siteroll/core/ocr/layout';
import type { OcrLine } from '@siteroll/core/ocr/types';
import { AMOUNT_PATTERN } from '@siteroll/core/ocr/valuePatterns';
import { extractDueDate, type DateContext } from './extractDueDate';
import { extractPayee } from './extractPayee';
import { extractPayUrl } from './extractPayUrl';
import { pickHighestScore, pickValue } from './pickValue';
import {
  amountLabelRules,
  COLUMN_HEADING_WEIGHT,
  kindSignals,
  OTHER_AMOUNT_WORD,
} from './vocabulary';

const MIN_LINE_CONFIDENCE = 0.6;
const MIN_KIND_SCORE = 2;
/** OCR confuses commas and points, so only the position of a separator counts. */
function parsePrintedAmount(text: string): string {
  const hasCents = /[.,] ?\d\d$/.test(text);
  const digits = text.replace(/\D/g, '') + (hasCents ? '' : '00');
  return `${Number(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

function isCredit({ box, text, startIndex }: LabelledValue): boolean {
  const endIndex = startIndex + text.length;
  return (
    /[-(]/.test(box.text.charAt(startIndex - 1)) ||
    /^ ?CR\b/.test(box.text.slice(endIndex, endIndex + 4))
  );
}

/** A reminder that says something is due and prints a single amount needs no label for it. */
function findOnlyAmount(boxes: TextBox[]): string | null {
  const text = boxes.map(box => box.text).join('\n');
  const [amount, ...otherAmounts] = new Set(
    text.match(AMOUNT_PATTERN)?.map(parsePrintedAmount),
  );
  return amount &&
    otherAmounts.length === 0 &&
    /\bdue\b/i.test(text) &&
    !OTHER_AMOUNT_WORD.test(text)
    ? amount
    : null;
}

function extractAmount(boxes: TextBox[]): string | null {
  const isLineItem = ({ box, nearbyBoxes, weight }: LabelledValue) =>
    weight <= COLUMN_HEADING_WEIGHT &&
    findBoxesBelow(box, nearbyBoxes).some(below =>
      below.text.match(AMOUNT_PATTERN),
    );
  const amounts = findLabelledValues(
    boxes,
    AMOUNT_PATTERN,
    amountLabelRules,
  ).filter(amount => !isLineItem(amount));
  if (!amounts[0]) {
    return findOnlyAmount(boxes);
  }
  return isCredit(amounts[0]) ? null : pickValue(amounts, parsePrintedAmount);
}

function classifyBill(text: string): BillKind | null {
  const scores = billKinds.map(kind => {
    const signals = kindSignals[kind].filter(([pattern]) => pattern.test(text));
    return [
      kind,
      signals.reduce((sum, [, weight]) => sum + weight, 0),
    ] as const;
  });
  return pickHighestScore(
    scores.filter(([, score]) => score >= MIN_KIND_SCORE),
  );
}

/** Extracts a bill's fields from the OCR of its redacted scan. An unknown field is null. */
export function extractBillFields(
  lines: readonly OcrLine[],
  dateContext: DateContext,
) {
  const layout = buildLayout(
    lines.filter(line => line.confidence >= MIN_LINE_CONFIDENCE),
  );
  const payee = extractPayee(layout);
  return {
    kind: classifyBill(getLayoutText(layout)),
    payee,
    amount: extractAmount(layout.boxes),
    dueDate: extractDueDate(layout, dateContext),
    payUrl: extractPayUrl(layout.boxes, payee),
  };
}
