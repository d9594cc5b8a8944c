import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { overlayColors, radii, spacing } from '../../theme';
import { getFeedbackStyle, IconButton } from '../ui';

interface CameraControlsProps {
  canCapture: boolean;
  onCapture(): void;
  onSwitchFacing?(): void;
  doneButton: ReactNode;
}

export function CameraControls({
  canCapture,
  onCapture,
  onSwitchFacing,
  doneButton,
}: CameraControlsProps) {
  const { t } = useTranslation('photos');
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {onSwitchFacing && (
          <IconButton
            icon={SwitchCamera}
            variant="secondary"
            label={t('camera.switchFacing')}
            onPress={onSwitchFacing}
          />
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        disabled={!canCapture}
        onPress={() => onCapture()}
        style={({ pressed }) => [
          styles.shutterRing,
          getFeedbackStyle(pressed, !canCapture),
        ]}
      >
        <View style={styles.shutter} />
      </Pressable>
      <View style={[styles.side, styles.end]}>{doneButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  shutterRing: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: overlayColors.control,
  },
  shutter: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: overlayColors.control,
  },
});
