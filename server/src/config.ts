import { z } from 'zod';
import { modelConfigSchema } from './services/model/modelConfig';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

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
  STORAGE_DIRECTORY: z.string('is required').min(1, 'is required'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  ...modelConfigSchema.shape,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** The error names each invalid variable and never quotes its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
