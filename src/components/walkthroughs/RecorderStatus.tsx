import ImagePlus from 'lucide-react-native/icons/image-plus';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recorder } from '../../hooks/walkthroughs/useRecorder';
import { formatElapsedTime } from '../../services/walkthroughs/recording';
import { spacing } from '../../theme';
import { Badge, IconButton, Text } from '../ui';

interface RecorderStatusProps {
  recorder: Recorder;
  elapsedSeconds: number;
}

export function RecorderStatus({
  recorder,
  elapsedSeconds,
}: RecorderStatusProps) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const isRecording = recorder.status === 'recording';
  const time = formatElapsedTime(elapsedSeconds);
  return (
    <View style={styles.row}>
      <Badge
        icon={isRecording ? Mic : MicOff}
        tone={isRecording ? 'danger' : 'neutral'}
        label={t(`recorder.status.${recorder.status}`, { time })}
        isTabular
        style={styles.badge}
      />
      <Text variant="caption" tone="secondary">
        {t('common:photoCount', { count: recorder.photoCount })}
      </Text>
      <IconButton
        icon={ImagePlus}
        tone="neutral"
        label={t('recorder.addFromLibrary')}
        isDisabled={recorder.isBusy || recorder.isFull}
        onPress={recorder.pickFromLibrary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  badge: { flex: 1 },
});
