import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { isBeside, parsePdf } from '../helpers/pdf';
import { createPlainJpeg } from '../helpers/testImages';
import { waitUntil } from '../helpers/waitUntil';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { installSpeechRecognition, readDeviceStorage } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import { pickFromLibrary } from './helpers/photos';
import { restartApp } from './helpers/restart';
import {
  exportPdf,
  fetchLatestWalkthrough,
  fetchSegmentTexts,
  getSegmentCards,
} from './helpers/walkthroughs';

async function openWalkthroughs(page, user, speechOptions?) {
  await openApp(page, user);
  await openTile(page, 'walkthroughs');
  await expect(getVisibleText(page, 'No walkthroughs yet')).toBeVisible();
  return installSpeechRecognition(page, speechOptions);
}

async function startRecording(page) {
  await pressButton(page, 'Start a walkthrough');
  await pressButton(page, 'Start recording');
}

async function openCamera(page) {
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: 'Camera' })).toBeVisible();
}

async function takePhoto(page) {
  const segmentCount = await getSegmentCards(page).count();
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await expect(getSegmentCards(page)).toHaveCount(segmentCount + 1);
  await expect(getButton(page, 'Finish')).toBeEnabled();
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Restarts the app offline, in the middle of the utterance after the first photo. */
async function interruptRecording(page, user) {
  const speech = await openWalkthroughs(page, user);
  await setOffline(page, true);
  await startRecording(page);
  await speech.speakPhrase('the hall is fine');
  await takePhoto(page);
  await speech.speakPhrase('the boiler drips');
  await expect
    .poll(async () => {
      const { values } = await readDeviceStorage(page);
      return values.some(({ bytes }) => bytes.includes('boiler drips'));
    })
    .toBe(true);
  await restartApp(page);
  await openTile(page, 'walkthroughs');
  await pressButton(page, /Not finished/);
  return speech;
}

test('acceptance 12: the PDF places each photo beside its transcript segment', async ({
  page,
  owner,
  site: _site,
}) => {
  const speech = await openWalkthroughs(page, owner);
  await saveScreenshots(page, 'walkthroughs-empty');
  await pressButton(page, 'Start a walkthrough');
  await pressButton(page, 'Unit: No unit');
  await page.getByRole('radio', { name: 'Unit 4B' }).click();
  await saveScreenshots(page, 'walkthrough-start');
  await pressButton(page, 'Start recording');
  await expect(getVisibleText(page, 'Say what you see')).toBeVisible();
  await saveScreenshots(page, 'walkthrough-listening');
  await speech.speakPhrase('kitchen is clean');
  await speech.endSession();
  await speech.speakPhrase('the left cabinet hinge is loose');
  await takePhoto(page);
  await speech.speakPhrase('the living room has new paint');
  await takePhoto(page);
  await speech.speakPhrase('leaving now');
  await speech.endSession();
  await speech.speakPhrase('the keys are with the tenant');
  await expect(page.getByTestId('transcript')).toHaveText(
    'Leaving now. the keys are with the tenant',
  );
  await saveScreenshots(page, 'walkthrough-recording');
  await pressButton(page, 'Finish');

  const pdf = await parsePdf(await exportPdf(page));
  const adjacentImageIndexes = [
    'Kitchen is clean',
    'living room',
    'Leaving now',
  ].map(text =>
    pdf.images.findIndex(image => isBeside(image, pdf.findText(text))),
  );
  expect(pdf.images).toHaveLength(2);
  expect(adjacentImageIndexes).toEqual([0, 1, -1]);
});

test('recording pauses while the camera is open and resumes after the shot', async ({
  page,
  owner,
  site: _site,
}) => {
  const speech = await openWalkthroughs(page, owner);
  await startRecording(page);
  await expect.poll(speech.isListening).toBe(true);
  await openCamera(page);
  expect(await speech.isListening()).toBe(false);
  await pressButton(page, 'Take photo');
  await expect.poll(speech.isListening).toBe(true);
});

test('recording pauses while the app is in the background', async ({
  page,
  owner,
  site: _site,
}) => {
  const speech = await openWalkthroughs(page, owner);
  await startRecording(page);
  await speech.speakPhrase('before the call');
  await setVisibility(page, 'hidden');
  await expect.poll(speech.isListening).toBe(false);
  await setVisibility(page, 'visible');
  await speech.speakPhrase('after it');
  await expect(page.getByTestId('transcript')).toHaveText(
    'Before the call. after it',
  );
});

test('a member who starts with a photo gets the words that follow each photo', async ({
  page,
  server,
  owner,
  site,
}) => {
  const member = await server.createMember(site, { modules: ['walkthroughs'] });
  const speech = await openWalkthroughs(page, member);
  await startRecording(page);
  await takePhoto(page);
  await speech.speakPhrase('the front door');
  await takePhoto(page);
  await speech.speakPhrase('the hall');
  await pressButton(page, 'Finish');
  await expect
    .poll(() => fetchSegmentTexts(owner, site))
    .toEqual(['The front door.', 'The hall.']);
});

test('a denied microphone offers photos-only mode with typed notes', async ({
  page,
  owner,
  site,
}) => {
  await openWalkthroughs(page, owner, { isMicrophoneAllowed: false });
  await startRecording(page);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await saveScreenshots(page, 'walkthrough-microphone-denied');
  await pressButton(page, 'Continue with photos only');
  await page.getByLabel('Note', { exact: true }).fill('Cracked tile');
  await takePhoto(page);
  await saveScreenshots(page, 'walkthrough-photos-only');
  await expect
    .poll(() => fetchLatestWalkthrough(owner, site))
    .toMatchObject({
      segments: [{ text: 'Cracked tile', photoId: expect.any(String) }],
    });
});

test('a recognizer with no connection stops recording and keeps the words', async ({
  page,
  owner,
  site: _site,
}) => {
  const speech = await openWalkthroughs(page, owner);
  await startRecording(page);
  await speech.speakPhrase('going downstairs');
  // One session with words, one failed session and four retries.
  for (let index = 0; index < 6; index++) {
    await speech.endSession('network');
  }
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(
    'Going downstairs.',
  );
  await saveScreenshots(page, 'walkthrough-speech-failed');
});

test('recording continues from the text that was corrected after Stop', async ({
  page,
  owner,
  site: _site,
}) => {
  const speech = await openWalkthroughs(page, owner);
  await startRecording(page);
  await speech.speakPhrase('the sealing');
  await pressButton(page, 'Stop');
  await page.getByLabel('Note', { exact: true }).fill('The ceiling');
  await pressButton(page, 'Record');
  await speech.speakPhrase('is dry');
  await expect(page.getByTestId('transcript')).toHaveText('The ceiling is dry');
});

test('offline: a walkthrough continues after a restart', async ({
  page,
  owner,
  site,
}) => {
  const speech = await interruptRecording(page, owner);
  await saveScreenshots(page, 'walkthrough-unfinished');
  await pressButton(page, 'Continue');
  await speech.speakPhrase('from the valve');
  await takePhoto(page);
  await pressButton(page, 'Finish');
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => fetchSegmentTexts(owner, site))
    .toEqual(['The hall is fine.', 'The boiler drips. From the valve.']);
});

