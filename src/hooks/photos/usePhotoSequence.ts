import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { RootStackParamList } from '../../navigation/routes';
import { groupPhotos } from '../../services/photos/photoGroups';
import { useSite } from '../sites/useSite';
import { usePhotoList } from './usePhotoList';

const PRELOAD_DISTANCE = 5;

/** The viewer's current photo and its neighbours. */
export function usePhotoSequence({
  id,
  photoIds,
  filter,
}: RootStackParamList['PhotoViewer']) {
  const { timeZone } = useSite();
  const [{ photoId, pageOffset }, setPage] = useState({
    photoId: id,
    pageOffset: 0,
  });
  // Markup returns to the viewer with the id of the new copy.
  useEffect(() => setPage(page => ({ ...page, photoId: id })), [id]);
  // Disabled, so that it reads the pages that the log has loaded without refetching them.
  const { items, hasMore, loadMore } = usePhotoList(filter, {
    isEnabled: false,
  });
  const sequenceIds = useMemo(
    () =>
      filter
        ? groupPhotos(items, timeZone).flatMap(group =>
            group.photos.map(photo => photo.id),
          )
        : (photoIds ?? []),
    [filter, items, timeZone, photoIds],
  );
  const ids = sequenceIds.includes(photoId) ? sequenceIds : [photoId];
  const index = ids.indexOf(photoId);
  const isComplete = !filter || !hasMore;

  const needsNextPage =
    !isComplete &&
    ids === sequenceIds &&
    ids.length - index <= PRELOAD_DISTANCE;
  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (needsNextPage) {
      loadNextPage();
    }
  }, [needsNextPage, photoId]);

  return {
    photoId,
    pageOffset,
    index,
    /** Undefined while the log has unloaded pages. */
    totalCount: isComplete ? ids.length : undefined,
    previousId: ids[index - 1],
    nextId: ids[index + 1],
    stepPage(step: number) {
      const nextPhotoId = ids[index + step];
      if (nextPhotoId) {
        setPage({ photoId: nextPhotoId, pageOffset: pageOffset + step });
      }
    },
    showPhoto: (nextPhotoId: string) =>
      setPage({ photoId: nextPhotoId, pageOffset }),
  };
}

export type PhotoSequence = ReturnType<typeof usePhotoSequence>;
