import type { DateOrder } from '@siteroll/core/contracts/sites';
import {
  addCalendarDays,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { findLabelledValues } from '@siteroll/core/ocr/labelledValues';
import { getLayoutText, type PageLayout } from '@siteroll/core/ocr/layout';
import { DATE_PATTERN } from '@siteroll/core/ocr/valuePatterns';
import { en as englishDates } from 'chrono-node';
import { format, parseISO } from 'date-fns';
import { pickValue } from './pickValue';
import {
  dueDateLabelRules,
  issueDateLabelRules,
  PAYMENT_TERM_DAYS,
} from './vocabulary';

export interface DateContext {
  today: CalendarDate;
  dateOrder: DateOrder;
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

/** Null when the bill states no term, or several. */
function findTermDayCount(layout: PageLayout): number | null {
  const [dayCount, ...otherDayCounts] = new Set(
    getLayoutText(layout).match(PAYMENT_TERM_DAYS),
  );
  return dayCount && otherDayCounts.length === 0 ? Number(dayCount) : null;
}

/** The printed due date, else the issue date plus a term such as "Net 30". */
export function extractDueDate(
  layout: PageLayout,
  dateContext: DateContext,
): CalendarDate | null {
  const parseDate = (text: string) => parsePrintedDate(text, dateContext);
  const dueDates = findLabelledValues(
    layout.boxes,
    DATE_PATTERN,
    dueDateLabelRules,
  );
  if (dueDates.length > 0) {
    return pickValue(dueDates, parseDate);
  }
  const issueDate = pickValue(
    findLabelledValues(layout.boxes, DATE_PATTERN, issueDateLabelRules),
    parseDate,
  );
  const dayCount = findTermDayCount(layout);
  return issueDate && dayCount ? addCalendarDays(issueDate, dayCount) : null;
}
