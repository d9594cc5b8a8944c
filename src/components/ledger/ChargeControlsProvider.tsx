import type {
  Charge,
  ChargeMonth,
  Ledger,
} from '@siteroll/core/contracts/ledgerRecords';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useMarkPaid } from '../../hooks/ledger/useMarkPaid';
import { useToast } from '../ui';
import { ChargeSheet } from './ChargeSheet';
import { FeePromptSheet } from './FeePromptSheet';

interface ChargeControls {
  openCharge(ledger: Ledger, charge: Charge): void;
  markPaid(ledger: Ledger, charges: Charge[]): void;
}

const ChargeControlsContext = createContext<ChargeControls | null>(null);

interface ChargeControlsProviderProps {
  ledgers: Ledger[];
  children: ReactNode;
}

/** Owns the sheets of the cards below it, because a list may recycle a card while its sheet is open. */
export function ChargeControlsProvider({
  ledgers,
  children,
}: ChargeControlsProviderProps) {
  const { t, formatChargeName } = useLedgerFormatter();
  const showToast = useToast();
  const { markPaid, feePrompt } = useMarkPaid();
  const [selection, setSelection] = useState<{
    ledgerId: string;
    month: ChargeMonth;
  } | null>(null);
  const selectedLedger = ledgers.find(({ id }) => id === selection?.ledgerId);

  function openCharge(ledger: Ledger, { month, state }: Charge) {
    if (state === 'untracked') {
      showToast({
        message: t('charge.untracked', { month: formatChargeName(month) }),
      });
    } else {
      setSelection({ ledgerId: ledger.id, month });
    }
  }

  return (
    <ChargeControlsContext value={{ openCharge, markPaid }}>
      {children}
      {selection && selectedLedger && (
        <ChargeSheet
          ledger={selectedLedger}
          month={selection.month}
          onMarkPaid={charge => {
            setSelection(null);
            markPaid(selectedLedger, [charge]);
          }}
          onClose={() => setSelection(null)}
        />
      )}
      {feePrompt && <FeePromptSheet {...feePrompt} />}
    </ChargeControlsContext>
  );
}

export function useChargeControls(): ChargeControls {
  const controls = useContext(ChargeControlsContext);
  if (!controls) {
    throw new Error('useChargeControls requires ChargeControlsProvider');
  }
  return controls;
}
