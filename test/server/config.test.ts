import { parseConfig } from '../../server/src/config';

const validSettings = {
  DATABASE_URL: 'postgres://database.example/siteroll',
  SECRET_KEY: 'n4Vq8sLw2ZkP7xRb5TgY1mCe9HdJ3uFa',
  PUBLIC_URL: 'https://siteroll.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@siteroll.example',
  STORAGE_DIRECTORY: '/var/lib/siteroll',
};

test('no store, object store or model server is configured by default', () => {
  const { s3, appStore, googlePlay, MODEL_URL } = parseConfig(validSettings);
  expect([s3, appStore, googlePlay, MODEL_URL].filter(Boolean)).toEqual([]);
});

test('an empty variable counts as unset', () => {
  expect(parseConfig({ ...validSettings, PORT: '', S3_URL: '' }).PORT).toBe(
    4000,
  );
});

test.each([
  [{ SECRET_KEY: 'ab'.repeat(32) }, 'SECRET_KEY must be'],
  [{ PUBLIC_URL: 'http://siteroll.example' }, 'PUBLIC_URL must be'],
  [{ TRUSTED_PROXIES: 'proxy.example' }, 'TRUSTED_PROXIES must be'],
  [
    { STORAGE_DIRECTORY: 'files' },
    'STORAGE_DIRECTORY must be an absolute path',
  ],
  [{ S3_URL: 'https://files.example' }, 'but not both'],
  [{ S3_URL: 'https://files.example' }, 'S3_ACCESS_KEY_ID is required'],
  [{ S3_BUCKET: 'siteroll' }, 'S3_URL must be'],
  [{ APP_STORE_KEY_ID: 'KEY' }, 'APP_STORE_URL must be'],
  [{ APP_STORE_URL: 'http://store.example' }, 'APP_STORE_URL must be'],
  [{ APP_STORE_KEY_FILE: __filename }, 'APP_STORE_KEY_FILE must be'],
  [{ GOOGLE_PLAY_KEY_FILE: __filename }, 'GOOGLE_PLAY_KEY_FILE must be'],
])('%j is rejected with "%s"', (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...validSettings, ...overrides })).toThrow(
    expectedMessage,
  );
});
