import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createLedgerFormatter,
  type LedgerFormatter,
} from '../../services/ledger/ledgerFormatter';
import { useSite, useToday } from '../sites/useSite';

export function useLedgerFormatter(): LedgerFormatter {
  const { t } = useTranslation(['ledger', 'common']);
  const { currency } = useSite();
  const today = useToday();
  return useMemo(
    () => createLedgerFormatter(t, currency, today),
    [t, currency, today],
  );
}
