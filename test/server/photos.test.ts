import { homeRoutes } from '@siteroll/core/contracts/home';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { limits } from '@siteroll/core/limits';
import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createPhotoClient } from '../helpers/photoClient';
import {
  createCameraJpeg,
  createPlainJpeg,
  createQuadrantImage,
  getCornerColors,
  UPRIGHT_CORNERS,
} from '../helpers/testImages';
import { startTestServer } from '../helpers/testServer';

let server;
let owner;
let site;
let client;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(new Date('2027-06-15T04:00:00Z'));
  owner = await server.createUser();
});
beforeEach(async () => {
  site = await server.createSite(owner, { timeZone: 'Asia/Singapore' });
  client = createPhotoClient(owner, site);
});
afterAll(() => server.stop());

const listIds = records => records.map(record => record.id);

async function countStoredFiles() {
  const fileKeys = [];
  for await (const file of server.services.storage.listFiles(site.id)) {
    fileKeys.push(file.key);
  }
  return fileKeys.length;
}

async function createMemberClient(modules) {
  return createPhotoClient(await server.createMember(site, { modules }), site);
}

describe('stored image', () => {
  test.each([false, true])(
    'an upright JPEG without metadata is stored byte for byte (progressive: %s)',
    async progressive => {
      const jpeg = await createQuadrantImage().jpeg({ progressive }).toBuffer();
      const photo = await client.uploadPhoto({}, jpeg);

      expect((await client.downloadImage(photo)).equals(jpeg)).toBe(true);
      expect(photo.sha256).toBe(
        createHash('sha256').update(jpeg).digest('hex'),
      );
    },
  );

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i is stored upright and without metadata',
    async orientation => {
      const photo = await client.uploadPhoto(
        {},
        await createCameraJpeg({ orientation }),
      );

      expect(photo).toMatchObject({ width: 320, height: 240 });
      for (const route of [photoRoutes.getImage, photoRoutes.getThumbnail]) {
        const image = await client.downloadImage(photo, route);
        expect(await getCornerColors(image)).toEqual(UPRIGHT_CORNERS);
        expect((await sharp(image).metadata()).exif).toBeUndefined();
      }
    },
  );

  test('data appended to a JPEG is removed', async () => {
    const jpeg = await createPlainJpeg();
    const photo = await client.uploadPhoto(
      {},
      Buffer.concat([jpeg, await createCameraJpeg()]),
    );

    expect((await client.downloadImage(photo)).equals(jpeg)).toBe(true);
  });

  test.each(['png', 'webp'])('a %s file is stored as a JPEG', async format => {
    const photo = await client.uploadPhoto(
      {},
      await createQuadrantImage().toFormat(format).toBuffer(),
    );

    expect(
      await sharp(await client.downloadImage(photo)).metadata(),
    ).toMatchObject({ format: 'jpeg' });
  });

  test.each([
    ['a text file', () => Buffer.from('lease notes'), 415, /isn’t a photo/],
    [
      'a HEIC file',
      () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
      415,
      /HEIC/,
    ],
    [
      'a truncated JPEG',
      async () => (await createPlainJpeg()).subarray(0, -200),
      400,
      /damaged or incomplete/,
    ],
    [
      'a truncated PNG',
      async () =>
        (await createQuadrantImage().png().toBuffer()).subarray(0, -200),
      400,
      /damaged or incomplete/,
    ],
    [
      'a file over 15 MB',
      () => Buffer.alloc(limits.photoBytes + 1),
      413,
      /15 MB/,
    ],
    [
      'an image over 50 megapixels',
      () =>
        sharp({
          create: {
            width: 8000,
            height: 6300,
            channels: 3,
            background: 'gray',
          },
        })
          .jpeg({ optimiseCoding: false })
          .toBuffer(),
      413,
      /50 megapixels/,
    ],
  ])(
    '%s is rejected with its cause, and nothing is stored',
    async (_name, createFile, status, message) => {
      const response = await client.sendUpload({}, await createFile());

      expect(response.status).toBe(status);
      expect((await response.json()).message).toMatch(message);
      expect(await countStoredFiles()).toBe(0);
    },
  );
});

