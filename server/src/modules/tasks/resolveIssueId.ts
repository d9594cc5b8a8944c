import { issues } from '../../db/schema/issues';
import { matchSiteRecord } from '../../db/siteRecords';
import type { SiteContext } from '../../http/routeHandler';

/** Null for an issue that the site does not have, so that a task queued before its deletion is stored and not rejected. */
export async function resolveIssueId(
  { db, site }: SiteContext,
  issueId: string | null,
): Promise<string | null> {
  if (issueId === null) {
    return null;
  }
  const [issue] = await db
    .select({ id: issues.id })
    .from(issues)
    .where(matchSiteRecord(issues, site.id, issueId))
    .for('key share');
  return issue?.id ?? null;
}
