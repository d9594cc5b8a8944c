import { photoRoutes, type Photo } from '@siteroll/core/contracts/photos';
import { useCallback } from 'react';
import { photoCollection } from '../../services/photos/photoCollection';
import {
  buildUnitQuery,
  comparePhotos,
  matchesPhotoFilter,
  type PhotoFilter,
} from '../../services/photos/photoFilter';
import { useRecordList } from '../data/useRecordList';
import { usePermission } from '../sites/usePermission';
import { useSite } from '../sites/useSite';

const PAGE_SIZE = 120;

/** The photo log, most recently taken first. It fetches nothing for a user without the module. */
export function usePhotoList(
  { unit, batchId, startDate, endDate }: PhotoFilter = {},
  { loadsAllPages = false, isEnabled = true } = {},
) {
  const { timeZone } = useSite();
  const canRead = usePermission('photos', 'read');
  const filter = useCallback(
    (photo: Photo) =>
      matchesPhotoFilter(
        photo,
        { unit, batchId, startDate, endDate },
        timeZone,
      ),
    [unit, batchId, startDate, endDate, timeZone],
  );
  return useRecordList(photoCollection, photoRoutes.list, {
    query: {
      ...buildUnitQuery(unit),
      batchId,
      startDate,
      endDate,
      limit: PAGE_SIZE,
    },
    filter,
    compare: comparePhotos,
    loadsAllPages,
    isEnabled: isEnabled && canRead,
  });
}
