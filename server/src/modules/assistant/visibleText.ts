import { hasPermission } from '@siteroll/core/access/permissions';
import {
  recordModules,
  type RecordLink,
} from '@siteroll/core/contracts/recordLink';
import { and, sql } from 'drizzle-orm';
import type { assistantMessages } from '../../db/schema/assistant';
import { searchEntries } from '../../db/schema/search';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleEntries } from '../search/visibility';

const HIDDEN_ANSWER = 'This answer used records that you can no longer open.';

type MessageRow = typeof assistantMessages.$inferSelect;

function formatKey({ type, id }: RecordLink): string {
  return `${type} ${id}`;
}

/** Access to a document or photo can differ from that to its module, so these sources are looked up. */
async function loadVisibleSourceKeys(
  context: SiteContext,
): Promise<Set<string>> {
  const { db, site, userId } = context;
  const { recordType, recordId } = searchEntries;
  const isSource = sql`(${recordType}, ${recordId}) in (
    select source.type, source.id
    from assistant_messages, jsonb_to_recordset(sources) as source (type text, id uuid)
    where site_id = ${site.id} and user_id = ${userId} and source.type in ('document', 'photo'))`;
  const rows = await db
    .select({ type: recordType, id: recordId })
    .from(searchEntries)
    .where(and(matchVisibleEntries(context), isSource));
  return new Set(rows.map(formatKey));
}

/** An answer can quote any of its sources, so a member sees it only while they have access to all of them. */
export async function createVisibleTextGetter(
  context: SiteContext,
): Promise<(message: MessageRow) => string> {
  const { site } = context;
  if (site.role === 'owner') {
    return message => message.text;
  }
  const visibleKeys = await loadVisibleSourceKeys(context);
  const hasAccess = (source: RecordLink) =>
    visibleKeys.has(formatKey(source)) ||
    (source.type !== 'document' &&
      hasPermission(site, {
        module: recordModules[source.type],
        action: 'read',
      }));
  return ({ text, sources }) =>
    sources.every(hasAccess) ? text : HIDDEN_ANSWER;
}
