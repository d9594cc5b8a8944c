import type { Photo } from '@siteroll/core/contracts/photos';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { isLogModule } from '@siteroll/core/photos/photoModules';
import { getCachedDate } from './getCachedDate';

export interface PhotoFilter {
  /** Null selects the photos that have no unit. */
  unit?: string | null;
  batchId?: string;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

export function buildUnitQuery(unit: PhotoFilter['unit']) {
  return unit === null ? { hasNoUnit: 'true' } : { unit };
}

export function matchesPhotoFilter(
  photo: Photo,
  { unit, batchId, startDate, endDate }: PhotoFilter,
  timeZone: string,
): boolean {
  return (
    isLogModule(photo.module) &&
    (unit === undefined || photo.unit === unit) &&
    (!batchId || photo.batchId === batchId) &&
    (!startDate || getCachedDate(photo.takenAt, timeZone) >= startDate) &&
    (!endDate || getCachedDate(photo.takenAt, timeZone) <= endDate)
  );
}

/** Most recently taken first. A markup copy has its original's taken time and follows it. */
export function comparePhotos(left: Photo, right: Photo): number {
  if (left.takenAt !== right.takenAt) {
    return left.takenAt < right.takenAt ? 1 : -1;
  }
  return Number(left.isMarkup) - Number(right.isMarkup);
}
