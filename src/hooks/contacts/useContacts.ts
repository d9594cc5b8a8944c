import { contactRoutes, type Contact } from '@siteroll/core/contracts/contacts';
import { limits } from '@siteroll/core/limits';
import { compareNames } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const contactCollection = defineCollection<Contact>('contacts');

function compareContacts(left: Contact, right: Contact): number {
  return compareNames(left.name, right.name);
}

export const contactListOptions = {
  query: { limit: limits.pageSize },
  compare: compareContacts,
  loadsAllPages: true,
};

export function useContactList() {
  return useRecordList(
    contactCollection,
    contactRoutes.list,
    contactListOptions,
  );
}

export function useContact(contactId: string) {
  return useRecord(contactCollection, contactRoutes.get, { contactId });
}
