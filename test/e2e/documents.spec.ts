import { documentRoutes } from '@siteroll/core/contracts/documents';
import { limits } from '@siteroll/core/limits';
import { truncate, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { dishwasherManual, lease } from '../../dev/demo/documents/pdfContents';
import { renderPdf } from '../../dev/demo/documents/renderPdf';
import { createEncryptedPdf } from '../helpers/createEncryptedPdf';
import { createSiteClient } from '../helpers/siteClient';
import {
  getButton,
  getVisibleText,
  openModule,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { pickFiles, readDeviceStorage, readShareSheet } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';
import { restartApp } from './helpers/restart';

function getViewer(page, title) {
  return page.frameLocator(`iframe[title="${title}"]`);
}

async function chooseFile(page, name, buffer) {
  await pressButton(page, 'Add document');
  await pickFiles(getButton(page, /^Choose a file/), {
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
}

async function createManual(owner, site, title = 'Dishwasher manual') {
  return createSiteClient(owner, site).callRoute(documentRoutes.create, {
    body: { title, type: 'manual' },
    file: await renderPdf(dishwasherManual),
  });
}

async function openManual(page) {
  await pressButton(page, /^Dishwasher manual/);
  await expect(
    getViewer(page, 'Dishwasher manual').getByText(/Cleaning the filter/),
  ).toBeAttached();
}

test.describe(() => {
  test.beforeEach(async ({ page, owner, site: _site }) => {
    await openModule(page, owner, 'documents');
    await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  });

  test('modules: the owner adds, edits and deletes a document', async ({
    page,
  }) => {
    await saveScreenshots(page, 'documents-empty');
    await chooseFile(page, 'lease_unit_4B.pdf', await renderPdf(lease));
    await expect(getVisibleText(page, 'Page 1 of 4')).toBeVisible();
    await expect(
      page.getByRole('switch', { name: /Owner only/ }),
    ).toBeChecked();
    await saveScreenshots(page, 'documents-form');
    await pressButton(page, 'Save');

    await pressButton(page, /^Lease unit 4B 4 pages.*Owner only/);
    await pressButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Title' }).fill('Reyes lease');
    await page.getByRole('switch', { name: /Owner only/ }).click();
    await saveScreenshots(page, 'documents-edit');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Owner only')).toBeHidden();

    await pressButton(page, 'Delete');
    await pressButton(getDialog(page, 'Delete “Reyes lease”?'), 'Delete');
    await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  });

  for (const [shotCount, expectedDocument] of [
    [1, { fileName: 'Permit.jpg', mime: 'image/jpeg' }],
    [2, { fileName: 'Permit.pdf', pageCount: 2 }],
  ]) {
    test(`modules: a photographed ${shotCount}-page document is stored as ${expectedDocument.fileName}`, async ({
      page,
      owner,
      site,
    }) => {
      await pressButton(page, 'Add document');
      await saveScreenshots(page, 'documents-source');
      await pressButton(page, /^Take a photo/);
      for (let number = 1; number <= shotCount; number++) {
        await pressButton(page, 'Take photo');
        await getButton(page, `Photo ${number}`).waitFor();
      }
      await pressButton(page, 'Done');
      await page.getByRole('textbox', { name: 'Title' }).fill('Permit');
      await pressButton(page, 'Save');
      await expect
        .poll(() =>
          createSiteClient(owner, site).listAllItems(documentRoutes.list),
        )
        .toMatchObject([expectedDocument]);
    });
  }

  test('modules: a damaged PDF is reported and cannot be saved', async ({
    page,
  }) => {
    await chooseFile(
      page,
      'lease.pdf',
      (await renderPdf(lease)).subarray(0, 900),
    );
    await expect(getVisibleText(page, 'This file is damaged')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeHidden();
    await saveScreenshots(page, 'documents-damaged');
  });

  test('modules: a password-protected PDF is reported and offered to another app', async ({
    page,
  }) => {
    const message = getVisibleText(page, 'This PDF is password-protected');
    await chooseFile(page, 'policy.pdf', await createEncryptedPdf());
    await expect(message).toBeVisible();
    await saveScreenshots(page, 'documents-password-form');
    await pressButton(page, 'Save');
    await pressButton(page, /^Policy/);
    await expect(message).toBeVisible();
    await expect(getButton(page, 'Open in another app')).toBeVisible();
  });

  test('modules: an oversized file is rejected with the limit', async ({
    page,
  }, testInfo) => {
    const filePath = testInfo.outputPath('plans.pdf');
    await writeFile(filePath, '');
    await truncate(filePath, limits.documentBytes * 1.2);
    await pressButton(page, 'Add document');
    await pickFiles(getButton(page, /^Choose a file/), [filePath]);
    await expect(getDialog(page, 'This file can’t be added')).toContainText(
      'over the limit of 50 MB',
    );
    await saveScreenshots(page, 'documents-oversized');
  });

  test('modules: an HTML file is shown as text', async ({ page }) => {
    const markup = '<script>document.body.remove()</script>';
    await chooseFile(page, 'notice.html', Buffer.from(markup));
    await pressButton(page, 'Save');
    await pressButton(page, /^Notice/);
    await expect(getViewer(page, 'Notice').getByText(markup)).toBeVisible();
  });

  test('modules: a file of another type opens through the share sheet', async ({
    page,
  }) => {
    await chooseFile(page, 'plans.gz', gzipSync('plans'));
    await pressButton(page, 'Save');
    await pressButton(page, /^Plans/);
    await saveScreenshots(page, 'documents-unsupported');
    await pressButton(page, 'Open in another app');
    expect((await readShareSheet(page)).files).toMatchObject([
      { name: 'plans.gz' },
    ]);
  });

  test('offline: a new document opens while pending and is sent on reconnect', async ({
    page,
    owner,
    site,
  }) => {
    await setOffline(page, true);
    await chooseFile(
      page,
      'Dishwasher manual.pdf',
      await renderPdf(dishwasherManual),
    );
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Pending')).toBeVisible();
    await saveScreenshots(page, 'documents-offline');
    await openManual(page);
    await setOffline(page, false);
    await expect
      .poll(() =>
        createSiteClient(owner, site).listAllItems(documentRoutes.list),
      )
      .toMatchObject([{ fileName: 'Dishwasher manual.pdf', type: 'manual' }]);
  });
});

test('modules: a several-page PDF is scrolled in the app', async ({
  page,
  demo,
}) => {
  await openModule(page, demo.owner, 'documents');
  const leaseRow = getButton(page, /^Lease, Unit 4B/);
  await expect(leaseRow.locator('img')).toBeAttached();
  await saveScreenshots(page, 'documents');
  await leaseRow.click();
  const viewer = getViewer(page, 'Lease, Unit 4B');
  await expect(viewer.getByText(/Residential Lease/)).toBeAttached();
  await saveScreenshots(page, 'documents-detail');
  await viewer.locator('.page').nth(2).scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Page 3 of 4')).toBeVisible();
  await expect(viewer.getByText(/One cat or one dog/)).toBeAttached();
});

test('modules: a member sees only shared documents and cannot change them', async ({
  page,
  demo,
}) => {
  await openModule(page, demo.rosa, 'documents');
  await expect(getButton(page, /^Boiler warranty/)).toBeVisible();
  await expect(getButton(page, /^(Lease|Deed|Add document)/)).toHaveCount(0);
  await pressButton(page, /^Boiler operating permit/);
  await expect(
    getViewer(page, 'Boiler operating permit').locator('img'),
  ).toBeVisible();
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await saveScreenshots(page, 'documents-image');
});

test("modules: a document that becomes owner-only is removed from a member's phone", async ({
  page,
  server,
  owner,
  site,
}) => {
  const record = await createManual(owner, site);
  const hasLocalFile = async () =>
    (await readDeviceStorage(page)).files.some(({ key }) =>
      key.includes(record.id),
    );
  await openModule(page, await server.createMember(site), 'documents');
  await openManual(page);
  expect(await hasLocalFile()).toBe(true);

  await createSiteClient(owner, site).callRoute(documentRoutes.update, {
    record,
    body: { isOwnerOnly: true },
  });
  await restartApp(page);
  await openTile(page, 'documents');
  await expect.poll(hasLocalFile).toBe(false);
});

test("modules: a lapsed site's documents are read-only", async ({
  page,
  server,
  owner,
  site,
}) => {
  await createManual(owner, site);
  await server.expireTrial(site);
  await openModule(page, owner, 'documents');
  await openManual(page);
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await saveScreenshots(page, 'documents-read-only');
});

test('offline: only a document that was opened once opens after a restart', async ({
  page,
  owner,
  site,
}) => {
  await createManual(owner, site);
  await createManual(owner, site, 'Unopened manual');
  await openModule(page, owner, 'documents');
  await openManual(page);
  await setOffline(page, true);
  await restartApp(page);
  await openTile(page, 'documents');
  await openManual(page);

  await pressButton(page, 'Back');
  await pressButton(page, /^Unopened manual/);
  await expect(getVisibleText(page, 'Not on this phone yet')).toBeVisible();
  await saveScreenshots(page, 'documents-failed');
});
