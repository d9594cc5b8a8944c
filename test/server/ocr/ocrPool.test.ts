import {
  containsPoint,
  getQuadCenter,
  scaleQuad,
} from '@siteroll/core/ocr/geometry';
import { buildLayout, getLayoutText } from '@siteroll/core/ocr/layout';
import sharp from 'sharp';
import { createOcrPool } from '../../../server/src/services/ocr/ocrPool';
import { ImageDecodeError } from '../../../server/src/services/ocr/textRecognizer';
import paymentCases from '../../fixtures/reading/payments/cases.json';

const cardCase = paymentCases.find(({ file }) => file === 'pay-08.jpg');
const cardPath = `test/fixtures/reading/payments/${cardCase.file}`;
const pool = createOcrPool({ workerCount: 1 });

afterAll(() => pool.close());

function recognizeImage(bytes, signal?) {
  return pool.recognizeImage(bytes, { priority: 'interactive', signal });
}

test.each([0, 90, 180, 270])(
  'recognizes a tilted card rotated by %i degrees',
  async degrees => {
    const { lines } = await recognizeImage(
      await sharp(cardPath).rotate(degrees).toBuffer(),
    );
    expect(getLayoutText(buildLayout(lines)).replace(/\s/g, '')).toMatch(
      /LakeshoreCreditUnion.*822463.*CHEN/,
    );
  },
);

test('keeps small print in one piece on a diagonal page', async () => {
  const bytes = await sharp('test/fixtures/reading/payments/pay-05.jpg')
    .rotate(38)
    .toBuffer();
  const { lines } = await recognizeImage(bytes);
  expect(lines.map(line => line.text)).toEqual(
    expect.arrayContaining(['28461930577', '2027-01-04']),
  );
});

test('reports positions in the pixels of a large grayscale image', async () => {
  const { width } = await sharp(cardPath).metadata();
  const bytes = await sharp(cardPath)
    .resize(width * 2)
    .toColourspace('b-w')
    .toBuffer();
  const { lines } = await recognizeImage(bytes);
  const expectedCenter = getQuadCenter(
    scaleQuad(cardCase.expect.keep[0].quad, 2),
  );
  expect(
    lines.find(line => containsPoint(line.quad, expectedCenter)).text,
  ).toContain('VICTOR');
});

test('rejects bytes that are not an image', async () => {
  await expect(recognizeImage(Buffer.from('plain text'))).rejects.toThrow(
    ImageDecodeError,
  );
});

test('serves the next image after an abort', async () => {
  const bytes = await sharp(cardPath).toBuffer();
  const controller = new AbortController();
  const abortedResult = recognizeImage(bytes, controller.signal);
  controller.abort('disconnected');
  await expect(abortedResult).rejects.toBe('disconnected');
  expect((await recognizeImage(bytes)).lines).not.toEqual([]);
});
