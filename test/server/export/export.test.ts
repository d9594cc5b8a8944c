import { createHash } from 'node:crypto';
import { exportRoutes } from '@siteroll/core/contracts/export';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { documents } from '../../../server/src/db/schema/documents';
import { tasks } from '../../../server/src/db/schema/tasks';
import { createCsvEntry } from '../../../server/src/modules/export/csvEntry';
import { createFileKey } from '../../../server/src/services/storage/fileStorage';
import { downloadArchive } from '../../helpers/archive';
import { createPhotoClient } from '../../helpers/photoClient';
import { setUpSiteFixture } from '../../helpers/setUpSiteFixture';
import { insertChatMessage } from '../../helpers/siteData';

const fixture = setUpSiteFixture('2027-03-10T15:00:00Z');

afterEach(() => jest.restoreAllMocks());

const exportSite = (user = fixture.owner) =>
  downloadArchive(user, fixture.site);
const uploadPhoto = (fields?) =>
  createPhotoClient(fixture.owner, fixture.site).uploadPhoto(fields);
const createTask = body =>
  fixture.ownerClient.callRoute(taskRoutes.create, { body });
const joinContent = archive => Object.entries(archive).join('\n');
const listPaths = (archive, directory) =>
  Object.keys(archive).filter(path => path.startsWith(`${directory}/`));

async function insertDocument(fields) {
  const { db, services, now } = fixture.server.createContext();
  const fileKey = createFileKey(fixture.site.id);
  await services.storage.writeFile(fileKey, Buffer.from('content'));
  const defaults = {
    type: 'other',
    isOwnerOnly: false,
    fileName: 'scan.txt',
    mime: 'text/plain',
    byteCount: 7,
    addedAt: now,
  };
  await db
    .insert(documents)
    .values({ ...defaults, siteId: fixture.site.id, fileKey, ...fields });
}

/** Runs `interfere` after the first page of files is read and before its first file is opened. */
function interceptFirstFile(interfere) {
  const { storage } = fixture.server.services;
  jest.spyOn(storage, 'openStream').mockImplementationOnce(async fileKey => {
    await interfere();
    return storage.openStream(fileKey);
  });
}

