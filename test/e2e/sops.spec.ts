import { sopRoutes } from '@siteroll/core/contracts/sops';
import { renderScene } from '../../dev/demo/images/renderScene';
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
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';
import { pickFromLibrary } from './helpers/photos';
import { restartApp } from './helpers/restart';

const title = 'Restart the boiler';

function getStepInput(page, number) {
  return page.getByRole('textbox', { name: `Step ${number}` });
}

async function fillNewSop(page) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getStepInput(page, 1).fill('Press reset');
  await pressButton(page, 'Add step');
  await getStepInput(page, 2).fill('Check the gauge');
  await pressButton(page, 'Add photo to step 2');
  await pickFromLibrary(page, {
    'boiler.jpg': await renderScene('boilerRoom', { width: 640 }),
  });
  await expect(getButton(page, 'Remove photo from step 2')).toBeVisible();
}

async function openNewSop(page, owner, site) {
  await createSiteClient(owner, site).callRoute(sopRoutes.create, {
    body: {
      title,
      steps: [{ text: 'Press reset' }, { text: 'Check the gauge' }],
    },
  });
  await openModule(page, owner, 'sops');
  await pressButton(page, /^Restart the boiler/);
}

test('modules: the owner adds, reorders and deletes an SOP', async ({
  page,
  owner,
  site: _site,
}) => {
  await openModule(page, owner, 'sops');
  await expect(getVisibleText(page, 'No procedures yet')).toBeVisible();
  await saveScreenshots(page, 'sops-empty');
  await pressButton(page, 'Add procedure');
  await fillNewSop(page);
  await saveScreenshots(page, 'sops-form');
  await pressButton(page, 'Save');

  await pressButton(page, /Restart the boiler 2 steps · 1 photo/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Move step 2 up');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('checkbox', { name: 'Step 1: Check the gauge' }),
  ).toBeVisible();
  await expect(getButton(page, 'Photo for step 1')).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, `Delete “${title}”?`), 'Delete');
  await expect(getVisibleText(page, 'No procedures yet')).toBeVisible();
});

test("modules: a member's progress in an SOP survives a restart", async ({
  page,
  demo,
}) => {
  await openModule(page, demo.rosa, 'sops');
  await pressButton(page, /^Restart the boiler/);
  await page.getByRole('checkbox', { name: /^Step 1/ }).click();
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await saveScreenshots(page, 'sops-detail');
  await pressButton(page, 'Mark step 2 done');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '2 of 4 done')).toBeVisible();
  await saveScreenshots(page, 'sops');

  await restartApp(page);
  await openTile(page, 'sops');
  await pressButton(page, /^Restart the boiler/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('modules: a checked step stays checked after a reorder', async ({
  page,
  owner,
  site,
}) => {
  await openNewSop(page, owner, site);
  await pressButton(page, 'Mark step 1 done');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Move step 1 down');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('checkbox', { name: 'Step 2: Press reset' }),
  ).toBeChecked();
});

test('modules: Start over clears the progress in an SOP', async ({
  page,
  owner,
  site,
}) => {
  await openNewSop(page, owner, site);
  await pressButton(page, 'Mark step 1 done');
  await pressButton(page, 'Mark step 2 done');
  await expect(getVisibleText(page, 'All steps done')).toBeVisible();
  await pressButton(page, 'Start over');
  await expect(getVisibleText(page, '0 of 2 done')).toBeVisible();
});

test('modules: Undo restores a removed step', async ({ page, owner, site }) => {
  await openNewSop(page, owner, site);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove step 1');
  await expect(getStepInput(page, 1)).toHaveValue('Check the gauge');
  await pressButton(page, 'Undo');
  await expect(getStepInput(page, 1)).toHaveValue('Press reset');
});

test('modules: blank steps are dropped unless no other step remains', async ({
  page,
  owner,
  site,
}) => {
  await openNewSop(page, owner, site);
  await pressButton(page, 'Edit');
  await getStepInput(page, 1).fill(' ');
  await getStepInput(page, 2).fill('');
  await pressButton(page, 'Save');
  await expect(
    getVisibleText(page, 'Say what to do in this step.'),
  ).toBeVisible();
  await getStepInput(page, 2).fill('Call for service');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox')).toHaveText([/Call for service/]);
});

test('offline: an SOP with a photo is added and sent on reconnect', async ({
  page,
  owner,
  site,
}) => {
  await openModule(page, owner, 'sops');
  await pressButton(page, 'Add procedure');
  await setOffline(page, true);
  await fillNewSop(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, /Restart the boiler.*Pending/)).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(sopRoutes.list))
    .toMatchObject([
      { steps: [{ photoId: null }, { photoId: expect.any(String) }] },
    ]);
});
