import { backUpFiles, restoreFiles } from './admin/files';
import { extendPlan, listOwnerSites } from './admin/plans';
import { parseConfig, type Config } from './config';
import type { PooledDatabase } from './db/database';
import { exitWithError, openDatabase } from './entryPoint';
import { createStorage } from './services/storage/storageConfig';

interface Command {
  name: string;
  parameterNames: string[];
  /** Resolves with the text to print. */
  runCommand(
    context: { db: PooledDatabase; config: Config },
    ...values: string[]
  ): Promise<string>;
}

const commands: Command[] = [
  {
    name: 'list-sites',
    parameterNames: ['OWNER_EMAIL'],
    runCommand: ({ db }, email) => listOwnerSites(db, email),
  },
  {
    name: 'extend-plan',
    parameterNames: ['SITE_ID', 'LAST_DATE'],
    runCommand: ({ db }, siteId, lastDate) => extendPlan(db, siteId, lastDate),
  },
  {
    name: 'backup-files',
    parameterNames: ['DIRECTORY'],
    runCommand: async ({ db, config }, directory) =>
      backUpFiles(db, await createStorage(config), directory),
  },
  {
    name: 'restore-files',
    parameterNames: ['DIRECTORY'],
    runCommand: async ({ db, config }, directory) =>
      restoreFiles(db, await createStorage(config), directory),
  },
];

function formatUsage(): string {
  const lines = commands.map(
    ({ name, parameterNames }) =>
      `  admin.js ${name} ${parameterNames.join(' ')}`,
  );
  return ['Usage:', ...lines].join('\n');
}

async function runAdmin([commandName, ...values]: string[]): Promise<void> {
  const command = commands.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== values.length) {
    throw new Error(formatUsage());
  }
  const config = parseConfig(process.env);
  const db = await openDatabase(config);
  console.log(await command.runCommand({ db, config }, ...values));
  await db.$client.end();
}

runAdmin(process.argv.slice(2)).catch(exitWithError);
