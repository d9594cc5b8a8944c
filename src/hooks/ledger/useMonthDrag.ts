import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMonthIndexAt } from './monthGridLayout';

/** The arguments of `Array.prototype.slice`: `endIndex` is exclusive. */
export type IndexRange = [startIndex: number, endIndex: number];

const EMPTY_RANGE: IndexRange = [0, 0];
const ACTIVATION_DISTANCE_X = 8;
const FAILURE_DISTANCE_Y = 14;

function buildRange(anchorIndex: number, pointerIndex: number): IndexRange {
  'worklet';
  return [
    Math.min(anchorIndex, pointerIndex),
    Math.max(anchorIndex, pointerIndex) + 1,
  ];
}

/**
 * Selects a range of months in the grid. A touch that first moves vertically is left to the
 * enclosing scroll view. One that first moves horizontally selects, and may then change rows.
 */
export function useMonthDrag(
  isEnabled: boolean,
  onSelect: (range: IndexRange) => void,
) {
  const [selectedRange, setSelectedRange] = useState(EMPTY_RANGE);
  const gridSize = useSharedValue({ width: 1, height: 1 });
  const anchorIndex = useSharedValue(0);
  const pointerIndex = useSharedValue(-1);

  const gesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE_X, ACTIVATION_DISTANCE_X],
    failOffsetY: [-FAILURE_DISTANCE_Y, FAILURE_DISTANCE_Y],
    onBegin: event => {
      'worklet';
      anchorIndex.set(getMonthIndexAt(event, gridSize.get()));
      pointerIndex.set(-1);
    },
    onUpdate: event => {
      'worklet';
      const monthIndex = getMonthIndexAt(event, gridSize.get());
      if (monthIndex !== pointerIndex.get()) {
        pointerIndex.set(monthIndex);
        scheduleOnRN(
          setSelectedRange,
          buildRange(anchorIndex.get(), monthIndex),
        );
      }
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(setSelectedRange, EMPTY_RANGE);
      if (!event.canceled) {
        const monthIndex = getMonthIndexAt(event, gridSize.get());
        scheduleOnRN(onSelect, buildRange(anchorIndex.get(), monthIndex));
      }
    },
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    gridSize.set({ width: layout.width, height: layout.height });
  }

  return { gesture, selectedRange, handleLayout };
}
