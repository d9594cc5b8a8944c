import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createAppStoreClient, type AppStoreOptions } from './appStoreClient';
import type { ServiceAccount } from './googleAccessToken';
import {
  createGooglePlayClient,
  type GooglePlayOptions,
} from './googlePlayClient';
import type { StoreClient, StoreClients } from './storeClient';

const APPLICATION_ID = 'app.siteroll';

/** TLS is what authenticates a store's response, so plain HTTP is limited to loopback. */
const storeUrlSchema = z
  .url({ error: 'must be an https:// URL', abort: true })
  .regex(
    /^(https:\/\/|http:\/\/127\.0\.0\.1:\d+(\/|$))/,
    'must be an https:// URL',
  )
  .transform(url => url.replace(/\/$/, ''));

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: storeUrlSchema,
});

function parsePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== expectedType) {
    throw new Error(`Expected a key of type ${expectedType}`);
  }
  return key;
}

function parseServiceAccount(json: string): ServiceAccount {
  const account = serviceAccountSchema.parse(JSON.parse(json));
  return {
    email: account.client_email,
    privateKey: parsePrivateKey(account.private_key, 'rsa'),
    tokenUrl: account.token_uri,
  };
}

/** The cause of a failure is omitted because it can quote the key. */
function createKeyFileSchema<Key>(
  description: string,
  parseKey: (content: string) => Key,
) {
  return z.string('is required').transform((filePath, context) => {
    try {
      return parseKey(readFileSync(filePath, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

export const appStoreConfigSchema = z
  .object({
    APP_STORE_URL: storeUrlSchema,
    APP_STORE_SANDBOX_URL: storeUrlSchema.optional(),
    APP_STORE_BUNDLE_ID: z.string().default(APPLICATION_ID),
    APP_STORE_ISSUER_ID: z.string('is required'),
    APP_STORE_KEY_ID: z.string('is required'),
    APP_STORE_KEY_FILE: createKeyFileSchema('.p8 private key', pem =>
      parsePrivateKey(pem, 'ec'),
    ),
  })
  .transform((settings): AppStoreOptions => ({
    url: settings.APP_STORE_URL,
    sandboxUrl: settings.APP_STORE_SANDBOX_URL,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_KEY_FILE,
  }));

export const googlePlayConfigSchema = z
  .object({
    GOOGLE_PLAY_URL: storeUrlSchema,
    GOOGLE_PLAY_PACKAGE_NAME: z.string().default(APPLICATION_ID),
    GOOGLE_PLAY_KEY_FILE: createKeyFileSchema(
      'service account key in JSON',
      parseServiceAccount,
    ),
  })
  .transform((settings): GooglePlayOptions => ({
    url: settings.GOOGLE_PLAY_URL,
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: settings.GOOGLE_PLAY_KEY_FILE,
  }));

/** A store has no default address, so only a configured one is ever contacted. */
export function createStoreClients(config: {
  appStore?: AppStoreOptions;
  googlePlay?: GooglePlayOptions;
}): StoreClients {
  const clients = new Map<string, StoreClient>();
  if (config.appStore) {
    clients.set('app_store', createAppStoreClient(config.appStore));
  }
  if (config.googlePlay) {
    clients.set('google_play', createGooglePlayClient(config.googlePlay));
  }
  return clients;
}
