import { defineScreen } from '../../navigation/defineScreen';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactCreateScreen, ContactEditScreen } from './ContactFormScreens';
import { ContactsScreen } from './ContactsScreen';

const readAccess = { module: 'contacts', action: 'read' } as const;
const writeAccess = { module: 'contacts', action: 'write' } as const;

export const contactScreens = [
  defineScreen('Contacts', ContactsScreen, readAccess),
  defineScreen('ContactDetail', ContactDetailScreen, readAccess),
  defineScreen('ContactCreate', ContactCreateScreen, writeAccess),
  defineScreen('ContactEdit', ContactEditScreen, writeAccess),
];
