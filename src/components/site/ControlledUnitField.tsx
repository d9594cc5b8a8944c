import {
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnitOptions } from '../../hooks/sites/useUnitOptions';
import { ControlledSelectField } from '../form';

interface ControlledUnitFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Renders nothing when "No unit" is the only option. */
export function ControlledUnitField<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledUnitFieldProps<Values, Output>) {
  const { t } = useTranslation('site');
  const options = useUnitOptions(useWatch({ control, name }));
  return options.length > 1 ? (
    <ControlledSelectField
      control={control}
      name={name}
      label={t('units.label')}
      options={options}
    />
  ) : null;
}
