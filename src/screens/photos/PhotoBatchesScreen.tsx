import { photoRoutes, type PhotoBatch } from '@siteroll/core/contracts/photos';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { BatchCard } from '../../components/photos/log/BatchCard';
import { RecordListView } from '../../components/site/RecordListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { EmptyState } from '../../components/ui';
import { useRecordList } from '../../hooks/data/useRecordList';
import { defineCollection } from '../../services/outbox/collection';

const PAGE_SIZE = 20;

const batchCollection = defineCollection<PhotoBatch>('photoBatches');

function compareBatches(left: PhotoBatch, right: PhotoBatch): number {
  return Date.parse(right.uploadedAt) - Date.parse(left.uploadedAt);
}

export function PhotoBatchesScreen() {
  const { t } = useTranslation('photos');
  const list = useRecordList(batchCollection, photoRoutes.listBatches, {
    query: { limit: PAGE_SIZE },
    compare: compareBatches,
  });
  return (
    <SiteScreen title={t('batches.title')} layout="fixed">
      <RecordListView
        list={list}
        data={list.items}
        renderItem={({ item }) => <BatchCard batch={item} />}
        emptyState={
          <EmptyState
            icon={CloudUpload}
            title={t('batches.emptyTitle')}
            message={t('batches.emptyMessage')}
          />
        }
      />
    </SiteScreen>
  );
}
