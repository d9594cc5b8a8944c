import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, useTheme } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { RowContent, type RowContentProps } from './RowContent';
import { RowPressable } from './RowPressable';

const THUMB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 150;

export interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.brand : colors.switchTrack },
        getFeedbackStyle(false, isDisabled),
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb },
          thumbStyle,
        ]}
      />
    </View>
  );
  return (
    <RowPressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps} trailing={track} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});
