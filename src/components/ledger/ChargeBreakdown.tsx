import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { hasLateFee } from '@siteroll/core/ledger/charges';
import { findFeeOverride } from '@siteroll/core/ledger/lateFee';
import { isNegativeAmount, negateAmount } from '@siteroll/core/money/amount';
import { StyleSheet, View } from 'react-native';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { Badge, Text } from '../ui';
import { AmountRow } from './AmountRow';
import { getMonthStatus, statusAppearances } from './monthStatus';

interface ChargeBreakdownProps {
  ledger: Ledger;
  charge: Charge;
}

export function ChargeBreakdown({ ledger, charge }: ChargeBreakdownProps) {
  const { t, formatChargeName } = useLedgerFormatter();
  const today = useToday();
  const status = getMonthStatus(charge);
  const hasOverride = findFeeOverride(ledger, charge.month) !== undefined;
  const overrideLabel = t(
    hasLateFee(charge) ? 'charge.manualFee' : 'charge.waivedFee',
  );
  const dueLabel = charge.dueDate
    ? t('charge.dueOn', { date: formatDay(charge.dueDate, today) })
    : t('charge.owedBefore', { month: formatChargeName(ledger.startMonth) });

  return (
    <View>
      <View style={styles.header}>
        <Text tone="secondary" style={styles.payer}>
          {ledger.payerName}
        </Text>
        {status !== 'late' && (
          <Badge
            {...statusAppearances[status]}
            label={t(`statuses.${status}`)}
          />
        )}
        {charge.daysLate > 0 && (
          <Badge
            tone="danger"
            label={t('common:due.late', { count: charge.daysLate })}
          />
        )}
      </View>
      <AmountRow label={dueLabel} amount={charge.due} />
      {(hasOverride || hasLateFee(charge)) && (
        <AmountRow
          label={hasOverride ? overrideLabel : t('charge.lateFee')}
          amount={charge.lateFee}
        />
      )}
      <AmountRow label={t('charge.paid')} amount={charge.paid} />
      {isNegativeAmount(charge.balance) ? (
        <AmountRow
          isTotal
          label={t('charge.credit')}
          amount={negateAmount(charge.balance)}
        />
      ) : (
        <AmountRow
          isTotal
          label={t('charge.balance')}
          amount={charge.balance}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  payer: { flexGrow: 1, flexShrink: 1 },
});
