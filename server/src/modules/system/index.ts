import { systemRoutes } from '@siteroll/core/contracts/system';
import { sql } from 'drizzle-orm';
import { handleRoute } from '../../http/routeHandler';
import { getBrandMarkPng } from '../../services/mail/brandMark';
import type { ServerModule } from '../serverModule';
import { deleteExpiredRows } from './deleteExpiredRows';
import { deleteOrphanFiles } from './deleteOrphanFiles';

export const systemModule: ServerModule = {
  routes: [
    handleRoute(systemRoutes.getHealth, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    handleRoute(systemRoutes.getBrandMark, ({ reply }) => {
      reply.type('image/png').header('cache-control', 'public, max-age=86400');
      return getBrandMarkPng();
    }),
    handleRoute(systemRoutes.getOpenApi, async ({ request }) =>
      request.server.swagger(),
    ),
  ],
  jobs: [
    {
      name: 'delete-expired-rows',
      cron: '10 3 * * *',
      runJob: deleteExpiredRows,
    },
    {
      name: 'delete-orphan-files',
      cron: '40 3 * * *',
      options: { expireInSeconds: 3600 },
      runJob: deleteOrphanFiles,
    },
  ],
};
