import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK_DETECTED = '40P01';
export const DATA_EXCEPTION_CLASS = '22';

export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError ? cause.code : undefined;
}
