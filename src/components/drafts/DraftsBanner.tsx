import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../hooks/drafts/useDrafts';
import { usePermission } from '../../hooks/sites/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../ui';

export function DraftsBanner() {
  const { t } = useTranslation('drafts');
  const navigation = useAppNavigation();
  const canWrite = usePermission('tasks', 'write');
  const { cards, queuedItems } = useDrafts();
  if (!canWrite || cards.length + queuedItems.length === 0) {
    return null;
  }
  return (
    <Banner
      isInline
      tone="info"
      icon={ScanText}
      message={
        cards.length > 0
          ? t('banner.unsaved', { count: cards.length })
          : t('banner.queued', { count: queuedItems.length })
      }
      onPress={() => navigation.navigate('Drafts')}
    />
  );
}
