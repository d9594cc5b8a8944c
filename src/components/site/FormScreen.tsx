import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/routes';
import {
  SubmitButton,
  useDiscardConfirmation,
  type SubmitProps,
} from '../form';
import { SiteScreen } from './SiteScreen';

interface FormScreenProps<
  Values extends FieldValues,
  Output,
> extends SubmitProps<Values, Output> {
  title: string;
  /** True when the screen holds unsaved input outside `form`, such as picked photos. */
  hasOtherEdits?: boolean;
  /** Navigates after a successful submit. The default goes back. */
  onSubmitted?(): void;
  children: ReactNode;
}

/** A form with its submit button in the footer. It asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onSubmitted,
  hasOtherEdits = false,
  ...screenProps
}: FormScreenProps<Values, Output>) {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeave } = useDiscardConfirmation(isDirty || hasOtherEdits);
  const leaveScreen = onSubmitted ?? navigation.goBack;

  async function handleSubmit(values: Output) {
    await onSubmit(values);
    allowLeave();
    leaveScreen();
  }

  return (
    <SiteScreen
      {...screenProps}
      footer={
        <SubmitButton
          form={form}
          submitLabel={submitLabel}
          onSubmit={handleSubmit}
        />
      }
    />
  );
}
