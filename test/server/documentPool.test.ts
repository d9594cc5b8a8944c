import { createLogger } from '../../server/src/http/logging';
import { createDocumentPool } from '../../server/src/services/documents/documentPool';
import { createPdfBomb } from '../helpers/createPdfBomb';
import { createDocx } from '../helpers/officeFiles';

const UNREACHED_TIMEOUT_MS = 600_000;

let pool;

afterEach(() => pool.close());

function startPool(limits) {
  pool = createDocumentPool(createLogger('silent'), {
    inspectionTimeoutMs: UNREACHED_TIMEOUT_MS,
    extractionTimeoutMs: UNREACHED_TIMEOUT_MS,
    ...limits,
  });
}

function extractText(bytes) {
  return pool.extractPdfText(
    { bytes, firstPageNumber: 1, maxPageNumber: 1, maxLength: 100 },
    new AbortController().signal,
  );
}

function extractOfficeText(bytes, format = 'docx') {
  return pool.extractOfficeText(
    { bytes, format },
    new AbortController().signal,
  );
}

test('an inspection stops at its timeout', async () => {
  startPool({ inspectionTimeoutMs: 1 });
  expect(await pool.inspectPdf(createPdfBomb(100))).toEqual({
    status: 'overLimit',
  });
});

test('an extraction stops at its timeout', async () => {
  startPool({ extractionTimeoutMs: 1 });
  await expect(extractText(createPdfBomb(100))).rejects.toThrow('timeoutMs=1');
});

test('a decompression bomb stops at the memory limit, and the next file is parsed', async () => {
  startPool({ maxMemoryMegabytes: 400 });
  await expect(extractText(createPdfBomb(1000))).rejects.toThrow(
    'maxMemoryMegabytes=400',
  );
  expect(await pool.inspectPdf(createPdfBomb(1))).toMatchObject({
    status: 'readable',
  });
});

test.each(['docx', 'xlsx'])('a malformed %s file has no text', async format => {
  startPool();
  expect(await extractOfficeText(createDocx('').subarray(0, 200), format)).toBe(
    '',
  );
});

test('a Word file stops at the timeout', async () => {
  startPool({ extractionTimeoutMs: 1 });
  await expect(extractOfficeText(createDocx(''))).rejects.toThrow(
    'timeoutMs=1',
  );
});

test('a Word file stops at the memory limit', async () => {
  startPool({ maxMemoryMegabytes: 400 });
  await expect(
    extractOfficeText(createDocx('<w:p/>'.repeat(3_000_000))),
  ).rejects.toThrow('maxMemoryMegabytes=400');
});
