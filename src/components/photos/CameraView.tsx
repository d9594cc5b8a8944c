import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/permission';
import { useSite } from '../../hooks/sites/useSite';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { ThemeProvider } from '../../theme';
import { EmptyState, LoadingState, Screen, TextButton } from '../ui';
import { CameraSession, type CameraProps } from './CameraSession';

type CameraStatus = PermissionStatus | 'requesting' | 'failed';

function CameraFallback({
  status,
  onRetry,
}: {
  status: Exclude<CameraStatus, 'granted'>;
  onRetry(): void;
}) {
  const { t } = useTranslation(['photos', 'common']);
  const { links } = useDevice();
  const settingsAction = {
    label: t('camera.openSettings'),
    onPress: () => links.openAppSettings(),
  };
  return (
    <Screen title={t('camera.title')} subtitle={useSite().name} layout="fixed">
      {status === 'requesting' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={CameraOff}
          title={t(`camera.${status}Title`)}
          message={t(`camera.${status}Message`)}
          action={status === 'denied' ? settingsAction : undefined}
        >
          <TextButton label={t('common:actions.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** The whole camera screen, with its permission and failure states. The caller holds the shots. */
export function CameraView<Shot extends PreparedPhoto>(
  props: CameraProps<Shot>,
) {
  const { camera } = useDevice();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    if (status === 'requesting') {
      camera.requestPermission().then(setStatus, () => setStatus('failed'));
    }
  }, [camera, status]);

  return (
    <ThemeProvider preference="dark">
      {status === 'granted' ? (
        <CameraSession {...props} onError={() => setStatus('failed')} />
      ) : (
        <CameraFallback
          status={status}
          onRetry={() => setStatus('requesting')}
        />
      )}
    </ThemeProvider>
  );
}
