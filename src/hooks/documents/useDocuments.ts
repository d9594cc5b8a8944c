import {
  documentRoutes,
  type SiteDocument,
} from '@siteroll/core/contracts/documents';
import { limits } from '@siteroll/core/limits';
import { compareNames } from '@siteroll/core/lists/comparators';
import { useEffect, useRef } from 'react';
import { evictDocumentFiles } from '../../services/documents/documentCache';
import { defineCollection } from '../../services/outbox/collection';
import { useAccount } from '../app/useAccount';
import { useRecord } from '../data/useRecord';
import { useRecordList, type RecordList } from '../data/useRecordList';
import { useSite } from '../sites/useSite';

export const documentCollection = defineCollection<SiteDocument>('documents');

function compareDocuments(left: SiteDocument, right: SiteDocument): number {
  return compareNames(left.title, right.title);
}

/** Removes the phone's copy of each document that leaves the list because it was deleted or became owner-only. */
function useFileEviction({
  items,
  isLoading,
  error,
}: RecordList<SiteDocument>) {
  const { fileCache } = useAccount();
  const siteId = useSite().id;
  const previousItems = useRef<SiteDocument[]>([]);
  const isComplete = !isLoading && !error;

  useEffect(() => {
    if (!isComplete) {
      return;
    }
    const listedIds = new Set(items.map(document => document.id));
    for (const document of previousItems.current) {
      if (document.siteId === siteId && !listedIds.has(document.id)) {
        evictDocumentFiles(fileCache, document).catch((cause: unknown) =>
          console.warn('Failed to evict a document', cause),
        );
      }
    }
    previousItems.current = items;
  }, [fileCache, siteId, items, isComplete]);
}

export const documentListOptions = {
  query: { limit: limits.pageSize },
  compare: compareDocuments,
  loadsAllPages: true,
};

export function useDocumentList() {
  const list = useRecordList(
    documentCollection,
    documentRoutes.list,
    documentListOptions,
  );
  useFileEviction(list);
  return list;
}

export function useDocument(documentId: string) {
  return useRecord(documentCollection, documentRoutes.get, { documentId });
}
