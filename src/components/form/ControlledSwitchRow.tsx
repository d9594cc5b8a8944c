import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../ui';
import type { ControlledProps } from './types';

export function ControlledSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: ControlledProps<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      value={field.value ?? false}
      onChange={field.onChange}
    />
  );
}
