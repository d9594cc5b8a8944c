import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { sessions, users } from '../../db/schema/accounts';
import type { AccountContext } from '../../http/routeHandler';

type UserRow = typeof users.$inferSelect;

export async function getUser({
  db,
  userId,
}: AccountContext): Promise<UserRow> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function updateUser(
  { db, userId }: AccountContext,
  fields: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(
    await db.update(users).set(fields).where(eq(users.id, userId)).returning(),
  );
}

export async function revokeAllSessions({
  db,
  userId,
}: AccountContext): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
