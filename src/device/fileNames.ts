import { createId } from '../services/createId';
import type { LocalFile } from './files';

/** A unique location in the temporary area, for a file or a directory. Nothing is written. */
export function createTemporaryPath(suffix = ''): LocalFile {
  return { area: 'temporary', path: `${createId()}${suffix}` };
}
