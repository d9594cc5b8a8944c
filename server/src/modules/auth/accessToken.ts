import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';
import { createUnauthorizedError } from '../../http/errors';
import type { ServerServices } from '../../services/serverServices';

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

type VerifiedClaims = AccessClaims & { expiresAt: Date };

type TokenServices = Pick<ServerServices, 'keys' | 'clock'>;

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const MAX_CACHED_TOKENS = 10_000;

export function signAccessToken(
  { keys, clock }: TokenServices,
  { userId, sessionId }: AccessClaims,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(
      addMinutes(clock.getTime(), ACCESS_TOKEN_LIFETIME_MINUTES),
    )
    .sign(keys.accessToken);
}

export async function verifyAccessToken(
  { keys, clock }: TokenServices,
  token: string,
): Promise<VerifiedClaims> {
  try {
    const { payload } = await jwtVerify<{
      sub: string;
      sid: string;
      exp: number;
    }>(token, keys.accessToken, {
      algorithms: ['HS256'],
      currentDate: clock.getTime(),
    });
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      expiresAt: new Date(payload.exp * 1000),
    };
  } catch {
    throw createUnauthorizedError();
  }
}

/** Checks each token's signature once. Revocation is unaffected, because every request also loads its session. */
export function createCachingVerifier(services: TokenServices) {
  const claimsByToken = new LruMap<VerifiedClaims>(MAX_CACHED_TOKENS);
  return async function verifyToken(token: string): Promise<AccessClaims> {
    const cachedClaims = claimsByToken.get(token);
    if (cachedClaims && cachedClaims.expiresAt > services.clock.getTime()) {
      return cachedClaims;
    }
    const claims = await verifyAccessToken(services, token);
    claimsByToken.set(token, claims);
    return claims;
  };
}
