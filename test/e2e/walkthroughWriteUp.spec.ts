import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { buildSummary } from '@siteroll/core/walkthroughs/summary';
import { uploadScene } from '../../dev/demo/uploadScene';
import { markupColors } from '../../src/theme/colors';
import { extractJpegs, parsePdf } from '../helpers/pdf';
import { createSiteClient } from '../helpers/siteClient';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';
import { findColorBounds, saveMarkedCopy } from './helpers/markup';
import { waitForUpload } from './helpers/photos';
import {
  exportPdf,
  fetchLatestWalkthrough,
  fetchSegmentTexts,
  getSegmentCards,
} from './helpers/walkthroughs';

const kitchenText = 'The cabinet hinge is loose. Now the living room.';
const livingRoomText = 'The paint is new.';

async function seedWalkthrough(
  owner,
  site,
  { title = 'Inspection', text = kitchenText } = {},
) {
  const uploadPhoto = async scene =>
    (await uploadScene(owner, site, scene, { width: 640 })).id;
  const segments = [
    { text, photoId: await uploadPhoto('kitchen') },
    { text: livingRoomText, photoId: await uploadPhoto('livingRoom') },
  ];
  return createSiteClient(owner, site).callRoute(walkthroughRoutes.create, {
    body: {
      title,
      unit: '4B',
      segments,
      summary: buildSummary(segments),
      finishedAt: new Date().toISOString(),
    },
  });
}

async function openWriteUp(page, user, { siteId, id }) {
  await openApp(
    page,
    user,
    buildRecordLink(siteId, { type: 'walkthrough', id }),
  );
  await expect(getSegmentCards(page)).toHaveCount(2);
}

async function editLivingRoomText(page, text) {
  await pressButton(page, /The paint is new/);
  await page.getByLabel('Words', { exact: true }).fill(text);
  await saveScreenshots(page, 'walkthrough-edit-words');
  await pressButton(page, 'Save');
}

test('the demo lists walkthroughs that open as write-ups', async ({
  page,
  demo,
}) => {
  await openApp(page, demo.owner);
  await openTile(page, 'walkthroughs');
  await expect(getButton(page, /Turnover check/)).toBeVisible();
  await saveScreenshots(page, 'walkthroughs');
  await pressButton(page, /Six-month inspection/);
  await expect(getSegmentCards(page)).toHaveCount(3);
  await saveScreenshots(page, 'walkthrough-write-up');
});

test('a generated summary follows an edited segment', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await editLivingRoomText(page, 'The paint is peeling.');
  await expect
    .poll(() => fetchLatestWalkthrough(owner, site))
    .toMatchObject({
      summary: 'The cabinet hinge is loose.\nThe paint is peeling.',
      segments: [{ text: kitchenText }, { text: 'The paint is peeling.' }],
    });
});

test('an edited summary is kept when a segment changes', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Summary' }).fill('Ready to let.');
  await saveScreenshots(page, 'walkthrough-edit');
  await pressButton(page, 'Save');
  await editLivingRoomText(page, 'The paint is peeling.');
  expect((await parsePdf(await exportPdf(page))).text).toContain(
    'Ready to let.',
  );
});

test('the last sentence moves to the next photo', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await pressButton(page, 'Options for note 1');
  await saveScreenshots(page, 'walkthrough-segment-menu');
  await pressButton(page, 'Move words to the next photo');
  await saveScreenshots(page, 'walkthrough-move-words');
  await pressButton(page, 'Move 4 words');
  await expect
    .poll(() => fetchSegmentTexts(owner, site))
    .toEqual([
      'The cabinet hinge is loose.',
      'Now the living room. The paint is new.',
    ]);
});

test('the words up to a tapped word move to the previous photo', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await pressButton(page, 'Options for note 2');
  await pressButton(page, 'Move words to the previous photo');
  await getVisibleText(getDialog(page, 'Move words'), 'paint').click();
  await pressButton(page, 'Move 2 words');
  await expect
    .poll(() => fetchSegmentTexts(owner, site))
    .toEqual([`${kitchenText} The paint`, 'is new.']);
});

test('a segment becomes a task with its photo and unit', async ({
  page,
  owner,
  site,
}) => {
  const walkthrough = await seedWalkthrough(owner, site);
  await openWriteUp(page, owner, walkthrough);
  await pressButton(page, 'Options for note 1');
  await pressButton(page, 'Make a task');
  await pressButton(page, 'Save');
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(taskRoutes.list))
    .toMatchObject([
      {
        title: expect.stringMatching(/hinge/i),
        unit: '4B',
        photoIds: [walkthrough.segments[0].photoId],
      },
    ]);
});

