import {
  MISSING_TITLE_MESSAGE,
  serviceEntryRoutes,
  type ServiceEntry,
} from '@siteroll/core/contracts/serviceEntries';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { inferFulfilledDueDate } from '@siteroll/core/maintenance/recurrence';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/accounts';
import { schedules, serviceEntries } from '../../db/schema/maintenance';
import {
  deleteSiteRecord,
  getSiteRecord,
  matchSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import {
  createFieldError,
  createNotFoundError,
  requireRow,
} from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import { rejectFutureDate } from '../sites/rejectFutureDate';
import { resolveUnit } from '../sites/resolveUnit';
import { recalculateSchedule, type ScheduleRow } from './recalculateSchedule';

const keyset = createKeyset<ServiceEntry>('desc', [
  [serviceEntries.servicedAt, entry => entry.servicedAt],
  [serviceEntries.createdAt, entry => entry.createdAt],
  [serviceEntries.id, entry => entry.id],
]);

function selectEntries(db: Database) {
  return db
    .select({
      ...getTableColumns(serviceEntries),
      servicedByName: users.displayName,
    })
    .from(serviceEntries)
    .innerJoin(users, eq(users.id, serviceEntries.servicedBy))
    .$dynamic();
}

async function loadEntry({ db, site }: SiteContext, id: string) {
  return requireRow(
    await selectEntries(db).where(matchSiteRecord(serviceEntries, site.id, id)),
  );
}

/** The 404 error names a missing schedule, so that the app can send its service without the link. */
async function lockSchedule(
  { db, site }: SiteContext,
  scheduleId: string | null,
) {
  if (!scheduleId) {
    return null;
  }
  const [schedule] = await db
    .select()
    .from(schedules)
    .where(matchSiteRecord(schedules, site.id, scheduleId))
    .for('no key update');
  if (!schedule) {
    throw createNotFoundError([scheduleId]);
  }
  return schedule;
}

/** A queued request can name a due date that has since been moved earlier. */
function clampToNextDue<Blank extends null | undefined>(
  dueDate: CalendarDate | Blank,
  schedule: ScheduleRow,
) {
  return dueDate && dueDate > schedule.nextDue ? schedule.nextDue : dueDate;
}

const listEntries = handleRoute(
  serviceEntryRoutes.list,
  ({ db, site, query }) =>
    keyset.fetchPage(
      selectEntries(db),
      and(
        eq(serviceEntries.siteId, site.id),
        query.scheduleId
          ? eq(serviceEntries.scheduleId, query.scheduleId)
          : undefined,
      ),
      query,
    ),
);

const getEntry = handleRoute(serviceEntryRoutes.get, context =>
  loadEntry(context, context.params.serviceId),
);

const createEntry = handleRoute(serviceEntryRoutes.create, async context => {
  const { db, site, userId, now, body } = context;
  const { servicedAt = site.today } = body;
  rejectFutureDate(site, 'servicedAt', servicedAt);
  const unit = await resolveUnit(context, body.unit);
  const schedule = await lockSchedule(context, body.scheduleId);
  const title = body.title ?? schedule?.title;
  if (!title) {
    throw createFieldError('title', MISSING_TITLE_MESSAGE);
  }
  const fulfilledDueDate =
    schedule &&
    (body.fulfilledDueDate === undefined
      ? inferFulfilledDueDate(schedule, servicedAt, site.today)
      : clampToNextDue(body.fulfilledDueDate, schedule));

  const { id } = getOnlyRow(
    await db
      .insert(serviceEntries)
      .values({
        ...body,
        siteId: site.id,
        scheduleRevision: schedule?.revision,
        title,
        unit: unit === undefined ? schedule?.unit : unit,
        servicedAt,
        fulfilledDueDate,
        servicedBy: userId,
        createdAt: now,
      })
      .returning({ id: serviceEntries.id }),
  );
  if (schedule) {
    await recalculateSchedule(context, schedule);
  }
  return loadEntry(context, id);
});

const updateEntry = handleRoute(serviceEntryRoutes.update, async context => {
  const { site, params, body } = context;
  rejectFutureDate(site, 'servicedAt', body.servicedAt);
  const unit = await resolveUnit(context, body.unit);
  const entry = await getSiteRecord(context, serviceEntries, params.serviceId);
  const schedule = await lockSchedule(context, entry.scheduleId);
  await updateSiteRecord(context, serviceEntries, entry.id, {
    ...body,
    unit,
    fulfilledDueDate: schedule
      ? clampToNextDue(body.fulfilledDueDate, schedule)
      : undefined,
  });
  if (schedule) {
    await recalculateSchedule(context, schedule);
  }
  return loadEntry(context, entry.id);
});

const deleteEntry = handleRoute(serviceEntryRoutes.delete, async context => {
  const entry = await getSiteRecord(
    context,
    serviceEntries,
    context.params.serviceId,
  );
  const schedule = await lockSchedule(context, entry.scheduleId);
  await deleteSiteRecord(context, serviceEntries, entry.id);
  if (schedule) {
    await recalculateSchedule(context, schedule);
  }
});

export const serviceHandlers = [
  listEntries,
  getEntry,
  createEntry,
  updateEntry,
  deleteEntry,
];
