import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { FormError } from './FormError';
import { useSubmitHandler } from './useSubmitHandler';

export interface SubmitProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Defaults to "Save". */
  submitLabel?: string;
  onSubmit(values: Output): Promise<unknown>;
}

/** Validates and submits `form`. A rejection of `onSubmit` is shown above the button or beside its field. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
}: SubmitProps<Values, Output>) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  const handlePress = useSubmitHandler(form, onSubmit);
  return (
    <>
      <FormError control={form.control} />
      <Button
        label={submitLabel ?? t('actions.save')}
        isLoading={isSubmitting}
        onPress={handlePress}
      />
    </>
  );
}
