import { findValueRanges, type TextRange } from './textRange';

const CONTEXT_LENGTH = 40;

const DATE_OR_UUID =
  /(?<![\w-])(?:[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|(?:19|20)\d\d-[01]\d-[0-3]\d|[0-3]?\d([-/])[0-3]?\d\1(?:19|20)?\d\d|\d\d?:\d\d)(?![\d-])/gi;
const DIGIT_RUN = /(?<!\d[.,]?)(?<value>\d(?:[ \t–-]{0,3}\d){7,})/dg;
const PHONE_NUMBER =
  /^(?:(?:1[ -])?\d{3}[ -]\d{3}[ -]\d{4}|0\d{2,4} \d{3,4} ?\d{3,4})$/;
const ACCOUNT_LABEL = String.raw`\b(?:account|acct?|a/c|routing|aba|rtn|card|visa|mastercard|amex|iban|sort code|checking|savings)\b`;
const ENDS_WITH_ACCOUNT_LABEL = new RegExp(
  String.raw`${ACCOUNT_LABEL}[^\d\n]{0,20}$`,
  'i',
);
const ENDS_WITH_PUBLIC_LABEL =
  /(?:\+|\b(?:phone|tel|mobile|cell|fax|call|text|serial|s\/n|sn|model|part|sku|tracking|order|ticket|permit)\b(?: (?:number|no|me|us|on|at))*[ .:#]{0,4})$/i;
/** The digits end an alphanumeric identifier, or are on the line below their label. */
const ENDS_WITH_SERIAL_START =
  /\b(?:serial|s\/n|sn|model)(?: (?:number|no))?[\s.:#|]{1,4}[a-z\d-]{0,16}$/i;
/** A longer run may be a card number. */
const MAX_SERIAL_DIGIT_COUNT = 14;

const accountPatterns = [
  new RegExp(
    String.raw`${ACCOUNT_LABEL}(?: (?:number|num|no|is)){0,2}[ .:#]{0,4}(?<value>[a-z]{0,4}\d(?:[ -]?\d){5,40})`,
    'dgi',
  ),
  // A card number written with periods.
  /\b(?<value>\d{4}(?:\.\d{4}){3})\b/dg,
  // An IBAN.
  /\b(?<value>[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,7}(?: ?\d{1,3})?)\b/dg,
  // A fractional routing number.
  /\b(?<value>\d{1,2}-\d{1,4}\/\d{3,4})\b/dg,
];

function isAccountNumber(text: string, { start, end }: TextRange): boolean {
  const prefix = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  if (ENDS_WITH_PUBLIC_LABEL.test(prefix)) {
    return false;
  }
  const run = text.slice(start, end);
  const isSerialNumber =
    ENDS_WITH_SERIAL_START.test(prefix) &&
    run.replace(/\D/g, '').length <= MAX_SERIAL_DIGIT_COUNT;
  return (
    ENDS_WITH_ACCOUNT_LABEL.test(prefix) ||
    !(isSerialNumber || PHONE_NUMBER.test(run))
  );
}

/** Finds account, routing and card numbers. Dates, UUIDs, phone and serial numbers are not matched. */
export function findAccountNumbers(text: string): TextRange[] {
  const textWithoutDates = text.replace(DATE_OR_UUID, match =>
    '_'.repeat(match.length),
  );
  return [
    ...findValueRanges(textWithoutDates, DIGIT_RUN).filter(range =>
      isAccountNumber(text, range),
    ),
    ...accountPatterns.flatMap(pattern =>
      findValueRanges(textWithoutDates, pattern),
    ),
  ];
}
