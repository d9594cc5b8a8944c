import type { Photo } from '@siteroll/core/contracts/photos';
import {
  isLogModule,
  logPhotoModules,
} from '@siteroll/core/photos/photoModules';
import Columns2 from 'lucide-react-native/icons/columns-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useStartDrafts } from '../../../hooks/drafts/useStartDrafts';
import { useShareAction } from '../../../hooks/photos/useShareAction';
import { usePermission } from '../../../hooks/sites/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { ActionBar } from '../ActionBar';

export function ViewerActionBar({ photo }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const { startFromPhotos } = useStartDrafts();
  const shareAction = useShareAction([photo]);
  const { id: photoId, unit } = photo;
  const isInLog = isLogModule(photo.module);
  const canMarkUp = usePermission(
    isInLog ? logPhotoModules : photo.module,
    'write',
  );
  const canCompare = usePermission('photos', 'read') && isInLog;
  const canMakeTask = usePermission('tasks', 'write') && isInLog;

  return (
    <ActionBar
      actions={[
        shareAction,
        canMarkUp && {
          label: t('viewer.markUp'),
          icon: PenLine,
          onPress: () => navigation.navigate('Markup', { photoId }),
        },
        canCompare && {
          label: t('compare'),
          icon: Columns2,
          onPress: () => navigation.navigate('Compare', { unit, photoId }),
        },
        canMakeTask && {
          label: t('viewer.makeTask'),
          icon: ScanText,
          onPress: () => startFromPhotos([photo]),
        },
      ]}
    />
  );
}
