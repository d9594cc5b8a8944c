import { useController, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '../ui';
import type { ControlledProps } from './types';

export function ControlledDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<DateFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...inputProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
