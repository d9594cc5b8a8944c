import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { walkthroughs } from '../../db/schema/walkthroughs';
import {
  deleteSiteRecord,
  lockSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { handleRoute } from '../../http/routeHandler';
import { resolveUnit } from '../sites/resolveUnit';
import {
  buildWalkthroughs,
  loadWalkthrough,
  selectWalkthroughs,
  type WalkthroughRow,
} from './queries';
import { insertSegments } from './segmentHandlers';

const keyset = createKeyset<WalkthroughRow>('desc', [
  [walkthroughs.startedAt, row => row.startedAt],
  [walkthroughs.id, row => row.id],
]);

const listWalkthroughs = handleRoute(walkthroughRoutes.list, async context => {
  const { db, site, query } = context;
  const page = await keyset.fetchPage(
    selectWalkthroughs(db),
    eq(walkthroughs.siteId, site.id),
    query,
  );
  return { ...page, items: await buildWalkthroughs(context, page.items) };
});

const getWalkthrough = handleRoute(walkthroughRoutes.get, context =>
  loadWalkthrough(context, context.params.walkthroughId),
);

const createWalkthrough = handleRoute(
  walkthroughRoutes.create,
  async context => {
    const { db, site, userId, now } = context;
    const { segments, startedAt = now, ...fields } = context.body;
    const unit = await resolveUnit(context, fields.unit);
    const { id } = getOnlyRow(
      await db
        .insert(walkthroughs)
        .values({
          ...fields,
          siteId: site.id,
          unit,
          startedAt,
          createdBy: userId,
        })
        .returning({ id: walkthroughs.id }),
    );
    await insertSegments(context, id, segments);
    return loadWalkthrough(context, id);
  },
);

const updateWalkthrough = handleRoute(
  walkthroughRoutes.update,
  async context => {
    const { params, body } = context;
    const unit = await resolveUnit(context, body.unit);
    await updateSiteRecord(context, walkthroughs, params.walkthroughId, {
      ...body,
      unit,
    });
    return loadWalkthrough(context, params.walkthroughId);
  },
);

const deleteWalkthrough = handleRoute(
  walkthroughRoutes.delete,
  async context => {
    const { walkthroughId } = context.params;
    const row = await lockSiteRecord(context, walkthroughs, walkthroughId);
    await deleteSiteRecord(context, walkthroughs, walkthroughId);
    if (row.pdfKey) {
      context.deleteFilesAfterCommit([row.pdfKey]);
    }
  },
);

export const walkthroughHandlers = [
  listWalkthroughs,
  getWalkthrough,
  createWalkthrough,
  updateWalkthrough,
  deleteWalkthrough,
];
