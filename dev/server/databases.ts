import { Client, escapeIdentifier } from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/siteroll_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

async function runAdminQuery(
  databaseUrl: string,
  statement: string,
  values?: string[],
) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
  });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Resolves with true if it created the database. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<boolean> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template ${escapeIdentifier(templateName)}`,
    );
  }
  return rowCount === 0;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
