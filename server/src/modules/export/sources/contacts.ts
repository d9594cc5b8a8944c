import { contacts } from '../../../db/schema/contacts';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const contactSource: ExportSource = {
  module: 'contacts',
  tables: [contacts],
  async *generateEntries(context) {
    const pages = iterateTable(context, contacts, {
      sortKeys: [contacts.name, contacts.id],
    });
    yield createCsvEntry(context, 'contacts.csv', pages, {
      Name: contact => contact.name,
      Role: contact => formatEnumValue(contact.role),
      Trade: contact => contact.trade,
      Phone: contact => contact.phone,
      'E-mail': contact => contact.email,
      Notes: contact => contact.notes,
    });
  },
};
