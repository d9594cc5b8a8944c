import { documentRoutes } from '@siteroll/core/contracts/documents';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import ExifReader from 'exifreader';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { lease } from '../../dev/demo/documents/pdfContents';
import { renderPdf } from '../../dev/demo/documents/renderPdf';
import { createEncryptedPdf } from '../helpers/createEncryptedPdf';
import {
  createBoxImage,
  createTaggedGif,
  createTiff,
  POSITION_MARKER,
} from '../helpers/imagesWithMetadata';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { createSiteClient } from '../helpers/siteClient';
import {
  createCameraJpeg,
  createPlainJpeg,
  getCornerColors,
  UPRIGHT_CORNERS,
} from '../helpers/testImages';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');

async function createDocument(fields = {}, file?) {
  return fixture.ownerClient.callRoute(documentRoutes.create, {
    body: { title: 'Document', ...fields },
    file: file ?? (await createPlainJpeg()),
  });
}

async function downloadFile(record, route = documentRoutes.getFile) {
  const response = await fixture.owner.sendRequest(route, {
    params: { siteId: fixture.site.id, documentId: record.id },
  });
  return {
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

test('a PDF is stored byte for byte', async () => {
  const file = await renderPdf(lease);
  const { bytes } = await downloadFile(await createDocument({}, file));
  expect(bytes.equals(file)).toBe(true);
});

test('a PDF named as an image is typed and counted by its content', async () => {
  const record = await createDocument(
    { fileName: 'lease.jpg' },
    await renderPdf(lease),
  );
  expect(record).toMatchObject({ mime: 'application/pdf', pageCount: 4 });
});

test('the thumbnail of a PDF has the shape of its first page', async () => {
  const record = await createDocument({}, await renderPdf(lease));
  const { bytes } = await downloadFile(record, documentRoutes.getThumbnail);
  const { width, height } = await sharp(bytes).metadata();
  expect(width / height).toBeCloseTo(8.5 / 11, 2);
});

test('the thumbnail of a rotated image is upright', async () => {
  const record = await createDocument(
    {},
    await createCameraJpeg({ orientation: 6 }),
  );
  const { bytes } = await downloadFile(record, documentRoutes.getThumbnail);
  expect(await getCornerColors(bytes)).toEqual(UPRIGHT_CORNERS);
});

test('the file name keeps its spaces and accents', async () => {
  const fileName = 'Peña 100% signed.jpg';
  expect(await createDocument({ fileName })).toMatchObject({ fileName });
});

test('a type that the app cannot show is identified and has no thumbnail', async () => {
  expect(await createDocument({}, gzipSync('plans'))).toMatchObject({
    mime: 'application/gzip',
    hasThumbnail: false,
  });
});

test.each([
  ['page.html', '<!doctype html><script>alert(1)</script>'],
  [
    'logo.svg',
    '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
  ],
])('%s is served as a plain-text attachment', async (fileName, markup) => {
  const record = await createDocument({ fileName }, Buffer.from(markup));
  expect((await downloadFile(record)).headers).toMatchObject({
    'content-type': 'text/plain',
    'content-disposition': 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('a password-protected PDF is stored and flagged', async () => {
  expect(await createDocument({}, await createEncryptedPdf())).toMatchObject({
    isPasswordProtected: true,
    hasThumbnail: false,
  });
});

test.each([
  [
    'a truncated PDF',
    async () => (await renderPdf(lease)).subarray(0, 900),
    /PDF is damaged/,
  ],
  ['a PDF with no header', () => Buffer.alloc(2000), /PDF is damaged/],
  [
    'a truncated JPEG',
    async () => (await createPlainJpeg()).subarray(0, 400),
    /photo is damaged/,
  ],
  ['an empty file', () => Buffer.alloc(0), /empty/],
  [
    'an oversized file',
    () => Buffer.alloc(limits.documentBytes + 1),
    /limit of 50 MB/,
  ],
])(
  '%s is rejected with its cause and stores nothing',
  async (_name, createFile, expectedMessage) => {
    const { body } = await fixture.ownerClient.sendRequest(
      documentRoutes.create,
      {
        body: { title: 'Lease', fileName: 'lease.pdf' },
        file: await createFile(),
      },
    );
    expect(body.message).toMatch(expectedMessage);
    expect(await fixture.listFileKeys()).toEqual([]);
  },
);

test('deeds and leases are owner-only by default', async () => {
  for (const type of ['deed', 'lease', 'manual']) {
    await createDocument({ type });
  }
  expect(
    await fixture.memberClient.listAllItems(documentRoutes.list),
  ).toMatchObject([{ type: 'manual' }]);
  expect(
    await fixture.ownerClient.listAllItems(documentRoutes.list),
  ).toHaveLength(3);
});

test('a member can open a lease that the owner shares', async () => {
  const record = await createDocument({ type: 'lease', isOwnerOnly: 'false' });
  expect(
    await fixture.memberClient.callRoute(documentRoutes.get, { record }),
  ).toEqual(record);
});

test.each(['get', 'getFile', 'getThumbnail'])(
  '%s is 404 to a member once the document is owner-only',
  async routeName => {
    const record = await createDocument();
    await fixture.ownerClient.callRoute(documentRoutes.update, {
      record,
      body: { isOwnerOnly: true },
    });
    const { status } = await fixture.memberClient.sendRequest(
      documentRoutes[routeName],
      { record },
    );
    expect(status).toBe(404);
  },
);

test.each(['getFile', 'getThumbnail'])(
  '%s of a shared lease is rejected for a member without Documents',
  async routeName => {
    const { server, site } = fixture;
    const record = await createDocument({
      type: 'lease',
      isOwnerOnly: 'false',
    });
    const member = await server.createMember(site, { modules: ['photos'] });
    expect(
      await createSiteClient(member, site).sendRequest(
        documentRoutes[routeName],
        { record },
      ),
    ).toMatchObject({
      status: 403,
      body: { code: 'module_disabled' },
    });
  },
);

test("a member's tile count omits owner-only documents", async () => {
  await createDocument({ type: 'lease' });
  await createDocument({ type: 'permit' });
  expect(await fixture.memberClient.getTileCount('documents')).toBe(1);
  expect(await fixture.ownerClient.getTileCount('documents')).toBe(2);
});

test('a photographed document is not in the photo log', async () => {
  await createDocument();
  expect(await fixture.ownerClient.listAllItems(photoRoutes.list)).toEqual([]);
});

test('deleting a document deletes its file and thumbnail', async () => {
  const record = await createDocument();
  expect(await fixture.listFileKeys()).toHaveLength(2);
  await fixture.ownerClient.callRoute(documentRoutes.delete, { record });
  expect(await fixture.listFileKeys()).toEqual([]);
});

describe.each(['jpeg', 'png', 'webp', 'avif'])('a %s document', format => {
  async function storeImage() {
    const file = await sharp(await createCameraJpeg({ orientation: 6 }))
      .keepExif()
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    const { bytes } = await downloadFile(await createDocument({}, file));
    return { file, bytes };
  }

  const getLatitude = bytes => ExifReader.load(bytes).GPSLatitude;
  const decodeUpright = bytes => sharp(bytes).autoOrient().raw().toBuffer();

  test('loses its GPS position', async () => {
    const { file, bytes } = await storeImage();
    expect(getLatitude(file)).toBeDefined();
    expect(getLatitude(bytes)).toBeUndefined();
    expect((await sharp(bytes).metadata()).xmpAsString ?? '').not.toContain(
      'GPS',
    );
  });

  test('keeps its pixels and orientation', async () => {
    const { file, bytes } = await storeImage();
    const expectedPixels = await decodeUpright(file);
    expect((await decodeUpright(bytes)).equals(expectedPixels)).toBe(true);
  });
});

test('a HEIC document is accepted although it cannot be decoded', async () => {
  const file = await sharp(await createPlainJpeg())
    .avif({ effort: 0 })
    .toBuffer();
  file.write(
    file.toString('latin1', 0, 32).replaceAll('avif', 'heic'),
    'latin1',
  );
  expect(await createDocument({}, file)).toMatchObject({ mime: 'image/heic' });
});

test('a PNG document loses metadata that follows its pixel data', async () => {
  const png = await sharp(await createPlainJpeg())
    .png()
    .toBuffer();
  const endChunkOffset = png.length - 12;
  const file = Buffer.concat([
    png.subarray(0, endChunkOffset),
    Buffer.from('\0\0\0\x03eXIfGPS\0\0\0\0'),
    png.subarray(endChunkOffset),
  ]);
  const { bytes } = await downloadFile(await createDocument({}, file));
  expect(bytes.equals(png)).toBe(true);
});

describe.each([
  ['little-endian TIFF', () => createTiff()],
  ['big-endian TIFF', () => createTiff({ isBigEndian: true })],
  ['BigTIFF', () => createTiff({ isBigTiff: true })],
  ['GIF', createTaggedGif],
])('a %s document', (_name, createFile) => {
  const decodePages = bytes => sharp(bytes, { pages: -1 }).raw().toBuffer();

  test('loses every byte of its position', async () => {
    const file = await createFile();
    const { bytes } = await downloadFile(await createDocument({}, file));
    expect(file.includes(POSITION_MARKER)).toBe(true);
    expect(bytes.includes(POSITION_MARKER)).toBe(false);
  });

  test('keeps the pixels of every page', async () => {
    const file = await createFile();
    const { bytes } = await downloadFile(await createDocument({}, file));
    const expectedPixels = await decodePages(file);
    expect((await decodePages(bytes)).equals(expectedPixels)).toBe(true);
  });
});

test('a TIFF document keeps its orientation', async () => {
  const { bytes } = await downloadFile(await createDocument({}, createTiff()));
  expect(await sharp(bytes).metadata()).toMatchObject({ orientation: 3 });
});

test.each([
  ['JPEG 2000', 'jP  '],
  ['JPEG XL', 'JXL '],
])('a %s document loses only its metadata boxes', async (_name, signature) => {
  const { bytes } = await downloadFile(
    await createDocument({}, createBoxImage(signature, 'codestream')),
  );
  expect(bytes.includes(POSITION_MARKER)).toBe(false);
  expect(bytes.includes('codestream')).toBe(true);
});

test.each([
  ['is truncated', () => createTiff().subarray(0, -20)],
  ['has a cycle of pages', () => createTiff({ isCyclic: true })],
])('a TIFF that %s is rejected', async (_name, createFile) => {
  await expect(createDocument({}, createFile())).rejects.toThrow(
    'corrupt_image',
  );
});
