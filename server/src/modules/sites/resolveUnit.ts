import { findUnit, getUnitKey } from '@siteroll/core/sites/unitNames';
import { eq } from 'drizzle-orm';
import { sites } from '../../db/schema/sites';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';

/** The site's current spelling of `unit`. A unit that the site does not list is kept as typed. */
export async function resolveUnit<Blank extends null | undefined = never>(
  { db, site }: SiteContext,
  unit: string | Blank,
): Promise<string | Blank> {
  if (typeof unit !== 'string') {
    return unit;
  }
  // The lock waits for a rename in progress, which selects the site FOR UPDATE.
  const { units, unitRenames } = requireRow(
    await db
      .select({ units: sites.units, unitRenames: sites.unitRenames })
      .from(sites)
      .where(eq(sites.id, site.id))
      .for('key share'),
  );
  const rename = unitRenames.find(
    ({ formerName }) => getUnitKey(formerName) === getUnitKey(unit),
  );
  return findUnit(units, unit) ?? rename?.currentName ?? unit;
}
