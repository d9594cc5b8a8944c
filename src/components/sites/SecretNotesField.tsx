import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField, type ControlledProps } from '../form';

/** Autocorrect and autofill are off, so that they neither alter nor save a password. */
export function SecretNotesField<Values extends FieldValues, Output>(
  props: ControlledProps<{ autoFocus?: boolean }, Values, Output>,
) {
  const { t } = useTranslation('sites');
  return (
    <ControlledTextField
      {...props}
      label={t('notes.label')}
      placeholder={t('notes.placeholder')}
      hint={t('notes.privacy')}
      multiline
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}
