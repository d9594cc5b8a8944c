import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { listMonthsOfYear } from '@siteroll/core/dates/calendarMonth';
import { calculateCharges } from '@siteroll/core/ledger/charges';
import { isPositiveAmount } from '@siteroll/core/money/amount';
import Send from 'lucide-react-native/icons/send';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import { getStatement } from '../../services/ledger/getStatement';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';
import { Button, Card, Text } from '../ui';
import { useChargeControls } from './ChargeControlsProvider';
import { LedgerCardHeader } from './LedgerCardHeader';
import { MonthGrid } from './MonthGrid';
import { OwedLines } from './OwedLines';

interface LedgerCardProps {
  ledger: LocalRecord<Ledger>;
  year: number;
  onOpen?(): void;
  onSend?(): void;
}

export function LedgerCard({ ledger, year, onOpen, onSend }: LedgerCardProps) {
  const { t } = useTranslation('ledger');
  const { openCharge, markPaid } = useChargeControls();
  const canWrite = usePermission('ledger', 'write');
  const today = useToday();
  const charges = useMemo(
    () => calculateCharges(ledger, listMonthsOfYear(year), today),
    [ledger, year, today],
  );
  const { lines, total } = getStatement(ledger, today);
  const isOwing = isPositiveAmount(total);
  const handlePress = (charge: Charge) => openCharge(ledger, charge);

  return (
    <Card role="group" aria-label={ledger.payerName} style={styles.card}>
      <LedgerCardHeader ledger={ledger} onPress={onOpen} />
      <MonthGrid
        charges={charges}
        canDrag={canWrite}
        onPress={handlePress}
        onDrag={draggedCharges => markPaid(ledger, draggedCharges)}
      />
      {canWrite && isOwing && (
        <Text variant="small" tone="secondary">
          {t('dragHint')}
        </Text>
      )}
      {lines.length > 0 && (
        <View style={styles.lines}>
          <OwedLines lines={lines} onPress={handlePress} onPressMore={onOpen} />
        </View>
      )}
      {onSend && isOwing && (
        <Button icon={Send} label={t('statement.send')} onPress={onSend} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  lines: { marginBottom: -spacing.sm },
});
