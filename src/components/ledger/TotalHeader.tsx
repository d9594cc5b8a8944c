import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { sumOwedTotals } from '@siteroll/core/ledger/statement';
import { StyleSheet, View } from 'react-native';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import { getStatement } from '../../services/ledger/getStatement';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { YearSwitch, type YearSwitchProps } from './YearSwitch';

interface TotalHeaderProps extends YearSwitchProps {
  ledgers: Ledger[];
}

export function TotalHeader({ ledgers, ...yearProps }: TotalHeaderProps) {
  const { t, formatMoney } = useLedgerFormatter();
  const { role } = useSite();
  const today = useToday();
  const total = sumOwedTotals(
    ledgers.map(ledger => getStatement(ledger, today)),
  );
  return (
    <View style={styles.header}>
      <View accessible style={styles.total}>
        <Text variant="caption" tone="secondary">
          {t(role === 'owner' ? 'owedToYou' : 'owedOn', {
            date: formatShortDay(today, today),
          })}
        </Text>
        <Text testID="ledger-total" variant="display" isTabular>
          {formatMoney(total)}
        </Text>
      </View>
      <YearSwitch {...yearProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { flexShrink: 1 },
});
