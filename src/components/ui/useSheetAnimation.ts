import { useEffect, useEffectEvent } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ANIMATION_DURATION_MS = 220;
const TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetAnimationOptions {
  isOpen: boolean;
  onClose(): void;
  onExited(): void;
}

/** Slides a sheet in and out, and closes it on a downward drag. */
export function useSheetAnimation({
  isOpen,
  onClose,
  onExited,
}: SheetAnimationOptions) {
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const handleExited = useEffectEvent(onExited);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => handleExited(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      // Always reset: `onClose` may keep the sheet open to confirm unsaved edits.
      dragOffset.set(withTiming(0, TIMING));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` as const },
      { translateY: dragOffset.get() },
    ],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
