import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../ui';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** Shows the message from `setSubmitError` until the next submit. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: FormErrorProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Banner isInline tone="danger" icon={CircleAlert} message={message} />
  ) : null;
}
