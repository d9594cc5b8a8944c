import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import { DEADLOCK_DETECTED, getSqlState } from './sqlState';

/** The pool or one transaction. Transactions start with `runInTransaction`, which exposes their client to the job queue. */
export type Database<Client = Pool | PoolClient> = Omit<
  NodePgDatabase,
  'transaction'
> & { $client: Client };

export type PooledDatabase = Database<Pool>;

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

// Drizzle caches column names per instance, so each connection keeps its instance.
const databasesByClient = new WeakMap<PoolClient, Database>();

// A lost connection rejects its queries. Without a listener, its `error` event would also end the process.
function ignoreConnectionError(): void {}

export function connectDatabase(databaseUrl: string): PooledDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Dates are parsed from their text form, which depends on these settings.
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

async function attemptTransaction<Result>(
  db: PooledDatabase,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const transaction =
    databasesByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  databasesByClient.set(client, transaction);
  try {
    await client.query('begin');
    const result = await runQueries(transaction);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(ignoreConnectionError);
    throw error;
  } finally {
    client.release();
  }
}

/**
 * Triggers and cascades lock rows in orders that no handler controls, so a deadlock victim is retried.
 * `runQueries` must therefore be safe to run again.
 */
export async function runInTransaction<Result>(
  db: PooledDatabase,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(db, runQueries);
    } catch (error) {
      const isDeadlock = getSqlState(error) === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/** For statements that always return a row, such as an insert or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected one row, received 0');
  }
  return row;
}
