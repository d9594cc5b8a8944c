import type { Photo } from '@siteroll/core/contracts/photos';
import { useMemo } from 'react';
import type { RecordList } from '../data/useRecordList';
import { usePhotoList } from '../photos/usePhotoList';

/** A unit's photos, latest first, without markup copies. */
export function useUnitTimeline(unit: string | null): RecordList<Photo> {
  const unitList = usePhotoList({ unit });
  // Offline, the whole log can be cached although this unit's list is not.
  const cachedLog = usePhotoList({}, { isEnabled: false });
  const photos =
    unitList.error || unitList.isLoading ? cachedLog.items : unitList.items;
  const items = useMemo(
    () =>
      photos.filter(photo => photo.unit === unit && photo.originalId === null),
    [photos, unit],
  );
  return { ...unitList, items };
}
