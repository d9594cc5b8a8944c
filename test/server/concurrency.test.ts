import { documentRoutes } from '@siteroll/core/contracts/documents';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { waitUntil } from '../helpers/waitUntil';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');

afterEach(() => jest.restoreAllMocks());

test('a write that PostgreSQL aborts as a deadlock victim is retried', async () => {
  const client = createPhotoClient(fixture.owner, fixture.site);
  const photo = await client.uploadPhoto();
  // A sequence is not rolled back, so only the first attempt fails.
  await fixture.server.services.db.$client.query(`
    create sequence attempt_numbers;
    create function fail_first_attempt() returns trigger language plpgsql as $$
    begin
      if nextval('attempt_numbers') = 1 then raise deadlock_detected; end if;
      return null;
    end $$;
    create trigger fail_first_attempt after delete on photos execute function fail_first_attempt()`);

  expect(await client.getStatus(photoRoutes.delete, photo)).toBe(204);
  expect(await fixture.listFileKeys()).toEqual([]);
});

test('PDFs that are being inspected hold no database connection', async () => {
  const { db, documentParser } = fixture.server.services;
  const uploadCount = db.$client.options.max + 1;
  const inspectPdf = jest
    .spyOn(documentParser, 'inspectPdf')
    .mockImplementation(async () => {
      await waitUntil(() => inspectPdf.mock.calls.length === uploadCount);
      return { status: 'overLimit' };
    });

  await Promise.all(
    Array.from({ length: uploadCount }, () =>
      fixture.ownerClient.callRoute(documentRoutes.create, {
        body: { title: 'Manual' },
        file: Buffer.from('%PDF-1.7'),
      }),
    ),
  );

  expect(await fixture.ownerClient.getTileCount('documents')).toBe(uploadCount);
});

test('a repeated document upload is stored once', async () => {
  const input = {
    headers: { 'idempotency-key': 'upload-1' },
    body: { title: 'Notes' },
    file: Buffer.from('Bins go out on Monday.'),
  };
  await Promise.all([
    fixture.ownerClient.callRoute(documentRoutes.create, input),
    fixture.ownerClient.callRoute(documentRoutes.create, input),
  ]);

  expect(await fixture.listFileKeys()).toHaveLength(1);
});
