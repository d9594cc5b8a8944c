import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  maximum: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  maximum,
  tone = 'brand',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = maximum > 0 ? Math.min(100, (value / maximum) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(value)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.round },
});
