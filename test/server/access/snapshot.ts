import { readdir } from 'node:fs/promises';

/** The rows of every table as text, and the stored file paths. Rate limit counters also count rejected requests. */
export async function takeSnapshot(server) {
  const pool = server.services.db.$client;
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables
     where schemaname = 'public' and tablename <> 'rate_limits'`,
  );
  const columns = tables.map(
    ({ tablename }) =>
      `array(select record::text from "${tablename}" record order by 1) as "${tablename}"`,
  );
  const { rows } = await pool.query(`select ${columns.join(', ')}`);
  const entries = await readdir(server.storageDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return {
    tables: rows[0],
    files: entries
      .filter(entry => entry.isFile())
      .map(entry => `${entry.parentPath}/${entry.name}`)
      .sort(),
  };
}
