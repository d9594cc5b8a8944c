import {
  CreateBucketCommand,
  ListBucketsCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePorts } from '../helpers/findFreePorts';
import { waitUntil } from '../helpers/waitUntil';

export const STARTUP_TIMEOUT_MS = 120_000;

const portOptionNames = ['master', 'volume', 'filer', 's3'].flatMap(
  component => [`${component}.port`, `${component}.port.grpc`],
);

async function buildOptions(directory) {
  const ports = await findFreePorts(portOptionNames.length);
  return {
    ...Object.fromEntries(
      portOptionNames.map((name, index) => [name, ports[index]]),
    ),
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    // Each bucket allocates seven volumes.
    'volume.max': 100,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
}

/** SeaweedFS with its S3 gateway, on free loopback ports and with telemetry off. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'siteroll-seaweedfs-'));
  const options = await buildOptions(directory);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'siteroll',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(
    options['s3.config'],
    JSON.stringify({ identities: [identity] }),
  );

  const flags = Object.entries(options).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const child = spawn('weed', [`-logdir=${directory}`, 'server', ...flags], {
    cwd: directory,
    env: { PATH: process.env.PATH },
    stdio: 'ignore',
  });
  await once(child, 'spawn').catch(cause => {
    throw new Error('weed (SeaweedFS) is not on PATH', { cause });
  });
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${options['s3.port']}`;
  const client = new S3Client({
    endpoint: url,
    forcePathStyle: true,
    region: 'us-east-1',
    defaultsMode: 'standard',
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });

  return {
    waitUntilReady: () =>
      waitUntil(
        () => client.send(new ListBucketsCommand()).catch(() => null),
        STARTUP_TIMEOUT_MS,
      ),
    /** Returns the server settings for a new, empty bucket. */
    async createBucket() {
      const bucketName = randomUUID();
      await client.send(new CreateBucketCommand({ Bucket: bucketName }));
      return {
        STORAGE_DIRECTORY: '',
        S3_URL: url,
        S3_REGION: 'us-east-1',
        S3_BUCKET: bucketName,
        S3_ACCESS_KEY_ID: accessKey,
        S3_SECRET_ACCESS_KEY: secretKey,
      };
    },
    async stop() {
      client.destroy();
      child.kill('SIGKILL');
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
