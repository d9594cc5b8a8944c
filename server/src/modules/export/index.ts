import { hasPermission } from '@siteroll/core/access/permissions';
import { exportRoutes } from '@siteroll/core/contracts/export';
import { createDisconnectSignal } from '../../http/abortSignal';
import { handleRoute, type RouteContext } from '../../http/routeHandler';
import { createZipStream, type ZipEntry } from '../../services/zip/zipStream';
import type { ServerModule } from '../serverModule';
import { getSite } from '../sites/queries';
import { loadExportContext, type ExportContext } from './exportContext';
import { getExportSummary } from './getExportSummary';
import { exportSources } from './sources';

async function* generateEntries(
  context: ExportContext,
): AsyncGenerator<ZipEntry> {
  for (const source of exportSources) {
    if (
      hasPermission(context.site, { module: source.module, action: 'read' })
    ) {
      yield* source.generateEntries(context);
    }
  }
  // Throws if the site was deleted meanwhile, in which case its pages ended early.
  await getSite(context, context.site.id);
}

/** After an error in the stream, Fastify destroys the connection, so the client sees a failed download. */
async function streamArchive(
  context: RouteContext<typeof exportRoutes.download>,
) {
  const exportContext = await loadExportContext(context);
  context.reply.type('application/zip').headers({
    'content-disposition': `attachment; filename="siteroll-${context.site.today}.zip"`,
    // Otherwise nginx spools the archive to its own disk.
    'x-accel-buffering': 'no',
  });
  return createZipStream(
    generateEntries(exportContext),
    createDisconnectSignal(context.reply),
  );
}

export const exportModule: ServerModule = {
  routes: [
    handleRoute(exportRoutes.getSummary, getExportSummary),
    handleRoute(exportRoutes.download, streamArchive, {
      rateLimit: { maxRequests: 60, windowMinutes: 60 },
    }),
  ],
};
