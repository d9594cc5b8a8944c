import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { createSiteClient } from '../helpers/siteClient';
import {
  getButton,
  getVisibleText,
  openModule,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { recordOpenedUrls } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

const name = 'Luis Peña';

test('modules: the owner adds, edits and deletes a contact', async ({
  page,
  owner,
  site: _site,
}) => {
  await openModule(page, owner, 'contacts');
  await expect(getVisibleText(page, 'No contacts yet')).toBeVisible();
  await saveScreenshots(page, 'contacts-empty');
  await pressButton(page, 'Add contact');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Contractor' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('ask Theo');
  await pressButton(page, 'Save');
  await expect(page.getByText(/Enter one phone number/)).toBeVisible();
  await saveScreenshots(page, 'contacts-form');
  await page.getByRole('textbox', { name: 'Phone' }).fill('212-555-0142');
  await pressButton(page, 'Save');

  await pressButton(page, /^Luis Peña/);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Trade' }).fill('Plumber');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Plumber · Contractor')).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, `Delete “${name}”?`), 'Delete');
  await expect(getVisibleText(page, 'No contacts yet')).toBeVisible();
});

test('modules: a member calls, texts and e-mails a read-only contact', async ({
  page,
  demo,
}) => {
  await openModule(page, demo.rosa, 'contacts');
  const openedUrls = await recordOpenedUrls(page);
  await pressButton(page, /^Luis Peña/);
  await pressButton(page, `Text ${name}`);
  await pressButton(page, `E-mail ${name}`);
  await pressButton(page, `Call ${name}`);
  await expect
    .poll(() => openedUrls)
    .toEqual([
      'sms:2125550142',
      'mailto:luis@penaplumbing.example',
      'tel:2125550142',
    ]);
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await saveScreenshots(page, 'contacts-detail');
});

test('modules: contacts are searched by name and trade', async ({
  page,
  demo,
}) => {
  await openModule(page, demo.owner, 'contacts');
  await expect(getButton(page, /^Call /)).toHaveCount(6);
  await saveScreenshots(page, 'contacts');
  await page.getByRole('searchbox').fill('pena plumb');
  await expect(getButton(page, /^Call /)).toHaveCount(1);
  await page.getByRole('searchbox').fill('glazier');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
});

test('offline: a contact is added and sent on reconnect', async ({
  page,
  owner,
  site,
}) => {
  await openModule(page, owner, 'contacts');
  await pressButton(page, 'Add contact');
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Luis Peña.*Pending/)).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(contactRoutes.list))
    .toMatchObject([{ name }]);
});
