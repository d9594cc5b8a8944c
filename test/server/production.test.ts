import { authRoutes } from '@siteroll/core/contracts/auth';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';
import { lease } from '../../dev/demo/documents/pdfContents';
import { renderPdf } from '../../dev/demo/documents/renderPdf';
import logins from '../../dev/logins.json';
import { createHttpClient } from '../../dev/server/httpClient';
import {
  createOwnerWithSite,
  verifyCoreWorkflow,
} from '../helpers/production/coreWorkflow';
import { createRelease } from '../helpers/production/release';
import {
  appStoreCredentials,
  startFakeAppStore,
} from '../helpers/stores/fakeAppStore';
import { startFakeGooglePlay } from '../helpers/stores/fakeGooglePlay';
import { waitUntil } from '../helpers/waitUntil';

const PRODUCT_ID = 'app.siteroll.site1.yearly';

let release;
let appStore;
let googlePlay;
let settings;
let instance;
let secondInstance;

async function writeReleaseFile(fileName, content) {
  const filePath = path.join(release.directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function createStoreSettings() {
  const exportKey = key => key.export({ type: 'pkcs8', format: 'pem' });
  const { email, privateKey, tokenUrl } = googlePlay.serviceAccount;
  return {
    APP_STORE_URL: appStore.url,
    APP_STORE_ISSUER_ID: appStoreCredentials.issuerId,
    APP_STORE_KEY_ID: appStoreCredentials.keyId,
    APP_STORE_KEY_FILE: await writeReleaseFile(
      'key.p8',
      exportKey(appStoreCredentials.privateKey),
    ),
    GOOGLE_PLAY_URL: googlePlay.url,
    GOOGLE_PLAY_KEY_FILE: await writeReleaseFile(
      'account.json',
      JSON.stringify({
        client_email: email,
        private_key: exportKey(privateKey),
        token_uri: tokenUrl,
      }),
    ),
  };
}

async function purchaseYearlyPlan(store) {
  const { owner, site, params } = await createOwnerWithSite(release, [
    instance,
  ]);
  const purchase = store.addPurchase({
    siteId: site.id,
    productId: PRODUCT_ID,
    expiresAt: '2099-01-01T00:00:00Z',
  });
  await owner.callRoute(subscriptionRoutes.submitReceipt, {
    params,
    body: purchase,
  });
  return { purchase, site: await owner.callRoute(siteRoutes.get, { params }) };
}

beforeAll(async () => {
  release = await createRelease();
  appStore = await startFakeAppStore();
  googlePlay = await startFakeGooglePlay();
  settings = await release.createSettings(await createStoreSettings());
  [instance, secondInstance] = await Promise.all([
    release.startInstance(settings),
    release.startInstance(settings),
  ]);
});

afterAll(() =>
  Promise.all([release.remove(), appStore.close(), googlePlay.close()]),
);

test('two instances that start together on an empty database are both healthy', async () => {
  for (const { url } of [instance, secondInstance]) {
    expect(await (await fetch(`${url}/health`)).json()).toEqual({
      status: 'ok',
    });
  }
});

test('the built server runs the core workflow over HTTP and SMTP', () =>
  verifyCoreWorkflow(release, [instance]));

test('the built server renders a PDF thumbnail in its worker', async () => {
  const { owner, params } = await createOwnerWithSite(release, [instance]);
  const { id } = await owner.callRoute(documentRoutes.create, {
    params,
    body: { title: 'Lease' },
    file: await renderPdf(lease),
  });
  const response = await owner.sendRequest(documentRoutes.getThumbnail, {
    params: { ...params, documentId: id },
  });
  expect((await response.blob()).type).toBe('image/jpeg');
});

test('the bundle contains no module from dev/ or test/', async () => {
  const bundle = await readFile(
    path.join(release.directory, 'dist/main.js'),
    'utf8',
  );
  const modulePaths = bundle.match(/(?<=^\/\/ )\S+\.(ts|json)$/gm);
  expect(modulePaths).toContain('src/main.ts');
  expect(
    modulePaths.filter(modulePath => /^\.\.\/(dev|test)\//.test(modulePath)),
  ).toEqual([]);
});

test.each(logins)(
  'the test login $email is rejected',
  async ({ email, password }) => {
    const response = await createHttpClient(instance.url).sendRequest(
      authRoutes.signIn,
      { body: { email, password } },
    );
    expect(response.status).toBe(401);
  },
);

test.each(['local', 'app_store', 'google_play'])(
  'a dev receipt that names the store %s is rejected',
  async store => {
    const { owner, site, params } = await createOwnerWithSite(release, [
      instance,
    ]);
    const body = { store, productId: PRODUCT_ID, token: `${site.id}:1` };
    await expect(
      owner.callRoute(subscriptionRoutes.submitReceipt, { params, body }),
    ).rejects.toThrow('receipt_invalid');
  },
);

test('an App Store purchase is verified with the configured key', async () => {
  expect((await purchaseYearlyPlan(appStore)).site.subPlan).toBe('yearly');
});

test('a Google Play purchase is verified and acknowledged with the configured key', async () => {
  const { site, purchase } = await purchaseYearlyPlan(googlePlay);
  expect(site.subPlan).toBe('yearly');
  await waitUntil(() => purchase.isAcknowledged);
});

test('SIGTERM finishes a request in flight, closes its keep-alive connection and exits with 0', async () => {
  const { owner, site } = await createOwnerWithSite(release, [instance]);
  const stoppingInstance = await release.startInstance(settings);
  const body = JSON.stringify({ title: 'Fix the gate' });
  const socket = connect(new URL(stoppingInstance.url).port, '127.0.0.1');
  const socketClosed = once(socket, 'close');
  let response = '';
  socket.on('data', chunk => (response += chunk));
  const headerLines = [
    `POST /sites/${site.id}/tasks HTTP/1.1`,
    'Host: 127.0.0.1',
    `Authorization: Bearer ${owner.session.accessToken}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Expect: 100-continue',
  ];
  socket.write(`${headerLines.join('\r\n')}\r\n\r\n`);
  await waitUntil(() => response.includes('100 Continue'));

  const exit = stoppingInstance.stop();
  await waitUntil(() => stoppingInstance.output.includes('Shutting down'));
  socket.write(body);
  await socketClosed;

  expect(response).toMatch(/200 OK.*"title":"Fix the gate"/s);
  expect(await exit).toBe(0);
});

describe('startup', () => {
  test('names every missing setting', async () => {
    await expect(release.startInstance({})).rejects.toThrow(
      /exitCode=1\nDATABASE_URL .*\nSECRET_KEY .*\nPUBLIC_URL .*\nSMTP_URL .*\nMAIL_FROM .*\nSTORAGE_DIRECTORY /,
    );
  });

  test('names a weak SECRET_KEY without printing it', async () => {
    await expect(
      release.startInstance({ ...settings, SECRET_KEY: 'change-me' }),
    ).rejects.toThrow(
      /^exitCode=1\nSECRET_KEY must be at least 32 random characters\n$/,
    );
  });

  test('names a DATABASE_URL whose database does not exist', async () => {
    const databaseUrl = new URL(settings.DATABASE_URL);
    databaseUrl.pathname += '_missing';
    await expect(
      release.startInstance({ ...settings, DATABASE_URL: databaseUrl.href }),
    ).rejects.toThrow(/DATABASE_URL is not usable: .* does not exist/);
  });
});

describe('operator commands', () => {
  const runAdmin = commandLine =>
    release.runScript(`node dist/admin.js ${commandLine}`, settings);

  test('list-sites prints the sites of an owner', async () => {
    const { owner, site } = await createOwnerWithSite(release, [instance]);
    const { stdout } = await runAdmin(
      `list-sites ${owner.session.user.email.toUpperCase()}`,
    );
    expect(stdout).toBe(
      `${site.id}\ttrial\t${site.trialEndsAt}\t"Maple Court"\n`,
    );
  });

  test('extend-plan activates a site through the end of that day in its time zone', async () => {
    const { owner, site, params } = await createOwnerWithSite(release, [
      instance,
    ]);
    await runAdmin(`extend-plan ${site.id} 2099-01-31`);
    expect(await owner.callRoute(siteRoutes.get, { params })).toMatchObject({
      subStatus: 'active',
      paidUntil: '2099-02-01T04:59:59.000Z',
    });
  });

  test('extend-plan rejects a date that does not exist', async () => {
    const { site } = await createOwnerWithSite(release, [instance]);
    await expect(runAdmin(`extend-plan ${site.id} 2099-02-30`)).rejects.toThrow(
      'LAST_DATE must be',
    );
  });
});
