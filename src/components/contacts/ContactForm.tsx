import {
  contactFieldsSchema,
  contactRoles,
  type Contact,
  type ContactFields,
} from '@siteroll/core/contracts/contacts';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/contacts/useContactActions';
import { ControlledChipField, ControlledTextField, useZodForm } from '../form';
import { FormScreen } from '../site/FormScreen';

const blankFields: ContactFields = {
  name: '',
  role: 'vendor',
  trade: '',
  phone: '',
  email: '',
  notes: '',
};

/** Edits `contact`, or creates a contact when it is absent. */
export function ContactForm({ contact }: { contact?: Contact }) {
  const { t } = useTranslation('contacts');
  const { createContact, updateContact } = useContactActions();
  const form = useZodForm(contactFieldsSchema, contact ?? blankFields);
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={contact ? t('editTitle') : t('createTitle')}
      onSubmit={fields =>
        contact ? updateContact(contact, fields) : createContact(fields)
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoFocus={!contact}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledChipField
        control={control}
        name="role"
        label={t('fields.role')}
        options={contactRoles.map(role => ({
          value: role,
          label: t(`roles.${role}`),
        }))}
      />
      <ControlledTextField
        control={control}
        name="trade"
        label={t('fields.trade')}
        placeholder={t('fields.tradePlaceholder')}
      />
      <ControlledTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <ControlledTextField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('fields.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
