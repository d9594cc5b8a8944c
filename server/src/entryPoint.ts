import { DrizzleQueryError } from 'drizzle-orm';
import type { Config } from './config';
import { connectDatabase, type PooledDatabase } from './db/database';
import { createSettingError } from './settingError';

export async function openDatabase(config: Config): Promise<PooledDatabase> {
  const db = connectDatabase(config.DATABASE_URL);
  await db.$client.query('select 1').catch(error => {
    throw createSettingError('DATABASE_URL', error);
  });
  return db;
}

export function exitWithError(error: Error): never {
  // The message of a query error is only the statement; its cause says what failed.
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  console.error((cause ?? error).message);
  process.exit(1);
}
