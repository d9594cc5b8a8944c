import { hash, verify } from '@node-rs/argon2';
import type { Session } from '@siteroll/core/contracts/auth';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { HttpError } from '../../http/errors';
import { enforceRateLimit, resetRateLimit } from '../../http/rateLimit';
import type { BaseContext } from '../../http/routeHandler';
import { createSession } from './sessions';

interface PasswordCredentials {
  email: string;
  password: string;
  ipAddress: string;
}

/** Runs Argon2 once with or without a `passwordHash`, so the timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  await hash(password);
  return false;
}

export async function signInWithPassword(
  context: BaseContext,
  { email, password, ipAddress }: PasswordCredentials,
): Promise<Session> {
  const { db, services } = context;
  // The stricter limit is per IP address, so that another client cannot lock the user out.
  const clientKey = `password ${email} ${ipAddress}`;
  await enforceRateLimit(services, clientKey, {
    maxRequests: 10,
    windowMinutes: 15,
  });
  await enforceRateLimit(services, `password ${email}`, {
    maxRequests: 100,
    windowMinutes: 15,
  });

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw new HttpError(
      401,
      'invalid_credentials',
      'That e-mail address and password don’t match.',
    );
  }
  await resetRateLimit(services, clientKey);
  return createSession(context, user);
}
