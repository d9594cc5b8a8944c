import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDuplicateTask } from '../../hooks/drafts/useDuplicateTask';
import { useAppNavigation } from '../../navigation/routes';
import {
  hasFallbackTitle,
  type DraftItem,
  type DraftValues,
} from '../../services/drafts/draftItem';
import { Banner } from '../ui';

interface DraftNoticesProps {
  item: DraftItem;
  values: DraftValues;
  isRetrying: boolean;
  onRetry(): void;
}

export function DraftNotices({
  item,
  values,
  isRetrying,
  onRetry,
}: DraftNoticesProps) {
  const { t } = useTranslation(['drafts', 'common']);
  const navigation = useAppNavigation();
  const duplicate = useDuplicateTask(item.id, values);
  const hasFailed =
    item.errorMessage !== undefined || item.draft?.modelStatus === 'failed';

  return (
    <>
      {isRetrying && (
        <Banner
          isInline
          tone="info"
          icon={RefreshCw}
          message={t('card.retrying')}
        />
      )}
      {hasFailed && !isRetrying && (
        <Banner
          isInline
          tone="danger"
          icon={TriangleAlert}
          message={item.errorMessage ?? t('card.modelFailed')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
      {duplicate && !hasFallbackTitle(item) && (
        <Banner
          isInline
          icon={Copy}
          message={t('card.duplicate', { title: duplicate.title })}
          onPress={() =>
            navigation.navigate('TaskDetail', { id: duplicate.id })
          }
        />
      )}
    </>
  );
}
