// Loads the viewer as the phones do: from file://, with the document sent in chunks.
import { expect, test } from '@playwright/test';
import { pathToFileURL } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import { assetPaths } from '../../src/device/assetPaths';
import { createEncryptedPdf } from '../helpers/createEncryptedPdf';
import { createTestImage } from '../helpers/createTestImage';
import { pinchTouch } from './helpers/device';

const CHUNK_BYTE_COUNT = 1000;

/** Resolves with the `load` or `error` event of the viewer. */
async function openDocument(page, kind, content) {
  await page.addInitScript(() => {
    window.viewerEvents = [];
    window.ReactNativeWebView = {
      postMessage: message => window.viewerEvents.push(JSON.parse(message)),
    };
  });
  await page.goto(pathToFileURL(`generated/${assetPaths.viewerPage}`).href);
  await waitForViewerEvent(page, ['ready']);

  const bytes = Buffer.from(content);
  const commands = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    commands.push({
      type: 'chunk',
      base64: bytes.toString('base64', offset, offset + CHUNK_BYTE_COUNT),
    });
  }
  for (const command of [...commands, { type: 'open', kind }]) {
    await page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );
  }
  return waitForViewerEvent(page, ['load', 'error']);
}

async function waitForViewerEvent(page, eventTypes) {
  const event = await page.waitForFunction(
    types => window.viewerEvents.find(({ type }) => types.includes(type)),
    eventTypes,
  );
  return event.jsonValue();
}

async function createPdf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage().drawText(`Clause ${pageNumber}.`, { x: 50, y: 700 });
  }
  return pdf;
}

test('reports the page count of a PDF', async ({ page }) => {
  const pdf = await createPdf(3);
  expect(await openDocument(page, 'pdf', await pdf.save())).toEqual({
    type: 'load',
    pageCount: 3,
  });
});

test('keeps only the PDF pages near the viewport rendered', async ({
  page,
}) => {
  const pdf = await createPdf(30);
  await openDocument(page, 'pdf', await pdf.save());
  await expect(page.getByText('Clause 1.')).toBeAttached();

  await page.locator('.page').last().scrollIntoViewIfNeeded();

  await expect(page.getByText('Clause 30.')).toBeAttached();
  await expect(page.getByText('Clause 1.')).not.toBeAttached();
});

test('reports a password-protected PDF', async ({ page }) => {
  const bytes = await createEncryptedPdf();
  expect(await openDocument(page, 'pdf', bytes)).toEqual({
    type: 'error',
    errorCode: 'passwordProtected',
  });
});

test('reports a damaged PDF', async ({ page }) => {
  expect(await openDocument(page, 'pdf', '%PDF-1.7 truncated')).toEqual({
    type: 'error',
    errorCode: 'damaged',
  });
});

test('shows markup in a text file literally', async ({ page }) => {
  const text = '<h1>Peña</h1><script>document.body.remove()</script>';
  await openDocument(page, 'text', text);
  await expect(page.getByText(text)).toBeVisible();
});

test('zooms an image with a pinch', async ({ page }) => {
  await openDocument(page, 'image', await createTestImage().jpeg().toBuffer());
  const getImageWidth = async () =>
    (await page.locator('img').boundingBox()).width;
  const initialWidth = await getImageWidth();

  await pinchTouch(page, { x: 190, y: 400 }, 100, 200);

  await expect.poll(getImageWidth).toBeCloseTo(2 * initialWidth, 0);
});
