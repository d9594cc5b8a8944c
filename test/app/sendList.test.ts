import { applyMarkupCopies } from '@siteroll/core/tasks/taskPhotos';
import fc from 'fast-check';
import { createI18n } from '../../src/i18n/createI18n';
import { buildListHtml } from '../../src/services/sendList/buildListHtml';
import { buildMessageParagraphs } from '../../src/services/sendList/buildMessage';
import { buildSendList } from '../../src/services/sendList/buildSendList';
import { loadAttachments } from '../../src/services/photos/loadAttachments';
import {
  extractEditedLines,
  resolveMessage,
} from '../../src/services/sendList/messageEdit';
import {
  findNextRecipient,
  listRecipients,
} from '../../src/services/sendList/recipients';

const i18n = createI18n();
const header = {
  recipientName: 'Theo Marsh',
  siteName: 'Maple Court',
  today: '2027-01-07',
};

function buildTask(fields, index = 0) {
  return {
    id: `task-${index}`,
    title: 'Leak',
    description: '',
    category: 'other',
    state: 'open',
    unit: null,
    room: null,
    dueDate: null,
    photoIds: [],
    markupIdsByPhotoId: {},
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

function buildList(tasks, excludedPhotoIds = []) {
  return buildSendList(header, tasks.map(buildTask), excludedPhotoIds);
}

function buildParagraphs(tasks, excludedPhotoIds = []) {
  return buildMessageParagraphs(i18n, buildList(tasks, excludedPhotoIds));
}

describe('a partial list', () => {
  const list = { ...buildList([{}]), isPartial: true };

  test('says so in its greeting', () => {
    expect(buildMessageParagraphs(i18n, list)[0]).toBe(
      'Hi Theo, 1 unfinished task at Maple Court (this list may be incomplete):',
    );
  });

  test('says so in its PDF', () => {
    expect(buildListHtml(i18n, list, new Map(), '')).toContain(
      'This list may be incomplete.',
    );
  });
});

describe('message', () => {
  test.each([
    [{}, '1. Leak'],
    [{ unit: '4B', room: 'Bathroom' }, '1. Leak - Unit 4B, Bathroom'],
    [{ unit: 'Main stage' }, '1. Leak - Main stage'],
    [{ dueDate: '2027-01-06' }, '1. Leak - due Jan 6 (1 day late)'],
    [{ dueDate: '2026-12-28' }, '1. Leak - due Dec 28, 2026 (10 days late)'],
    [{ dueDate: '2027-01-07' }, '1. Leak - due Jan 7 (today)'],
    [
      { dueDate: '2027-01-08', state: 'on_hold' },
      '1. Leak - due Jan 8 - On Hold',
    ],
    [{ photoIds: ['sink', 'floor'] }, '1. Leak - photos 1, 2'],
    [{ title: 'Leak\n\nat <sink> & {{tap}}' }, '1. Leak at <sink> & {{tap}}'],
  ])('formats %j', (fields, expectedLine) => {
    expect(buildParagraphs([fields])).toEqual([
      'Hi Theo, 1 unfinished task at Maple Court:',
      expectedLine,
    ]);
  });

  test('lists every state except complete, late first and undated last', () => {
    const { entries } = buildList([
      { title: 'Undated', state: 'request' },
      { title: 'Future', state: 'in_progress', dueDate: '2027-02-01' },
      { title: 'Complete', state: 'complete', dueDate: '2027-01-01' },
      { title: 'Late', state: 'on_hold', dueDate: '2027-01-02' },
    ]);
    expect(entries.map(entry => entry.task.title)).toEqual([
      'Late',
      'Future',
      'Undated',
    ]);
  });
});

describe('attachments', () => {
  test('each photo number is the position of that task’s photo among the files', () => {
    const photoIds = fc.shuffledSubarray(['sink', 'floor', 'wall', 'door']);
    fc.assert(
      fc.property(
        fc.array(fc.record({ photoIds })),
        photoIds,
        (tasks, excludedIds) => {
          const list = buildList(tasks, excludedIds);
          for (const { task, attachments } of list.entries) {
            const actualIds = attachments.map(
              ({ number }) => list.attachments[number - 1].id,
            );
            expect(actualIds.sort()).toEqual(
              task.photoIds.filter(id => !excludedIds.includes(id)).sort(),
            );
          }
        },
      ),
      { seed: 1 },
    );
  });

  test('a photo of two tasks is attached once', () => {
    expect(
      buildList([{ photoIds: ['sink'] }, { photoIds: ['sink'] }]).attachments,
    ).toHaveLength(1);
  });

  test('an unsent copy of a markup copy replaces the original', () => {
    const task = buildTask({
      photoIds: ['sink'],
      markupIdsByPhotoId: { sink: 'stored' },
    });
    const markupIdsByPhotoId = applyMarkupCopies(task, [
      { id: 'unsent', originalId: 'stored' },
      { id: 'unrelated', originalId: 'door' },
    ]);
    expect(
      buildList([{ ...task, markupIdsByPhotoId }]).attachments,
    ).toMatchObject([{ id: 'unsent' }]);
  });

  const { attachments } = buildList([{ photoIds: ['sink', 'floor', 'wall'] }]);

  test('loading reports every photo that failed', async () => {
    const loadContent = jest
      .fn()
      .mockRejectedValue(new Error('offline'))
      .mockResolvedValueOnce('bytes');
    const options = {
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    };
    await expect(
      loadAttachments(attachments, loadContent, options),
    ).rejects.toMatchObject({ photoIds: ['floor', 'wall'] });
  });

  test('loading starts no further photo after an abort', async () => {
    const controller = new AbortController();
    const loadContent = jest.fn(async () => controller.abort());
    const options = { signal: controller.signal, onProgress: jest.fn() };
    await expect(
      loadAttachments(attachments, loadContent, options),
    ).rejects.toThrow('aborted');
    expect(loadContent).toHaveBeenCalledTimes(1);
  });
});

describe('edited text', () => {
  const tasks = [
    { photoIds: ['sink'] },
    { title: 'Pay $& more', photoIds: ['wall'] },
  ];
  const baseParagraphs = buildParagraphs(tasks);
  const generatedText = baseParagraphs.join('\n\n');
  const edit = { text: `${generatedText}\n\nThanks!`, baseParagraphs };

  test('follows a renumbering of the photos', () => {
    expect(
      resolveMessage(buildParagraphs(tasks, ['sink']), edit),
    ).toMatchObject({
      text: `${baseParagraphs[0]}\n\n1. Leak\n\n2. Pay $& more - photo 1\n\nThanks!`,
      isOutdated: false,
    });
  });

  test('is kept and marked outdated when a rewritten line changes', () => {
    const text = generatedText.replace('Leak', 'Big leak');
    expect(
      resolveMessage(buildParagraphs(tasks, ['sink']), {
        text,
        baseParagraphs,
      }),
    ).toMatchObject({ text, isOutdated: true });
  });

  test('is marked outdated when a task is added', () => {
    expect(
      resolveMessage(buildParagraphs([...tasks, {}]), edit).isOutdated,
    ).toBe(true);
  });

  test('gives the PDF only the user’s own lines', () => {
    expect(extractEditedLines(edit)).toBe('Thanks!');
  });
});

test('the PDF escapes user text', () => {
  const markup = '<script>';
  const list = buildList([
    { title: markup, description: markup, room: markup, reporter: markup },
  ]);
  expect(buildListHtml(i18n, list, new Map(), markup)).not.toContain(markup);
});

describe('recipients', () => {
  const taskCounts = {
    'Ana Cruz': 0,
    'Jordan Lee': 4,
    'Sam Hill': 1,
    'Sam Ortiz': 2,
  };
  const people = Object.keys(taskCounts).map(name => ({
    id: name,
    displayName: name,
  }));
  const recipients = listRecipients(people, 'Jordan Lee', id => taskCounts[id]);

  test('start with other people who have tasks, under unambiguous names', () => {
    expect(recipients.map(recipient => recipient.shortName)).toEqual([
      'Sam Hill',
      'Sam Ortiz',
      'Jordan',
      'Ana',
    ]);
  });

  test('the next one is never the sender or a person with no tasks', () => {
    expect(
      findNextRecipient(recipients, ['Sam Hill', 'Sam Ortiz']),
    ).toBeUndefined();
  });
});
