import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import { overlayColors, radii, sizes } from '../../theme';
import { Icon, OverlayBadge } from '../ui';
import { ComparedPhoto } from './ComparedPhoto';
import type { PairViewProps } from './SideBySide';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the earlier photo left of a divider, which follows a drag or moves to a tap. */
export function CompareSlider({ pair, formatDate }: PairViewProps) {
  const { t } = useTranslation('compare');
  const { scale, displaySize, handleAreaLayout } = useFittedSize(pair.before);
  const { width } = displaySize;
  const aspectRatio = pair.before.width / pair.before.height;
  const percent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function settleDivider(targetPercent: number) {
    'worklet';
    const clampedPercent = clamp(targetPercent, 0, 100);
    percent.set(withTiming(clampedPercent));
    scheduleOnRN(setSettledPercent, Math.round(clampedPercent));
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    settleDivider(settledPercent + direction * ACCESSIBILITY_STEP_PERCENT);
  }

  const dragGesture = usePanGesture({
    minDistance: 2,
    onUpdate: event => {
      'worklet';
      percent.set(clamp((event.x / width) * 100, 0, 100));
    },
    onDeactivate: event => {
      'worklet';
      settleDivider((event.x / width) * 100);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: event => {
      'worklet';
      settleDivider((event.x / width) * 100);
    },
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  // The clip and its content translate in opposite directions, which needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100 - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - percent.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * width }],
  }));

  return (
    <View style={[styles.area, { aspectRatio }]} onLayout={handleAreaLayout}>
      {scale > 0 && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('sliderLabel', {
              before: formatDate(pair.before),
              after: formatDate(pair.after),
            })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={settledPercent}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.clip, displaySize]}
          >
            <ComparedPhoto photo={pair.after} />
            <OverlayBadge corner="topRight" label={formatDate(pair.after)} />
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}
            >
              <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                <ComparedPhoto photo={pair.before} />
                <OverlayBadge
                  corner="topLeft"
                  label={formatDate(pair.before)}
                />
              </Animated.View>
            </Animated.View>
            <Animated.View style={[styles.divider, dividerStyle]}>
              <View style={styles.line} />
              <View style={styles.handle}>
                <Icon
                  icon={ChevronsLeftRight}
                  color={overlayColors.onControl}
                />
              </View>
              <View style={styles.line} />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    width: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    alignItems: 'center',
  },
  line: { flex: 1, width: 2, backgroundColor: overlayColors.control },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: overlayColors.control,
  },
});
