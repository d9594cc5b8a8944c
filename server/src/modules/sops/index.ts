import { sopRoutes, type Sop } from '@siteroll/core/contracts/sops';
import { eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { sops, sopSteps } from '../../db/schema/sops';
import {
  deleteSiteRecord,
  lockSiteRecord,
  matchSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import { buildMarkupIdsColumn } from '../photos/photoLinks';
import type { ServerModule } from '../serverModule';
import { replaceSteps, stepsColumn } from './steps';

const keyset = createKeyset<Sop>('asc', [
  [sops.title, sop => sop.title],
  [sops.id, sop => sop.id],
]);

function selectSops(db: Database) {
  return db
    .select({
      ...getTableColumns(sops),
      steps: stepsColumn,
      markupIdsByPhotoId: buildMarkupIdsColumn(sopSteps, sops),
    })
    .from(sops)
    .$dynamic();
}

async function loadSop({ db, site }: SiteContext, id: string) {
  return requireRow(
    await selectSops(db).where(matchSiteRecord(sops, site.id, id)),
  );
}

const listSops = handleRoute(sopRoutes.list, ({ db, site, query }) =>
  keyset.fetchPage(selectSops(db), eq(sops.siteId, site.id), query),
);

const getSop = handleRoute(sopRoutes.get, context =>
  loadSop(context, context.params.sopId),
);

const createSop = handleRoute(sopRoutes.create, async context => {
  const { db, site, now } = context;
  const { steps, ...fields } = context.body;
  const { id } = getOnlyRow(
    await db
      .insert(sops)
      .values({ ...fields, siteId: site.id, updatedAt: now })
      .returning({ id: sops.id }),
  );
  await replaceSteps(context, id, steps);
  return loadSop(context, id);
});

const updateSop = handleRoute(sopRoutes.update, async context => {
  const { sopId } = context.params;
  const { title, steps } = context.body;
  await updateSiteRecord(context, sops, sopId, {
    title,
    updatedAt: context.now,
  });
  if (steps) {
    await replaceSteps(context, sopId, steps);
  }
  return loadSop(context, sopId);
});

const deleteSop = handleRoute(sopRoutes.delete, async context => {
  const { id } = await lockSiteRecord(context, sops, context.params.sopId);
  await replaceSteps(context, id, []);
  await deleteSiteRecord(context, sops, id);
});

export const sopsModule: ServerModule = {
  key: 'sops',
  routes: [listSops, getSop, createSop, updateSop, deleteSop],
  photoLinkTables: [sopSteps],
  photoRecordSource: { type: 'sop', table: sops, linkTable: sopSteps },
  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(sops, eq(sops.siteId, site.id)),
  }),
};
