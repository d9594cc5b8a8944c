import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PooledDatabase } from './database';

/** Serializes schema changes between instances that start at the same time. */
export async function runWithSchemaLock(
  db: PooledDatabase,
  changeSchema: () => Promise<void>,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('siteroll_schema'))");
    await changeSchema();
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function migrateDatabase(db: PooledDatabase): Promise<void> {
  await migrate(drizzle(db.$client), {
    migrationsFolder: path.join(__dirname, 'migrations'),
  });
}
