import type { User } from '@siteroll/core/contracts/auth';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { memberships } from '../../db/schema/sites';

function matchInvites(email: string) {
  return and(eq(memberships.invitedEmail, email), isNull(memberships.userId));
}

/**
 * Serializes an invite and a sign-up of one address until the transaction ends; otherwise each could miss
 * the other and leave the invite pending. Sorting prevents deadlocks.
 */
export async function lockEmails(
  db: Database,
  emails: string[],
): Promise<void> {
  for (const email of [...emails].sort()) {
    await db.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`,
    );
  }
}

export async function hasInvite(db: Database, email: string): Promise<boolean> {
  return (await db.$count(memberships, matchInvites(email))) > 0;
}

export async function activateInvites(db: Database, user: User): Promise<void> {
  await db
    .update(memberships)
    .set({ userId: user.id })
    .where(matchInvites(user.email));
}
