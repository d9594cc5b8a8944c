import { hasLateFee } from '@siteroll/core/ledger/charges';
import { calculateSettlementAmount } from '@siteroll/core/ledger/planSettlement';
import { sumAmounts } from '@siteroll/core/money/amount';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import type { FeePrompt } from '../../hooks/ledger/useMarkPaid';
import { ActionSheet } from '../ui';

export function FeePromptSheet({ charges, onAnswer, onClose }: FeePrompt) {
  const { t, formatMoney, formatMonthList } = useLedgerFormatter();
  const lateCharges = charges.filter(hasLateFee);

  function formatSettlementTotal(isOnTime: boolean): string {
    return formatMoney(
      sumAmounts(
        charges.map(charge => calculateSettlementAmount(charge, isOnTime)),
      ),
    );
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('settle.feeQuestion', {
        count: lateCharges.length,
        months: formatMonthList(lateCharges.map(charge => charge.month)),
        fee: formatMoney(sumAmounts(lateCharges.map(charge => charge.lateFee))),
      })}
      actions={[
        {
          icon: CircleCheck,
          label: t('settle.onTime'),
          description: t('settle.onTimeHint', {
            amount: formatSettlementTotal(true),
          }),
          onPress: () => onAnswer(true),
        },
        {
          icon: ClockAlert,
          label: t('settle.late'),
          description: formatSettlementTotal(false),
          onPress: () => onAnswer(false),
        },
      ]}
    />
  );
}
