import { photoRoutes } from '@siteroll/core/contracts/photos';
import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { getCachedDate } from '../../services/photos/getCachedDate';
import {
  buildUnitQuery,
  type PhotoFilter,
} from '../../services/photos/photoFilter';
import { useApiQuery } from '../data/useApiQuery';
import { useSite } from '../sites/useSite';
import { usePhotoList } from './usePhotoList';

/** The months (`YYYY-MM`) that have photos, latest first. If the request fails, those of the cached log. */
export function usePhotoMonths(unit: PhotoFilter['unit']) {
  const { timeZone } = useSite();
  const query = useApiQuery(photoRoutes.listMonths, {
    query: buildUnitQuery(unit),
  });
  const cachedLog = usePhotoList({ unit }, { isEnabled: false });
  if (query.data || !query.error || cachedLog.items.length === 0) {
    return { query, months: query.data?.items };
  }
  const months = cachedLog.items.map(({ takenAt }) =>
    getCalendarMonth(getCachedDate(takenAt, timeZone)),
  );
  return { query, months: [...new Set(months)] };
}
