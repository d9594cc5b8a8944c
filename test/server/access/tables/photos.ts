import type { ModuleKey } from '@siteroll/core/access/modules';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { photos } from '../../../../server/src/db/schema/photos';
import { matchSiteRecord } from '../../../../server/src/db/siteRecords';
import { createPhotoClient } from '../../../helpers/photoClient';
import { createPlainJpeg } from '../../../helpers/testImages';
import type { AccessRow, SeedContext } from '../accessRow';

const writers: ModuleKey[] = ['photos', 'tasks', 'issues', 'walkthroughs'];
const readers: ModuleKey[] = [...writers, 'sops', 'ledger'];

/** An uploader always sees their photo. Which other photos a user sees is tested in photos.test.ts. */
async function seedOwnPhoto({ server, site, owner, actor }: SeedContext) {
  const { id } = await createPhotoClient(owner, site).uploadPhoto();
  await server.services.db
    .update(photos)
    .set({ uploadedBy: actor.id })
    .where(matchSiteRecord(photos, site.id, id));
  return id;
}

async function buildPhotoRequest(context: SeedContext, input = {}) {
  return { params: { photoId: await seedOwnPhoto(context) }, ...input };
}

async function buildUploadRequest(context: SeedContext) {
  const { items: sites } = await context.actor.callRoute(siteRoutes.list);
  const actorModules =
    sites.find(site => site.id === context.site.id)?.modules ?? [];
  return {
    file: await createPlainJpeg(),
    body: {
      module: writers.find(module => actorModules.includes(module)),
      originalId: await seedOwnPhoto(context),
      retakeOfId: await seedOwnPhoto(context),
    },
  };
}

export const accessRows: AccessRow[] = [
  { route: photoRoutes.list, audience: ['photos'] },
  { route: photoRoutes.listMonths, audience: ['photos'] },
  { route: photoRoutes.listBatches, audience: ['photos'] },
  {
    route: photoRoutes.upload,
    audience: writers,
    buildRequest: buildUploadRequest,
  },
  {
    route: photoRoutes.setUnit,
    audience: ['photos'],
    buildRequest: async context => ({
      body: { photoIds: [await seedOwnPhoto(context)], unit: '4B' },
    }),
  },
  ...[
    photoRoutes.get,
    photoRoutes.getRelations,
    photoRoutes.getThumbnail,
    photoRoutes.getImage,
  ].map(route => ({
    route,
    audience: readers,
    buildRequest: buildPhotoRequest,
  })),
  {
    route: photoRoutes.update,
    audience: writers,
    buildRequest: context =>
      buildPhotoRequest(context, { body: { caption: 'Damp patch' } }),
  },
  {
    route: photoRoutes.replace,
    audience: 'owner',
    buildRequest: async context =>
      buildPhotoRequest(context, { file: await createPlainJpeg() }),
  },
  {
    route: photoRoutes.delete,
    audience: 'owner',
    buildRequest: buildPhotoRequest,
  },
];
