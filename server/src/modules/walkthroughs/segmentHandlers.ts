import {
  SEGMENT_LIMIT_MESSAGE,
  walkthroughRoutes,
  type NewSegment,
  type Segment,
} from '@siteroll/core/contracts/walkthroughs';
import { limits } from '@siteroll/core/limits';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import {
  walkthroughs,
  walkthroughSegments,
} from '../../db/schema/walkthroughs';
import { lockSiteRecord } from '../../db/siteRecords';
import { createFieldError, requireRow } from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import { requireLinkablePhotos } from '../photos/requireLinkablePhotos';
import { matchSegments, segmentColumns } from './queries';

export async function insertSegments(
  context: SiteContext,
  walkthroughId: string,
  segments: NewSegment[],
): Promise<Segment[]> {
  if (segments.length === 0) {
    return [];
  }
  const { db, site, now } = context;
  const photoIds = segments.map(segment => segment.photoId);
  await requireLinkablePhotos(context, 'walkthroughs', photoIds);
  const rows = segments.map((segment, index) => ({
    ...segment,
    siteId: site.id,
    recordId: walkthroughId,
    // Default times are one millisecond apart, which preserves the order of the request.
    at: segment.at ?? new Date(Date.parse(now) + index).toISOString(),
  }));
  return db.insert(walkthroughSegments).values(rows).returning(segmentColumns);
}

const createSegment = handleRoute(
  walkthroughRoutes.createSegment,
  async context => {
    const { db, site, params, body } = context;
    const { id } = await lockSiteRecord(
      context,
      walkthroughs,
      params.walkthroughId,
    );
    const segmentCount = await db.$count(
      walkthroughSegments,
      matchSegments(site.id, [id]),
    );
    if (segmentCount >= limits.segmentsPerWalkthrough) {
      throw createFieldError('segments', SEGMENT_LIMIT_MESSAGE);
    }
    return getOnlyRow(await insertSegments(context, id, [body]));
  },
);

const updateSegment = handleRoute(
  walkthroughRoutes.updateSegment,
  async ({ db, site, params, body }) =>
    requireRow(
      await db
        .update(walkthroughSegments)
        .set(body)
        .where(
          and(
            matchSegments(site.id, [params.walkthroughId]),
            eq(walkthroughSegments.id, params.segmentId),
          ),
        )
        .returning(segmentColumns),
    ),
);

export const segmentHandlers = [createSegment, updateSegment];