test('offline: a walkthrough is finished after a restart with its last words', async ({
  page,
  owner,
  site,
}) => {
  await interruptRecording(page, owner);
  await pressButton(page, 'Finish');
  await setOffline(page, false);
  await expect
    .poll(() => fetchLatestWalkthrough(owner, site))
    .toMatchObject({
      summary: 'The boiler drips.',
      finishedAt: expect.any(String),
      segments: [{ text: 'The hall is fine.' }, { text: 'The boiler drips.' }],
    });
});

test.describe('a finished walkthrough', () => {
  async function finishOffline(page, user) {
    const speech = await openWalkthroughs(page, user);
    await setOffline(page, true);
    await startRecording(page);
    await speech.speakPhrase('the hinge is lose');
    await takePhoto(page);
    await pressButton(page, 'Finish');
    return speech;
  }

  async function recordMore(page, speech) {
    await pressButton(page, 'Record more');
    await speech.speakPhrase('the boiler drips');
    await takePhoto(page);
    await speech.speakPhrase('the gate sticks');
    await pressButton(page, 'Finish');
    await expect(getButton(page, 'Export PDF')).toBeVisible();
  }

  test('offline: more recording keeps edited words and extends the summary', async ({
    page,
    owner,
    site,
  }) => {
    const speech = await finishOffline(page, owner);
    await expect(getButton(page, 'Export PDF')).toBeVisible();
    await pressButton(page, /The hinge is lose/);
    await page.getByLabel('Words', { exact: true }).fill('The hinge is loose.');
    await pressButton(page, 'Save');
    await recordMore(page, speech);
    await setOffline(page, false);
    const expectedTexts = [
      'The hinge is loose.',
      'The boiler drips.',
      'The gate sticks.',
    ];
    await expect
      .poll(() => fetchLatestWalkthrough(owner, site))
      .toMatchObject({
        summary: expectedTexts.join('\n'),
        segments: expectedTexts.map(text => ({ text })),
      });
  });

  for (const summary of ['Ready to let.', '']) {
    test(`offline: more recording keeps the edited summary "${summary}"`, async ({
      page,
      owner,
      site,
    }) => {
      const speech = await finishOffline(page, owner);
      await pressButton(page, 'Edit');
      await page.getByRole('textbox', { name: 'Summary' }).fill(summary);
      await pressButton(page, 'Save');
      await recordMore(page, speech);
      await setOffline(page, false);
      // The second Finish is the last change that is sent.
      await waitUntil(async () => {
        const walkthrough = await fetchLatestWalkthrough(owner, site);
        return walkthrough?.finishedAt >= walkthrough?.segments[2]?.at;
      });
      expect(await fetchLatestWalkthrough(owner, site)).toMatchObject({
        summary,
        segments: [{}, {}, { text: 'The gate sticks.' }],
      });
    });
  }

  test('offline: words of an interrupted continuation mark it as not finished', async ({
    page,
    owner,
    site,
  }) => {
    const speech = await finishOffline(page, owner);
    await pressButton(page, 'Record more');
    await speech.speakPhrase('the boiler drips');
    await pressButton(page, 'Back');
    await expect(getButton(page, 'Continue')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /Not finished/);
    await pressButton(page, 'Finish');
    await setOffline(page, false);
    await expect
      .poll(() => fetchSegmentTexts(owner, site))
      .toEqual(['The hinge is lose.', 'The boiler drips.']);
  });

  test('words still follow their photo when recording continues', async ({
    page,
    owner,
    site,
  }) => {
    const speech = await openWalkthroughs(page, owner);
    await startRecording(page);
    await takePhoto(page);
    await pressButton(page, 'Finish');
    await pressButton(page, 'Record more');
    await speech.speakPhrase('the hall is fine');
    await takePhoto(page);
    await expect
      .poll(() => fetchSegmentTexts(owner, site))
      .toEqual(['The hall is fine.', '']);
  });
});

