import Big from 'big.js';

/** A decimal string with exactly two places, such as `1250.50`. Money is never a `number`. */
export type Amount = string;

export const ZERO_AMOUNT: Amount = '0.00';

/** Rounds half up to the cent. */
export function roundAmount(value: Big | string): Amount {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return roundAmount(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(ZERO_AMOUNT)),
  );
}

export function subtractAmount(minuend: Amount, subtrahend: Amount): Amount {
  return roundAmount(new Big(minuend).minus(subtrahend));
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
  return compareAmounts(amount, ZERO_AMOUNT) > 0;
}

export function isNegativeAmount(amount: Amount): boolean {
  return compareAmounts(amount, ZERO_AMOUNT) < 0;
}
