import fc from 'fast-check';
import { createUniformSecretFilter } from '../../../server/src/services/secrets/secretFilter';

const { maskText } = createUniformSecretFilter(
  [
    'Unit 204 door 5012#',
    'Alarm: 2027',
    'Wi-Fi: MapleGuest / sunflower',
    'Router: correct horse 123',
    'Shed: Tulip7',
    'Locker: 10/20/30',
    'Office: 555-777-1234',
  ].join('\n'),
);

test.each([
  ['Press 5012 to get in', 'Press [hidden] to get in'],
  ['Press 5-0-1-2, then wait', 'Press [hidden], then wait'],
  ['Press 5, 0, 1, 2.', 'Press [hidden].'],
  ['Press 5Ol2#', 'Press [hidden]'],
  ['Boiler room 5012', 'Boiler room [hidden]'],
  ['In this order: 5012', 'In this order: [hidden]'],
  ['Punch in 2027', 'Punch in [hidden]'],
  ['Unit 204 5012', 'Unit 204 [hidden]'],
  ['Guests type SUNFL0WER', 'Guests type [hidden]'],
  ['Type correct horse 123 twice', 'Type [hidden] twice'],
  ['Dial 10/20/30', 'Dial [hidden]'],
  ['Type tulip 7', 'Type [hidden]'],
  ['Type 555-777-1234', 'Type [hidden]'],
])('masks the value retyped in %j', (text, expected) => {
  expect(maskText(text)).toBe(expected);
});

test.each([
  'Installed in 2027, on 2027-01-12, 1/12/2027 or Jan 12, 2027',
  'Open 9:00-17:30 from 12 March 2027',
  'Paid $5012, $1,050.00 and 1200.00 for 2027-01',
  'Holds 120 gallons at 140°F, flushed every 180 days',
  'Leak in unit 204, apt B-1204, room 310 and 4B',
  'Call 555-201-9987, (555) 201-9987 or +44 7700 900123',
  'Serial number 7K42-19836, MODEL: WH5012',
  'Dishwasher shows error code E241',
  'Replace 12 bulbs on floor 3',
])('keeps %j', text => {
  expect(maskText(text)).toBe(text);
});

test('masks a guess in the same way whether it is right or wrong', () => {
  const codeArbitrary = fc.stringMatching(/^[0-9]{3,8}$/);
  const noteTemplates = [
    'Gate: @',
    'side door @#',
    'Unit 4B: gate @',
    'Wi-Fi: Maple@!',
    'Shed = @ then star',
    '@',
  ];
  const guessTemplates = [
    ...noteTemplates,
    'gate @',
    'Maple @',
    '$@',
    '@.00',
    'unit @',
    'serial @',
    '@ in stock',
    'in @',
    '@-01-12',
    '555-201-@',
    '[@]',
  ];
  fc.assert(
    fc.property(
      fc.record({
        guess: codeArbitrary,
        otherCode: codeArbitrary,
        noteTemplate: fc.constantFrom(...noteTemplates),
        guessTemplate: fc.constantFrom(...guessTemplates),
        separator: fc.constantFrom('', ' ', '-', '.', ' ...... '),
      }),
      ({ guess, otherCode, noteTemplate, guessTemplate, separator }) => {
        const text = guessTemplate.replace('@', [...guess].join(separator));
        const maskWithCode = code =>
          createUniformSecretFilter(noteTemplate.replace('@', code)).maskText(
            text,
          );
        expect(maskWithCode(guess)).toBe(maskWithCode(otherCode));
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
