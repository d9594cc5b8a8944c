import { format } from 'date-fns/format';
import fc from 'fast-check';
import { blankFields, createDraft } from '../../helpers/createDraft';

const SPELLINGS = [
  'yyyy-MM-dd',
  'yyyy/MM/dd',
  'M/d/yyyy',
  'MM/dd/yy',
  'MM-dd-yyyy',
  'M.d.yyyy',
  'MM/dd',
  'MMM d',
  'MMM. d, yyyy',
  'MMMM do, yyyy',
  'd MMMM yyyy',
  'dd-MMM-yy',
  'ddMMMyyyy',
  "'the' do 'of' MMMM",
  'EEEE, MMMM d',
  'EEE d MMM',
];
/** With no cue, "3/4" is a fraction and "3-4" a range. */
const DEADLINE_SPELLINGS = [...SPELLINGS, 'M/d', 'M-d', "M/d/yyyy 'at' h:mm a"];

/** Calls `verifyDate` with random coming dates, each written in one of `spellings`. */
function checkDates(spellings, verifyDate) {
  fc.assert(
    fc.property(
      fc.integer({ min: 8, max: 300 }),
      fc.constantFrom(...spellings),
      (dayOfYear, spelling) => {
        const date = new Date(2027, 0, dayOfYear, 15);
        verifyDate(format(date, spelling), date);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
}

test.each(['Fix the sink by @.', 'Issue: Fix the sink\nDue: @'])(
  '%j gives the same draft for any spelling of its deadline',
  template =>
    checkDates(DEADLINE_SPELLINGS, (dateText, date) =>
      expect(createDraft(template.replace('@', dateText))).toMatchObject({
        ...blankFields,
        title: 'Fix the sink',
        dueDate: format(date, 'yyyy-MM-dd'),
      }),
    ),
);

test('a day-first site reads every spelling with a month name', () =>
  checkDates(
    SPELLINGS.filter(spelling => spelling.includes('MMM')),
    (dateText, date) =>
      expect(
        createDraft(`Fix the sink by ${dateText}`, { dateOrder: 'dmy' })
          .dueDate,
      ).toBe(format(date, 'yyyy-MM-dd')),
  ));

test.each([
  ['Replace filter @', { title: 'Replace filter' }],
  ['Replace filter in unit 5 @', { title: 'Replace filter', unit: '5' }],
  ['Paint hallway @', { title: 'Paint hallway', room: 'Hallway' }],
  ['Set up 40 chairs for @', { title: 'Set up 40 chairs' }],
  ['Title: Gutter cleaning (@)\nDue: @', { title: 'Gutter cleaning' }],
])(
  '%j omits the due date from its title in any spelling',
  (template, expected) =>
    checkDates(SPELLINGS, (dateText, date) =>
      expect(createDraft(template.replaceAll('@', dateText))).toMatchObject({
        ...blankFields,
        ...expected,
        dueDate: format(date, 'yyyy-MM-dd'),
      }),
    ),
);

test.each(['Clean carpets after @ move-out', 'Close the pool until @'])(
  'the title %j has its due date in one spelling',
  template =>
    checkDates(SPELLINGS, (dateText, date) =>
      expect(
        createDraft(
          `Title: ${template.replace('@', dateText)}\nDue: ${dateText}`,
        ).title,
      ).toBe(template.replace('@', format(date, 'MMM d'))),
    ),
);

test('a title keeps the whole of a date that is not the due date', () =>
  checkDates(SPELLINGS, dateText =>
    expect(
      createDraft(`Title: Fix leak found ${dateText}\nDue: 2027-12-01`).title,
    ).toBe(`Fix leak found ${dateText}`),
  ));

test.each([
  'Replace 3/4 valve',
  'Fix leak on 3/4 pipe',
  'Buy 5/8 drywall for the garage',
  'Replace 1/3 hp disposal',
  'Need a 1 1/2 trap for the kitchen sink',
  'Need 1-1/4 P-trap',
  'Shorten the door by 1/2 in',
  'Raise the counter by 3/4 of an inch',
  'Run 12/2 wire to the new outlet',
  'Replace 10/20/30 amp fuses',
  'Fix fan running 24/7',
  'Fix heat in apts 11/12',
  'Table 5 may need leveling',
  'Fix sun room door',
  'Fix light on sun deck',
  'Replace sat dish cable',
])('%j holds no date', title => {
  expect(createDraft(title)).toMatchObject({ title, dueDate: null });
});

test.each([
  ['Replace 1/2 valve by 3/4', '2027-03-04'],
  ['Issue: Replace 1/2 valve\nDue: 3/4', '2027-03-04'],
  ['Replace 1/2 valve 1/20', '2027-01-20'],
  ['Issue: Replace 1/2 valve\nDue: Jan 2', '2027-01-02'],
])('%j keeps its fraction and is due on %s', (text, dueDate) => {
  expect(createDraft(text)).toMatchObject({
    title: 'Replace 1/2 valve',
    dueDate,
  });
});

test.each([
  'Please paint living room 1/20',
  'Please collect the waste by 20 Jan 27',
  'Issue: Collect the waste\nDue: 20 Jan 27',
  'Please service the AC unit 1/20',
  'PLEASE FIX SINK 1/20 URGENT',
  'Please set up the meeting room 20 Jan 9 am',
  'Issue: Repaint unit\nDue: 1/20 full turn',
  'Tenant wrote: “Please fix the sink by 1/20”',
])('%j is due on 20 January', text => {
  expect(createDraft(text).dueDate).toBe('2027-01-20');
});

test.each([
  ['Mow the lawn next Wednesday, January 20', 'Mow the lawn'],
  ['RTU-3 PM Jan 20', 'RTU-3 PM'],
  ['Elevator permit expires 1/20', 'Elevator permit expires Jan 20'],
  ['Water shutoff 1/18-1/20', 'Water shutoff 1/18-1/20'],
  ['Water shutoff 1/20-1/22', 'Water shutoff 1/20-1/22'],
  ['Repaint the stairwell 18-20 Jan', 'Repaint the stairwell 18-20 Jan'],
  ['Set up the 20th reunion', 'Set up the 20th reunion'],
])('the title %j, due on 20 January, becomes %j', (title, expected) => {
  expect(createDraft(`Title: ${title}\nDue: 2027-01-20`).title).toBe(expected);
});

test('a title does not start with the date of the report', () => {
  expect(
    createDraft('Leak reported Mon, 4 Jan, tap still dripping').title,
  ).toBe('Tap still dripping');
});
