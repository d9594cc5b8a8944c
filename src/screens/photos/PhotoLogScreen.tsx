import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPhotosButtons } from '../../components/photos/AddPhotosButtons';
import { MonthSheet } from '../../components/photos/log/MonthSheet';
import { PhotoLogLayout } from '../../components/photos/log/PhotoLogLayout';
import { UnitFilter } from '../../components/photos/log/UnitFilter';
import { StagedUploadBanner } from '../../components/photos/StagedUploadBanner';
import {
  ActionSheet,
  Banner,
  EmptyState,
  IconButton,
} from '../../components/ui';
import { usePermission } from '../../hooks/sites/usePermission';
import { formatMonth } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoFilter } from '../../services/photos/photoFilter';

export function PhotoLogScreen({ navigation }: ScreenProps<'Photos'>) {
  const { t } = useTranslation(['photos', 'common']);
  const canAdd = usePermission('photos', 'write');
  const [unit, setUnit] = useState<PhotoFilter['unit']>();
  const [month, setMonth] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'month' | null>(null);
  const filter = useMemo(
    () => ({
      unit,
      endDate: month
        ? format(endOfMonth(parseISO(month)), 'yyyy-MM-dd')
        : undefined,
    }),
    [unit, month],
  );
  const isFiltered = unit !== undefined || month !== null;
  const closeSheet = () => setOpenSheet(null);

  return (
    <PhotoLogLayout
      title={t('title')}
      filter={filter}
      menuButton={
        <IconButton
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={() => setOpenSheet('menu')}
        />
      }
      banner={<StagedUploadBanner />}
      footer={canAdd && <AddPhotosButtons defaultUnit={unit} />}
      emptyState={
        <EmptyState
          icon={Images}
          title={t(isFiltered ? 'log.emptyFilterTitle' : 'log.emptyTitle')}
          message={t(
            isFiltered ? 'log.emptyFilterMessage' : 'log.emptyMessage',
          )}
        />
      }
    >
      <UnitFilter value={unit} onChange={setUnit} />
      {month && (
        <Banner
          tone="brand"
          icon={CalendarDays}
          message={t('log.fromMonth', { month: formatMonth(month) })}
          action={{ label: t('log.showLatest'), onPress: () => setMonth(null) }}
        />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('title')}
        actions={[
          {
            label: t('log.jumpToMonth'),
            icon: CalendarDays,
            onPress: () => setOpenSheet('month'),
          },
          {
            label: t('batches.title'),
            icon: CloudUpload,
            onPress: () => navigation.navigate('PhotoBatches'),
          },
          {
            label: t('log.report'),
            icon: FileText,
            onPress: () => navigation.navigate('PhotoReport', { unit }),
          },
        ]}
      />
      {openSheet === 'month' && (
        <MonthSheet
          unit={unit}
          value={month}
          onSelect={setMonth}
          onClose={closeSheet}
        />
      )}
    </PhotoLogLayout>
  );
}
