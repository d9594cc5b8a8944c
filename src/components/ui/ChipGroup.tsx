import { useCallback, useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme';
import { RadioChips } from './RadioChips';
import type { Option, OptionValue } from './types';

interface ChipGroupProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

/** An edge-to-edge, single-choice row that scrolls the selected chip into view. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  style,
}: ChipGroupProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());
  const [viewportWidth, setViewportWidth] = useState(0);

  const centerSelectedChip = useCallback(() => {
    const layout = chipLayouts.current.get(value);
    if (layout && viewportWidth > 0) {
      const x = layout.x + (layout.width - viewportWidth) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x) });
    }
  }, [value, viewportWidth]);

  useEffect(centerSelectedChip, [centerSelectedChip]);

  function handleChipLayout(chipValue: Value, layout: LayoutRectangle) {
    chipLayouts.current.set(chipValue, layout);
    if (chipValue === value) {
      centerSelectedChip();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={[styles.scrollView, style]}
    >
      <RadioChips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        onChipLayout={handleChipLayout}
        style={styles.chips}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
