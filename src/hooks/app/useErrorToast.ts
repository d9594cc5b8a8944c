import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { ApiError } from '../../services/api/apiError';

/** Converts any error to text for the user, in the shape that `setSubmitError` takes. */
export function useDescribeError(): (
  error: unknown,
) => Pick<ApiError, 'message' | 'fields'> {
  const { t } = useTranslation('sync');
  return useCallback(
    error => {
      if (error instanceof ApiError) {
        return error;
      }
      console.warn('Unexpected error', error);
      return { message: t('errors.unexpected') };
    },
    [t],
  );
}

/** For actions outside a form: `submitChange(…).catch(showError)`. */
export function useErrorToast(): (error: unknown) => void {
  const describeError = useDescribeError();
  const showToast = useToast();
  return useCallback(
    error =>
      showToast({ message: describeError(error).message, isError: true }),
    [describeError, showToast],
  );
}
