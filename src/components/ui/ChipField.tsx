import { StyleSheet } from 'react-native';
import { RadioChips } from './RadioChips';
import { Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './types';

export interface ChipFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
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
      <RadioChips
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
        style={styles.chips}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
});
