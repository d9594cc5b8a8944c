import { draftFormSchema, draftSchema } from '@siteroll/core/contracts/drafts';
import { limits } from '@siteroll/core/limits';
import { convertBoundsToQuad } from '@siteroll/core/ocr/geometry';
import { taskCategories } from '@siteroll/core/tasks/categories';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { draftsKind } from '../../../bench/reading/drafts';
import { summarizeScores } from '../../../bench/reading/scoring';
import proseTickets from '../../fixtures/reading/tickets-prose/cases.json';
import variedTickets from '../../fixtures/reading/tickets-varied/cases.json';
import basicTickets from '../../fixtures/reading/tickets/cases.json';
import { blankFields, createDraft } from '../../helpers/createDraft';

const tickets = [...basicTickets, ...variedTickets];

function scoreTicket(ticket) {
  return draftsKind.scoreCase(createDraft(ticket.text), ticket.expect);
}

function getComparableValues(text) {
  const { title, category, unit, room, reporter, dueDate } = createDraft(text);
  return [title, category, unit, room, reporter, dueDate]
    .join('|')
    .toLowerCase();
}

/** Each line is `[text, left, top, height?]`. */
function createOcrResult(...lines) {
  return {
    width: 1200,
    height: 900,
    lines: lines.map(([text, left, top, height = 30]) => ({
      text,
      confidence: 0.95,
      characterCenters: [],
      characterConfidences: [],
      quad: convertBoundsToQuad({
        left,
        top,
        right: left + 0.4 * height * text.length,
        bottom: top + height,
      }),
    })),
  };
}

