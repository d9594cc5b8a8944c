import type { SiteDocument } from '@siteroll/core/contracts/documents';
import type { FileCache, FileCacheKey } from '../cache/fileCache';

export type DocumentVariant = 'file' | 'thumbnail';

/** The file is persistent, so that a document that was opened once still opens offline. */
export function getDocumentCacheKey(
  { siteId, id }: SiteDocument,
  variant: DocumentVariant,
): FileCacheKey {
  return variant === 'file'
    ? { siteId, name: `documents/${id}`, area: 'persistent' }
    : { siteId, name: `documents/${id}.jpg` };
}

export async function evictDocumentFiles(
  fileCache: FileCache,
  document: SiteDocument,
): Promise<void> {
  await fileCache.evictFile(getDocumentCacheKey(document, 'file'));
  await fileCache.evictFile(getDocumentCacheKey(document, 'thumbnail'));
}
