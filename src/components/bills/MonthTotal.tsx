import type { Bill } from '@siteroll/core/contracts/bills';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { subtractAmount, sumAmounts } from '@siteroll/core/money/amount';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatAmount } from '../../hooks/money/useFormatAmount';
import { formatMonth } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

interface MonthTotalProps {
  month: CalendarMonth;
  /** The bills that are due in `month`. */
  bills: Bill[];
}

export function MonthTotal({ month, bills }: MonthTotalProps) {
  const { t } = useTranslation('bills');
  const formatAmount = useFormatAmount();
  const total = sumAmounts(bills.map(bill => bill.amount));
  const paidTotal = sumAmounts(
    bills.filter(bill => bill.paidAt).map(bill => bill.amount),
  );
  return (
    <View style={styles.summary}>
      <View>
        <Text variant="caption" tone="secondary">
          {t('total.title', { month: formatMonth(month) })}
        </Text>
        <Text variant="display" isTabular>
          {formatAmount(total)}
        </Text>
      </View>
      <ProgressBar
        label={t('total.progress')}
        value={Number(paidTotal)}
        maximum={Number(total)}
      />
      <View style={styles.legend}>
        <Text variant="caption" tone="secondary" isTabular>
          {t('total.paid', { amount: formatAmount(paidTotal) })}
        </Text>
        <Text variant="label" isTabular>
          {t('total.unpaid', {
            amount: formatAmount(subtractAmount(total, paidTotal)),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.lg },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