describe('content', () => {
  test('a photo is filed under its day in the time zone of the site', async () => {
    const photo = await uploadPhoto({
      unit: '4B',
      caption: 'Damp patch',
      takenAt: '2027-03-02T04:30:00Z',
    });
    const archive = await exportSite();
    const expectedPath = `photos/2027-03-01/233000 4B Damp patch ${photo.id}.jpg`;
    expect(listPaths(archive, 'photos')).toEqual([expectedPath]);
    expect(String(archive['photos.csv'])).toContain(expectedPath);
  });

  test('a photo file has its recorded SHA-256', async () => {
    const photo = await uploadPhoto();
    const archive = await exportSite();
    const [path] = listPaths(archive, 'photos');
    expect(createHash('sha256').update(archive[path]).digest('hex')).toBe(
      photo.sha256,
    );
  });

  test('a task row names its people and photos', async () => {
    const photo = await uploadPhoto();
    const member = await fixture.server.createMember(fixture.site, {
      displayName: 'Zoë "Z" Kim',
    });
    await createTask({
      title: 'Leak, kitchen',
      state: 'in_progress',
      assigneeId: member.id,
      photoIds: [photo.id],
    });
    const archive = await exportSite();
    expect(String(archive['tasks.csv'])).toMatch(
      new RegExp(
        `^\ufeff"Title".*\r\n"Leak, kitchen","In progress".*"Zoë ""Z"" Kim".*"Jordan Lee","2027-03-10 10:0.*"${photo.id}"`,
      ),
    );
    expect(String(archive['task-history.csv'])).toContain('"Leak, kitchen"');
  });

  test('rows with equal sort values are each exported once across pages', async () => {
    const { db, now } = fixture.server.createContext();
    const titles = Array.from(
      { length: 450 },
      (_value, index) => `Task ${index}`,
    );
    const fields = {
      siteId: fixture.site.id,
      description: '',
      category: 'other',
      state: 'open',
      createdBy: fixture.owner.id,
      createdAt: now,
      updatedAt: now,
    };
    await db.insert(tasks).values(titles.map(title => ({ ...fields, title })));
    const archive = await exportSite();
    expect(
      String(archive['tasks.csv'])
        .match(/Task \d+/g)
        .sort(),
    ).toEqual(titles.sort());
  });

  test.each(['=SUM(A1:A9)', '+1 555 0100', '-2+3', '@cmd'])(
    'the text %s is not a formula',
    async title => {
      await createTask({ title });
      expect(String((await exportSite())['tasks.csv'])).toContain(
        `\r\n"'${title}",`,
      );
    },
  );

  test('a negative amount stays a number', async () => {
    const { content } = createCsvEntry(
      { formatTime: () => '' },
      'a.csv',
      [['-50.00']],
      { Balance: amount => ({ amount }) },
    );
    expect((await content.toArray()).join('')).toContain('\r\n-50.00\r\n');
  });

  test('file names are safe and unique for any title', async () => {
    const titles = [
      '../../etc/passwd',
      '..\\CON:*?',
      'Lease',
      'Lease',
      'lease',
      '🏠'.repeat(100),
    ];
    for (const title of titles) {
      await insertDocument({ title, fileName: `${title}.txt` });
    }
    const paths = listPaths(await exportSite(), 'documents');
    expect(new Set(paths.map(path => path.toLowerCase())).size).toBe(
      titles.length,
    );
    for (const path of paths) {
      expect(path).toMatch(/^documents\/2027-03-10\/\d{6}[^/\\:*?"<>|]+\.txt$/);
      expect(Buffer.byteLength(path.split('/')[2])).toBeLessThanOrEqual(255);
    }
  });
});

describe('access', () => {
  test('the owner gets neither the protected notes nor the to-dos of a member', async () => {
    await fixture.ownerClient.callRoute(siteRoutes.setSecretNotes, {
      body: { secretNotes: 'Gate code private' },
    });
    await fixture.memberClient.callRoute(todoRoutes.create, {
      body: { text: 'A private errand' },
    });
    await fixture.ownerClient.callRoute(todoRoutes.create, {
      body: { text: 'Own errand' },
    });
    const content = joinContent(await exportSite());
    expect(content).toContain('Own errand');
    expect(content).not.toContain('private');
  });

  test('the owner gets only their own assistant chat', async () => {
    const { server, site, owner } = fixture;
    await insertChatMessage(
      server,
      site,
      await server.createMember(site),
      'A private question',
    );
    await insertChatMessage(server, site, owner, 'Own question');
    const content = joinContent(await exportSite());
    expect(content).toContain('Own question');
    expect(content).not.toContain('private');
  });

  test('a member gets only their modules and the photos that those link to', async () => {
    const linkedPhoto = await uploadPhoto();
    await uploadPhoto({ caption: 'Unlinked' });
    await createTask({ title: 'Leak', photoIds: [linkedPhoto.id] });
    const archive = await exportSite(
      await fixture.server.createMember(fixture.site, { modules: ['tasks'] }),
    );
    expect(Object.keys(archive).sort()).toEqual([
      'photos.csv',
      expect.stringContaining(linkedPhoto.id),
      'site.csv',
      'task-history.csv',
      'tasks.csv',
    ]);
    expect(joinContent(archive)).not.toContain('Unlinked');
  });

  test('a member gets no owner-only document and no ledger photo', async () => {
    await insertDocument({ title: 'Confidential lease', isOwnerOnly: true });
    await insertDocument({ title: 'Manual' });
    await uploadPhoto({
      module: 'ledger',
      redacted: true,
      caption: 'Confidential cheque',
    });
    const archive = await exportSite(
      await fixture.server.createMember(fixture.site),
    );
    expect(listPaths(archive, 'documents')).toEqual([
      expect.stringContaining('Manual'),
    ]);
    expect(joinContent(archive)).not.toContain('Confidential');
    expect(
      await fixture.memberClient.callRoute(exportRoutes.getSummary),
    ).toEqual({ photoCount: 0, documentCount: 1, estimatedByteCount: 7 });
  });
});

describe('during the download', () => {
  test('a storage failure aborts the response', async () => {
    await uploadPhoto();
    interceptFirstFile(() => Promise.reject(new Error('Storage unavailable')));
    await expect(exportSite()).rejects.toThrow('terminated');
  });

  test('deleting the site aborts the response', async () => {
    await uploadPhoto();
    interceptFirstFile(() => fixture.ownerClient.callRoute(siteRoutes.delete));
    await expect(exportSite()).rejects.toThrow('terminated');
  });

  test('deleting a photo omits only its file', async () => {
    const deletedPhoto = await uploadPhoto({ takenAt: '2027-03-01T12:00:00Z' });
    const keptPhoto = await uploadPhoto();
    interceptFirstFile(() =>
      fixture.ownerClient.callRoute(photoRoutes.delete, {
        record: deletedPhoto,
      }),
    );
    expect(listPaths(await exportSite(), 'photos')).toEqual([
      expect.stringContaining(keptPhoto.id),
    ]);
  });
});
