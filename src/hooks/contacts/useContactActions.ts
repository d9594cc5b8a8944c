import {
  contactRoutes,
  type ContactFields,
} from '@siteroll/core/contracts/contacts';
import { createId } from '../../services/createId';
import { useRecordActions } from '../data/useRecordActions';
import { useSite } from '../sites/useSite';
import { contactCollection } from './useContacts';

export function useContactActions() {
  const siteId = useSite().id;
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: contactCollection,
    routes: contactRoutes,
    idParameter: 'contactId',
    getName: contact => contact.name,
  });
  return {
    createContact: (fields: ContactFields) =>
      createRecord({ ...fields, id: createId(), siteId }, fields),
    updateContact: updateRecord,
    deleteContact: deleteRecord,
  };
}
