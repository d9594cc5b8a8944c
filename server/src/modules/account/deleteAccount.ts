import { eq } from 'drizzle-orm';
import { oneTimeCodes } from '../../db/schema/accounts';
import { idempotencyKeys } from '../../db/schema/requests';
import { memberships, sites } from '../../db/schema/sites';
import type { AccountContext } from '../../http/routeHandler';
import { deleteSite } from '../sites/deleteSite';
import { lockEmails } from '../team/activation';
import { deleteMemberships } from '../team/memberships';
import { getUser, revokeAllSessions, updateUser } from './queries';

/** Call it in a transaction. Records in other owners' sites refer to the user row, so that row is anonymized. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  const { db, userId, modules } = context;
  const { email } = await getUser(context);
  await lockEmails(db, [email]);
  await updateUser(context, {
    // Unique, and not an address, so no sign-in or invite can match it.
    email: userId,
    displayName: 'Deleted user',
    accountType: 'member',
    passwordHash: null,
    digestTimeZone: null,
    lastDigestDate: null,
  });

  const ownedSites = await db
    .select({ id: sites.id })
    .from(sites)
    .where(eq(sites.ownerId, userId));
  for (const site of ownedSites) {
    await deleteSite(context, site.id);
  }

  await deleteMemberships(context, eq(memberships.userId, userId));

  const userColumns = [
    ...modules.flatMap(module => module.privateUserColumns ?? []),
    // Their stored responses copy private records.
    idempotencyKeys.userId,
  ];
  for (const column of userColumns) {
    await db.delete(column.table).where(eq(column, userId));
  }
  await db.delete(oneTimeCodes).where(eq(oneTimeCodes.email, email));
  await revokeAllSessions(context);
}
