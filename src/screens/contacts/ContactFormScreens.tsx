import { useTranslation } from 'react-i18next';
import { ContactForm } from '../../components/contacts/ContactForm';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { useContact } from '../../hooks/contacts/useContacts';
import type { ScreenProps } from '../../navigation/routes';

export function ContactCreateScreen() {
  return <ContactForm />;
}

export function ContactEditScreen({ route }: ScreenProps<'ContactEdit'>) {
  const { t } = useTranslation('contacts');
  const query = useContact(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('editTitle')}>
      {contact => <ContactForm contact={contact} />}
    </RecordFormLoader>
  );
}
