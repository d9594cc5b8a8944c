import Big from 'big.js';

/** Rounded down, so that the saving is never overstated. */
export function getYearlySavingPercent(
  monthlyPrice: string,
  yearlyPrice: string,
): number {
  const twelveMonthPrice = new Big(monthlyPrice).times(12);
  if (twelveMonthPrice.lte(yearlyPrice)) {
    return 0;
  }
  return twelveMonthPrice
    .minus(yearlyPrice)
    .times(100)
    .div(twelveMonthPrice)
    .round(0, Big.roundDown)
    .toNumber();
}
