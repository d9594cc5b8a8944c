import type { Photo } from '@siteroll/core/contracts/photos';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import type { LocalRecord } from '../outbox/applyEffects';
import { getCachedDate } from './getCachedDate';

/** The photos of one unit that were taken on one day. */
export interface PhotoGroup {
  date: CalendarDate;
  unit: string | null;
  photos: LocalRecord<Photo>[];
}

export type PhotoGridRow = { id: string } & (
  | { type: 'day'; date: CalendarDate }
  | { type: 'group'; group: PhotoGroup }
  | { type: 'photos'; photos: Photo[] }
);

/** `photos` are sorted by taken time. Groups are ordered by their first photo. */
export function groupPhotos(
  photos: readonly LocalRecord<Photo>[],
  timeZone: string,
): PhotoGroup[] {
  const groupsByKey = new Map<string, PhotoGroup>();
  for (const photo of photos) {
    const date = getCachedDate(photo.takenAt, timeZone);
    const key = `${date} ${photo.unit ?? ''}`;
    const group = groupsByKey.get(key) ?? {
      date,
      unit: photo.unit,
      photos: [],
    };
    group.photos.push(photo);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Flattens groups into the rows of a virtualized list. */
export function buildGridRows(
  groups: readonly PhotoGroup[],
  columnCount: number,
): PhotoGridRow[] {
  const rows: PhotoGridRow[] = [];
  for (const [groupIndex, group] of groups.entries()) {
    const { date, unit, photos } = group;
    const groupId = `${date} ${unit ?? ''}`;
    if (date !== groups[groupIndex - 1]?.date) {
      rows.push({ type: 'day', id: date, date });
    }
    rows.push({ type: 'group', id: groupId, group });
    for (let offset = 0; offset < photos.length; offset += columnCount) {
      rows.push({
        type: 'photos',
        id: `${offset} ${groupId}`,
        photos: photos.slice(offset, offset + columnCount),
      });
    }
  }
  return rows;
}

/** The app leaves `sha256` empty until the server's record replaces its own. */
export function isUnsentPhoto(photo: LocalRecord<Photo>): boolean {
  return photo.syncState !== undefined && photo.sha256 === '';
}

/** The last upload of each uploader on each day, oldest first. Unsent photos are left out. */
export function listLatestUploads(
  photos: readonly LocalRecord<Photo>[],
  timeZone: string,
): Photo[] {
  const entries = photos
    .filter(photo => !isUnsentPhoto(photo))
    .sort(
      (left, right) =>
        Date.parse(left.uploadedAt) - Date.parse(right.uploadedAt),
    )
    .map(
      photo =>
        [
          `${photo.uploadedBy} ${getCachedDate(photo.uploadedAt, timeZone)}`,
          photo,
        ] as const,
    );
  return [...new Map(entries).values()];
}
