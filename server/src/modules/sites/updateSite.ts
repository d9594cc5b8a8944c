import type {
  Site,
  siteRoutes,
  UnitRename,
} from '@siteroll/core/contracts/sites';
import { deduplicateUnits } from '@siteroll/core/sites/unitList';
import { getUnitKey } from '@siteroll/core/sites/unitNames';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { sites } from '../../db/schema/sites';
import { createFieldError, requireRow } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { getSite } from './queries';

/** Maps each former name to its new name. */
type RenameMap = Map<string, string>;

/** One statement per table applies all renames at once, so two units can swap names. */
async function renameUnitsInRecords(
  { db, modules, site }: SiteContext,
  newNames: RenameMap,
): Promise<void> {
  const newNamesJson = JSON.stringify(Object.fromEntries(newNames));
  for (const table of modules.flatMap(module => module.unitTables ?? [])) {
    await db
      .update(table)
      .set({ unit: sql`${newNamesJson}::jsonb ->> ${table.unit}` })
      .where(
        and(
          eq(table.siteId, site.id),
          inArray(table.unit, [...newNames.keys()]),
        ),
      );
  }
}

/** Points every former name at its latest name, and drops the former names that are in use again. */
function extendRenameHistory(
  history: UnitRename[],
  newNames: RenameMap,
  units: string[],
): UnitRename[] {
  const unitKeys = new Set(units.map(getUnitKey));
  return [
    ...Array.from(newNames, ([formerName, currentName]) => ({
      formerName,
      currentName,
    })),
    ...history.map(({ formerName, currentName }) => ({
      formerName,
      currentName: newNames.get(currentName) ?? currentName,
    })),
  ].filter(({ formerName }) => !unitKeys.has(getUnitKey(formerName)));
}

function validateRenames(newNames: RenameMap, units: string[]): void {
  const targetNames = new Set(newNames.values());
  const listedCount = units.filter(unit => targetNames.has(unit)).length;
  if (
    listedCount !== newNames.size ||
    deduplicateUnits(units).length !== units.length
  ) {
    throw createFieldError(
      'units',
      'A renamed unit needs a name of its own in the list of units.',
    );
  }
}

export async function updateSite(
  context: RouteContext<typeof siteRoutes.update>,
): Promise<Site> {
  const { db, site } = context;
  const { unitRenames = [], ...fields } = context.body;
  const newNames: RenameMap = new Map(
    unitRenames.map(rename => [rename.formerName, rename.currentName]),
  );
  // FOR UPDATE makes a concurrent write of a record wait in `resolveUnit` for the new names.
  const storedSite = requireRow(
    await db
      .select()
      .from(sites)
      .where(eq(sites.id, site.id))
      .for(newNames.size > 0 ? 'update' : 'no key update'),
  );
  const units =
    fields.units ?? storedSite.units.map(unit => newNames.get(unit) ?? unit);
  if (newNames.size > 0) {
    validateRenames(newNames, units);
    await renameUnitsInRecords(context, newNames);
  }
  await db
    .update(sites)
    .set({
      ...fields,
      units,
      unitRenames: extendRenameHistory(storedSite.unitRenames, newNames, units),
    })
    .where(eq(sites.id, site.id));
  return getSite(context, site.id);
}
