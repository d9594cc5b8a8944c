import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { joinDetails } from '../../i18n/formatters';
import { getStatement } from '../../services/ledger/getStatement';
import { Badge, Row, RowGroup, Section, Text } from '../ui';

function StatementLine({ charge }: { charge: Charge }) {
  const { formatMoney, formatChargeName, formatLateness, listChargeNotes } =
    useLedgerFormatter();
  const lateness = formatLateness(charge);
  return (
    <Row
      testID="statement-line"
      title={formatChargeName(charge.month)}
      subtitle={joinDetails(listChargeNotes(charge))}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(charge.balance)}
          </Text>
          {lateness !== null && (
            <Badge
              tone={charge.daysLate > 0 ? 'danger' : 'caution'}
              label={lateness}
            />
          )}
        </>
      }
    />
  );
}

export function StatementSummary({ ledger }: { ledger: Ledger }) {
  const { t, formatMoney, formatChargeName, formatTotal } =
    useLedgerFormatter();
  const { lines, total, paidAhead } = getStatement(ledger, useToday());
  const { label, value } = formatTotal(total);
  return (
    <>
      <View accessible>
        <Text variant="caption" tone="secondary">
          {joinDetails([ledger.payerName, label])}
        </Text>
        <Text testID="statement-total" variant="display" isTabular>
          {value}
        </Text>
      </View>
      <RowGroup>
        {lines.map(charge => (
          <StatementLine key={String(charge.month)} charge={charge} />
        ))}
        {lines.length === 0 && (
          <Row icon={Check} title={t('statement.nothingOwed')} />
        )}
      </RowGroup>
      {paidAhead.length > 0 && (
        <Section title={t('statement.paidAhead')}>
          <RowGroup>
            {paidAhead.map(({ month, paid }) => (
              <Row
                key={month}
                title={formatChargeName(month)}
                trailing={
                  <Text variant="bodyStrong" isTabular>
                    {formatMoney(paid)}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