describe('dates', () => {
  test('an EXIF time with no offset is wall time at the site', async () => {
    const photo = await client.uploadPhoto(
      {},
      await createCameraJpeg({ originalTime: '2026:12:30 23:04:00' }),
    );

    expect(photo).toMatchObject({
      takenAt: '2026-12-30T15:04:00.000Z',
      hasCaptureTime: true,
    });
  });

  test('a photo with no capture time is dated by its upload', async () => {
    const photo = await client.uploadPhoto();

    expect(photo).toMatchObject({
      takenAt: photo.uploadedAt,
      hasCaptureTime: false,
    });
  });

  test('a date range includes whole days in the site time zone', async () => {
    const photos = [];
    for (const time of [
      '02-28T23:59:59',
      '03-01T00:00:00',
      '03-02T23:59:59',
      '03-03T00:00:00',
    ]) {
      photos.push(await client.uploadPhoto({ takenAt: `2027-${time}+08:00` }));
    }

    expect(
      await client.listPhotos({
        startDate: '2027-03-01',
        endDate: '2027-03-02',
      }),
    ).toEqual([photos[2], photos[1]]);
  });

  test('months follow the site time zone and skip those with no photo', async () => {
    for (const takenAt of [
      '2026-11-30T16:30:00Z',
      '2027-03-05T00:00:00Z',
      '2027-03-20T00:00:00Z',
    ]) {
      await client.uploadPhoto({ takenAt });
    }

    expect((await client.callRoute(photoRoutes.listMonths)).items).toEqual([
      '2027-03',
      '2026-12',
    ]);
  });
});

describe('log', () => {
  test('paging returns each photo once when taken times are equal', async () => {
    const uploads = await Promise.all(
      [1, 2, 3].map(() =>
        client.uploadPhoto({ takenAt: '2027-03-01T10:00:00Z' }),
      ),
    );
    const firstPage = await client.callRoute(photoRoutes.list, null, {
      query: { limit: 2 },
    });
    const remainingPhotos = await client.listPhotos({
      cursor: firstPage.nextCursor,
    });

    expect(listIds([...firstPage.items, ...remainingPhotos]).sort()).toEqual(
      listIds(uploads).sort(),
    );
  });

  test('the list filters by a unit or by its absence', async () => {
    const unitPhoto = await client.uploadPhoto({ unit: 'unit 4b' });
    const noUnitPhoto = await client.uploadPhoto();

    expect(await client.listPhotos({ unit: '4B' })).toEqual([unitPhoto]);
    expect(await client.listPhotos({ hasNoUnit: 'true' })).toEqual([
      noUnitPhoto,
    ]);
  });

  test('setting a unit changes only the given photos', async () => {
    const photo = await client.uploadPhoto();
    await client.uploadPhoto();
    await client.callRoute(photoRoutes.setUnit, null, {
      body: { photoIds: [photo.id], unit: '2A' },
    });

    expect(listIds(await client.listPhotos({ unit: '2A' }))).toEqual([
      photo.id,
    ]);
  });

  test('batches and the tile count follow uploads and deletions', async () => {
    const batchId = randomUUID();
    const [firstPhoto] = await Promise.all(
      ['1C', '2A', '4B'].map(unit => client.uploadPhoto({ batchId, unit })),
    );
    await client.callRoute(photoRoutes.delete, firstPhoto);
    await client.callRoute(photoRoutes.delete, await client.uploadPhoto());

    expect(
      (await client.callRoute(photoRoutes.listBatches)).items,
    ).toMatchObject([
      {
        id: batchId,
        photoCount: 2,
        units: ['2A', '4B'],
        uploaderName: 'Jordan Lee',
      },
    ]);
    expect(
      (await client.callRoute(homeRoutes.getTileSummaries)).photos,
    ).toEqual({ count: 2 });
  });

  test('the 51st photo of a batch is rejected', async () => {
    const batchId = randomUUID();
    const jpeg = await createPlainJpeg();
    for (let index = 0; index < limits.photosPerBatch; index++) {
      await client.uploadPhoto({ batchId }, jpeg);
    }
    const response = await client.sendUpload({ batchId });

    expect((await response.json()).message).toMatch(/at most 50 photos/);
  });
});

