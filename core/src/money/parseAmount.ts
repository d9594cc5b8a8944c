import { compareAmounts, roundAmount, type Amount } from './amount';

export type AmountError =
  'blank' | 'malformed' | 'negative' | 'ambiguous' | 'tooPrecise' | 'tooLarge';

export type ParsedAmount =
  | { amount: Amount; error?: undefined }
  | { amount?: undefined; error: AmountError };

const MAX_AMOUNT: Amount = '999999999.99';

/** Longer text is rejected before any pattern runs, which bounds the parsing time. */
const MAX_TEXT_LENGTH = 40;

// Codes are listed so that a multiplier, as in "12k" or "2 mil", is never dropped as a currency.
const CURRENCY = String.raw`(?:(?:us|ca|au|nz|hk|mx|[acrs])?\$|[\u00A3\u00A5\u20A0-\u20C0]|usd|eur|gbp|cad|aud|nzd|chf|inr|jpy|mxn|zar|kr\.?)`;
const CURRENCY_PATTERN = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');
const NEGATIVE_PATTERN = /^[-\u2212(].*\d/;

/** In order of precedence: `1,250` is a thousands group, while `12,50` has a decimal comma. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
  /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/,
];

/** `1.250` is 1250 in some countries and 1.25 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Parses a non-negative amount as people type it: `1,250`, `$1250.5`, `0700`, `1.250,50 €`. */
export function parseAmount(text: string): ParsedAmount {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { error: 'blank' };
  }
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return { error: 'malformed' };
  }
  const numberText = trimmedText.replace(CURRENCY_PATTERN, '').trim();
  if (NEGATIVE_PATTERN.test(numberText)) {
    return { error: 'negative' };
  }
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return { error: 'ambiguous' };
  }
  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(numberText)).find(
    Boolean,
  );
  if (!match) {
    return { error: 'malformed' };
  }
  const [, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > 2) {
    return { error: 'tooPrecise' };
  }
  const integerDigits = integerPart.replace(/\D/g, '') || '0';
  const amount = roundAmount(`${integerDigits}.${fractionPart || '0'}`);
  return compareAmounts(amount, MAX_AMOUNT) > 0
    ? { error: 'tooLarge' }
    : { amount };
}
