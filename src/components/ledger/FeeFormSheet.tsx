import { feeChangeSchema } from '@siteroll/core/contracts/ledgerFields';
import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { calculateCharge, hasLateFee } from '@siteroll/core/ledger/charges';
import { findFeeOverride } from '@siteroll/core/ledger/lateFee';
import { getTerms } from '@siteroll/core/ledger/terms';
import { ZERO_AMOUNT, type Amount } from '@siteroll/core/money/amount';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useLedgerActions } from '../../hooks/ledger/useLedgerActions';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { formatAmountInput } from '../../services/ledger/ledgerForms';
import { FormSheet, useZodForm } from '../form';
import { ControlledAmountField } from '../money/ControlledAmountField';
import { Row, RowGroup } from '../ui';

interface FeeFormSheetProps {
  ledger: Ledger;
  month: CalendarMonth;
  onClose(): void;
}

export function FeeFormSheet({ ledger, month, onClose }: FeeFormSheetProps) {
  const { t, formatChargeName, formatLateRule } = useLedgerFormatter();
  const { changeFee } = useLedgerActions();
  const showError = useErrorToast();
  const charge = calculateCharge(ledger, month, useToday());
  const form = useZodForm(feeChangeSchema, {
    month,
    lateFee: formatAmountInput(charge.lateFee),
  });
  const { lateRule } = getTerms(ledger, month);
  const hasOverride = findFeeOverride(ledger, month) !== undefined;
  const canWaive = hasOverride ? hasLateFee(charge) : lateRule !== null;

  function saveFee(lateFee: Amount | null) {
    changeFee(ledger, { month, lateFee }).then(onClose, showError);
  }

  return (
    <FormSheet
      form={form}
      title={t('fee.title', { month: formatChargeName(month) })}
      onSubmit={change => changeFee(ledger, change)}
      onClose={onClose}
    >
      <ControlledAmountField
        control={form.control}
        name="lateFee"
        label={t('charge.lateFee')}
      />
      {(canWaive || hasOverride) && (
        <RowGroup>
          {canWaive && (
            <Row
              icon={Ban}
              title={t('fee.waive')}
              subtitle={t('fee.waiveHint')}
              hasChevron={false}
              onPress={() => saveFee(ZERO_AMOUNT)}
            />
          )}
          {hasOverride && (
            <Row
              icon={RotateCcw}
              title={t('fee.restore')}
              subtitle={formatLateRule(lateRule)}
              hasChevron={false}
              onPress={() => saveFee(null)}
            />
          )}
        </RowGroup>
      )}
    </FormSheet>
  );
}
