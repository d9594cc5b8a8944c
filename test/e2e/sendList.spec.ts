import { createHash } from 'node:crypto';
import { isBeside, parsePdf } from '../helpers/pdf';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { waitForStoredKey, readShareSheet } from './helpers/device';
import { expect } from './helpers/fixtures';
import { waitForUpload } from './helpers/photos';
import { restartApp } from './helpers/restart';
import { getRadio, openBoard, test } from './helpers/tasks';

const EXPECTED_TEXT = `Hi Theo, 3 unfinished tasks at Maple Court:

1. Leak under bathroom sink - Unit 4B, Bathroom - due Jan 4 (3 days late) - photo 1

2. Damp patch above sofa - Unit 4B, Living room - due Jan 8 - photo 2

3. Garbage disposal jammed - Unit 2A - On Hold`;

const EXPECTED_TEXT_WITHOUT_FIRST_PHOTO = EXPECTED_TEXT.replace(
  ' - photo 1',
  '',
).replace('photo 2', 'photo 1');

async function openSendList(page, user) {
  await openBoard(page, user);
  await pressButton(page, 'Send list');
  await getRadio(page, 'Theo · 3').click();
}

async function shareList(page) {
  await pressButton(page, 'Share');
  return readShareSheet(page);
}

function describeFile({ name, bytes }) {
  return { name, sha256: createHash('sha256').update(bytes).digest('hex') };
}

test('send list: the exact text and the photos reach the share sheet', async ({
  page,
  board,
}) => {
  await openSendList(page, board.owner);
  await saveScreenshots(page, 'send-list');
  const { text, files } = await shareList(page);
  expect(text).toBe(EXPECTED_TEXT);
  expect(files.map(describeFile)).toEqual([
    {
      name: 'Photo 1 - Leak under bathroom sink.jpg',
      sha256: board.leakPhoto.sha256,
    },
    {
      name: 'Photo 2 - Damp patch above sofa.jpg',
      sha256: board.dampPhoto.sha256,
    },
  ]);
});

test('send list: the latest markup copy is sent in place of its original', async ({
  page,
  board,
}) => {
  const copy = await board.uploadPhoto('livingRoom', {
    variant: 1,
    originalId: board.dampPhoto.id,
  });
  await openSendList(page, board.rosa);
  const { files } = await shareList(page);
  expect(files.map(describeFile)).toMatchObject([
    { sha256: board.leakPhoto.sha256 },
    { sha256: copy.sha256 },
  ]);
});

test.describe('a markup copy drawn on the task', () => {
  test.beforeEach(async ({ page, board }) => {
    await openBoard(page, board.theo);
    await pressButton(page, /^Leak under bathroom sink/);
    await pressButton(page, 'Mark up photo 1');
    await getRadio(page, 'Circle').click();
    await page.getByLabel('Photo with 0 marks').click();
  });

  /** Starts in the viewer. Returns the hash of the first shared photo. */
  async function shareFirstPhoto(page) {
    await expect(getButton(page, 'Mark up')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, 'Photo 1')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Send list');
    await getRadio(page, 'Theo · 3').click();
    const files = (await shareList(page)).files.map(describeFile);
    expect(files).toHaveLength(2);
    return files[0].sha256;
  }

  test('send list: is sent before it has uploaded', async ({ page, board }) => {
    await page.route('**/photos', route => route.abort());
    await pressButton(page, 'Save copy');
    await expect(
      getVisibleText(page, 'Copy saved. The original is unchanged.'),
    ).toBeVisible();

    expect(await shareFirstPhoto(page)).not.toBe(board.leakPhoto.sha256);
  });

  test('send list: is sent after its upload, before the tasks are refetched', async ({
    page,
    board,
  }) => {
    await page.route(/\/tasks\b/, route => route.abort());
    const upload = waitForUpload(page);
    await pressButton(page, 'Save copy');
    await upload;

    expect(await shareFirstPhoto(page)).not.toBe(board.leakPhoto.sha256);
  });
});

test('send list: unchecking a photo renumbers the others, also in edited text', async ({
  page,
  board,
}) => {
  await openSendList(page, board.owner);
  await pressButton(page, 'Edit');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(`${EXPECTED_TEXT}\n\nThanks!`);
  await page.getByRole('checkbox', { name: /^Photo 1/ }).click();
  await saveScreenshots(page, 'send-list-editing');
  const { text, files } = await shareList(page);
  expect(text).toBe(`${EXPECTED_TEXT_WITHOUT_FIRST_PHOTO}\n\nThanks!`);
  expect(files.map(describeFile)).toEqual([
    {
      name: 'Photo 1 - Damp patch above sofa.jpg',
      sha256: board.dampPhoto.sha256,
    },
  ]);
});

test('send list: a photo that fails to download is named and can be excluded', async ({
  page,
  board,
}) => {
  await page.route(`**/${board.leakPhoto.id}/image`, route => route.abort());
  await openSendList(page, board.owner);
  await pressButton(page, 'Share');
  await expect(page.getByRole('alert')).toContainText(
    'Couldn’t get photo 1 (Leak under bathroom sink).',
  );
  await saveScreenshots(page, 'send-list-failed');
  await pressButton(page, 'Leave out');
  expect((await shareList(page)).text).toBe(EXPECTED_TEXT_WITHOUT_FIRST_PHOTO);
});

test('send list: a stalled download shows progress and can be stopped', async ({
  page,
  board,
}) => {
  await page.route(`**/${board.dampPhoto.id}/image`, () => {});
  await openSendList(page, board.owner);
  await pressButton(page, 'Share');
  await expect(getVisibleText(page, 'Getting photos: 1 of 2')).toBeVisible();
  await saveScreenshots(page, 'send-list-progress');
  await pressButton(page, 'Stop');
  await expect(getButton(page, 'Share')).toBeEnabled();
});

