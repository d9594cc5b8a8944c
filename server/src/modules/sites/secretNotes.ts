import { eq } from 'drizzle-orm';
import { sites } from '../../db/schema/sites';
import type { BaseContext } from '../../http/routeHandler';
import { decryptText, encryptText } from '../../services/crypto/encryption';

export async function readSecretNotes(
  { db, services }: BaseContext,
  siteId: string,
): Promise<string> {
  const [row] = await db
    .select({ encryptedNotes: sites.encryptedSecretNotes })
    .from(sites)
    .where(eq(sites.id, siteId));
  return row?.encryptedNotes
    ? decryptText(services.keys, row.encryptedNotes)
    : '';
}

export async function writeSecretNotes(
  { db, services }: BaseContext,
  siteId: string,
  notes: string,
): Promise<void> {
  const encryptedSecretNotes = notes
    ? await encryptText(services.keys, notes)
    : null;
  await db
    .update(sites)
    .set({ encryptedSecretNotes })
    .where(eq(sites.id, siteId));
}
