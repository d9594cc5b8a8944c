import { photoRoutes } from '@siteroll/core/contracts/photos';
import { applyEffects } from '../../services/outbox/applyEffects';
import { photoCollection } from '../../services/photos/photoCollection';
import { useApiQuery } from '../data/useApiQuery';
import { useLocalEffects } from '../data/useLocalEffects';

/** A photo's markup copies and retakes, oldest first and unsent ones included, and the records that link to it. */
export function usePhotoRelations(photoId: string) {
  const { data, ackSequence } = useApiQuery(photoRoutes.getRelations, {
    params: { photoId },
  });
  const storedPhotos = data?.photos ?? [];
  const effects = useLocalEffects(photoCollection, ackSequence).filter(
    ({ record }) =>
      record.originalId === photoId ||
      record.retakeOfId === photoId ||
      storedPhotos.some(({ id }) => id === record.id),
  );
  const relatedPhotos = applyEffects(storedPhotos, effects);
  return {
    copies: relatedPhotos.filter(photo => photo.isMarkup),
    retakes: relatedPhotos.filter(photo => !photo.isMarkup),
    records: data?.records ?? [],
  };
}
