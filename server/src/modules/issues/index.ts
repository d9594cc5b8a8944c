import { and, eq, inArray } from 'drizzle-orm';
import { issuePhotos, issues } from '../../db/schema/issues';
import type { ServerModule } from '../serverModule';
import { issueHandlers, photoLinks } from './handlers';

function matchOpenIssues(siteIds: string[]) {
  return and(inArray(issues.siteId, siteIds), eq(issues.status, 'open'));
}

export const issuesModule: ServerModule = {
  key: 'issues',
  routes: issueHandlers,
  unitTables: [issues],
  photoLinkTables: [issuePhotos],
  photoRecordSource: { type: 'issue', table: issues, linkTable: issuePhotos },

  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(issues, matchOpenIssues([site.id])),
  }),

  async listAttentionItems({ db }, sites, limit) {
    const condition = matchOpenIssues(sites.map(site => site.id));
    const rows = await db
      .select({
        id: issues.id,
        siteId: issues.siteId,
        title: issues.title,
        unit: issues.unit,
        photoIds: photoLinks.photoIdsColumn,
      })
      .from(issues)
      .where(condition)
      .orderBy(issues.occurredOn, issues.createdAt)
      .limit(limit);
    return {
      items: rows.map(({ photoIds, ...row }) => ({
        ...row,
        type: 'issue',
        dueDate: null,
        photoId: photoIds[0],
      })),
      totalCount: await db.$count(issues, condition),
    };
  },
};