test('send list: Copy text and one PDF, each photo beside its task, are on the same screen', async ({
  page,
  board,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSendList(page, board.owner);
  await pressButton(page, 'Copy text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(EXPECTED_TEXT);

  await page.getByRole('switch', { name: 'Send as one PDF' }).click();
  const { files } = await shareList(page);
  expect(files.map(file => file.name)).toEqual([
    'Tasks for Theo Marsh - Maple Court.pdf',
  ]);
  const pdf = await parsePdf(files[0].bytes);
  expect(pdf.images).toHaveLength(2);
  expect(
    isBeside(pdf.images[0], pdf.findText('1. Leak under bathroom sink')),
  ).toBe(true);
  expect(
    isBeside(pdf.images[1], pdf.findText('2. Damp patch above sofa')),
  ).toBe(true);
  expect(pdf.text).toContain('3. Garbage disposal jammed');
});

test('send list: after sharing, the next person with unfinished tasks is offered', async ({
  page,
  board,
}) => {
  await openSendList(page, board.owner);
  await shareList(page);
  await saveScreenshots(page, 'send-list-next');
  await pressButton(page, 'Next: Rosa');
  expect((await shareList(page)).text).toBe(
    'Hi Rosa, 1 unfinished task at Maple Court:\n\n1. Clean entry steps',
  );
  await expect(
    getVisibleText(page, 'Rosa’s list was shared. That’s everyone.'),
  ).toBeVisible();
});

test('send list: a person with no unfinished tasks gets an empty state', async ({
  page,
  board,
}) => {
  await openSendList(page, board.owner);
  await getRadio(page, 'Jordan').click();
  await expect(
    getVisibleText(page, 'Jordan has nothing left to do'),
  ).toBeVisible();
  await expect(getButton(page, 'Share')).toHaveCount(0);
  await saveScreenshots(page, 'send-list-empty');
});

test('send list: a task added from the empty state appears in that list', async ({
  page,
  board,
}) => {
  await openSendList(page, board.owner);
  await getRadio(page, 'Jordan').click();
  await pressButton(page, 'Add a task for Jordan');
  await page.getByLabel('Title', { exact: true }).fill('Order keys');
  await pressButton(page, 'Save');
  await expect(page.getByText('1. Order keys')).toBeVisible();
});

test('send list: an owner without a team is offered an invite', async ({
  page,
  owner,
  site: _site,
}) => {
  await openBoard(page, owner);
  await pressButton(page, 'Send list');
  await pressButton(page, 'Invite someone');
  await expect(page.getByLabel('E-mail addresses')).toBeVisible();
});

test('send list: the text is available offline once the board has loaded', async ({
  page,
  board,
}) => {
  await openBoard(page, board.owner);
  await expect(
    page.getByRole('img', { name: 'Assigned to Rosa Alvarez' }),
  ).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Send list');
  await getRadio(page, 'Theo · 3').click();
  await expect(getVisibleText(page, EXPECTED_TEXT)).toBeVisible();
});

test.describe('with 100 more unfinished tasks', () => {
  test.beforeEach(async ({ board }) => {
    for (let index = 0; index < 100; index++) {
      await board.createTask({ title: `Task ${index}`, dueDate: '2027-02-01' });
    }
  });

  /** Opens only Home until `person`'s list is stored, then restarts with no connection. */
  async function openSendListOffline(page, user, person) {
    await openApp(page, user);
    await waitForStoredKey(page, person.id);
    await setOffline(page, true);
    await restartApp(page);
    await openTile(page, 'tasks');
    await pressButton(page, 'Send list');
    await getRadio(page, 'Theo · 3').click();
  }

  test('send list: a list that was never opened is whole offline', async ({
    page,
    board,
  }) => {
    await openSendListOffline(page, board.owner, board.theo);
    await expect(getVisibleText(page, EXPECTED_TEXT)).toBeVisible();
  });

  test('send list: a partial list says so until the connection returns', async ({
    page,
    board,
  }) => {
    const listUrl = new RegExp(`assigneeId=${board.theo.id}`);
    await page.route(listUrl, route => route.abort());
    await openSendListOffline(page, board.owner, board.rosa);
    await expect(
      getVisibleText(page, /^This phone may not have all of Theo’s tasks/),
    ).toBeVisible();
    await expect(
      getVisibleText(page, /^Hi Theo, 2 unfinished .*may be incomplete/),
    ).toBeVisible();
    await saveScreenshots(page, 'send-list-partial');

    await page.unroute(listUrl);
    await setOffline(page, false);
    await expect(getVisibleText(page, EXPECTED_TEXT)).toBeVisible();
  });
});

test('send list: of 100 photos, 12 are mounted and the rest open in a sheet', async ({
  page,
  board,
}) => {
  const client = createPhotoClient(board.owner, board.site);
  for (const title of ['Paint the hall', 'Paint the stairs']) {
    const photoIds = [];
    while (photoIds.length < 49) {
      photoIds.push((await client.uploadPhoto()).id);
    }
    await board.createTask({ title, photoIds, assigneeId: board.theo.id });
  }
  await openBoard(page, board.owner);
  await pressButton(page, 'Send list');
  await getRadio(page, 'Theo · 5').click();
  await expect(page.getByRole('checkbox')).toHaveCount(12);
  await pressButton(page, 'See all 100 photos');
  await page.getByRole('checkbox', { name: /^Photo 14:/ }).click();
  await expect(
    page.getByRole('dialog', { name: 'Photos · 99 attached' }),
  ).toBeVisible();
  await saveScreenshots(page, 'send-list-all-photos');
});
