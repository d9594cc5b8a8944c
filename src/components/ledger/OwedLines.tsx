import type { Charge } from '@siteroll/core/contracts/ledgerRecords';
import { sumAmounts } from '@siteroll/core/money/amount';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { joinDetails } from '../../i18n/formatters';
import { AmountRow } from './AmountRow';

const MAX_COLLAPSED_ROW_COUNT = 4;

interface OwedLinesProps {
  lines: Charge[];
  onPress(charge: Charge): void;
  /** Collapses the end of a long list into one row that calls this. */
  onPressMore?(): void;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function OwedLines({ lines, onPress, onPressMore }: OwedLinesProps) {
  const { t, formatChargeName, listChargeNotes } = useLedgerFormatter();
  const isCollapsed =
    onPressMore !== undefined && lines.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleCount = isCollapsed ? MAX_COLLAPSED_ROW_COUNT - 1 : lines.length;
  const hiddenLines = lines.slice(visibleCount);
  return (
    <>
      {lines.slice(0, visibleCount).map(charge => (
        <AmountRow
          key={String(charge.month)}
          label={joinDetails([
            formatChargeName(charge.month),
            ...listChargeNotes(charge).map(preventLineBreaks),
          ])}
          amount={charge.balance}
          onPress={() => onPress(charge)}
        />
      ))}
      {isCollapsed && (
        <AmountRow
          label={t('moreMonths', { count: hiddenLines.length })}
          amount={sumAmounts(hiddenLines.map(charge => charge.balance))}
          onPress={onPressMore}
        />
      )}
    </>
  );
}
