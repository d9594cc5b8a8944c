import { homeRoutes } from '@siteroll/core/contracts/home';

/** The routes of one site, called as `user`. `record` fills the path parameter that follows `:siteId`. */
export function createSiteClient(user, site) {
  function buildInput(route, { record, ...input }) {
    const [, idParameter] = route.path.match(/(?<=:)\w+/g);
    return { params: { siteId: site.id, [idParameter]: record?.id }, ...input };
  }

  async function sendRequest(route, input = {}) {
    const response = await user.sendRequest(route, buildInput(route, input));
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  function callRoute(route, input = {}) {
    return user.callRoute(route, buildInput(route, input));
  }

  /** Uses small pages, so that each call also exercises the cursor. */
  async function listAllItems(route, query = {}) {
    const page = await callRoute(route, { query: { ...query, limit: 2 } });
    const laterItems = page.nextCursor
      ? await listAllItems(route, { ...query, cursor: page.nextCursor })
      : [];
    return [...page.items, ...laterItems];
  }

  async function getTileCount(module) {
    const summaries = await callRoute(homeRoutes.getTileSummaries);
    return summaries[module].count;
  }

  return { sendRequest, callRoute, listAllItems, getTileCount };
}
