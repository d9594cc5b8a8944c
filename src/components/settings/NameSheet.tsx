import { accountFieldsSchema } from '@siteroll/core/contracts/account';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { ControlledTextField, FormSheet, useZodForm } from '../form';

const nameFormSchema = accountFieldsSchema.pick({ displayName: true });

export function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings');
  const { displayName } = useAccount().user;
  const { updateAccount } = useAccountActions();
  const form = useZodForm(nameFormSchema, { displayName });
  return (
    <FormSheet
      form={form}
      title={t('name.title')}
      onSubmit={updateAccount}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormSheet>
  );
}
