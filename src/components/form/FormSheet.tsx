import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '../ui';
import { SubmitButton, type SubmitProps } from './SubmitButton';
import { useDiscardPrompt } from './useDiscardConfirmation';

interface FormSheetProps<
  Values extends FieldValues,
  Output,
> extends SubmitProps<Values, Output> {
  title: string;
  /** Unsaved input that is kept outside `form`. */
  hasOtherEdits?: boolean;
  action?: SheetProps['action'];
  onClose(): void;
  children: ReactNode;
}

/** A short form that is open while mounted. It closes after a submit, and asks before discarding edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  hasOtherEdits = false,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const confirmDiscard = useDiscardPrompt();
  const { isDirty } = useFormState({ control: form.control });

  async function handleSubmit(values: Output) {
    await onSubmit(values);
    onClose();
  }

  async function handleClose() {
    const hasEdits = isDirty || hasOtherEdits;
    if (!hasEdits || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen
      onClose={handleClose}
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
