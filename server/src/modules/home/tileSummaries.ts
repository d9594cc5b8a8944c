import { hasPermission } from '@siteroll/core/access/permissions';
import type { TileSummaries } from '@siteroll/core/contracts/home';
import type { SiteContext } from '../../http/routeHandler';

export async function getTileSummaries(
  context: SiteContext,
): Promise<TileSummaries> {
  const summaries: TileSummaries = {};
  await Promise.all(
    context.modules.map(async ({ key, getTileSummary }) => {
      if (
        key &&
        getTileSummary &&
        hasPermission(context.site, { module: key, action: 'read' })
      ) {
        summaries[key] = await getTileSummary(context);
      }
    }),
  );
  return summaries;
}
