import type { Photo } from '../contracts/photos';
import type { Task } from '../contracts/tasks';

/** The task's photos as they are shown and sent: the latest markup copy replaces its original. */
export function listDisplayPhotoIds({
  photoIds,
  markupIdsByPhotoId,
}: Pick<Task, 'photoIds' | 'markupIdsByPhotoId'>): string[] {
  return [...new Set(photoIds.map(id => markupIdsByPhotoId[id] ?? id))];
}

/** The task's `markupIdsByPhotoId` after `copies`, oldest first, are stored. */
export function applyMarkupCopies(
  task: Pick<Task, 'photoIds' | 'markupIdsByPhotoId'>,
  copies: readonly Pick<Photo, 'id' | 'originalId'>[],
): Task['markupIdsByPhotoId'] {
  const markupIds = { ...task.markupIdsByPhotoId };
  for (const { id, originalId } of copies) {
    for (const photoId of task.photoIds) {
      if (originalId === photoId || originalId === markupIds[photoId]) {
        markupIds[photoId] = id;
      }
    }
  }
  return markupIds;
}
