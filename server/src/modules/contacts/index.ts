import { contactRoutes, type Contact } from '@siteroll/core/contracts/contacts';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { contacts } from '../../db/schema/contacts';
import {
  deleteSiteRecord,
  getSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';

const keyset = createKeyset<Contact>('asc', [
  [contacts.name, contact => contact.name],
  [contacts.id, contact => contact.id],
]);

export const contactsModule: ServerModule = {
  key: 'contacts',
  routes: [
    handleRoute(contactRoutes.list, ({ db, site, query }) =>
      keyset.fetchPage(
        db.select().from(contacts).$dynamic(),
        eq(contacts.siteId, site.id),
        query,
      ),
    ),
    handleRoute(contactRoutes.get, context =>
      getSiteRecord(context, contacts, context.params.contactId),
    ),
    handleRoute(contactRoutes.create, async ({ db, site, body }) =>
      getOnlyRow(
        await db
          .insert(contacts)
          .values({ ...body, siteId: site.id })
          .returning(),
      ),
    ),
    handleRoute(contactRoutes.update, context =>
      updateSiteRecord(
        context,
        contacts,
        context.params.contactId,
        context.body,
      ),
    ),
    handleRoute(contactRoutes.delete, context =>
      deleteSiteRecord(context, contacts, context.params.contactId),
    ),
  ],
  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(contacts, eq(contacts.siteId, site.id)),
  }),
};
