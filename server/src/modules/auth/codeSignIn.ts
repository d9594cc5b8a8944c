import { hash } from '@node-rs/argon2';
import type { Profile, Session, User } from '@siteroll/core/contracts/auth';
import { eq } from 'drizzle-orm';
import { getOnlyRow, runInTransaction } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import type { BaseContext } from '../../http/routeHandler';
import { activateInvites, hasInvite, lockEmails } from '../team/activation';
import { consumeCode } from './oneTimeCodes';
import { createSession } from './sessions';

interface CodeCredentials {
  email: string;
  code: string;
  /** Accepted only together with a code, so only the holder of the address can set it. */
  newPassword?: string;
  /** Used if the address has no account yet. */
  profile?: Profile;
}

/** For a first sign-in that skipped sign-up: `theo.marsh@example.com` is named "Theo Marsh". */
async function buildDefaultProfile(
  { db }: BaseContext,
  email: string,
): Promise<Profile> {
  const [mailboxName = ''] = email.split(/[+@]/);
  const words = mailboxName.match(/[a-z\d']+/g) ?? [email];
  return {
    displayName: words
      .map(word => word.charAt(0).toUpperCase() + word.slice(1))
      .join(' '),
    accountType: (await hasInvite(db, email)) ? 'member' : 'owner',
  };
}

async function findOrCreateUser(
  context: BaseContext,
  email: string,
  profile: Profile | null,
): Promise<User> {
  const { db, now } = context;
  await lockEmails(db, [email]);
  const [existingUser] = await db
    .select()
    .from(users)
    .where(eq(users.email, email));
  if (existingUser) {
    return existingUser;
  }
  const fields = profile ?? (await buildDefaultProfile(context, email));
  const user = getOnlyRow(
    await db
      .insert(users)
      .values({ ...fields, email, createdAt: now })
      .returning(),
  );
  await activateInvites(db, user);
  return user;
}

/** A valid code verifies the address. The first verification creates the account and activates its invites. */
export async function signInWithCode(
  context: BaseContext,
  { email, code, newPassword, profile }: CodeCredentials,
): Promise<Session> {
  const pendingProfile = await consumeCode(context, email, code);
  const passwordHash = newPassword && (await hash(newPassword));
  return runInTransaction(context.services.db, async db => {
    const transactionContext = { ...context, db };
    const user = await findOrCreateUser(
      transactionContext,
      email,
      profile ?? pendingProfile,
    );
    if (passwordHash) {
      await db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await db.delete(sessions).where(eq(sessions.userId, user.id));
    }
    return createSession(transactionContext, user);
  });
}
