import path from 'node:path';
import { z } from 'zod';
import { modelConfigSchema } from './services/model/modelConfig';
import { s3ConfigSchema } from './services/storage/storageConfig';
import {
  appStoreConfigSchema,
  googlePlayConfigSchema,
} from './services/stores/storeConfig';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(list: string): boolean {
  return list
    .split(',')
    .every(proxy => proxySchema.safeParse(proxy.trim()).success);
}

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  SECRET_KEY: z
    .string('is required')
    .refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
      `must be at least ${MIN_SECRET_LENGTH} random characters`,
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .transform(url => url.replace(/\/$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z
    .string('is required')
    .includes('@', 'must hold an e-mail address'),
  STORAGE_DIRECTORY: z
    .string()
    .refine(path.isAbsolute, 'must be an absolute path')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      isProxyList,
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .default('loopback'),
  ...modelConfigSchema.shape,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  s3: s3ConfigSchema.optional(),
  appStore: appStoreConfigSchema.optional(),
  googlePlay: googlePlayConfigSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;

/** The error names each invalid variable and never quotes its value. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  // An optional group is validated as a whole once any of its variables is set.
  const selectGroup = (prefix: string) =>
    Object.keys(settings).some(name => name.startsWith(prefix))
      ? settings
      : undefined;
  const groups = {
    s3: selectGroup('S3_'),
    appStore: selectGroup('APP_STORE_'),
    googlePlay: selectGroup('GOOGLE_PLAY_'),
  };

  const result = configSchema.safeParse({ ...settings, ...groups });
  const messages = (result.error?.issues ?? []).map(
    issue => `${String(issue.path.at(-1))} ${issue.message}`,
  );
  if (Boolean(settings.STORAGE_DIRECTORY) === Boolean(groups.s3)) {
    messages.push(
      'STORAGE_DIRECTORY or the S3_ variables must be set, but not both',
    );
  }
  if (!result.success || messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
  return result.data;
}
