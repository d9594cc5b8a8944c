import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type {
  CameraCapabilities,
  CameraFacing,
  FlashMode,
} from '../../device/camera';
import { useDevice } from '../../device/DeviceContext';
import { useIsScreenFocused } from '../../hooks/data/useIsScreenFocused';
import { useCameraCapture } from '../../hooks/photos/useCameraCapture';
import { useSite } from '../../hooks/sites/useSite';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { spacing } from '../../theme';
import { Button, OverlayBadge, Screen, TextButton } from '../ui';
import { CameraControls } from './CameraControls';
import { CameraFrame } from './CameraFrame';
import { RetakeOverlay } from './RetakeOverlay';
import { ShotStrip } from './ShotStrip';

const nextFlashModes: Record<FlashMode, FlashMode> = {
  auto: 'on',
  on: 'off',
  off: 'auto',
};

export interface CameraProps<Shot extends PreparedPhoto> {
  shots: readonly Shot[];
  maxCount: number;
  overlayPhotoId?: string;
  onCapture(photo: PreparedPhoto): void | Promise<void>;
  onRemove(shot: Shot): void;
  onDone(): void;
}

export function CameraSession<Shot extends PreparedPhoto>({
  shots,
  maxCount,
  overlayPhotoId,
  onCapture,
  onRemove,
  onDone,
  onError,
}: CameraProps<Shot> & { onError(): void }) {
  const { t } = useTranslation(['photos', 'common']);
  const { camera } = useDevice();
  const site = useSite();
  const isFocused = useIsScreenFocused();
  const { width, height } = useWindowDimensions();
  const { viewfinderRef, capturePhoto, isCapturing, pendingCount } =
    useCameraCapture(onCapture);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null,
  );
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const isLandscape = width > height;
  const shotCount = shots.length + pendingCount;

  function switchFacing() {
    setCapabilities(null);
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  const flashButton = capabilities?.hasFlash && (
    <TextButton
      isCompact
      tone={flashMode === 'on' ? 'caution' : 'neutral'}
      icon={flashMode === 'off' ? ZapOff : Zap}
      label={t(`camera.flashModes.${flashMode}`)}
      aria-label={t('camera.flashLabel', {
        mode: t(`camera.flashModes.${flashMode}`),
      })}
      onPress={() => setFlashMode(nextFlashModes[flashMode])}
    />
  );

  return (
    <Screen
      title={t('camera.title')}
      subtitle={site.name}
      headerRight={flashButton}
      layout="fixed"
      isFullWidth
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <CameraFrame isLandscape={isLandscape}>
          <camera.Viewfinder
            ref={viewfinderRef}
            facing={facing}
            flashMode={capabilities?.hasFlash ? flashMode : 'off'}
            isActive={isFocused}
            onReady={setCapabilities}
            onRotationChange={setRotationDegrees}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          {overlayPhotoId && (
            <RetakeOverlay
              photoId={overlayPhotoId}
              rotationDegrees={rotationDegrees}
            />
          )}
          {shots.length > 0 && (
            <OverlayBadge
              label={
                shots.length < maxCount
                  ? t('common:photoCount', { count: shots.length })
                  : t('camera.limitReached')
              }
            />
          )}
        </CameraFrame>
        <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
          {(maxCount > 1 || shots.length > 0) && (
            <ShotStrip shots={shots} onRemove={onRemove} />
          )}
          <CameraControls
            canCapture={
              capabilities !== null && !isCapturing && shotCount < maxCount
            }
            onCapture={capturePhoto}
            onSwitchFacing={
              capabilities?.canSwitchFacing ? switchFacing : undefined
            }
            doneButton={
              shots.length > 0 && (
                <Button
                  label={t('common:actions.done')}
                  isLoading={pendingCount > 0}
                  onPress={onDone}
                />
              )
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  panel: { gap: spacing.lg, padding: spacing.lg },
  landscapePanel: { width: 300, justifyContent: 'center' },
});
