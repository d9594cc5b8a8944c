import type { Photo } from '@siteroll/core/contracts/photos';
import type { Change } from '../outbox/change';
import { defineCollection } from '../outbox/collection';

export const photoCollection = defineCollection<Photo>('photos');

/** The change that uploads the photo, while the outbox still holds it. */
export function findUploadChange(
  changes: readonly Change[],
  photoId: string,
): Change | undefined {
  return changes.find(change =>
    change.effects.some(
      effect =>
        effect.type === 'insert' &&
        effect.record.id === photoId &&
        effect.collection === photoCollection.name,
    ),
  );
}
