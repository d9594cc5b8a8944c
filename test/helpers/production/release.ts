import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase } from '../../../dev/server/databases';
import { startMailbox } from '../../../dev/server/mailbox';
import { dependencies } from '../../../server/package.json';
import { createTestDatabase } from '../testServer';
import { waitUntil } from '../waitUntil';

const runFile = promisify(execFile);
const projectDirectory = path.resolve(__dirname, '../../..');

/** Outside the checkout, only the server's declared production dependencies can be resolved. */
async function buildServer(directory) {
  await runFile(process.execPath, ['server/build.mjs', directory], {
    cwd: projectDirectory,
  });
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(projectDirectory, 'node_modules', name), linkPath);
  }
}

/** The production build in a temporary directory. Its processes inherit no environment variable but PATH. */
export async function createRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'siteroll-release-'));
  await buildServer(directory);
  const mailbox = await startMailbox();
  const databaseUrls = [];
  const instances = [];
  const buildProcessOptions = settings => ({
    cwd: directory,
    env: { PATH: process.env.PATH, ...settings },
  });

  return {
    directory,
    mailbox,

    /** Valid settings with an empty database and storage directory. */
    async createSettings(overrides = {}) {
      const databaseUrl = await createTestDatabase();
      databaseUrls.push(databaseUrl);
      return {
        DATABASE_URL: databaseUrl,
        SECRET_KEY: randomBytes(32).toString('base64'),
        PUBLIC_URL: 'https://siteroll.example',
        SMTP_URL: mailbox.smtpUrl,
        MAIL_FROM: 'no-reply@siteroll.example',
        STORAGE_DIRECTORY: await mkdtemp(path.join(directory, 'files-')),
        PORT: '0',
        ...overrides,
      };
    },

    runScript: (script, settings) =>
      runFile('sh', ['-euc', script], buildProcessOptions(settings)),

    /** Rejects with the exit code and output if the process exits before it listens. */
    async startInstance(settings, memoryCapMegabytes?) {
      // The data limit also counts buffers and native allocations, which Node's heap limit does not.
      const limitCommand = memoryCapMegabytes
        ? `ulimit -d ${memoryCapMegabytes * 1024};`
        : '';
      const child = spawn(
        'sh',
        ['-ec', `${limitCommand} exec "$0" dist/main.js`, process.execPath],
        buildProcessOptions(settings),
      );
      const instance = {
        output: '',
        exitCode: undefined,
        /** Resolves with the exit code. */
        stop(signal = 'SIGTERM') {
          child.kill(signal);
          return exit;
        },
      };
      const exit = once(child, 'close').then(
        ([exitCode]) => (instance.exitCode = exitCode),
      );
      child.stdout.on('data', chunk => (instance.output += chunk));
      child.stderr.on('data', chunk => (instance.output += chunk));
      instances.push(instance);
      const url = await waitUntil(() => {
        if (instance.exitCode !== undefined) {
          throw new Error(`exitCode=${instance.exitCode}\n${instance.output}`);
        }
        return instance.output.match(/listening at (http[^"]+)/)?.[1];
      });
      return Object.assign(instance, { url });
    },

    async remove() {
      await Promise.all(instances.map(instance => instance.stop('SIGKILL')));
      await mailbox.close();
      await Promise.all(databaseUrls.map(dropDatabase));
      await rm(directory, { recursive: true });
    },
  };
}
