import { roundAmount, type Amount } from './amount';

interface CurrencyFormat {
  prefix: string;
  hasMinorUnit: boolean;
}

const formatsByCurrency = new Map<string, CurrencyFormat>();

// Hermes formats only doubles and lacks formatToParts on iOS, so Intl supplies the symbol and never the digits.
function getCurrencyFormat(currency: string): CurrencyFormat {
  let format = formatsByCurrency.get(currency);
  if (!format) {
    const formattedZero = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
    }).format(0);
    format = {
      prefix: formattedZero.slice(0, formattedZero.indexOf('0')),
      hasMinorUnit: formattedZero.includes('0.0'),
    };
    formatsByCurrency.set(currency, format);
  }
  return format;
}

/** "$", "€" or "CHF", from an ISO 4217 code. */
export function getCurrencySymbol(currency: string): string {
  return getCurrencyFormat(currency).prefix.trim();
}

/** "$1,050.00" or "-€20.50". A currency with no minor unit omits the fraction when it is zero. */
export function formatAmount(amount: Amount, currency: string): string {
  const { prefix, hasMinorUnit } = getCurrencyFormat(currency);
  const groupedAmount = roundAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
  const sign = groupedAmount.startsWith('-') ? '-' : '';
  const digits = groupedAmount.slice(sign.length);
  return sign + prefix + (hasMinorUnit ? digits : digits.replace('.00', ''));
}
