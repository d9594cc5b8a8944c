import type { Page } from '@siteroll/core/api/pagination';
import type { PhotoUnitFilter } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import {
  getCalendarMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { sql, type SQL } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import type { SiteContext } from '../../http/routeHandler';
import { matchLogPhotos } from './queries';

/**
 * A loose index scan finds the first and last photo of each UTC month, which spans at most two local months.
 * They are converted here because PostgreSQL may lack the site's time zone.
 */
export async function listMonths(
  { db, site }: SiteContext,
  filter: PhotoUnitFilter,
): Promise<Page<CalendarMonth>> {
  const selectTime = (bound: SQL, direction: SQL) => sql`(
    select taken_at from ${photos}
    where ${matchLogPhotos(site.id, filter)} and taken_at ${bound}
    order by taken_at ${direction} limit 1)`;
  const monthStart = sql`date_trunc('month', last_time, 'UTC')`;
  const { rows } = await db.execute<{
    lastTime: string;
    firstTime: string;
  }>(sql`
    with recursive months (last_time) as (
      select ${selectTime(sql`< 'infinity'`, sql`desc`)}
      union select ${selectTime(sql`< ${monthStart}`, sql`desc`)} from months where last_time is not null
    )
    select last_time as "lastTime", ${selectTime(sql`>= ${monthStart}`, sql`asc`)} as "firstTime"
    from months where last_time is not null order by last_time desc`);
  const months = rows
    .flatMap(row => [row.lastTime, row.firstTime])
    .map(time => getCalendarMonth(getCalendarDate(time, site.timeZone)));
  return { items: [...new Set(months)], nextCursor: null };
}
