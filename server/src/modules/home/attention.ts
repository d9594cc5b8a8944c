import { hasPermission } from '@siteroll/core/access/permissions';
import type { AttentionItem } from '@siteroll/core/contracts/home';
import {
  countDaysBetween,
  countDaysLate,
} from '@siteroll/core/dates/calendarDate';
import type { AccountContext } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import {
  listAuthorizedSites,
  type AuthorizedSite,
} from '../sites/authorizedSite';

async function listModuleItems(
  context: AccountContext,
  module: ServerModule,
  sites: AuthorizedSite[],
  limit: number,
) {
  const readableSites = sites.filter(
    site =>
      module.key && hasPermission(site, { module: module.key, action: 'read' }),
  );
  if (!module.listAttentionItems || readableSites.length === 0) {
    return { items: [], totalCount: 0 };
  }
  return module.listAttentionItems(context, readableSites, limit);
}

/** The user's unfinished items across sites and modules: most overdue first, undated last. */
export async function listAttentionItems(
  context: AccountContext,
  limit: number,
): Promise<{ items: AttentionItem[]; totalCount: number }> {
  const sites = await listAuthorizedSites(context);
  const sitesById = new Map(sites.map(site => [site.id, site]));
  const results = await Promise.all(
    context.modules.map(module =>
      listModuleItems(context, module, sites, limit),
    ),
  );

  const items = results
    .flatMap(result => result.items)
    .flatMap(item => {
      const site = sitesById.get(item.siteId);
      if (!site) {
        return [];
      }
      const daysUntilDue = item.dueDate
        ? countDaysBetween(site.today, item.dueDate)
        : Number.MAX_SAFE_INTEGER;
      return {
        ...item,
        siteName: site.name,
        daysLate: countDaysLate(item.dueDate, site.today),
        daysUntilDue,
      };
    })
    .sort((left, right) => left.daysUntilDue - right.daysUntilDue);

  return {
    items: items.slice(0, limit),
    totalCount: results.reduce((sum, result) => sum + result.totalCount, 0),
  };
}
