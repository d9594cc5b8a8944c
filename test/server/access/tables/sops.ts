import { sopRoutes } from '@siteroll/core/contracts/sops';
import { createPhotoClient } from '../../../helpers/photoClient';
import type { AccessRow } from '../accessRow';

const title = 'Restart the boiler';
const text = 'Check the gauge';

async function seedSop({ owner, params }) {
  const sop = await owner.callRoute(sopRoutes.create, {
    params,
    body: { title, steps: [{ text }] },
  });
  return { params: { sopId: sop.id } };
}

async function buildBodyWithPhoto({ owner, site }) {
  const photo = await createPhotoClient(owner, site).uploadPhoto({
    module: 'sops',
  });
  return { title, steps: [{ text, photoId: photo.id }] };
}

export const accessRows: AccessRow[] = [
  { route: sopRoutes.list, audience: ['sops'] },
  { route: sopRoutes.get, audience: ['sops'], buildRequest: seedSop },
  {
    route: sopRoutes.create,
    audience: 'owner',
    buildRequest: async context => ({
      body: await buildBodyWithPhoto(context),
    }),
  },
  {
    route: sopRoutes.update,
    audience: 'owner',
    buildRequest: async context => ({
      ...(await seedSop(context)),
      body: await buildBodyWithPhoto(context),
    }),
  },
  { route: sopRoutes.delete, audience: 'owner', buildRequest: seedSop },
];
