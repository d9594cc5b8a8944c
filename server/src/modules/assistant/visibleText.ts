import { hasPermission } from '@siteroll/core/access/permissions';
import { recordModules } from '@siteroll/core/contracts/recordLink';
import { documents } from '../../db/schema/documents';
import type { assistantMessages } from '../../db/schema/assistant';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleDocuments } from '../documents/visibility';

const HIDDEN_ANSWER = 'This answer used records that you can no longer open.';

type MessageRow = typeof assistantMessages.$inferSelect;

/** An answer can quote any of its sources, so a member sees it only while they have access to all of them. */
export async function createVisibleTextGetter({
  db,
  site,
}: SiteContext): Promise<(message: MessageRow) => string> {
  if (site.role === 'owner') {
    return message => message.text;
  }
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(matchVisibleDocuments(site));
  const documentIds = new Set(rows.map(row => row.id));
  return ({ text, sources }) => {
    const hasAccess = sources.every(
      ({ type, id }) =>
        hasPermission(site, { module: recordModules[type], action: 'read' }) &&
        (type !== 'document' || documentIds.has(id)),
    );
    return hasAccess ? text : HIDDEN_ANSWER;
  };
}
