import { getCalendarYear } from '@siteroll/core/dates/calendarMonth';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChargeControlsProvider } from '../../components/ledger/ChargeControlsProvider';
import { LedgerCard } from '../../components/ledger/LedgerCard';
import { TotalHeader } from '../../components/ledger/TotalHeader';
import { RecordListView } from '../../components/site/RecordListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { EmptyState, IconButton } from '../../components/ui';
import { useLedgers } from '../../hooks/ledger/useLedgers';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function LedgerScreen({ navigation }: ScreenProps<'Ledger'>) {
  const { t } = useTranslation('ledger');
  const { ledgers, ...status } = useLedgers();
  const [year, setYear] = useState(getCalendarYear(useToday()));
  const addAction = usePermission('ledger', 'write')
    ? {
        icon: Plus,
        label: t('addPayer'),
        onPress: () => navigation.navigate('LedgerCreate'),
      }
    : undefined;

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      headerRight={addAction && <IconButton {...addAction} tone="brand" />}
    >
      <ChargeControlsProvider ledgers={ledgers}>
        <RecordListView
          list={status}
          data={ledgers}
          extraData={year}
          ListHeaderComponent={
            <TotalHeader ledgers={ledgers} year={year} onYearChange={setYear} />
          }
          renderItem={({ item: ledger }) => (
            <View style={styles.item}>
              <LedgerCard
                ledger={ledger}
                year={year}
                onOpen={() =>
                  navigation.navigate('LedgerDetail', { id: ledger.id, year })
                }
                onSend={() =>
                  navigation.navigate('LedgerStatement', { id: ledger.id })
                }
              />
            </View>
          )}
          emptyState={
            <EmptyState
              icon={CalendarCheck}
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
          }
        />
      </ChargeControlsProvider>
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
});
