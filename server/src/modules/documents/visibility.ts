import type { SiteAccess } from '@siteroll/core/access/permissions';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { documents } from '../../db/schema/documents';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';

export type DocumentRow = typeof documents.$inferSelect;

/** The documents of `site` that a user with the Documents module may see. */
export function matchVisibleDocuments(
  site: Pick<SiteAccess, 'role'> & { id: string },
): SQL {
  const matchesSite = eq(documents.siteId, site.id);
  return site.role === 'owner'
    ? matchesSite
    : sql`(${matchesSite} and not ${documents.isOwnerOnly})`;
}

export async function requireVisibleDocument(
  { db, site }: SiteContext,
  documentId: string,
): Promise<DocumentRow> {
  return requireRow(
    await db
      .select()
      .from(documents)
      .where(and(matchVisibleDocuments(site), eq(documents.id, documentId))),
  );
}
