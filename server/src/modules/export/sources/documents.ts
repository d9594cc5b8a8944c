import { getFileExtension } from '@siteroll/core/files/fileName';
import { documents } from '../../../db/schema/documents';
import {
  matchVisibleDocuments,
  type DocumentRow,
} from '../../documents/visibility';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import {
  buildFilePath,
  generateFileEntries,
  type ExportFile,
} from '../fileEntries';
import { iterateTable } from '../iteratePages';

function describeFile(document: DocumentRow): ExportFile {
  return {
    directory: 'documents',
    recordId: document.id,
    label: document.title,
    extension: getFileExtension(document.fileName),
    datedAt: document.addedAt,
    fileKey: document.fileKey,
  };
}

export const documentSource: ExportSource = {
  module: 'documents',
  tables: [documents],
  async *generateEntries(context) {
    const iterateDocuments = () =>
      iterateTable(context, documents, {
        sortKeys: [documents.addedAt, documents.id],
        condition: matchVisibleDocuments(context.site),
      });
    yield createCsvEntry(context, 'documents.csv', iterateDocuments(), {
      Title: document => document.title,
      Type: document => formatEnumValue(document.type),
      Unit: document => document.unit,
      'Owner only': document => document.isOwnerOnly,
      Added: document => context.formatTime(document.addedAt),
      'Original name': document => document.fileName,
      File: document => buildFilePath(context, describeFile(document)),
    });
    yield* generateFileEntries(
      context,
      documents.fileKey,
      iterateDocuments(),
      describeFile,
    );
  },
};
