import { contactRoutes } from '@siteroll/core/contracts/contacts';
import type { AccessRow } from '../accessRow';

const body = { name: 'Luis Peña' };

async function seedContact({ owner, params }) {
  const contact = await owner.callRoute(contactRoutes.create, { params, body });
  return { params: { contactId: contact.id } };
}

export const accessRows: AccessRow[] = [
  { route: contactRoutes.list, audience: ['contacts'] },
  {
    route: contactRoutes.get,
    audience: ['contacts'],
    buildRequest: seedContact,
  },
  {
    route: contactRoutes.create,
    audience: 'owner',
    buildRequest: async () => ({ body }),
  },
  {
    route: contactRoutes.update,
    audience: 'owner',
    buildRequest: async context => ({
      ...(await seedContact(context)),
      body: { trade: 'Plumber' },
    }),
  },
  { route: contactRoutes.delete, audience: 'owner', buildRequest: seedContact },
];
