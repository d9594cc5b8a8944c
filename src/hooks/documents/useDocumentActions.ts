import { sanitizeFileName } from '@siteroll/core/files/fileName';
import { buildPath } from '@siteroll/core/api/route';
import {
  documentRoutes,
  type DocumentFields,
  type SiteDocument,
} from '@siteroll/core/contracts/documents';
import { correctFileExtension } from '@siteroll/core/documents/documentFile';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { createId } from '../../services/createId';
import {
  evictDocumentFiles,
  getDocumentCacheKey,
} from '../../services/documents/documentCache';
import type { DocumentSource } from '../../services/documents/documentSource';
import { useAccount } from '../app/useAccount';
import { useRecordActions } from '../data/useRecordActions';
import { useSubmitChange } from '../data/useSubmitChange';
import { useSite } from '../sites/useSite';
import { documentCollection } from './useDocuments';

export function useDocumentActions() {
  const { t } = useTranslation('records');
  const { files } = useDevice();
  const { fileCache } = useAccount();
  const siteId = useSite().id;
  const submitChange = useSubmitChange();
  const { updateRecord, deleteRecord } = useRecordActions({
    collection: documentCollection,
    routes: documentRoutes,
    idParameter: 'documentId',
    getName: document => document.title,
  });

  async function createDocument(
    fields: DocumentFields,
    source: DocumentSource,
  ) {
    const { file, mime, byteCount } = source;
    const id = createId();
    const fileName = sanitizeFileName(
      correctFileExtension(source.fileName ?? fields.title, mime),
    );
    const document: SiteDocument = {
      ...fields,
      id,
      siteId,
      fileUrl: buildPath(documentRoutes.getFile.path, {
        siteId,
        documentId: id,
      }),
      fileName,
      mime,
      byteCount,
      pageCount: null,
      hasThumbnail: false,
      isPasswordProtected: false,
      addedAt: new Date().toISOString(),
    };
    // The cached copy opens while the upload is pending, and saves a download afterwards.
    await fileCache.loadFile(
      getDocumentCacheKey(document, 'file'),
      destination => files.copyFile(file, destination),
    );
    await submitChange(documentRoutes.create, {
      body: {
        ...fields,
        id,
        fileName,
        unit: fields.unit ?? undefined,
        isOwnerOnly: String(fields.isOwnerOnly),
      },
      file: { file, name: fileName, mimeType: mime },
      label: t('changes.create', { name: fields.title }),
      effects: [documentCollection.insert(document)],
    });
  }

  async function deleteDocument(document: SiteDocument) {
    await deleteRecord(document);
    await evictDocumentFiles(fileCache, document);
  }

  return { createDocument, updateDocument: updateRecord, deleteDocument };
}
