import { buildPath } from '@siteroll/core/api/route';
import {
  walkthroughRoutes,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/accounts';
import {
  walkthroughs,
  walkthroughSegments,
} from '../../db/schema/walkthroughs';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { buildMarkupIdsColumn } from '../photos/photoLinks';

export type WalkthroughRow = typeof walkthroughs.$inferSelect & {
  createdByName: string;
  markupIdsByPhotoId: Record<string, string>;
};

export const segmentColumns = {
  ...getTableColumns(walkthroughSegments),
  walkthroughId: walkthroughSegments.recordId,
};

export function matchSegments(siteId: string, walkthroughIds: string[]) {
  return and(
    eq(walkthroughSegments.siteId, siteId),
    inArray(walkthroughSegments.recordId, walkthroughIds),
  );
}

export function selectWalkthroughs(db: Database) {
  return db
    .select({
      ...getTableColumns(walkthroughs),
      createdByName: users.displayName,
      markupIdsByPhotoId: buildMarkupIdsColumn(
        walkthroughSegments,
        walkthroughs,
      ),
    })
    .from(walkthroughs)
    .innerJoin(users, eq(users.id, walkthroughs.createdBy))
    .$dynamic();
}

/** Loads the segments of all `rows` in one query. */
export async function buildWalkthroughs(
  { db, site }: SiteContext,
  rows: WalkthroughRow[],
): Promise<Walkthrough[]> {
  const walkthroughIds = rows.map(row => row.id);
  const segments = await db
    .select(segmentColumns)
    .from(walkthroughSegments)
    .where(matchSegments(site.id, walkthroughIds))
    .orderBy(walkthroughSegments.at, walkthroughSegments.id);
  return rows.map(row => ({
    ...row,
    segments: segments.filter(segment => segment.walkthroughId === row.id),
    pdfUrl:
      row.pdfKey &&
      buildPath(walkthroughRoutes.getPdf.path, {
        siteId: site.id,
        walkthroughId: row.id,
      }),
  }));
}

export async function loadWalkthrough(
  context: SiteContext,
  id: string,
): Promise<Walkthrough> {
  const rows = await selectWalkthroughs(context.db).where(
    matchSiteRecord(walkthroughs, context.site.id, id),
  );
  return requireRow(await buildWalkthroughs(context, rows));
}
