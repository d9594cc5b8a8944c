import { secretNotesSchema } from '@siteroll/core/contracts/sites';
import { useTranslation } from 'react-i18next';
import { FormSheet, useZodForm } from '../form';
import { SecretNotesField } from './SecretNotesField';

interface SecretNotesSheetProps {
  initialNotes: string;
  onSave(values: { secretNotes: string }): Promise<void>;
  onClose(): void;
}

export function SecretNotesSheet({
  initialNotes,
  onSave,
  onClose,
}: SecretNotesSheetProps) {
  const { t } = useTranslation('sites');
  const form = useZodForm(secretNotesSchema, { secretNotes: initialNotes });
  return (
    <FormSheet
      form={form}
      title={t('notes.title')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <SecretNotesField control={form.control} name="secretNotes" autoFocus />
    </FormSheet>
  );
}