describe('markup copies', () => {
  test('a copy takes the unit and taken time of its original', async () => {
    const original = await client.uploadPhoto({
      unit: '4B',
      takenAt: '2027-03-01T10:00:00Z',
    });
    const copy = await client.uploadPhoto({ originalId: original.id });

    expect(copy).toMatchObject({
      isMarkup: true,
      unit: '4B',
      takenAt: original.takenAt,
    });
  });

  test('the relations of a photo hold copies of copies and retakes', async () => {
    const original = await client.uploadPhoto();
    const copy = await client.uploadPhoto({ originalId: original.id });
    const secondCopy = await client.uploadPhoto({ originalId: copy.id });
    const retake = await client.uploadPhoto({ retakeOfId: original.id });
    const { photos } = await client.callRoute(
      photoRoutes.getRelations,
      original,
    );

    expect(listIds(photos).sort()).toEqual(
      listIds([copy, secondCopy, retake]).sort(),
    );
  });

  test('deleting an original removes its files and keeps its copy', async () => {
    const original = await client.uploadPhoto();
    const copy = await client.uploadPhoto({ originalId: original.id });
    await client.callRoute(photoRoutes.delete, original);

    expect(await client.listPhotos()).toEqual([{ ...copy, originalId: null }]);
    expect(await countStoredFiles()).toBe(2);
  });
});

describe('replacement', () => {
  async function replacePhoto(photo) {
    return client.callRoute(photoRoutes.replace, photo, {
      file: await createQuadrantImage()
        .negate({ alpha: false })
        .jpeg()
        .toBuffer(),
    });
  }

  test('the redacted copy keeps the details of the photo', async () => {
    const memberClient = await createMemberClient(['photos']);
    const photo = await memberClient.uploadPhoto({
      caption: 'Rent cheque',
      unit: '2A',
    });
    const { caption, unit, takenAt, uploadedAt, uploadedBy, batchId } = photo;

    expect(await replacePhoto(photo)).toMatchObject({
      caption,
      unit,
      takenAt,
      uploadedAt,
      uploadedBy,
      batchId,
      redacted: true,
    });
  });

  test('the unredacted image is deleted', async () => {
    const photo = await client.uploadPhoto();
    await replacePhoto(photo);

    expect(await client.getStatus(photoRoutes.getImage, photo)).toBe(404);
    expect(await countStoredFiles()).toBe(2);
  });

  test('markup copies follow the redacted copy', async () => {
    const photo = await client.uploadPhoto();
    const copy = await client.uploadPhoto({ originalId: photo.id });
    const replacement = await replacePhoto(photo);

    expect(
      (await client.callRoute(photoRoutes.getRelations, replacement)).photos,
    ).toMatchObject([{ batchId: copy.batchId, originalId: replacement.id }]);
  });

  test('markup copies, and their copies, get the boxes and keep their drawing', async () => {
    const paintQuadrant = (gravity, background) =>
      createQuadrantImage()
        .composite([
          {
            gravity,
            input: {
              create: { width: 160, height: 120, channels: 3, background },
            },
          },
        ])
        .jpeg()
        .toBuffer();
    const drawing = await paintQuadrant('northwest', 'blue');
    const photo = await client.uploadPhoto();
    const copy = await client.uploadPhoto({ originalId: photo.id }, drawing);
    await client.uploadPhoto({ originalId: copy.id }, drawing);

    const replacement = await client.callRoute(photoRoutes.replace, photo, {
      file: await paintQuadrant('southeast', 'black'),
    });

    const { photos } = await client.callRoute(
      photoRoutes.getRelations,
      replacement,
    );
    expect(photos).toHaveLength(2);
    for (const redactedCopy of photos) {
      expect(
        await getCornerColors(await client.downloadImage(redactedCopy)),
      ).toEqual(['blue', 'lime', 'blue', 'black']);
    }
    expect(await countStoredFiles()).toBe(6);
  });
});

