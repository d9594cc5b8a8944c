import type { ErrorBody } from '@siteroll/core/api/errorBody';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Shows `fields` beside their inputs and `message` in the form's `FormError`. */
export function setSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  { message, fields = {} }: Pick<ErrorBody, 'message' | 'fields'>,
): void {
  const fieldErrors = (
    Object.entries(fields) as [FieldPath<Values>, string][]
  ).filter(([name]) => form.getValues(name) !== undefined);
  for (const [name, fieldMessage] of fieldErrors) {
    form.setError(name, { message: fieldMessage });
  }
  const isShownByField = fieldErrors.some(
    ([, fieldMessage]) => fieldMessage === message,
  );
  if (!isShownByField) {
    form.setError('root', { message });
  }
}
