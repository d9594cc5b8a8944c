import type { Bill } from '@siteroll/core/contracts/bills';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BillStatusBadge } from '../../components/bills/BillStatusBadge';
import { kindAppearances } from '../../components/bills/kindAppearances';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { SyncBadge } from '../../components/site/SyncBadge';
import {
  Button,
  Card,
  IconWell,
  Row,
  RowGroup,
  Text,
} from '../../components/ui';
import { useBillActions } from '../../hooks/bills/useBillActions';
import { useBill } from '../../hooks/bills/useBills';
import { useOpenPayUrl } from '../../hooks/bills/useOpenPayUrl';
import { useFormatAmount } from '../../hooks/money/useFormatAmount';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { sizes, spacing } from '../../theme';

function BillDetail({ bill }: { bill: LocalRecord<Bill> }) {
  const { t } = useTranslation('bills');
  const navigation = useAppNavigation();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const openPayUrl = useOpenPayUrl();
  const canEdit = usePermission('bills', 'write');
  const { deleteBill, togglePaid } = useBillActions();
  const { payUrl, accountLast4, paidAt } = bill;

  return (
    <SiteScreen
      title={t('detailTitle')}
      headerRight={
        <RecordHeaderActions
          module="bills"
          name={bill.payee}
          message={bill.recurring ? t('deleteRecurringMessage') : undefined}
          onEdit={() => navigation.navigate('BillEdit', { id: bill.id })}
          onDelete={() => deleteBill(bill)}
        />
      }
      footer={
        canEdit && (
          <Button
            variant={paidAt ? 'secondary' : 'primary'}
            icon={paidAt ? Undo2 : Check}
            label={t(paidAt ? 'markUnpaid' : 'markPaid')}
            onPress={() => togglePaid(bill)}
          />
        )
      }
    >
      <Card style={styles.summary}>
        <IconWell {...kindAppearances[bill.kind]} size={sizes.control} />
        <View>
          <Text variant="heading" align="center">
            {bill.payee}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t(`kinds.${bill.kind}`)}
          </Text>
        </View>
        <Text variant="display" isTabular>
          {formatAmount(bill.amount)}
        </Text>
        <View style={styles.badges}>
          <BillStatusBadge bill={bill} />
          <SyncBadge syncState={bill.syncState} />
        </View>
      </Card>
      <RowGroup>
        <Row
          icon={CalendarDays}
          tone="neutral"
          title={formatDay(bill.dueDate, today)}
          subtitle={t('fields.dueDate')}
        />
        {accountLast4 !== null && (
          <Row
            icon={Hash}
            tone="neutral"
            title={t('accountEnding', { digits: accountLast4 })}
            subtitle={t('account')}
          />
        )}
        {bill.recurring && (
          <Row
            icon={Repeat}
            tone="neutral"
            title={t('fields.recurring')}
            subtitle={t('recurringHint')}
          />
        )}
        {payUrl !== null && (
          <Row
            icon={Globe}
            titleTone="brand"
            title={payUrl}
            subtitle={t('fields.payUrl')}
            onPress={() => openPayUrl(payUrl)}
          />
        )}
      </RowGroup>
    </SiteScreen>
  );
}

export function BillDetailScreen({ route }: ScreenProps<'BillDetail'>) {
  const { t } = useTranslation('bills');
  return (
    <RecordLoader query={useBill(route.params.id)} title={t('detailTitle')}>
      {bill => <BillDetail bill={bill} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xxl },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
