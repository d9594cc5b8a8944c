import type { Task } from '@siteroll/core/contracts/tasks';
import { applyMarkupCopies } from '@siteroll/core/tasks/taskPhotos';
import { photoCollection } from '../../services/photos/photoCollection';
import { useLocalEffects } from '../data/useLocalEffects';

/** The returned function adds to a task the markup copies that are still in the outbox. */
export function useUnsentMarkups(): <Item extends Task>(task: Item) => Item {
  const copies = useLocalEffects(photoCollection, Infinity)
    .filter(effect => effect.type === 'insert' && effect.record.isMarkup)
    .map(effect => effect.record);
  return task =>
    copies.length === 0
      ? task
      : { ...task, markupIdsByPhotoId: applyMarkupCopies(task, copies) };
}
