import type { Photo } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { useState } from 'react';
import { applyEffects } from '../../services/outbox/applyEffects';
import { sortChronologically } from '../../services/photoReport/reportOutline';
import { photoCollection } from '../../services/photos/photoCollection';
import type { PhotoFilter } from '../../services/photos/photoFilter';
import { useAccount } from '../app/useAccount';
import type { QueryStatus } from '../data/queryStatus';
import { useLocalEffects } from '../data/useLocalEffects';
import { usePhotoList } from '../photos/usePhotoList';

interface ReportPhotos {
  /** Earliest first. Empty unless every matching photo is known, so that no report is silently partial. */
  candidates: Photo[];
  isOverLimit: boolean;
  query: QueryStatus;
}

/** `photos` with the edits that the user has made since this hook mounted. */
function useEditedPhotos(photos: readonly Photo[]): Photo[] {
  const [ackSequence] = useState(useAccount().outbox.getAckSequence);
  const effects = useLocalEffects(photoCollection, ackSequence);
  return applyEffects(
    photos,
    effects.filter(({ record }) => photos.some(({ id }) => id === record.id)),
  );
}

/** The photos of `selection`, or without one, those that match `filter`. */
export function useReportPhotos(
  filter: PhotoFilter,
  selection: readonly Photo[] | undefined,
): ReportPhotos {
  const selectedPhotos = useEditedPhotos(selection ?? []);
  const query = usePhotoList(filter, { isEnabled: !selection });
  if (selection) {
    return {
      candidates: sortChronologically(selectedPhotos),
      isOverLimit: false,
      query,
    };
  }
  // One page of the list is larger than the limit.
  const isOverLimit =
    query.hasMore || query.items.length > limits.photosPerReport;
  const isComplete = !isOverLimit && !query.isLoading && query.error === null;
  return {
    candidates: isComplete ? sortChronologically(query.items) : [],
    isOverLimit,
    query,
  };
}
