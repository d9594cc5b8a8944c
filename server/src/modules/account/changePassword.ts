import { hash } from '@node-rs/argon2';
import type { accountRoutes } from '@siteroll/core/contracts/account';
import { and, eq, ne } from 'drizzle-orm';
import { runInTransaction } from '../../db/database';
import { sessions } from '../../db/schema/accounts';
import { createFieldError } from '../../http/errors';
import type { RouteContext } from '../../http/routeHandler';
import { verifyPassword } from '../auth/passwordSignIn';
import { getUser, updateUser } from './queries';

export async function changePassword(
  context: RouteContext<typeof accountRoutes.changePassword>,
): Promise<void> {
  const { body, userId, sessionId } = context;
  const user = await getUser(context);
  if (!(await verifyPassword(user.passwordHash, body.currentPassword))) {
    throw createFieldError(
      'currentPassword',
      user.passwordHash
        ? 'That isn’t your current password.'
        : 'You have no password yet. Set one with an e-mailed code.',
    );
  }
  const passwordHash = await hash(body.newPassword);
  await runInTransaction(context.services.db, async db => {
    await updateUser({ ...context, db }, { passwordHash });
    await db
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  });
}
