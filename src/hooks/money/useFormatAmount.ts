import type { Amount } from '@siteroll/core/money/amount';
import { formatAmount } from '@siteroll/core/money/formatAmount';
import { useCallback } from 'react';
import { useSite } from '../sites/useSite';

/** Formats in the open site's currency. */
export function useFormatAmount(): (amount: Amount) => string {
  const { currency } = useSite();
  return useCallback(amount => formatAmount(amount, currency), [currency]);
}
