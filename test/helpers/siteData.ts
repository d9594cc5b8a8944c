import { randomUUID } from 'node:crypto';
import { assistantMessages } from '../../server/src/db/schema/assistant';

export async function insertChatMessage(server, site, user, text) {
  const { db, now } = server.createContext();
  await db.insert(assistantMessages).values({
    siteId: site.id,
    userId: user.id,
    questionId: randomUUID(),
    role: 'user',
    text,
    at: now,
  });
}

/** The names of all tables that have a `site_id` column. */
export async function listSiteTables(server) {
  const { rows } = await server.services.db.$client.query(
    "select table_name from information_schema.columns join information_schema.tables using (table_schema, table_name) where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'site_id'",
  );
  return rows.map(row => row.table_name);
}

/** The names of the tables in which some row contains `text`. */
export async function listTablesContaining(server, text) {
  const pool = server.services.db.$client;
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(
      `select from ${tablename} as candidate where strpos(candidate::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

export async function listFileKeys(server, site) {
  const fileKeys = [];
  for await (const file of server.services.storage.listFiles(site.id)) {
    fileKeys.push(file.key);
  }
  return fileKeys;
}
