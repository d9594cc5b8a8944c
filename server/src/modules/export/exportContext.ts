import type { AccessModule } from '@siteroll/core/access/permissions';
import { eq, inArray } from 'drizzle-orm';
import { union, type PgTable } from 'drizzle-orm/pg-core';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/sites';
import { formerMembers } from '../../db/schema/tasks';
import type { SiteContext } from '../../http/routeHandler';
import type { ZipEntry } from '../../services/zip/zipStream';

export interface ExportContext extends SiteContext {
  /** `YYYY-MM-DD HH:mm:ss` in the site's time zone; empty for null. */
  formatTime(instant: string | null): string;
  getUserName(userId: string | null): string | undefined;
}

/** The part of the archive that the readers of `module` receive. */
export interface ExportSource {
  module: AccessModule;
  /** The tables whose content the entries hold. A test compares them with the schema. */
  tables: PgTable[];
  generateEntries(context: ExportContext): AsyncIterable<ZipEntry>;
}

export async function loadExportContext(
  context: SiteContext,
): Promise<ExportContext> {
  const { db, site } = context;
  const userIds = union(
    db
      .select({ id: memberships.userId })
      .from(memberships)
      .where(eq(memberships.siteId, site.id)),
    db
      .select({ id: formerMembers.userId })
      .from(formerMembers)
      .where(eq(formerMembers.siteId, site.id)),
  );
  const people = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, userIds));
  const namesById = new Map<string | null, string>(
    people.map(person => [person.id, person.displayName]),
  );
  // The Swedish format is ISO 8601 with a space, which spreadsheets parse as a date and time.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: site.timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return {
    ...context,
    formatTime: instant =>
      instant === null ? '' : timeFormat.format(new Date(instant)),
    getUserName: userId => namesById.get(userId),
  };
}
