import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import { createUnauthorizedError } from '../../http/errors';
import type { ServerServices } from '../../services/serverServices';

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

type TokenServices = Pick<ServerServices, 'keys' | 'clock'>;

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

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
): Promise<AccessClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      keys.accessToken,
      {
        algorithms: ['HS256'],
        currentDate: clock.getTime(),
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch {
    throw createUnauthorizedError();
  }
}
