import type { Task } from '../contracts/tasks';

/** The task's photos as they are shown and sent: the latest markup copy replaces its original. */
export function listDisplayPhotoIds({
  photoIds,
  markupIdsByPhotoId,
}: Pick<Task, 'photoIds' | 'markupIdsByPhotoId'>): string[] {
  return [...new Set(photoIds.map(id => markupIdsByPhotoId[id] ?? id))];
}
