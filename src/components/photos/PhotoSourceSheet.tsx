import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import type { PhotoPicking } from '../../hooks/photos/usePickPhotos';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { ActionSheet } from '../ui';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose(): void;
  picker: PhotoPicking;
  maxCount?: number;
  /** Not called on cancel. A rejection is shown to the user. */
  onPick(photos: PreparedPhoto[]): unknown;
}

export function PhotoSourceSheet({
  picker,
  maxCount,
  onPick,
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { t } = useTranslation('photos');
  const showError = useErrorToast();
  const isSingle = maxCount === 1;

  function handleSource(getPhotos: PhotoPicking['pickFromLibrary']) {
    getPhotos({ maxCount })
      .then(photos => photos.length > 0 && onPick(photos))
      .catch(showError);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t(isSingle ? 'addPhoto' : 'addPhotos')}
      actions={[
        {
          label: t(isSingle ? 'takePhoto' : 'takePhotos'),
          icon: Camera,
          onPress: () => handleSource(picker.takePhotos),
        },
        {
          label: t('addFromLibrary'),
          icon: ImagePlus,
          onPress: () => handleSource(picker.pickFromLibrary),
        },
      ]}
    />
  );
}
