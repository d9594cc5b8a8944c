import { authRoutes } from '@siteroll/core/contracts/auth';
import { billRoutes } from '@siteroll/core/contracts/bills';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { teamRoutes } from '@siteroll/core/contracts/team';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { connectDatabase } from '../../server/src/db/database';
import { createEmail } from '../helpers/mail';
import {
  createPaddedJpeg,
  createPixelBomb,
  sendUnfinishedRequest,
} from '../helpers/oversizedInput';
import {
  createOwnerWithSite,
  SIGN_UP_PASSWORD,
  signUpUser,
} from '../helpers/production/coreWorkflow';
import { createRelease } from '../helpers/production/release';
import { createSiteClient } from '../helpers/siteClient';
import { createPlainJpeg } from '../helpers/testImages';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP_MEGABYTES = 1024;

const photoUploads = [
  ['a photo upload', photoRoutes.upload],
  ['a draft', draftRoutes.create],
  ['a bill scan', billRoutes.scan],
];

let release, settings, instance, pool, owner, site, client;

beforeAll(async () => {
  release = await createRelease();
  settings = await release.createSettings();
  instance = await release.startInstance(settings, MEMORY_CAP_MEGABYTES);
  pool = connectDatabase(settings.DATABASE_URL).$client;
  // Background OCR of the accepted files would use the memory that these tests measure.
  await pool.query('drop function enqueue_text_extraction cascade');

  ({ owner, site } = await createOwnerWithSite(release, [instance]));
  client = createSiteClient(owner, site);
});

afterAll(async () => {
  await pool.end();
  await release.remove();
});

async function getStoredState() {
  const { rows } = await pool.query(
    `select units, (select count(*) from search_entries) as record_count
     from sites where id = $1`,
    [site.id],
  );
  const paths = await readdir(settings.STORAGE_DIRECTORY, { recursive: true });
  return { rows, paths };
}

async function expectRejection(expectedLimit, sendRequest) {
  const stateBefore = await getStoredState();
  const { status, body } = await sendRequest();
  expect(body.message).toContain(expectedLimit);
  expect([400, 413]).toContain(status);
  expect(await getStoredState()).toEqual(stateBefore);
}

function sendUnfinishedBody(route, { headers, ...content }) {
  return sendUnfinishedRequest(instance.url, route, {
    params: { siteId: site.id },
    headers: {
      authorization: `Bearer ${owner.session.accessToken}`,
      'content-type': route.upload
        ? 'multipart/form-data; boundary=part'
        : 'application/json',
      ...headers,
    },
    prefix: route.upload
      ? buildPartHeader(`name="${route.upload.field}"; filename="upload"`)
      : '{"title": "',
    ...content,
  });
}

function buildPartHeader(parameters) {
  return `--part\r\ncontent-disposition: form-data; ${parameters}\r\n\r\n`;
}

function buildList(length, createItem) {
  return Array.from({ length }, (_item, index) => createItem(index));
}

describe.each([
  ...photoUploads.map(([name, route]) => [name, route, 15]),
  ['a document', documentRoutes.create, 50],
  ['JSON', taskRoutes.create, 1],
])('the body of %s', (_name, route, limitMegabytes) => {
  test('is rejected unread when it declares 4 GB', () =>
    expectRejection(`${limitMegabytes} MB`, () =>
      sendUnfinishedBody(route, {
        headers: { 'content-length': 4096 * MEGABYTE },
        byteCount: 0,
      }),
    ));

  test('is rejected before its end when it is chunked', () =>
    expectRejection(`${limitMegabytes} MB`, () =>
      sendUnfinishedBody(route, {
        // An upload has one more megabyte for its text fields.
        byteCount: (limitMegabytes + (route.upload ? 1 : 0)) * MEGABYTE,
      }),
    ));
});

