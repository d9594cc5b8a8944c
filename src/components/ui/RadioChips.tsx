import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { Option, OptionValue } from './types';

interface RadioChipsProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onChipLayout?(value: Value, layout: LayoutRectangle): void;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
}

export function RadioChips<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  onChipLayout,
  isDisabled,
  style,
}: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map(option => (
        <Chip
          key={JSON.stringify(option.value)}
          label={option.label}
          icon={option.icon}
          selectionRole="radio"
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          onLayout={event =>
            onChipLayout?.(option.value, event.nativeEvent.layout)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
});
