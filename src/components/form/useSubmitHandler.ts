import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import { setSubmitError } from './setSubmitError';

/** The returned function validates `form`, calls `onSubmit`, and sets its rejection as the form's error. */
export function useSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const describeError = useDescribeError();
  return form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      setSubmitError(form, describeError(error));
    }
  });
}
