import {
  scheduleRoutes,
  type Schedule,
} from '@siteroll/core/contracts/schedules';
import { restartRecurrence } from '@siteroll/core/maintenance/recurrence';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { schedules } from '../../db/schema/maintenance';
import {
  deleteSiteRecord,
  getSiteRecord,
  lockSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { handleRoute } from '../../http/routeHandler';
import { resolveUnit } from '../sites/resolveUnit';

export const scheduleKeyset = createKeyset<Schedule>('asc', [
  [schedules.nextDue, schedule => schedule.nextDue],
  [schedules.id, schedule => schedule.id],
]);

const listSchedules = handleRoute(scheduleRoutes.list, ({ db, site, query }) =>
  scheduleKeyset.fetchPage(
    db.select().from(schedules).$dynamic(),
    eq(schedules.siteId, site.id),
    query,
  ),
);

const getSchedule = handleRoute(scheduleRoutes.get, context =>
  getSiteRecord(context, schedules, context.params.scheduleId),
);

const createSchedule = handleRoute(scheduleRoutes.create, async context => {
  const { db, site, body } = context;
  const unit = await resolveUnit(context, body.unit);
  return getOnlyRow(
    await db
      .insert(schedules)
      .values({ ...body, siteId: site.id, unit, anchorDate: body.nextDue })
      .returning(),
  );
});

const updateSchedule = handleRoute(scheduleRoutes.update, async context => {
  const { params, body } = context;
  const unit = await resolveUnit(context, body.unit);
  const schedule = await lockSiteRecord(context, schedules, params.scheduleId);
  const newRecurrence = restartRecurrence(schedule, body);
  return updateSiteRecord(context, schedules, schedule.id, {
    title: body.title,
    notes: body.notes,
    unit,
    ...newRecurrence,
    revision: newRecurrence ? schedule.revision + 1 : schedule.revision,
  });
});

const deleteSchedule = handleRoute(scheduleRoutes.delete, context =>
  deleteSiteRecord(context, schedules, context.params.scheduleId),
);

export const scheduleHandlers = [
  listSchedules,
  getSchedule,
  createSchedule,
  updateSchedule,
  deleteSchedule,
];
