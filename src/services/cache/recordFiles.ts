import { findIds } from '../findIds';
import type { FileCache } from './fileCache';

/** Where each module's files are in a site's file cache. The name of a file starts with its record's id. */
const fileDirectories = {
  photos: 'photos',
  documents: 'documents',
  walkthroughs: '',
};

export type FileModule = keyof typeof fileDirectories;

export function evictRecordFiles(
  fileCache: FileCache,
  siteId: string,
  module: FileModule,
  shouldEvict: (recordId: string) => boolean,
): Promise<void> {
  return fileCache.evictFiles(siteId, fileDirectories[module], fileName =>
    findIds(fileName).some(shouldEvict),
  );
}
