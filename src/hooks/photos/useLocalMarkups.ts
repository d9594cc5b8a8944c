import { applyMarkupCopies } from '@siteroll/core/tasks/taskPhotos';
import { useMemo } from 'react';
import { applyEffects } from '../../services/outbox/applyEffects';
import { photoCollection } from '../../services/photos/photoCollection';
import { useLocalEffects } from '../data/useLocalEffects';

type AddLocalMarkups = <
  Item extends { markupIdsByPhotoId?: Record<string, string> },
>(
  record: Item,
  photoIds: string[],
) => Item;

/** The returned function adds to a record the markup copies that a response with `ackSequence` lacks. */
export function useLocalMarkups(ackSequence: number): AddLocalMarkups {
  const effects = useLocalEffects(photoCollection, ackSequence);
  return useMemo(() => {
    // An edited caption does not make an older copy the latest one.
    const copies = applyEffects(
      [],
      effects.filter(effect => effect.type !== 'update'),
    ).filter(photo => photo.isMarkup);
    return (record, photoIds) => {
      const { markupIdsByPhotoId = {} } = record;
      return copies.length === 0
        ? record
        : {
            ...record,
            markupIdsByPhotoId: applyMarkupCopies(
              { photoIds, markupIdsByPhotoId },
              copies,
            ),
          };
    };
  }, [effects]);
}
