import type { Bill } from '@siteroll/core/contracts/bills';
import { useTranslation } from 'react-i18next';
import { useFormatAmount } from '../../hooks/money/useFormatAmount';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { Row, Text } from '../ui';
import { BillStatusBadge } from './BillStatusBadge';
import { kindAppearances } from './kindAppearances';

export function BillRow({ bill }: { bill: LocalRecord<Bill> }) {
  const { t } = useTranslation('bills');
  const navigation = useAppNavigation();
  const formatAmount = useFormatAmount();
  const kind = t(`kinds.${bill.kind}`);
  return (
    <Row
      {...kindAppearances[bill.kind]}
      title={bill.payee}
      subtitle={bill.recurring ? t('monthlyKind', { kind }) : kind}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {formatAmount(bill.amount)}
          </Text>
          <BillStatusBadge bill={bill} />
          <SyncBadge syncState={bill.syncState} />
        </>
      }
      onPress={() => navigation.navigate('BillDetail', { id: bill.id })}
    />
  );
}
