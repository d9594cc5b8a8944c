import { and, eq } from 'drizzle-orm';
import { documents, isUnstrippedImage } from '../../../db/schema/documents';
import type { BaseContext } from '../../../http/routeHandler';
import type { Job } from '../../../services/jobs/jobQueue';
import { storeFile } from '../../../services/storage/fileStorage';
import { stripImageMetadata } from './stripImageMetadata';

interface StripPayload {
  fileKey: string;
}

async function stripDocument(
  { db, services: { storage, logger } }: BaseContext,
  { fileKey }: StripPayload,
): Promise<void> {
  const isPending = and(eq(documents.fileKey, fileKey), isUnstrippedImage);
  const [document] = await db.select().from(documents).where(isPending);
  if (!document) {
    return;
  }
  const { siteId, id: documentId } = document;
  const bytes = await storage.readFile(fileKey);
  const strippedBytes = await stripImageMetadata(bytes).catch(() => null);
  if (!strippedBytes) {
    logger.warn({ siteId, documentId }, 'Malformed image keeps its metadata');
    return;
  }
  if (strippedBytes.equals(bytes)) {
    await db
      .update(documents)
      .set({ isMetadataStripped: true })
      .where(isPending);
    return;
  }

  const strippedKey = await storeFile(storage, siteId, strippedBytes);
  const { rowCount } = await db
    .update(documents)
    .set({
      fileKey: strippedKey,
      byteCount: strippedBytes.length,
      isMetadataStripped: true,
    })
    .where(isPending);
  // No row matches if the document was deleted or another instance replaced its file.
  await storage.deleteFile(rowCount === 0 ? strippedKey : fileKey);
}

/** Applies the metadata removal of uploads to one stored image document. */
export const stripDocumentJob: Job<StripPayload> = {
  name: 'strip-document-metadata',
  runJob: stripDocument,
};

/** One job per document, so that a failure is retried alone and a restart loses no progress. */
async function enqueueUnstrippedDocuments({
  db,
  services,
}: BaseContext): Promise<void> {
  const payloads = await db
    .select({ fileKey: documents.fileKey })
    .from(documents)
    .where(isUnstrippedImage);
  for (const payload of payloads) {
    await services.jobs.enqueueJob(db, stripDocumentJob, payload);
  }
}

export const enqueueUnstrippedDocumentsJob: Job = {
  name: 'enqueue-unstripped-documents',
  runsAtStart: true,
  // During a rolling upgrade, an old instance can store a file after the last start.
  cron: '50 2 * * *',
  runJob: enqueueUnstrippedDocuments,
};
