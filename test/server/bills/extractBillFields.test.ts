import fc from 'fast-check';
import { extractBillFields } from '../../../server/src/modules/bills/extraction/extractBillFields';
import { createOcrLines } from '../../helpers/ocrLines';

function extractFields(rows, dateOrder = 'mdy') {
  return extractBillFields(createOcrLines(...rows), {
    today: '2027-01-07',
    dateOrder,
  });
}

test.each([
  [
    [
      'Total         $486.00',
      'Deposit paid  -$100.00',
      'Balance due   $386.00',
    ],
    '386.00',
  ],
  [['Minimum due', '$127.50', 'Or pay in full: $637.50'], '127.50'],
  [
    [
      'Amount due by 01/22/2027    $142.67',
      'Amount after due date       $149.80',
    ],
    '142.67',
  ],
  [
    ['Past due    Current     Total due', '$40.00      $82.10      $122.10'],
    '122.10',
  ],
  [['Your payment of $412.88 is due on Jan 15, 2027.'], '412.88'],
  [['To avoid a late fee, please pay $88.20 by 1/20/27'], '88.20'],
  [['Your latest bill is $61.40'], '61.40'],
  [['$1,064.02', 'Amount due'], '1064.02'],
  [['$96.10 due by February 3'], '96.10'],
  [['TOTAL DUE: $ 1.475.50'], '1475.50'],
  [['Total (incl. tax)   $90'], '90.00'],
  [['Amount     $340.00', 'Due        1/20/27'], '340.00'],
  [
    ['Description   Amount', 'Labor         $120.00', 'Parts         $80.00'],
    null,
  ],
  [['Amount due   $25.10 CR'], null],
  [['Amount due   $25.10', '', '', '', 'Amount due   $26.10'], null],
  [['Your total is $186.32', 'Plans   $160.00'], '186.32'],
  [['$240.00', 'Due February 6, 2027'], '240.00'],
  [['Invoice total   754.40', 'Deduct 15.09 if paid by 01/08/2027'], '754.40'],
  [['Payoff amount   $15,003.60'], null],
])('the amount of %j is %s', (rows, expected) => {
  expect(extractFields(rows).amount).toBe(expected);
});

test.each([
  [['Statement date  01/02/2027', 'Due date        01/22/2027'], '2027-01-22'],
  [['Invoice date   Due', '1/4/27         1/18/27'], '2027-01-18'],
  [['Please pay $88.20 by 20-Jan-2027'], '2027-01-20'],
  [['Payment must be received by 0ct 4,2027'], '2027-10-04'],
  [['Due: Friday, January 22nd, 2027'], '2027-01-22'],
  [['Amount due by Dec 312026'], '2026-12-31'],
  [['AutoPay will be drafted on 2027-01-19'], '2027-01-19'],
  [['Next payment date   3 February 2027'], '2027-02-03'],
  [['Due Dec 28'], '2026-12-28'],
  [['Due 25/01/2027'], '2027-01-25'],
  [['Invoice date  01/04/2027', 'Terms         Net 30'], '2027-02-03'],
  [['Invoice date  01/04/2027', 'Terms         2/10 Net 30'], '2027-02-03'],
  [['Date 1/5/2027', 'Payment due within 15 days'], '2027-01-20'],
  [
    ['Invoice date  01/04/2027', 'Net 30', 'Due date  02/05/2027'],
    '2027-02-05',
  ],
  [['Invoice date  01/04/2027', 'Net 30 EOM'], null],
  [['Invoice date  01/04/2027', 'Payable within 30 days of receipt'], null],
  [['Invoice date  01/04/2027', 'Net 30.00'], null],
  [['Service date  01/04/2027', 'Net 30'], null],
  [['Deduct 15.09 if paid by 01/08/2027'], null],
  [['Due 02/30/2027'], null],
  [['Invoice date  12/29/2026', 'Due on receipt'], null],
  [['A late fee applies after Feb 12, 2027'], null],
])('the due date of %j is %s', (rows, expected) => {
  expect(extractFields(rows).dueDate).toBe(expected);
});

test('an ambiguous due date follows the date order of the site', () => {
  expect(extractFields(['Due date 02/01/2027'], 'dmy').dueDate).toBe(
    '2027-01-02',
  );
});

test.each([
  [
    ['INVOICE        Hansen Roofing,Inc.', 'Bill to', 'Pat Whitlock'],
    'Hansen Roofing, Inc.',
  ],
  [['Mail payment to:', 'Evergreen General'], 'Evergreen General'],
  [['Make checks payable to Elm Grove Water.'], 'Elm Grove Water'],
  [
    ['INVOICE', 'Bill to            From', 'Birchwood LLC      Dale Ortiz'],
    'Dale Ortiz',
  ],
  [['Statement', '', '', 'Bill to', 'Birchwood LLC'], null],
])('the payee of %j is %s', (rows, expected) => {
  expect(extractFields(rows).payee).toBe(expected);
});

test.each([
  [['Pay online: https://ortega.example.com /pay.'], 'ortega.example.com/pay'],
  [
    ['Outages: grid.example.com/map', '', 'Pay at my. grid.example.com'],
    'my.grid.example.com',
  ],
  [['It is quick and easy. grid.example.com/pay'], 'grid.example.com/pay'],
  [['Remit to Harlow Water', 'Pay at hariow.example.org'], null],
  [['Questions: first.name@ example.com'], null],
])('the website of %j is %s', (rows, expected) => {
  expect(extractFields(rows).payUrl).toBe(expected);
});

test.each([
  [['Bright Spark Electric    INVOICE', 'Install two outlets'], 'invoice'],
  [['Monthly invoice', 'Electricity, 812 kWh'], 'utility'],
  [['Auto loan statement', 'Keep your insurance current'], 'vehicle_payment'],
  [['Policy number', 'Vehicle: 2020 Honda CR-V'], 'vehicle_insurance'],
  [['Thank you'], null],
])('the kind of %j is %s', (rows, expected) => {
  expect(extractFields(rows).kind).toBe(expected);
});

test('any text gives a well-formed amount and due date, or blanks', () => {
  const token = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[$\d,./ -]{1,12}$/),
    fc.constantFrom(
      'Amount due',
      'Due date',
      'Jan',
      '  ',
      'Date 1/4/27',
      'Net',
    ),
  );
  const row = fc.array(token).map(tokens => tokens.join(' '));
  fc.assert(
    fc.property(fc.array(row), rows => {
      const { amount, dueDate } = extractFields(rows);
      expect(`${amount} ${dueDate}`).toMatch(
        /^(null|\d+\.\d\d) (null|\d{4}-\d\d-\d\d)$/,
      );
    }),
    { seed: 1 },
  );
});
