import Camera from 'lucide-react-native/icons/camera';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { EmptyState, TextButton } from '../ui';

interface PhotosOnlyOfferProps {
  errorCode: 'permission' | 'unavailable';
  onAccept(): void;
  onRetry(): void;
}

export function PhotosOnlyOffer({
  errorCode,
  onAccept,
  onRetry,
}: PhotosOnlyOfferProps) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const { links } = useDevice();
  return (
    <EmptyState
      icon={MicOff}
      title={t(`speechErrors.${errorCode}`)}
      message={t(`photosOnly.${errorCode}`)}
      action={{
        label: t('photosOnly.accept'),
        icon: Camera,
        onPress: onAccept,
      }}
    >
      {errorCode === 'permission' && (
        <TextButton
          label={t('photosOnly.openSettings')}
          onPress={() => links.openAppSettings()}
        />
      )}
      <TextButton label={t('common:actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
