import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { useRecordingStatus } from '../../hooks/walkthroughs/useRecordingStatus';
import { Badge } from '../ui';

export function WalkthroughBadges({
  walkthrough,
}: {
  walkthrough: Walkthrough;
}) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const { isUnfinished } = useRecordingStatus(walkthrough);
  const photoCount = listPhotoIds(walkthrough.segments).length;
  return (
    <>
      {isUnfinished && (
        <Badge icon={Pause} tone="caution" label={t('unfinished')} />
      )}
      <Badge
        icon={Images}
        label={t('common:photoCount', { count: photoCount })}
      />
      {walkthrough.pdfStoredAt && (
        <Badge icon={FileText} tone="info" label={t('pdf.badge')} />
      )}
    </>
  );
}
