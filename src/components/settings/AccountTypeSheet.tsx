import { accountFieldsSchema } from '@siteroll/core/contracts/account';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { AccountTypeField } from '../auth/AccountTypeField';
import { FormSheet, useZodForm } from '../form';
import { Text } from '../ui';

const accountTypeFormSchema = accountFieldsSchema.pick({ accountType: true });

export function AccountTypeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings');
  const { accountType } = useAccount().user;
  const { updateAccount } = useAccountActions();
  const form = useZodForm(accountTypeFormSchema, { accountType });
  const { field } = useController({
    control: form.control,
    name: 'accountType',
  });
  return (
    <FormSheet
      form={form}
      title={t('accountType.title')}
      onSubmit={updateAccount}
      onClose={onClose}
    >
      <AccountTypeField value={field.value} onChange={field.onChange} />
      <Text variant="caption" tone="secondary">
        {t('accountType.hint')}
      </Text>
    </FormSheet>
  );
}
