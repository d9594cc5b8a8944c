import type { Session, User } from '@siteroll/core/contracts/auth';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { getOnlyRow } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import { createUnauthorizedError } from '../../http/errors';
import type { BaseContext } from '../../http/routeHandler';
import { signAccessToken } from './accessToken';

type RefreshClaims = { sid: string; generation: number };

const SESSION_IDLE_DAYS = 90;

function getExpiry(now: string): string {
  return addDays(now, SESSION_IDLE_DAYS).toISOString();
}

async function issueTokens(
  { services }: BaseContext,
  user: User,
  session: { id: string; generation: number },
): Promise<Session> {
  const claims: RefreshClaims = {
    sid: session.id,
    generation: session.generation,
  };
  return {
    accessToken: await signAccessToken(services, {
      userId: user.id,
      sessionId: session.id,
    }),
    refreshToken: await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(services.keys.refreshToken),
    user,
  };
}

async function parseRefreshToken(
  { services }: BaseContext,
  refreshToken: string,
): Promise<RefreshClaims> {
  try {
    const { payload } = await jwtVerify<RefreshClaims>(
      refreshToken,
      services.keys.refreshToken,
      { algorithms: ['HS256'] },
    );
    return payload;
  } catch {
    throw createUnauthorizedError();
  }
}

export async function createSession(
  context: BaseContext,
  user: User,
): Promise<Session> {
  const rows = await context.db
    .insert(sessions)
    .values({ userId: user.id, expiresAt: getExpiry(context.now) })
    .returning();
  return issueTokens(context, user, getOnlyRow(rows));
}

/**
 * A token stays valid until its successor is used, and always yields the same successor, so a lost response
 * can be retried. An older token means that two clients share the session, which revokes it.
 */
export async function refreshSession(
  context: BaseContext,
  refreshToken: string,
): Promise<Session> {
  const { db, now } = context;
  const { sid: sessionId, generation } = await parseRefreshToken(
    context,
    refreshToken,
  );
  const [session] = await db
    .update(sessions)
    .set({ generation: generation + 1, expiresAt: getExpiry(now) })
    .where(
      and(
        eq(sessions.id, sessionId),
        inArray(sessions.generation, [generation, generation + 1]),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning();
  if (!session) {
    await revokeSession(context, refreshToken);
    throw createUnauthorizedError();
  }
  const user = getOnlyRow(
    await db.select().from(users).where(eq(users.id, session.userId)),
  );
  return issueTokens(context, user, session);
}

export async function revokeSession(
  context: BaseContext,
  refreshToken: string,
): Promise<void> {
  const { sid: sessionId } = await parseRefreshToken(context, refreshToken);
  await context.db.delete(sessions).where(eq(sessions.id, sessionId));
}
