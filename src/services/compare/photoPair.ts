import type { Photo } from '@siteroll/core/contracts/photos';
import {
  countDaysBetween,
  getCalendarDate,
} from '@siteroll/core/dates/calendarDate';

export interface PhotoPair {
  before: Photo;
  after: Photo;
}

export type PairSide = keyof PhotoPair;

export const pairSides: PairSide[] = ['before', 'after'];

/** Photos with the same taken time keep the order of the arguments. */
export function createPair(first: Photo, second: Photo): PhotoPair {
  return first.takenAt <= second.takenAt
    ? { before: first, after: second }
    : { before: second, after: first };
}

/** In calendar days of `timeZone`. */
export function countDaysApart(
  { before, after }: PhotoPair,
  timeZone: string,
): number {
  return countDaysBetween(
    getCalendarDate(before.takenAt, timeZone),
    getCalendarDate(after.takenAt, timeZone),
  );
}

/**
 * The photo to compare with `photo` by default: one from the same angle, else one from
 * another day, preferably an earlier one, else any other. `timeline` is latest first.
 */
export function findCounterpartId(
  photo: Photo,
  timeline: readonly Photo[],
  timeZone: string,
): string | undefined {
  const original = timeline.find(({ id }) => id === photo.originalId) ?? photo;
  if (original.retakeOfId) {
    return original.retakeOfId;
  }
  const day = getCalendarDate(photo.takenAt, timeZone);
  const counterpart =
    timeline.find(({ retakeOfId }) => retakeOfId === original.id) ??
    timeline.find(({ takenAt }) => getCalendarDate(takenAt, timeZone) < day) ??
    timeline.find(({ id }) => id !== photo.id);
  return counterpart?.id;
}