test('offline: the PDF embeds 40 unsent photos, each beside its segment, and is stored on reconnect', async ({
  page,
  owner,
  site,
}) => {
  test.slow();
  const jpeg = await createPlainJpeg();
  const texts = Array.from(
    { length: 40 },
    (_item, index) => `Window ${index + 1}.`,
  );
  const speech = await openWalkthroughs(page, owner);
  await setOffline(page, true);
  await startRecording(page);
  for (const [index, text] of texts.entries()) {
    await speech.speakPhrase(text);
    await pickFromLibrary(page, { 'window.jpg': jpeg });
    await expect(getSegmentCards(page)).toHaveCount(index + 1);
  }
  // The summary quotes only this sentence, so each of `texts` occurs once in the PDF.
  await speech.speakPhrase('the gate is broken');
  await pressButton(page, 'Finish');

  const bytes = await exportPdf(page);
  const pdf = await parsePdf(bytes);
  expect(pdf.images).toHaveLength(40);
  expect(
    texts.filter((text, index) =>
      isBeside(pdf.images[index], pdf.findText(text)),
    ),
  ).toEqual(texts);

  await setOffline(page, false);
  await expect
    .poll(() => fetchLatestWalkthrough(owner, site))
    .toMatchObject({ pdfUrl: expect.any(String) });
  const { id: walkthroughId } = await fetchLatestWalkthrough(owner, site);
  const response = await owner.sendRequest(walkthroughRoutes.getPdf, {
    params: { siteId: site.id, walkthroughId },
  });
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});
