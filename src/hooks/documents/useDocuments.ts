import {
  documentRoutes,
  type SiteDocument,
} from '@siteroll/core/contracts/documents';
import { limits } from '@siteroll/core/limits';
import { compareNames } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const documentCollection = defineCollection<SiteDocument>('documents');

function compareDocuments(left: SiteDocument, right: SiteDocument): number {
  return compareNames(left.title, right.title);
}

export const documentListOptions = {
  query: { limit: limits.pageSize },
  compare: compareDocuments,
  loadsAllPages: true,
};

export function useDocumentList() {
  return useRecordList(
    documentCollection,
    documentRoutes.list,
    documentListOptions,
  );
}

export function useDocument(documentId: string) {
  return useRecord(documentCollection, documentRoutes.get, { documentId });
}
