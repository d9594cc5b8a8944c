import { useController, type FieldValues } from 'react-hook-form';
import { SelectField, type SelectFieldProps, type OptionValue } from '../ui';
import type { ControlledProps } from './types';

export function ControlledSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<SelectFieldProps<OptionValue>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
