import {
  containsPoint,
  convertBoundsToQuad,
  getQuadCenter,
  getQuadHeight,
  sliceQuad,
} from '@siteroll/core/ocr/geometry';
import { findAccountLast4 } from '@siteroll/core/redaction/accountNumbers';
import {
  createDraggedBox,
  toggleBoxAt,
} from '@siteroll/core/redaction/manualBoxes';
import { paintQuads } from '@siteroll/core/redaction/paintQuads';
import { planRedaction } from '@siteroll/core/redaction/planRedaction';
import fc from 'fast-check';
import { createOcrLines } from '../helpers/ocrLines';

/** The text of `lines` without the characters that the plan paints over. */
function getRemainingText(lines, plannedLines = lines) {
  const { quads } = planRedaction(plannedLines);
  return lines
    .map(({ text, quad, characterCenters }) =>
      [...text]
        .filter((_, index) => {
          const center = getQuadCenter(
            sliceQuad(quad, characterCenters[index], characterCenters[index]),
          );
          return !quads.some(box => containsPoint(box, center));
        })
        .join(''),
    )
    .join('')
    .replace(/[\s:#]/g, '');
}

describe('planRedaction', () => {
  test.each([
    ['eight digits', '12345678'],
    ['dashed groups', '610-22874-9'],
    ['dotted groups', '0418.2231.77.19'],
    ['card groups in separate lines', '4242   4242   4242   4242'],
    ['forty digits', '1234567890'.repeat(4)],
    ['the symbols of a number line', ':0 79904 5 191: 7 2 04 18 66 3= 0 38 7'],
    ['a fractional routing number', '56-733/1198'],
    ['a short fractional routing number', '9-1/477'],
    ['digits recognized as letters', '33O18l4592'],
    ['letters inside a number', '4471AB20938'],
    ['a number that starts like a date', '10-12-2027-5561'],
    ['an IBAN', 'DE89 3704 0044 0532 0130 00'],
    ['an IBAN with a lettered bank code', 'NL91 ABNA 0417 1643 00'],
  ])('redacts %s', (_description, text) => {
    expect(getRemainingText(createOcrLines(text))).toBe('');
  });

  test.each([
    '01-05-2027',
    '2027-01-04',
    '12/20/26 - 06/20/27',
    '12/20/26-06/20/27',
    '31.12.2026',
    'Jan 12, 2027  1042',
    '1042 12 Jan 2027 1043',
    '$112,480.75',
    '1,250.00  1,250.00  980.00',
    '01/05  1250.00',
    '01/05/2027 10:42:07',
  ])('leaves %s legible', text => {
    expect(planRedaction(createOcrLines(text)).quads).toEqual([]);
  });

  test('leaves the date and amount on the row of any number', () => {
    const groups = fc.array(fc.stringMatching(/^\d{3,6}$/), {
      minLength: 3,
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        groups,
        fc.constantFrom('', ' ', '-', '  '),
        (digitGroups, separator) => {
          const lines = createOcrLines(
            `01/05/2027 ${digitGroups.join(separator)} $980.00`,
          );
          expect(getRemainingText(lines)).toBe('01/05/2027$980.00');
        },
      ),
      { seed: 1 },
    );
  });

  test('leaves a day-first date that follows a number', () => {
    expect(getRemainingText(createOcrLines('4407 1196 52  18 Apr 2027'))).toBe(
      '18Apr2027',
    );
  });

  test('redacts a last digit that the detector clipped', () => {
    const clippedLines = createOcrLines('Bank      70-380/340');
    const printedLines = createOcrLines('Bank      70-380/3404');
    expect(getRemainingText(printedLines, clippedLines)).toBe('Bank');
  });

  test('redacts a labelled account number of fewer than eight digits', () => {
    expect(getRemainingText(createOcrLines('Account number    482019'))).toBe(
      'Accountnumber',
    );
  });

  test.each([
    ['a sort code that resembles a date', ['Sort code   20-11-27'], 'Sortcode'],
    ['a misrecognized IBAN', ['IBAN   GB2 NW K618'], 'IBAN'],
    [
      'a card number with one group on each line',
      ['4000', '0566', '5566', '5556'],
      '',
    ],
    [
      'a wrapped number with two short parts',
      ['Account   4471 09', '          22816'],
      'Account',
    ],
    [
      'the short end of a wrapped number',
      ['To   DE89 3704 0044 0532', '     0130 00'],
      'To',
    ],
    [
      'a number that wraps in a sentence',
      ['Sent to account 4471 09', '22816 on Monday'],
      'SenttoaccountonMonday',
    ],
  ])('redacts %s', (_description, rows, expected) => {
    expect(getRemainingText(createOcrLines(...rows))).toBe(expected);
  });

  test('redacts the wrapped last group of a number whatever follows it', () => {
    const lines = createOcrLines('card 4111 1111 1111', '1111 exp');
    expect(getRemainingText(lines)).toBe('cardexp');
  });

  test('leaves a date on the line under a number legible', () => {
    const lines = createOcrLines('44710922', '2027-01-05');
    expect(getRemainingText(lines)).toBe('2027-01-05');
  });

  test('leaves a column of whole amounts legible', () => {
    const lines = createOcrLines(...Array(12).fill('2400'));
    expect(planRedaction(lines).quads).toEqual([]);
  });

  test('leaves a whole amount in the table row under a number legible', () => {
    const lines = createOcrLines('Account   44710922', 'Rent      1250');
    expect(getRemainingText(lines)).toBe('AccountRent1250');
  });

  const check = createOcrLines(
    'Pay to the order of     Birchwood Property     $980.00',
    '',
    '079904519  720418663  0387',
  );

  test('redacts a number line that was detected but not recognized', () => {
    const unrecognizedLines = check.slice(3).map(line => ({
      ...line,
      text: '',
      confidence: 0,
      characterCenters: [],
    }));
    expect(
      getRemainingText(check.slice(3), [
        ...check.slice(0, 3),
        ...unrecognizedLines,
      ]),
    ).toBe('');
  });

  test('redacts the part of a number line that was not detected', () => {
    expect(getRemainingText(check.slice(3), check.slice(0, 4))).toBe('');
  });

  test('is conclusive for a check with a number line', () => {
    expect(planRedaction(check).isConclusive).toBe(true);
  });

  test('is inconclusive for a check with no number line', () => {
    expect(planRedaction(check.slice(0, 3)).isConclusive).toBe(false);
  });

  test('is inconclusive with no text', () => {
    expect(planRedaction([]).isConclusive).toBe(false);
  });
});

describe('findAccountLast4', () => {
  test.each([
    [['Account number      7731-0452-18'], '5218'],
    [['Acct# 482019937254 Due 01/22/2027'], '7254'],
    [['Account mumber   Due date', 'XXXXXX4076       Feb 2, 2027'], '4076'],
    [['Your account ending in 9931'], '9931'],
    [['Policy No. PA-5502918-02'], '1802'],
    [['Policy number    5502918846', 'Account number   2158840397'], '0397'],
    [['Member ID: 88120034', 'Loan #: 40017-2'], '0172'],
    [['Union Valley Bank account number 99120034'], '0034'],
    [['Your policy number is 8841 2207', '5519. Thank you.'], '5519'],
    [['Account: 71553902', '300 Vine Street'], '3902'],
    [['Routing number   029900118', 'Account number   63019284'], null],
    [['Invoice #    88412093'], null],
    [['Account summary', '4410 Alder Way'], null],
    [['Questions about your account? 1-800-555-0101'], null],
    [['Paid from checking account 1234'], null],
  ])('%j gives %s', (rows, expected) => {
    expect(findAccountLast4(createOcrLines(...rows))).toBe(expected);
  });
});

test('paintQuads paints only the pixels of a quad that crosses the edge of the image', () => {
  const image = { width: 3, height: 3, data: new Uint8Array(36).fill(255) };
  paintQuads(image, [
    convertBoundsToQuad({ left: 1, top: -5, right: 9, bottom: 2 }),
  ]);
  const redValues = [...image.data].filter((_, index) => index % 4 === 0);
  expect(redValues).toEqual([255, 0, 0, 255, 0, 0, 255, 255, 255]);
});

describe('manual boxes', () => {
  const photoSize = { width: 1000, height: 800 };
  const [{ quad: lineQuad }] = createOcrLines(
    'a line that is much longer than the default box',
  );

  test('a horizontal stroke gives a box with a height', () => {
    expect(
      getQuadHeight(createDraggedBox([500, 100], [100, 100], photoSize)),
    ).toBe(30);
  });

  test('a tap on a line redacts the whole line', () => {
    const [box] = toggleBoxAt([5, 10], [], [lineQuad], photoSize);
    expect(lineQuad.every(corner => containsPoint(box, corner))).toBe(true);
  });

  test('a second tap removes the box', () => {
    const boxes = toggleBoxAt([400, 400], [], [], photoSize);
    expect([
      boxes.length,
      toggleBoxAt([400, 400], boxes, [], photoSize).length,
    ]).toEqual([1, 0]);
  });
});
