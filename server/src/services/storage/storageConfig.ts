import { z } from 'zod';
import { createSettingError } from '../../settingError';
import { createDirectoryStorage } from './directoryStorage';
import type { FileStorage } from './fileStorage';

export const s3ConfigSchema = z.object({
  S3_URL: z.url({
    protocol: /^https?$/,
    error: 'must be an http:// or https:// URL',
  }),
  S3_BUCKET: z.string('is required'),
  S3_ACCESS_KEY_ID: z.string('is required'),
  S3_SECRET_ACCESS_KEY: z.string('is required'),
  S3_REGION: z.string().default('us-east-1'),
});

export type S3Config = z.infer<typeof s3ConfigSchema>;

/** `parseConfig` guarantees exactly one of `s3` and `STORAGE_DIRECTORY`. */
export async function createStorage(config: {
  s3?: S3Config;
  STORAGE_DIRECTORY?: string;
}): Promise<FileStorage> {
  if (config.s3) {
    // Imported on demand, so that a server with a storage directory never loads the SDK.
    const { createS3Storage } = await import('./s3Storage');
    return createS3Storage(config.s3).catch(error => {
      throw createSettingError('S3_BUCKET at S3_URL', error);
    });
  }
  return createDirectoryStorage(config.STORAGE_DIRECTORY!).catch(error => {
    throw createSettingError('STORAGE_DIRECTORY', error);
  });
}
