import { applyMarkupCopies } from '@siteroll/core/tasks/taskPhotos';
import { photoCollection } from '../../services/photos/photoCollection';
import { useLocalEffects } from '../data/useLocalEffects';

type LinkedPhotos = Parameters<typeof applyMarkupCopies>[0];

/** The returned function adds to a record the markup copies that are still in the outbox. */
export function useUnsentMarkups(): <Item extends LinkedPhotos>(
  record: Item,
) => Item {
  const copies = useLocalEffects(photoCollection, Infinity)
    .filter(effect => effect.type === 'insert' && effect.record.isMarkup)
    .map(effect => effect.record);
  return record =>
    copies.length === 0
      ? record
      : { ...record, markupIdsByPhotoId: applyMarkupCopies(record, copies) };
}
