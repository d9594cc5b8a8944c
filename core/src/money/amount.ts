import Big from 'big.js';

/** A decimal string with exactly two places, such as `1250.50`. Money is never a `number`. */
export type Amount = string;

export const ZERO_AMOUNT: Amount = '0.00';

const ZERO = new Big(ZERO_AMOUNT);

/** Rounds half up to the cent. */
export function roundAmount(value: Big | string): Amount {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((sum, amount) => sum.plus(amount), ZERO).toFixed(2);
}

export function subtractAmount(minuend: Amount, subtrahend: Amount): Amount {
  return new Big(minuend).minus(subtrahend).toFixed(2);
}

export function negateAmount(amount: Amount): Amount {
  return subtractAmount(ZERO_AMOUNT, amount);
}

export function compareAmounts(left: Amount, right: Amount): number {
  return new Big(left).cmp(right);
}

export function getMinimumAmount(left: Amount, right: Amount): Amount {
  return compareAmounts(left, right) <= 0 ? left : right;
}

export function isPositiveAmount(amount: Amount): boolean {
  return ZERO.lt(amount);
}

export function isNegativeAmount(amount: Amount): boolean {
  return ZERO.gt(amount);
}
