import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../components/site/RecordLoader';
import { useLedger } from '../../hooks/ledger/useLedgers';
import type { ScreenName, ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';

interface LedgerProps {
  ledger: LocalRecord<Ledger>;
}

export type LedgerScreenProps<Name extends ScreenName> = ScreenProps<Name> &
  LedgerProps;

/** Renders `Component` once the ledger with the route's `id` is loaded. */
export function withLedger<Props extends { route: { params: { id: string } } }>(
  Component: ComponentType<Props & LedgerProps>,
): ComponentType<Props> {
  return function LedgerLoader(props: Props) {
    const { t } = useTranslation('ledger');
    const query = useLedger(props.route.params.id);
    return (
      <RecordLoader query={query} title={t('title')}>
        {ledger => <Component {...props} ledger={ledger} />}
      </RecordLoader>
    );
  };
}