test('markup in a title, summary or transcript stays text in the PDF', async ({
  page,
  owner,
  site,
}) => {
  const title = '<b>Hall</b> & stairs';
  const text = '<img src=x><style>*{display:none}</style> leak';
  await openWriteUp(
    page,
    owner,
    await seedWalkthrough(owner, site, { title, text }),
  );
  const pdf = await parsePdf(await exportPdf(page));
  expect(pdf.text).toContain(title);
  expect(pdf.text.split(text).length - 1).toBe(2);
});

test('the PDF shows an uploaded markup copy before the walkthrough is refetched', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await pressButton(page, 'Open photo 2');
  await page.route('**/walkthroughs/*', route => route.abort());
  const upload = waitForUpload(page);
  await saveMarkedCopy(page);
  await upload;
  await pressButton(page, 'Back');

  const [, livingRoom] = await extractJpegs(await exportPdf(page));
  expect(await findColorBounds(livingRoom, markupColors.red)).toMatchObject({
    left: expect.closeTo(0.4, 1),
    right: expect.closeTo(0.6, 1),
  });
});

test('a segment longer than a page is complete in the PDF', async ({
  page,
  owner,
  site,
}) => {
  const words = Array.from({ length: 900 }, (_item, index) => `item${index}`);
  const text = `Fix the gate. ${words.join(' ')}`;
  await openWriteUp(page, owner, await seedWalkthrough(owner, site, { text }));
  const pdf = await parsePdf(await exportPdf(page));
  expect(pdf.text.match(/item\d+/g)).toEqual(words);
});

test('the stored PDF is shared again after a restart', async ({
  page,
  owner,
  site,
}) => {
  const walkthrough = await seedWalkthrough(owner, site);
  await openWriteUp(page, owner, walkthrough);
  const exportedBytes = await exportPdf(page);
  await expect
    .poll(() => fetchLatestWalkthrough(owner, site))
    .toMatchObject({ pdfUrl: expect.any(String) });
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  await openWriteUp(page, owner, walkthrough);
  await saveScreenshots(page, 'walkthrough-stored-pdf');
  expect(exportedBytes.equals(await exportPdf(page, 'Share'))).toBe(true);
});

test('offline: photos that are not on the phone are omitted from the PDF only on request', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await setOffline(page, true);
  await pressButton(page, 'Export PDF');
  await expect(page.getByRole('alert')).toContainText(
    '2 photos couldn’t be loaded',
  );
  await saveScreenshots(page, 'walkthrough-export-failed');
  const pdf = await parsePdf(await exportPdf(page, 'Export anyway'));
  expect(pdf.text).toContain('This photo couldn’t be included.');
});

test('a lapsed site exports the PDF and offers no editing', async ({
  page,
  server,
  owner,
  site,
}) => {
  const walkthrough = await seedWalkthrough(owner, site);
  await server.expireTrial(site);
  await openWriteUp(page, owner, walkthrough);
  expect((await parsePdf(await exportPdf(page))).images).toHaveLength(2);
  await expect(
    getButton(page, /^(Edit|Delete|Options for|Record more)/),
  ).toHaveCount(0);
  await saveScreenshots(page, 'walkthrough-read-only');
});

test('modules: a member without Tasks can neither delete nor make a task', async ({
  page,
  server,
  owner,
  site,
}) => {
  const member = await server.createMember(site, { modules: ['walkthroughs'] });
  await openWriteUp(page, member, await seedWalkthrough(owner, site));
  await expect(getButton(page, 'Delete')).toBeHidden();
  await pressButton(page, 'Options for note 1');
  await expect(getButton(page, 'Edit words')).toBeVisible();
  await expect(getButton(page, 'Make a task')).toBeHidden();
});

test('only the author can record more', async ({
  page,
  server,
  owner,
  site,
}) => {
  await openWriteUp(
    page,
    await server.createMember(site),
    await seedWalkthrough(owner, site),
  );
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expect(getButton(page, 'Record more')).toBeHidden();
});

test('modules: the owner deletes a walkthrough', async ({
  page,
  owner,
  site,
}) => {
  await openWriteUp(page, owner, await seedWalkthrough(owner, site));
  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, 'Delete “Inspection”?'), 'Delete');
  await expect.poll(() => fetchLatestWalkthrough(owner, site)).toBeUndefined();
});
