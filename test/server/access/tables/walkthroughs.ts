import { walkthroughRoutes as routes } from '@siteroll/core/contracts/walkthroughs';
import { createPhotoClient } from '../../../helpers/photoClient';
import type { AccessRow } from '../accessRow';

const audience: AccessRow['audience'] = ['walkthroughs'];
const file = Buffer.from('%PDF-1.7\n%%EOF\n');

async function seedWalkthrough({ owner, params }) {
  const { id } = await owner.callRoute(routes.create, { params, body: {} });
  return { params: { ...params, walkthroughId: id } };
}

async function buildSegment({ actor, site }) {
  const photo = await createPhotoClient(actor, site).uploadPhoto({
    module: 'walkthroughs',
  });
  return { text: 'The hinge is loose.', photoId: photo.id };
}

export const accessRows: AccessRow[] = [
  { route: routes.list, audience },
  { route: routes.get, audience, buildRequest: seedWalkthrough },
  {
    route: routes.create,
    audience,
    buildRequest: async context => ({
      body: { segments: [await buildSegment(context)] },
    }),
  },
  {
    route: routes.update,
    audience,
    buildRequest: async context => ({
      ...(await seedWalkthrough(context)),
      body: { summary: 'All clear.' },
    }),
  },
  { route: routes.delete, audience: 'owner', buildRequest: seedWalkthrough },
  {
    route: routes.createSegment,
    audience,
    buildRequest: async context => ({
      ...(await seedWalkthrough(context)),
      body: await buildSegment(context),
    }),
  },
  {
    route: routes.updateSegment,
    audience,
    async buildRequest(context) {
      const { params } = await seedWalkthrough(context);
      const { id } = await context.owner.callRoute(routes.createSegment, {
        params,
        body: {},
      });
      return { params: { ...params, segmentId: id }, body: { text: 'Dry.' } };
    },
  },
  {
    route: routes.uploadPdf,
    audience,
    buildRequest: async context => ({
      ...(await seedWalkthrough(context)),
      file,
    }),
  },
  {
    route: routes.getPdf,
    audience,
    async buildRequest(context) {
      const { params } = await seedWalkthrough(context);
      await context.owner.callRoute(routes.uploadPdf, { params, file });
      return { params };
    },
  },
];
