import { subHours } from 'date-fns/subHours';
import { inArray } from 'drizzle-orm';
import { sites } from '../../db/schema/sites';
import type { BaseContext } from '../../http/routeHandler';

const KEYS_PER_QUERY = 1000;

/** A newer file may belong to a transaction that has not committed yet. */
const MINIMUM_AGE_HOURS = 6;

async function deleteUnreferencedFiles(
  { db, modules, services }: BaseContext,
  fileKeys: string[],
): Promise<void> {
  const orphanKeys = new Set<unknown>(fileKeys);
  for (const column of modules.flatMap(module => module.fileKeyColumns ?? [])) {
    const rows = await db
      .select({ fileKey: column })
      .from(column.table)
      .where(inArray(column, fileKeys));
    rows.forEach(row => orphanKeys.delete(row.fileKey));
  }
  for (const fileKey of fileKeys.filter(key => orphanKeys.has(key))) {
    await services.storage.deleteFile(fileKey);
  }
}

/**
 * Deletes files whose row was never committed or is gone. Only the sites in this database are examined,
 * so a server started on an empty or wrong database deletes nothing.
 */
export async function deleteOrphanFiles(context: BaseContext): Promise<void> {
  const cutoff = subHours(context.now, MINIMUM_AGE_HOURS);
  for (const site of await context.db.select({ id: sites.id }).from(sites)) {
    let fileKeys: string[] = [];
    for await (const file of context.services.storage.listFiles(site.id)) {
      if (file.modifiedAt < cutoff) {
        fileKeys.push(file.key);
      }
      if (fileKeys.length === KEYS_PER_QUERY) {
        await deleteUnreferencedFiles(context, fileKeys);
        fileKeys = [];
      }
    }
    await deleteUnreferencedFiles(context, fileKeys);
  }
}
