import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';
import type { ControlledProps } from './types';

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...inputProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
