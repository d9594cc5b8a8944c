import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './types';

export interface ChipFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

/** A single choice among a few options, all visible at once. */
export function ChipField<Value extends OptionValue>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: ChipFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selectionRole="radio"
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
