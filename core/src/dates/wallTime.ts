import { getCalendarDate } from './calendarDate';
import { createZonedFormatter } from './zonedFormatter';

const formatClockTime = createZonedFormatter({
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
});

/** The time since midnight that clocks in `timeZone` show. */
export function getClockTimeMs(instantMs: number, timeZone: string): number {
  const clockTime = formatClockTime(instantMs, timeZone);
  const [hour = 0, minute = 0, second = 0] = clockTime
    .split(':')
    .map(part => parseInt(part, 10));
  // On iOS the user's 12- or 24-hour setting can override the format, so both are handled.
  const dayPeriod = /[AP]M/.exec(clockTime)?.[0];
  const hourOfDay = dayPeriod
    ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : hour;
  return ((hourOfDay * 60 + minute) * 60 + second) * 1000;
}

/** Hermes does not support `timeZoneName: 'longOffset'`, so the offset is derived from the clock time. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const dateMs = Date.parse(getCalendarDate(instantMs, timeZone));
  return dateMs + getClockTimeMs(instantMs, timeZone) - instantMs;
}

/** The instant at which clocks in `timeZone` show `wallTime`, given as `YYYY-MM-DDTHH:mm:ss`. */
export function convertWallTimeToInstant(
  wallTime: string,
  timeZone: string,
): Date {
  const wallTimeMs = Date.parse(`${wallTime}Z`);
  // The second step corrects an estimate on the other side of a daylight saving change.
  const estimateMs = wallTimeMs - getUtcOffsetMs(wallTimeMs, timeZone);
  const offsetMs = getUtcOffsetMs(estimateMs, timeZone);
  const instantMs = wallTimeMs - offsetMs;
  // A time that the clocks skip moves forward, so that it stays on its date.
  const isSkipped = getUtcOffsetMs(instantMs, timeZone) !== offsetMs;
  return new Date(isSkipped ? Math.max(instantMs, estimateMs) : instantMs);
}

/** The first instant of `date` in `timeZone`, as an ISO string. */
export function getDayStart(date: string, timeZone: string): string {
  return convertWallTimeToInstant(`${date}T00:00:00`, timeZone).toISOString();
}
