import { waitUntil } from './waitUntil';

/** Resolves once a query on the database of `pool` is blocked by a lock. */
export function waitForBlockedQuery(pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount > 0;
  });
}