describe('ticket text', () => {
  test('no field of the tuning cases is wrong', () => {
    const wrongScores = tickets
      .flatMap(scoreTicket)
      .filter(score => score.outcome === 'wrong');
    expect(wrongScores).toEqual([]);
  });

  test('the prose cases are at least 98% right and at most 1% wrong', () => {
    const { all } = summarizeScores(proseTickets.flatMap(scoreTicket));
    expect(all['% right']).toBeGreaterThanOrEqual(98);
    expect(all['% wrong']).toBeLessThanOrEqual(1);
  });

  test.each([
    ['CRLF line ends', text => text.replace(/\r?\n/g, '\r\n')],
    ['CR line ends', text => text.replace(/\r?\n/g, '\r')],
    ['blank lines', text => text.replace(/\n/g, '\n\n')],
    ['upper case', text => text.toUpperCase()],
    ['lower case', text => text.toLowerCase()],
    ['doubled spaces', text => text.replaceAll(' ', '  ')],
    ['tripled spaces', text => text.replaceAll(' ', '   ')],
    ['non-breaking spaces', text => text.replaceAll(' ', '\u00a0')],
    [
      'full-width digits',
      text => text.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
    ],
    ['padded lines', text => text.replace(/^.+$/gm, '  $& ')],
    ['a byte order mark', text => `\ufeff${text}`],
  ])('gives the same draft with %s', (_description, transformText) => {
    expect(
      tickets.map(({ text }) => getComparableValues(transformText(text))),
    ).toEqual(tickets.map(({ text }) => getComparableValues(text)));
  });

  test.each([
    ['mdy', '2027-02-03'],
    ['dmy', '2027-03-02'],
  ])('parses 02/03/2027 in the date order %s', (dateOrder, expected) => {
    expect(createDraft('Paint hall by 02/03/2027', { dateOrder }).dueDate).toBe(
      expected,
    );
  });

  test.each([
    [
      'Hello,\nOur oven will not turn on.\nThanks,\nPriya Patel\nUnit 6',
      { unit: '6' },
    ],
    ['Issue: Sink leaking\nLocation: A-101', { unit: 'A-101' }],
    ['4B / toilet clogged / Maria', { title: 'Toilet clogged' }],
    ['Sink leaking, thanks, Maria', { title: 'Sink leaking' }],
    ['Tom called, toilet is clogged', { title: 'Toilet is clogged' }],
    [
      'Title: Turnover\nDescription: Clean the oven, paint walls.',
      { title: 'Turnover' },
    ],
    ['Kitchen: sink leaking', { room: 'Kitchen' }],
    ['Toilet overflowed today', { dueDate: null }],
  ])('%j gives %j', (text, expected) => {
    expect(createDraft(text)).toMatchObject(expected);
  });

  test('prefers a labelled title to its description', () => {
    expect(
      createDraft(
        'Issue: Dryer not heating\nDescription: Drum turns but clothes stay damp',
      ).title,
    ).toBe('Dryer not heating');
  });

  test.each(
    taskCategories.filter(name => name !== 'repair' && name !== 'other'),
  )('takes the category %s from its label', category => {
    expect(
      createDraft(`Issue: Stain under the kitchen sink\nCategory: ${category}`)
        .category,
    ).toBe(category);
  });

  test.each([
    ['this morning', '2027-01-07'],
    ['by EOD Friday', '2027-01-08'],
  ])('resolves the deadline %j', (phrase, expected) => {
    expect(createDraft(`Please fix the sink ${phrase}`).dueDate).toBe(expected);
  });

  test('the source of a value in a wrapped quote is its range in the original text', () => {
    const text = '> The tap has been dripping all night in the\n> kitchen.';
    const { start, end } = createDraft(text).sources.room;
    expect(text.slice(start, end)).toBe('kitchen');
  });

  test('keeps a labelled title in any language', () => {
    expect(createDraft('Issue: Течёт кран\nUnit: 4').title).toBe('Течёт кран');
  });

  test('parses a spreadsheet row whose cell holds a line break', () => {
    expect(createDraft('Issue\tUnit\n"Tap drips\nat night"\t17').unit).toBe(
      '17',
    );
  });

  test.each(['Service needed', 'Works required'])(
    'takes the title from the label %j',
    label => {
      expect(createDraft(`Unit: 4\n${label}: Piano tuning`).title).toBe(
        'Piano tuning',
      );
    },
  );

  test('does not take a letterhead for the title', () => {
    expect(
      createDraft('Stonebridge Court\n55 Grand Avenue, Suite 100\nPiano tuning')
        .title,
    ).toBe('Piano tuning');
  });

  test('leaves a unit that a spreadsheet converted to exponent form blank', () => {
    expect(createDraft('Issue: Leak\nUnit: 4.00E+01').unit).toBeNull();
  });

  test('leaves a due date that does not exist blank', () => {
    expect(createDraft('Issue: Leak\nDue: 2/30/2027').dueDate).toBeNull();
  });

  test.each([
    ['Leak in apt 4b', 'Unit 4-B'],
    ['Leak in the garden cottage', 'Garden Cottage'],
    ['Leak in flat 9', '9'],
    ['Carpet stain 4B living room', 'Unit 4-B'],
    ['Buy 12 filters', null],
    ['Leak for 12 days', null],
  ])('matches %j against the units of the site', (text, expected) => {
    expect(
      createDraft(text, { units: ['Unit 4-B', 'Garden Cottage', '12'] }).unit,
    ).toBe(expected);
  });

  test('the source of each room and reporter is its range in the original text', () => {
    const normalizeText = text => text.replace(/\s+/g, ' ').toLowerCase();
    for (const { text } of tickets) {
      const draft = createDraft(text);
      for (const field of ['room', 'reporter'].filter(name => draft[name])) {
        const { start, end } = draft.sources[field];
        expect(normalizeText(text.slice(start, end))).toBe(
          normalizeText(draft[field]),
        );
      }
    }
  });

  test('any text gives a draft that can be saved as a task', () => {
    const fragments = tickets.flatMap(({ text }) => text.split(/(?<=[\s:])/));
    fc.assert(
      fc.property(
        fc.array(
          fc.oneof(
            { weight: 9, arbitrary: fc.constantFrom(...new Set(fragments)) },
            fc.string({ unit: 'binary' }),
          ),
          { maxLength: 60, size: 'max' },
        ),
        parts => {
          const draft = createDraft(parts.join(''));
          expect(draftFormSchema.safeParse(draft).error).toBeUndefined();
          expect(
            draftSchema.safeParse({ ...draft, modelStatus: 'failed' }).error,
          ).toBeUndefined();
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each(['a', '1 ', 'by ', 'unit: ', 'Ann: x\n', '"', '(', 'leak, '])(
    'completes on %j repeated up to the limit',
    fragment => {
      const draft = createDraft(''.padEnd(limits.ticketCharacters, fragment));
      expect(draft.title.length).toBeLessThanOrEqual(100);
    },
  );
});

describe('OCR lines', () => {
  test('pairs labels with the values under them', () => {
    const page = createOcrResult(
      ['Tap drips', 0, 0, 50],
      ['Assignee', 0, 100],
      ['Tenant', 400, 100],
      ['Lou Ferris', 0, 140],
      ['Ida Marsh', 400, 140],
    );
    expect(createDraft(page).reporter).toBe('Ida Marsh');
  });

  test('the source of a field is the quad of its value', () => {
    const page = createOcrResult(
      ['Tap drips', 0, 0, 50],
      ['Flat', 0, 100],
      ['14', 300, 100],
    );
    expect(createDraft(page).sources.unit.quads).toEqual([page.lines[2].quad]);
  });

  test('corrects misrecognized labels and digits', () => {
    const page = createOcrResult(
      ['Tap drips', 0, 0, 50],
      ['UNT', 0, 100],
      ['2O4', 300, 100],
      ['Turget date', 0, 160],
      ['l/12/2O27', 300, 160],
    );
    expect(createDraft(page)).toMatchObject({
      unit: '204',
      dueDate: '2027-01-12',
    });
  });

  test('corrects a misrecognized cue word in a sentence', () => {
    expect(
      createDraft(createOcrResult(['The tap in umit 9G leaks', 0, 0])).unit,
    ).toBe('9G');
  });

  test('does not take the name of a form for the title', () => {
    const page = createOcrResult(
      ['Site Safety Observation', 0, 0, 50],
      ['Guardrail is missing', 0, 100],
      ['Location: Garage', 0, 200],
    );
    expect(createDraft(page).title).toBe('Guardrail is missing');
  });

  test('ignores the other tickets of a sidebar', () => {
    const page = createOcrResult(
      ['Tap drips', 500, 0, 50],
      ['Broken blind', 0, 80],
      ['Unit 4 · Due Jan 12', 0, 115],
      ['Loose tile', 0, 200],
    );
    expect(createDraft(page)).toMatchObject({
      title: 'Tap drips',
      ...blankFields,
    });
  });

  test.each([
    [['WHOLE MILK', '2L', 'Keep refrigerated', 'Best before Jan 20']],
    [['Kitchen towels', '15A 125V', 'Use by 01/12/2027']],
    [['No Frost Fridge Freezer', 'Cold water']],
    [['FIRE DOOR', 'Keep closed', 'No smoking']],
    [
      [
        'MODEL: NV-240',
        'TYPE: GAS BOILER',
        'ITEM: 4410',
        'Do not remove this panel',
      ],
    ],
  ])('takes nothing from the packaging or signs %j', texts => {
    const page = createOcrResult(
      ...texts.map((text, index) => [text, 0, index * 200]),
    );
    expect(createDraft(page)).toMatchObject({
      title: 'Follow up on this photo',
      category: 'other',
      ...blankFields,
    });
  });

  test('at most 5% of scenes with text give a title, reporter or due date', () => {
    const drafts = readFileSync('test/fixtures/reading/scenes.jsonl', 'utf8')
      .trim()
      .split('\n')
      .map(line => createDraft(createOcrResult(...JSON.parse(line))));
    const filledDrafts = drafts.filter(
      draft => !draft.isFallbackTitle || draft.reporter || draft.dueDate,
    );
    expect(filledDrafts.length / drafts.length).toBeLessThanOrEqual(0.05);
  });

  test.each([
    [0.99, 'Ida Marsh'],
    [0.4, null],
  ])(
    'a name with a character of confidence %d gives the reporter %j',
    (confidence, expected) => {
      const page = createOcrResult(
        ['Tap drips', 0, 0, 50],
        ['Tenant', 0, 100],
        ['Ida Marsh', 300, 100],
      );
      page.lines[2].characterConfidences = [1, 1, confidence];
      expect(createDraft(page).reporter).toBe(expected);
    },
  );

  test('leaves a name with a misread space blank', () => {
    const page = createOcrResult(
      ['Tap drips', 0, 0, 50],
      ['Tenant: Beatriz Lem os', 0, 100],
    );
    expect(createDraft(page).reporter).toBeNull();
  });

  test('pairs captions with the values above them', () => {
    const page = createOcrResult(
      ['Tap drips', 0, 0, 50],
      ['516', 0, 100],
      ['Unit', 0, 130],
      ['Ida Marsh', 0, 200],
      ['Reported by', 0, 230],
      ['Lou Ferris', 0, 300],
      ['Technician', 0, 330],
    );
    expect(createDraft(page)).toMatchObject({
      unit: '516',
      reporter: 'Ida Marsh',
    });
  });

  test('joins a name that wraps to the next line', () => {
    const page = createOcrResult(
      ['Toilet will not flush', 0, 0, 40],
      ['Unit 44. It was reported by Giorgos', 0, 100],
      ['Nikolaou. Due Jan 8.', 0, 135],
    );
    expect(createDraft(page).reporter).toBe('Giorgos Nikolaou');
  });

  test('takes the unit from a door sign', () => {
    expect(createDraft(createOcrResult(['Apt 4B', 0, 0]))).toMatchObject({
      unit: '4B',
      isFallbackTitle: true,
    });
  });
});
