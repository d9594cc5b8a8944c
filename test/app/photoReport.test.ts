import { createI18n } from '../../src/i18n/createI18n';
import {
  countDaysApart,
  findCounterpartId,
} from '../../src/services/compare/photoPair';
import { buildReportHtml } from '../../src/services/photoReport/reportHtml';
import { buildReportOutline } from '../../src/services/photoReport/reportOutline';

const TIME_ZONE = 'America/New_York';

function createPhoto(id, takenAt, fields = {}) {
  return {
    id,
    takenAt,
    uploadedAt: takenAt,
    hasCaptureTime: true,
    isMarkup: false,
    originalId: null,
    retakeOfId: null,
    unit: '4B',
    sha256: 'a'.repeat(64),
    ...fields,
  };
}

const moveIn = createPhoto('moveIn', '2026-10-02T15:00:00.000Z');
const inspection = createPhoto('inspection', '2026-11-09T15:00:00.000Z');
const kitchen = createPhoto('kitchen', '2027-01-07T14:00:00.000Z');
const bedroom = createPhoto('bedroom', '2027-01-07T14:30:00.000Z');
const retake = createPhoto('retake', '2027-01-07T15:00:00.000Z', {
  retakeOfId: 'moveIn',
});
const copy = createPhoto('copy', retake.takenAt, {
  isMarkup: true,
  originalId: 'retake',
});
const timeline = [retake, bedroom, kitchen, inspection, moveIn];

function buildReportText(photos) {
  const html = buildReportHtml(createI18n(), {
    site: { name: 'Maple Court', timeZone: TIME_ZONE },
    authorName: 'Jordan Lee',
    today: '2027-01-08',
    isPair: false,
    items: photos.map(photo => ({ photo, image: { dataUri: 'data:,' } })),
  });
  return html.replace(/(<[^>]+>|\s)+/g, ' ');
}

describe('comparison', () => {
  test.each([
    ['a retake', 'its earlier photo', retake, 'moveIn'],
    ['a retaken photo', 'its retake', moveIn, 'retake'],
    ['a markup copy', 'that of its original', copy, 'moveIn'],
    [
      'any other photo',
      'the latest photo of an earlier day',
      bedroom,
      'inspection',
    ],
  ])(
    'the default counterpart of %s is %s',
    (_subject, _outcome, photo, expectedId) => {
      expect(findCounterpartId(photo, timeline, TIME_ZONE)).toBe(expectedId);
    },
  );

  test('days apart are calendar days in the time zone of the site', () => {
    const before = createPhoto('before', '2027-01-08T04:50:00.000Z');
    const after = createPhoto('after', '2027-01-08T05:10:00.000Z');
    expect(countDaysApart({ before, after }, TIME_ZONE)).toBe(1);
  });
});

describe('report outline', () => {
  test('pairs are numbered first, then the other photos by taken time', () => {
    const { numbersById } = buildReportOutline([copy, ...timeline], false);
    expect([...numbersById.keys()]).toEqual([
      'moveIn',
      'retake',
      'inspection',
      'kitchen',
      'bedroom',
      'copy',
    ]);
  });

  test('a photo in two pairs has one number', () => {
    const { numbersById } = buildReportOutline(
      [moveIn, retake, { ...inspection, retakeOfId: 'moveIn' }],
      false,
    );
    expect(Object.fromEntries(numbersById)).toEqual({
      moveIn: 1,
      inspection: 2,
      retake: 3,
    });
  });

  test('a retake is unpaired when its earlier photo is not in the report', () => {
    expect(buildReportOutline([retake], false)).toMatchObject({
      pairs: [],
      unpairedPhotos: [retake],
    });
  });
});

describe('report text', () => {
  test('an unknown taken time is not replaced by the upload time', () => {
    expect(buildReportText([{ ...moveIn, hasCaptureTime: false }])).toContain(
      'Taken Unknown, so filed by upload time Uploaded Fri, Oct 2, 2026, 11:00 AM',
    );
  });

  test('a markup copy refers to its original by number', () => {
    expect(buildReportText([moveIn, retake, copy])).toContain(
      'Marked-up copy of photo 2',
    );
  });

  test('a redaction is disclosed', () => {
    expect(buildReportText([{ ...moveIn, redacted: true }])).toContain(
      'Numbers covered',
    );
  });
});
