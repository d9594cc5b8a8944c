import { useState } from 'react';
import { OptionSheet } from './OptionSheet';
import { PickerField, type PickerAppearanceProps } from './PickerField';
import type { Option, OptionValue } from './types';

export interface SelectFieldProps<
  Value extends OptionValue,
> extends PickerAppearanceProps {
  /** Include an option whose value is `null` to offer "none". */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
