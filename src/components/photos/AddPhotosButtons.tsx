import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { Button, ButtonRow } from '../ui';
import { PreparationProgress } from './PreparationProgress';

interface AddPhotosButtonsProps {
  defaultUnit?: string | null;
  /** For a screen whose main action is another button. */
  isSecondary?: boolean;
}

export function AddPhotosButtons({
  defaultUnit,
  isSecondary,
}: AddPhotosButtonsProps) {
  const { t } = useTranslation('photos');
  const { takePhotos, pickFromLibrary, progress } = useAddPhotos(defaultUnit);
  if (progress) {
    return <PreparationProgress progress={progress} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('addFromLibrary')}
        onPress={pickFromLibrary}
      />
      <Button
        variant={isSecondary ? 'secondary' : 'primary'}
        icon={Camera}
        label={t(isSecondary ? 'upload.takeMore' : 'takePhotos')}
        onPress={takePhotos}
      />
    </ButtonRow>
  );
}
