import type { Profile } from '@siteroll/core/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import { oneTimeCodes } from '../../db/schema/accounts';
import { HttpError } from '../../http/errors';
import { enforceRateLimit } from '../../http/rateLimit';
import type { BaseContext } from '../../http/routeHandler';
import {
  buildCodeMail,
  CODE_LIFETIME_MINUTES,
  type CodePurpose,
} from './codeMail';

const MAX_ATTEMPTS = 5;

/** Per address. With `MAX_ATTEMPTS`, they bound the guesses of a day to 100 in a million. */
const codeRateLimits = [
  { maxRequests: 6, windowMinutes: 15 },
  { maxRequests: 20, windowMinutes: 24 * 60 },
];

/** Keyed, because an unkeyed hash of six digits is reversed by trying them all. */
function hashCode(
  { services }: BaseContext,
  email: string,
  code: string,
): string {
  return createHmac('sha256', services.keys.oneTimeCode)
    .update(`${email} ${code}`)
    .digest('base64');
}

function createCodeError(message: string): HttpError {
  return new HttpError(401, 'invalid_code', message, { code: message });
}

/** Never reads `users`, so neither the response nor its timing reveals whether the address has an account. */
export async function sendCode(
  context: BaseContext,
  email: string,
  purpose: CodePurpose,
  pendingProfile?: Profile,
): Promise<void> {
  const { db, services, now } = context;
  for (const rule of codeRateLimits) {
    await enforceRateLimit(
      services,
      `code ${rule.windowMinutes} ${email}`,
      rule,
    );
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
    pendingProfile,
  };
  await db
    .insert(oneTimeCodes)
    .values({ email, ...fields })
    .onConflictDoUpdate({ target: oneTimeCodes.email, set: fields });
  try {
    await services.mailer.sendMail(
      buildCodeMail(services.publicUrl, email, code, purpose),
    );
  } catch (error) {
    services.logger.error({ err: error }, 'Failed to mail a one-time code');
    throw new HttpError(
      503,
      'mail_unavailable',
      'We couldn’t send the e-mail. Check the address, or try again in a minute.',
    );
  }
}

/** Deletes the matching code and returns its pending profile. Call it outside a transaction, so that a failed attempt stays counted. */
export async function consumeCode(
  context: BaseContext,
  email: string,
  code: string,
): Promise<Profile | null> {
  const { db, now } = context;
  const matchesEmail = eq(oneTimeCodes.email, email);
  const { rowCount } = await db
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        gt(oneTimeCodes.expiresAt, now),
        lt(oneTimeCodes.attemptCount, MAX_ATTEMPTS),
      ),
    );
  if (rowCount === 0) {
    throw createCodeError('This code no longer works. Ask for a new one.');
  }
  const [consumedCode] = await db
    .delete(oneTimeCodes)
    .where(
      and(
        matchesEmail,
        eq(oneTimeCodes.codeHash, hashCode(context, email, code)),
      ),
    )
    .returning();
  if (!consumedCode) {
    throw createCodeError('That code isn’t right. Check the latest e-mail.');
  }
  return consumedCode.pendingProfile;
}
