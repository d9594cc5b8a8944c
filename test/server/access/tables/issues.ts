import { issueRoutes } from '@siteroll/core/contracts/issues';
import { createPhotoClient } from '../../../helpers/photoClient';
import type { AccessRow } from '../accessRow';

const title = 'No hot water';

async function seedIssue({ owner, params }) {
  const issue = await owner.callRoute(issueRoutes.create, {
    params,
    body: { title },
  });
  return { params: { issueId: issue.id } };
}

async function seedPhotoId({ actor, site }) {
  const photo = await createPhotoClient(actor, site).uploadPhoto({
    module: 'issues',
  });
  return photo.id;
}

export const accessRows: AccessRow[] = [
  { route: issueRoutes.list, audience: ['issues'] },
  { route: issueRoutes.get, audience: ['issues'], buildRequest: seedIssue },
  {
    route: issueRoutes.create,
    audience: ['issues'],
    buildRequest: async context => ({
      body: { title, photoIds: [await seedPhotoId(context)] },
    }),
  },
  {
    route: issueRoutes.update,
    audience: ['issues'],
    buildRequest: async context => ({
      ...(await seedIssue(context)),
      body: { addPhotoIds: [await seedPhotoId(context)] },
    }),
  },
  { route: issueRoutes.delete, audience: 'owner', buildRequest: seedIssue },
];
