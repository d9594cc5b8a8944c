import { billKinds, type BillKind } from '@siteroll/core/bills/billKinds';
import type { DateOrder } from '@siteroll/core/contracts/sites';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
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
import { AMOUNT_PATTERN, DATE_PATTERN } from '@siteroll/core/ocr/valuePatterns';
import { en as englishDates } from 'chrono-node';
import { format, parseISO } from 'date-fns';
import { extractPayee } from './extractPayee';
import { extractPayUrl } from './extractPayUrl';
import {
  amountLabelRules,
  COLUMN_HEADING_WEIGHT,
  dueDateLabelRules,
  kindSignals,
} from './vocabulary';

const MIN_LINE_CONFIDENCE = 0.6;
const MIN_VALUE_CONFIDENCE = 0.75;
const MIN_KIND_SCORE = 2;
/** Each repetition of a value adds this, which only breaks ties between equal labels. */
const REPETITION_WEIGHT = 0.1;

interface DateContext {
  today: CalendarDate;
  dateOrder: DateOrder;
}

/** Null on a tie: a blank field is better than a guess. */
function pickHighestScore<Value>(
  scores: Iterable<readonly [Value, number]>,
): Value | null {
  const [best, runnerUp] = [...scores].sort(
    (first, second) => second[1] - first[1],
  );
  return best && best[1] !== runnerUp?.[1] ? best[0] : null;
}

/** `candidates` come heaviest first. */
function pickValue(
  candidates: LabelledValue[],
  parseValue: (text: string) => string | null,
) {
  const scores = new Map<string, number>();
  for (const { text, weight, box } of candidates) {
    const value =
      box.line.confidence >= MIN_VALUE_CONFIDENCE ? parseValue(text) : null;
    if (value !== null) {
      scores.set(value, (scores.get(value) ?? weight) + REPETITION_WEIGHT);
    }
  }
  return pickHighestScore(scores);
}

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

function extractAmount(boxes: TextBox[]): string | null {
  const isLineItem = ({ box, weight }: LabelledValue) =>
    weight <= COLUMN_HEADING_WEIGHT &&
    findBoxesBelow(box, boxes).some(below => below.text.match(AMOUNT_PATTERN));
  const amounts = findLabelledValues(
    boxes,
    AMOUNT_PATTERN,
    amountLabelRules,
  ).filter(amount => !isLineItem(amount));
  return amounts[0] && isCredit(amounts[0])
    ? null
    : pickValue(amounts, parsePrintedAmount);
}

function parsePrintedDate(
  text: string,
  { today, dateOrder }: DateContext,
): CalendarDate | null {
  const repairedText = text
    .replace(/0(?=ct|v)/gi, 'o')
    .replace(/ ?\/ ?/g, '/')
    .replace(/([a-z]{3})[ .-]*(\d)/i, '$1 $2')
    .replace(/(\d)-?([a-z]{3})/i, '$1 $2')
    .replace(/( \d\d?)[ ,.]*(\d{4})$/, '$1, $2');
  const parser = dateOrder === 'dmy' ? englishDates.GB : englishDates.casual;
  const [result] = parser.parse(repairedText, parseISO(today));
  return result?.start.isCertain('day')
    ? format(result.date(), 'yyyy-MM-dd')
    : null;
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
  const dates = findLabelledValues(
    layout.boxes,
    DATE_PATTERN,
    dueDateLabelRules,
  );
  return {
    kind: classifyBill(getLayoutText(layout)),
    payee: extractPayee(layout),
    amount: extractAmount(layout.boxes),
    dueDate: pickValue(dates, text => parsePrintedDate(text, dateContext)),
    payUrl: extractPayUrl(layout.boxes),
  };
}
