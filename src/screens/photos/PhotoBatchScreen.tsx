import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { PhotoLogLayout } from '../../components/photos/log/PhotoLogLayout';
import { EmptyState } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function PhotoBatchScreen({ route }: ScreenProps<'PhotoBatch'>) {
  const { t } = useTranslation('photos');
  return (
    <PhotoLogLayout
      title={t('batches.batchTitle')}
      filter={{ batchId: route.params.id }}
      emptyState={
        <EmptyState
          icon={Images}
          title={t('log.emptyFilterTitle')}
          message={t('batches.deletedMessage')}
        />
      }
    />
  );
}
