import { z } from 'zod';
import { convertWallTimeToInstant } from '../dates/wallTime';
import type { ImageMetadata } from './imageMetadata';

const EXIF_TIME_PATTERN =
  /^((?:19|20)\d\d)[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const EXIF_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

const wallTimeSchema = z.iso.datetime({ local: true });

/**
 * The capture time as an ISO timestamp, or null when EXIF has no valid one.
 * A time with no offset is wall time in `timeZone`.
 */
export function getTakenAt(
  {
    originalTime = '',
    originalOffset = '',
  }: Pick<ImageMetadata, 'originalTime' | 'originalOffset'>,
  timeZone: string,
): string | null {
  const match = EXIF_TIME_PATTERN.exec(originalTime);
  if (!match) {
    return null;
  }
  const [, year, month, day, clockTime] = match;
  const wallTime = `${year}-${month}-${day}T${clockTime}`;
  if (!wallTimeSchema.safeParse(wallTime).success) {
    return null;
  }
  const instant = EXIF_OFFSET_PATTERN.test(originalOffset)
    ? new Date(wallTime + originalOffset)
    : convertWallTimeToInstant(wallTime, timeZone);
  return instant.toISOString();
}
