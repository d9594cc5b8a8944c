import { documents } from '../../db/schema/documents';
import type { ServerModule } from '../serverModule';
import { documentHandlers } from './handlers';
import {
  enqueueUnstrippedDocumentsJob,
  stripDocumentJob,
} from './metadata/stripJobs';
import { matchVisibleDocuments } from './visibility';

export const documentsModule: ServerModule = {
  key: 'documents',
  routes: documentHandlers,
  jobs: [enqueueUnstrippedDocumentsJob, stripDocumentJob],
  unitTables: [documents],
  fileKeyColumns: [documents.fileKey, documents.thumbnailKey],
  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(documents, matchVisibleDocuments(site)),
  }),
};