describe('visibility', () => {
  test.each(['sops', 'ledger'])(
    'a photo of %s is absent from the log, its batches and its count',
    async module => {
      await client.uploadPhoto({ module });

      expect(await client.listPhotos()).toEqual([]);
      expect((await client.callRoute(photoRoutes.listBatches)).items).toEqual(
        [],
      );
      expect(
        (await client.callRoute(homeRoutes.getTileSummaries)).photos,
      ).toEqual({ count: 0 });
    },
  );

  test.each(['get', 'getRelations', 'getThumbnail', 'getImage'])(
    '%s hides a ledger photo from a reader of the log',
    async routeName => {
      const photo = await client.uploadPhoto({ module: 'ledger' });
      const memberClient = await createMemberClient(['photos']);

      expect(await memberClient.getStatus(photoRoutes[routeName], photo)).toBe(
        404,
      );
    },
  );

  test('the markup copy of a ledger photo stays out of the log', async () => {
    const photo = await client.uploadPhoto({ module: 'ledger' });
    await client.uploadPhoto({ module: 'photos', originalId: photo.id });

    expect(await client.listPhotos()).toEqual([]);
  });

  test('a member without the log sees only their own unlinked photos', async () => {
    const memberClient = await createMemberClient(['tasks']);
    const ownPhoto = await memberClient.uploadPhoto({ module: 'tasks' });

    expect(
      await memberClient.getStatus(photoRoutes.getThumbnail, ownPhoto),
    ).toBe(200);
    expect(
      await memberClient.getStatus(
        photoRoutes.getThumbnail,
        await client.uploadPhoto(),
      ),
    ).toBe(404);
  });

  test.each(['photos', 'sops'])(
    'a member who cannot write to %s cannot upload through it',
    async module => {
      const memberClient = await createMemberClient(['tasks', 'sops']);

      expect((await memberClient.sendUpload({ module })).status).toBe(403);
    },
  );
});

describe('links from records', () => {
  const buildTaskInput = photo => ({
    body: { title: 'Damp patch', photoIds: [photo.id] },
  });
  const createTask = photo =>
    client.callRoute(taskRoutes.create, null, buildTaskInput(photo));

  test('a reader of the record sees its photo and the copies of its copies', async () => {
    const photo = await client.uploadPhoto();
    const copy = await client.uploadPhoto({ originalId: photo.id });
    const secondCopy = await client.uploadPhoto({ originalId: copy.id });
    await createTask(photo);
    const memberClient = await createMemberClient(['tasks']);

    expect(await memberClient.getStatus(photoRoutes.getImage, photo)).toBe(200);
    expect(await memberClient.getStatus(photoRoutes.getImage, secondCopy)).toBe(
      200,
    );
  });

  test('a link grants nothing to a member who cannot read the record', async () => {
    const photo = await client.uploadPhoto();
    await createTask(photo);
    const memberClient = await createMemberClient(['issues']);

    expect(await memberClient.getStatus(photoRoutes.getThumbnail, photo)).toBe(
      404,
    );
  });

  test('a member cannot link a photo that they cannot see', async () => {
    const memberClient = await createMemberClient(['tasks']);

    expect(
      await memberClient.getStatus(
        taskRoutes.create,
        null,
        buildTaskInput(await client.uploadPhoto()),
      ),
    ).toBe(404);
  });

  test('a ledger photo cannot be linked to a task', async () => {
    const photo = await client.uploadPhoto({ module: 'ledger' });

    expect(
      await client.getStatus(taskRoutes.create, null, buildTaskInput(photo)),
    ).toBe(400);
  });

  test('the relations of a photo name only the records that the user may open', async () => {
    const photo = await client.uploadPhoto();
    const { id, title } = await createTask(photo);
    const memberClient = await createMemberClient(['photos']);

    expect(
      (await client.callRoute(photoRoutes.getRelations, photo)).records,
    ).toEqual([{ type: 'task', id, title }]);
    expect(
      (await memberClient.callRoute(photoRoutes.getRelations, photo)).records,
    ).toEqual([]);
  });

  test('a record follows the replacement of its photo', async () => {
    const photo = await client.uploadPhoto();
    const task = await createTask(photo);
    const replacement = await client.callRoute(photoRoutes.replace, photo, {
      file: await createPlainJpeg(),
    });

    expect(
      listIds(
        (await client.callRoute(photoRoutes.getRelations, replacement)).records,
      ),
    ).toEqual([task.id]);
  });
});
