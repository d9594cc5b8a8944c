import { getCalendarDate } from './calendarDate';

/** Hermes does not support `timeZoneName: 'longOffset'`, so the offset is derived from the local clock time. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const clockTime = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  }).format(instantMs);
  const date = getCalendarDate(instantMs, timeZone);
  return Date.parse(`${date}T${clockTime}Z`) - instantMs;
}

/** The instant at which clocks in `timeZone` show `wallTime`, given as `YYYY-MM-DDTHH:mm:ss`. */
export function convertWallTimeToInstant(
  wallTime: string,
  timeZone: string,
): Date {
  const wallTimeMs = Date.parse(`${wallTime}Z`);
  // The second step corrects an estimate on the other side of a daylight saving change.
  const estimateMs = wallTimeMs - getUtcOffsetMs(wallTimeMs, timeZone);
  return new Date(wallTimeMs - getUtcOffsetMs(estimateMs, timeZone));
}
