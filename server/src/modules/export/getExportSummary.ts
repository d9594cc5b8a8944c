import { hasPermission } from '@siteroll/core/access/permissions';
import type { ExportSummary } from '@siteroll/core/contracts/export';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { documents } from '../../db/schema/documents';
import { photos } from '../../db/schema/photos';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleDocuments } from '../documents/visibility';
import { buildPhotoVisibility } from '../photos/visibility';

async function measureFiles(
  { db, site }: SiteContext,
  table: typeof photos | typeof documents,
  visibility: SQL,
) {
  return getOnlyRow(
    await db
      .select({
        fileCount: count(),
        byteCount: sql`coalesce(sum(${table.byteCount}), 0)`.mapWith(Number),
      })
      .from(table)
      .where(and(eq(table.siteId, site.id), visibility)),
  );
}

export async function getExportSummary(
  context: SiteContext,
): Promise<ExportSummary> {
  const { site } = context;
  const photoTotals = await measureFiles(
    context,
    photos,
    buildPhotoVisibility(context),
  );
  const documentTotals = hasPermission(site, {
    module: 'documents',
    action: 'read',
  })
    ? await measureFiles(context, documents, matchVisibleDocuments(site))
    : { fileCount: 0, byteCount: 0 };
  return {
    photoCount: photoTotals.fileCount,
    documentCount: documentTotals.fileCount,
    estimatedByteCount: photoTotals.byteCount + documentTotals.byteCount,
  };
}
