import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { getTerms } from '@siteroll/core/ledger/terms';
import { isTrackedMonth } from '@siteroll/core/ledger/trackedMonths';
import { isPositiveAmount } from '@siteroll/core/money/amount';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { usePermission } from '../../hooks/sites/usePermission';
import { formatMonth } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { Row, RowGroup, Section, Text } from '../ui';
import { OpeningBalanceRow } from './OpeningBalanceRow';

export function TermsHistory({ ledger }: { ledger: Ledger }) {
  const { t, formatTerms, formatLateRule } = useLedgerFormatter();
  const navigation = useAppNavigation();
  const canWrite = usePermission('ledger', 'write');
  const changeMonths = ledger.termsChanges
    .map(change => change.fromMonth)
    .filter(month => isTrackedMonth(ledger, month));
  const fromMonths = [...new Set([ledger.startMonth, ...changeMonths])];
  const hasOldRecords =
    isPositiveAmount(ledger.openingBalance) || ledger.oldRecordPhotoId !== null;

  function openTermsForm(fromMonth?: CalendarMonth) {
    navigation.navigate('LedgerTerms', { id: ledger.id, fromMonth });
  }

  return (
    <Section
      title={t('terms.title')}
      action={
        canWrite
          ? { label: t('terms.change'), onPress: () => openTermsForm() }
          : undefined
      }
    >
      <RowGroup>
        {hasOldRecords && <OpeningBalanceRow ledger={ledger} />}
        {fromMonths.map(month => {
          const terms = getTerms(ledger, month);
          return (
            <Row
              key={month}
              icon={CalendarRange}
              tone="info"
              title={t('terms.from', { month: formatMonth(month) })}
              subtitle={formatTerms(terms)}
              onPress={canWrite ? () => openTermsForm(month) : undefined}
            >
              <Text variant="caption" tone="secondary">
                {formatLateRule(terms.lateRule)}
              </Text>
            </Row>
          );
        })}
        {ledger.endMonth !== null && (
          <Row
            icon={CalendarX}
            tone="neutral"
            title={t('terms.until', { month: formatMonth(ledger.endMonth) })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
