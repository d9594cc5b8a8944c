import { documentRoutes } from '@siteroll/core/contracts/documents';
import { createPlainJpeg } from '../../../helpers/testImages';
import type { AccessRow } from '../accessRow';

async function buildUpload() {
  return { body: { title: 'Boiler permit' }, file: await createPlainJpeg() };
}

async function seedDocument({ owner, params }) {
  const { id } = await owner.callRoute(documentRoutes.create, {
    params,
    ...(await buildUpload()),
  });
  return { params: { documentId: id } };
}

export const accessRows: AccessRow[] = [
  { route: documentRoutes.list, audience: ['documents'] },
  {
    route: documentRoutes.get,
    audience: ['documents'],
    buildRequest: seedDocument,
  },
  {
    route: documentRoutes.getFile,
    audience: ['documents'],
    buildRequest: seedDocument,
  },
  {
    route: documentRoutes.getThumbnail,
    audience: ['documents'],
    buildRequest: seedDocument,
  },
  {
    route: documentRoutes.create,
    audience: 'owner',
    buildRequest: buildUpload,
  },
  {
    route: documentRoutes.update,
    audience: 'owner',
    buildRequest: async context => ({
      ...(await seedDocument(context)),
      body: { isOwnerOnly: true },
    }),
  },
  {
    route: documentRoutes.delete,
    audience: 'owner',
    buildRequest: seedDocument,
  },
];
