import { getCalendarYear } from '@siteroll/core/dates/calendarMonth';
import { findNextChargeMonth } from '@siteroll/core/ledger/allocatePayment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeControlsProvider } from '../../components/ledger/ChargeControlsProvider';
import { LedgerCard } from '../../components/ledger/LedgerCard';
import { PaymentFormSheet } from '../../components/ledger/PaymentFormSheet';
import { PaymentHistory } from '../../components/ledger/PaymentHistory';
import { TermsHistory } from '../../components/ledger/TermsHistory';
import { TotalHeader } from '../../components/ledger/TotalHeader';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ButtonRow } from '../../components/ui';
import { useLedgerActions } from '../../hooks/ledger/useLedgerActions';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import type { LedgerScreenProps } from './withLedger';

export function LedgerDetailScreen({
  ledger,
  navigation,
  route,
}: LedgerScreenProps<'LedgerDetail'>) {
  const { t } = useTranslation('ledger');
  const { deleteLedger } = useLedgerActions();
  const canWrite = usePermission('ledger', 'write');
  const today = useToday();
  const [year, setYear] = useState(route.params.year ?? getCalendarYear(today));
  const [isPaymentFormOpen, setIsPaymentFormOpen] = useState(false);
  const { id } = ledger;

  return (
    <SiteScreen
      title={ledger.payerName}
      headerRight={
        <RecordHeaderActions
          module="ledger"
          name={ledger.payerName}
          message={t('deleteMessage')}
          onEdit={() => navigation.navigate('LedgerEdit', { id })}
          onDelete={() => deleteLedger(ledger)}
        />
      }
      footer={
        <ButtonRow>
          {canWrite && (
            <Button
              variant="secondary"
              label={t('payment.add')}
              onPress={() => setIsPaymentFormOpen(true)}
            />
          )}
          <Button
            label={t('statement.send')}
            onPress={() => navigation.navigate('LedgerStatement', { id })}
          />
        </ButtonRow>
      }
    >
      <ChargeControlsProvider ledgers={[ledger]}>
        <TotalHeader ledgers={[ledger]} year={year} onYearChange={setYear} />
        <LedgerCard ledger={ledger} year={year} />
        <TermsHistory ledger={ledger} />
        <PaymentHistory ledger={ledger} year={year} />
      </ChargeControlsProvider>
      {isPaymentFormOpen && (
        <PaymentFormSheet
          ledger={ledger}
          month={findNextChargeMonth(ledger, today)}
          onClose={() => setIsPaymentFormOpen(false)}
        />
      )}
    </SiteScreen>
  );
}
