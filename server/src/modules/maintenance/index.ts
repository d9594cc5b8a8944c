import { and, eq, lte, or } from 'drizzle-orm';
import { schedules, serviceEntries } from '../../db/schema/maintenance';
import type { ServerModule } from '../serverModule';
import type { AuthorizedSite } from '../sites/authorizedSite';
import { scheduleHandlers, scheduleKeyset } from './scheduleHandlers';
import { serviceHandlers } from './serviceHandlers';

function matchDueSchedules(site: AuthorizedSite) {
  return and(eq(schedules.siteId, site.id), lte(schedules.nextDue, site.today));
}

export const maintenanceModule: ServerModule = {
  key: 'maintenance',
  routes: [...scheduleHandlers, ...serviceHandlers],
  unitTables: [schedules, serviceEntries],

  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(schedules, matchDueSchedules(site)),
  }),

  async listAttentionItems({ db }, sites, limit) {
    const condition = or(...sites.map(matchDueSchedules));
    const rows = await db
      .select({
        id: schedules.id,
        siteId: schedules.siteId,
        title: schedules.title,
        unit: schedules.unit,
        dueDate: schedules.nextDue,
      })
      .from(schedules)
      .where(condition)
      .orderBy(...scheduleKeyset.orderBy)
      .limit(limit);
    return {
      items: rows.map(row => ({ ...row, type: 'schedule' })),
      totalCount: await db.$count(schedules, condition),
    };
  },
};
