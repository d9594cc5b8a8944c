import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillRow } from '../../components/bills/BillRow';
import { MonthTotal } from '../../components/bills/MonthTotal';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { SectionListView } from '../../components/site/SectionListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ButtonRow, EmptyState } from '../../components/ui';
import { useBillsByStatus, useBillsOfMonth } from '../../hooks/bills/useBills';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import { useRedactPhoto } from '../../hooks/redaction/useRedactPhoto';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import type { ScreenProps } from '../../navigation/routes';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>) {
  const { t } = useTranslation('bills');
  const today = useToday();
  const month = getCalendarMonth(today);
  const canAdd = usePermission('bills', 'write');
  const unpaidBills = useBillsByStatus('unpaid');
  const paidBills = useBillsByStatus('paid');
  const monthBills = useBillsOfMonth(month);
  const picker = usePickPhotos();
  const redactPhoto = useRedactPhoto();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  async function handlePick([photo]: PreparedPhoto[]) {
    const result = photo && (await redactPhoto(photo));
    if (result) {
      navigation.navigate('BillScan', {
        scan: result.photo,
        accountLast4: result.accountLast4,
      });
    }
  }

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={
        canAdd && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('addByHand')}
              onPress={() => navigation.navigate('BillCreate')}
            />
            <Button
              icon={ScanLine}
              label={t('scan.action')}
              isLoading={picker.progress !== null}
              onPress={() => setIsSourceSheetOpen(true)}
            />
          </ButtonRow>
        )
      }
    >
      <SectionListView
        list={{
          isLoading: unpaidBills.isLoading || paidBills.isLoading,
          error: unpaidBills.error ?? paidBills.error,
          refetch: () =>
            Promise.all(
              [unpaidBills, paidBills, monthBills].map(list => list.refetch()),
            ),
          loadMore: paidBills.loadMore,
        }}
        sections={[
          {
            title: t('sections.late'),
            items: unpaidBills.items.filter(bill => bill.dueDate < today),
          },
          {
            title: t('sections.due'),
            items: unpaidBills.items.filter(bill => bill.dueDate >= today),
          },
          { title: t('sections.paid'), items: paidBills.items },
        ]}
        ListHeaderComponent={
          monthBills.items.length > 0 ? (
            <MonthTotal month={month} bills={monthBills.items} />
          ) : null
        }
        renderRow={bill => <BillRow bill={bill} />}
        emptyState={
          <EmptyState
            icon={Receipt}
            title={t('empty.title')}
            message={t(canAdd ? 'empty.message' : 'empty.readOnlyMessage')}
          />
        }
      />
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        picker={picker}
        maxCount={1}
        onPick={handlePick}
      />
    </SiteScreen>
  );
}
