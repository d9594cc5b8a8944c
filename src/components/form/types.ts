import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of an input, with its value and error supplied by the form field `name`. */
export type ControlledProps<
  InputProps,
  Values extends FieldValues,
  Output,
> = Omit<
  InputProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
