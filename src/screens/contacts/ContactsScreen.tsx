import { contactRoles } from '@siteroll/core/contracts/contacts';
import ContactIcon from 'lucide-react-native/icons/contact';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/contacts/ContactRow';
import { SearchableListScreen } from '../../components/site/SearchableListScreen';
import { SectionListView } from '../../components/site/SectionListView';
import { useContactList } from '../../hooks/contacts/useContacts';
import { useAddAction } from '../../hooks/sites/useAddAction';
import type { ScreenProps } from '../../navigation/routes';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation('contacts');
  const list = useContactList();
  const addAction = useAddAction('contacts', t('add'), () =>
    navigation.navigate('ContactCreate'),
  );

  return (
    <SearchableListScreen
      title={t('title')}
      searchLabel={t('search')}
      items={list.items}
      getSearchFields={({ name, role, trade, phone, email, notes }) => [
        name,
        t(`sections.${role}`),
        trade,
        phone.replace(/\s/g, ''),
        email,
        notes,
      ]}
      addAction={addAction}
      emptyStateProps={{
        icon: ContactIcon,
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      renderList={(contacts, emptyState) => (
        <SectionListView
          isBelowFilters
          list={list}
          sections={contactRoles.map(role => ({
            title: t(`sections.${role}`),
            items: contacts.filter(contact => contact.role === role),
          }))}
          renderRow={contact => <ContactRow contact={contact} />}
          emptyState={emptyState}
        />
      )}
    />
  );
}
