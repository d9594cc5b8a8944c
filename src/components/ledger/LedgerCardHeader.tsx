import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { getTerms } from '@siteroll/core/ledger/terms';
import { clampMonth } from '@siteroll/core/ledger/trackedMonths';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useToday } from '../../hooks/sites/useSite';
import { joinDetails } from '../../i18n/formatters';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { sizes, spacing } from '../../theme';
import { SyncBadge } from '../site/SyncBadge';
import { getFeedbackStyle, Icon, Text } from '../ui';
import { BalanceBadge } from './BalanceBadge';

interface LedgerCardHeaderProps {
  ledger: LocalRecord<Ledger>;
  onPress?(): void;
}

export function LedgerCardHeader({ ledger, onPress }: LedgerCardHeaderProps) {
  const { t, formatTerms, formatChargeName } = useLedgerFormatter();
  const formatUnit = useFormatUnit();
  const currentMonth = getCalendarMonth(useToday());
  const trackedMonth = clampMonth(ledger, currentMonth);
  const content = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {joinDetails([
              ledger.unit && formatUnit(ledger.unit),
              ledger.payerName,
            ])}
          </Text>
          {onPress && <Icon icon={ChevronRight} size="sm" tone="neutral" />}
        </View>
        <BalanceBadge ledger={ledger} />
      </View>
      <View style={styles.titleRow}>
        <Text variant="caption" tone="secondary" style={styles.name}>
          {trackedMonth < currentMonth
            ? t('terms.ended', { month: formatChargeName(trackedMonth) })
            : formatTerms(getTerms(ledger, trackedMonth))}
        </Text>
        <SyncBadge syncState={ledger.syncState} />
      </View>
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => getFeedbackStyle(pressed)}
    >
      {content}
    </Pressable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