describe('byte limits', () => {
  const uploads = [
    [15, photoRoutes.upload, {}],
    [50, documentRoutes.create, { title: 'Permit' }],
  ];

  test.each(uploads)(
    'a file of exactly %d MB is accepted',
    async (limitMegabytes, route, body) => {
      const file = await createPaddedJpeg(limitMegabytes * MEGABYTE);
      const { status } = await client.sendRequest(route, { body, file });
      expect(status).toBe(200);
    },
  );

  test.each(uploads)(
    'a file one byte over %d MB is rejected',
    async (limitMegabytes, route, body) => {
      const file = await createPaddedJpeg(limitMegabytes * MEGABYTE + 1);
      await expectRejection(`${limitMegabytes} MB`, () =>
        client.sendRequest(route, { body, file }),
      );
    },
  );

  test('an endless text field is rejected before its end', () =>
    expectRejection('15 MB', () =>
      sendUnfinishedBody(photoRoutes.upload, {
        prefix: buildPartHeader('name="caption"'),
        byteCount: Infinity,
      }),
    ));

  test('JSON just under 1 MB is accepted', async () => {
    const { status } = await client.sendRequest(taskRoutes.create, {
      body: { title: 'Leak', padding: 'a'.repeat(MEGABYTE - 100) },
    });
    expect(status).toBe(200);
  });
});

describe('pixel limit', () => {
  test('a photo of 50 megapixels is accepted', async () => {
    const file = await sharp({
      create: { width: 10_000, height: 5000, channels: 3, background: 'grey' },
    })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    const { status } = await client.sendRequest(photoRoutes.upload, { file });
    expect(status).toBe(200);
  });

  test.each([...photoUploads, ['a document', documentRoutes.create]])(
    'a pixel bomb in %s is rejected',
    async (_name, route) => {
      const file = await createPixelBomb();
      await expectRejection('50 megapixels', () =>
        client.sendRequest(route, { body: { title: 'Permit' }, file }),
      );
    },
  );
});

describe('ticket limit', () => {
  const sendTicket = length =>
    client.sendRequest(draftRoutes.create, {
      body: { text: ''.padEnd(length, 'The sink leaks.') },
    });

  test('20,000 characters are accepted', async () => {
    expect((await sendTicket(20_000)).status).toBe(200);
  });

  test.each([20_001, 1_000_000])('%d characters are rejected', length =>
    expectRejection('20,000 characters', () => sendTicket(length)),
  );
});

describe('unit limit', () => {
  const sendUnits = units =>
    client.sendRequest(siteRoutes.update, { body: { units } });

  test('2,000 units are accepted', async () => {
    const { body } = await sendUnits(buildList(2000, String));
    expect(body.units).toHaveLength(2000);
  });

  test.each([2001, 120_000])('%d units are rejected', unitCount =>
    expectRejection('2,000 units', () =>
      sendUnits(buildList(unitCount, String)),
    ),
  );

  test('300,000 blank units are rejected', () =>
    expectRejection('Enter a unit name', () =>
      sendUnits(buildList(300_000, () => '')),
    ));
});

describe('batch limit', () => {
  async function uploadPhotos(photoCount, batchId) {
    const input = { body: { batchId }, file: await createPlainJpeg() };
    return Promise.all(
      buildList(photoCount, () =>
        client.sendRequest(photoRoutes.upload, input),
      ),
    );
  }

  /** One at a time, because each upload holds a pooled connection while it waits for its batch's lock. */
  async function fillBatch(photoCount, batchId) {
    for (let index = 0; index < photoCount; index++) {
      await uploadPhotos(1, batchId);
    }
  }

  test('exactly 5 of 15 concurrent uploads to a batch of 45 are accepted', async () => {
    const batchId = randomUUID();
    await fillBatch(45, batchId);
    const responses = await uploadPhotos(15, batchId);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
  });

  test('the photo after 50 is rejected', async () => {
    const batchId = randomUUID();
    await fillBatch(50, batchId);
    await expectRejection(
      '50 photos',
      async () => (await uploadPhotos(1, batchId))[0],
    );
  });
});

describe('rate limits', () => {
  test('allow a draft for each item of a batch of 50', async () => {
    const responses = await Promise.all(
      buildList(50, () =>
        client.sendRequest(draftRoutes.create, {
          body: { text: 'The sink leaks.' },
        }),
      ),
    );
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });

  test('allow a crew of 25 to be invited, sign up and sign in from one IP address', async () => {
    const emails = buildList(25, () => createEmail());
    await client.callRoute(teamRoutes.invite, {
      body: { email: emails.join(', ') },
    });
    for (const email of emails) {
      const member = await signUpUser(release, [instance], email);
      await member.callRoute(authRoutes.signIn, {
        body: { email, password: SIGN_UP_PASSWORD },
      });
    }
    const { items } = await client.callRoute(siteRoutes.listPeople);
    expect(items).toHaveLength(26);
  });
});
