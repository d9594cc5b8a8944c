import { useController, type FieldValues } from 'react-hook-form';
import { ChipField, type ChipFieldProps, type OptionValue } from '../ui';
import type { ControlledProps } from './types';

export function ControlledChipField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<ChipFieldProps<OptionValue>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipField
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
