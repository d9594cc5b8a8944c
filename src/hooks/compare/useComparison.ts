import type { Photo } from '@siteroll/core/contracts/photos';
import { useState } from 'react';
import {
  createPair,
  findCounterpartId,
  type PairSide,
} from '../../services/compare/photoPair';
import { usePhoto } from '../photos/usePhoto';
import { useSite } from '../sites/useSite';

/** A choice in the timeline replaces the active photo and keeps the fixed one. */
interface Selection {
  fixedId: string;
  activeId?: string;
}

/** `pair` is undefined while there is no second photo. */
export function useComparison(
  initialPhotoId: string,
  timeline: readonly Photo[],
) {
  const { timeZone } = useSite();
  const [selection, setSelection] = useState<Selection>({
    fixedId: initialPhotoId,
  });
  const { fixedId } = selection;
  // Either photo can be older than the loaded pages of the timeline.
  const fixedQuery = usePhoto(fixedId);
  const fixedPhoto = fixedQuery.record;
  const activeId =
    selection.activeId ??
    (fixedPhoto && findCounterpartId(fixedPhoto, timeline, timeZone));
  const activeQuery = usePhoto(activeId ?? fixedId);
  const activePhoto = activeId ? activeQuery.record : undefined;

  const pair = fixedPhoto && activePhoto && createPair(activePhoto, fixedPhoto);
  const activeSide: PairSide =
    pair && pair.after === activePhoto ? 'after' : 'before';

  /** Selecting the fixed photo keeps the pair and makes that photo the active one. */
  function selectPhoto(photoId: string) {
    if (photoId !== fixedId) {
      setSelection({ fixedId, activeId: photoId });
    } else if (activePhoto) {
      setSelection({ fixedId: activePhoto.id, activeId: photoId });
    }
  }

  return {
    fixedQuery,
    pair,
    activeSide,
    /** The photo that the user opened or last selected, never the default counterpart. */
    chosenPhoto: (selection.activeId ? activePhoto : undefined) ?? fixedPhoto,
    isLoading: activeQuery.isLoading && !activeQuery.record,
    selectPhoto,
    setSelection,
  };
}
