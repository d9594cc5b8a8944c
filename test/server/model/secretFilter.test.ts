import fc from 'fast-check';
import { createSecretFilter } from '../../../server/src/services/secrets/secretFilter';

describe('without protected notes', () => {
  const { maskText } = createSecretFilter('');

  test.each([
    ['gate code 4471', 'gate code [hidden]'],
    ['Gatecode4471', 'Gatecode[hidden]'],
    ['gate code\u00a04471', 'gate code\u00a0[hidden]'],
    ['The code for unit 204 is 90-12#.', 'The code for unit 204 is [hidden].'],
    ['Lockbox (back door): 0912', 'Lockbox (back door): [hidden]'],
    ['alarm 1 2 3 4 then Enter', 'alarm [hidden] then Enter'],
    ['PIN\n8830', 'PIN\n[hidden]'],
    ['Door code: C1985X', 'Door code: [hidden]'],
    ['4471 is the gate code', '[hidden] is the gate code'],
    ['Enter 4471# on the keypad', 'Enter [hidden] on the keypad'],
    ['the code is four four seven one', 'the code is [hidden]'],
    ['wifi pw: blue heron lake', 'wifi pw: [hidden]'],
    ['Password:\ntulip', 'Password:\n[hidden]'],
    [
      'Wi-Fi password tulip, router in hall',
      'Wi-Fi password [hidden], router in hall',
    ],
    [
      'The password for the lobby is tulip. Thanks',
      'The password for the lobby is [hidden]. Thanks',
    ],
    ['WiFi: MapleGuest / tulip', 'WiFi: MapleGuest / [hidden]'],
    ['Card 4111 1111 1111 1111 paid', 'Card [hidden] paid'],
    [
      'routing 021000021, acct no. 553-201-9987',
      'routing [hidden], acct no. [hidden]',
    ],
    ['sort code 20-45-77', 'sort code [hidden]'],
    ['GB29 NWBK 6016 1331 9268 19', '[hidden]'],
    ['Wi-Fi password\nblue heron', 'Wi-Fi password\n[hidden]'],
    ['Use 8841 to open the garage', 'Use [hidden] to open the garage'],
    ['Turn the alarm off with 7788', 'Turn the alarm off with [hidden]'],
    ['access #: 9910', 'access #: [hidden]'],
    ['admin / pass hunter2', 'admin / pass [hidden]'],
    ['56-733/1198', '[hidden]'],
    ['2027-01-07 553201998712', '2027-01-07 [hidden]'],
  ])('masks %j', (text, expected) => {
    expect(maskText(text)).toBe(expected);
  });

  test.each([
    'What is the Wi-Fi password?',
    'The password is not working',
    'Wi-Fi is down in 4B',
    'Dishwasher shows error code E241',
    'Keypad in unit 204 is dead',
    'Gate code changed on Jan 5, 2027',
    'Call 555-201-9987 or +44 7700 900123',
    'Serial number 4410029981',
    'Serial 7K42-1983655',
    'Serial no. | 440012349876',
    'Paid $1,050.00 on 2027-01-07 2027-01-08',
    'task 12345678-1234-4234-8234-123456789012',
  ])('keeps %j', text => {
    expect(maskText(text)).toBe(text);
  });
});

describe('with protected notes', () => {
  const { maskText } = createSecretFilter(
    [
      'Unit 204 door 5512#',
      'Wi-Fi: MapleGuest / sunflower',
      'Router password is correct horse battery',
      'The spare key hangs behind the boiler',
      'marigold',
      'Locker 10/20/30',
    ].join('\r\n'),
  );

  test.each([
    ['Press 5512 to get in', 'Press [hidden] to get in'],
    ['Press 5-5-1-2 to get in', 'Press [hidden] to get in'],
    ['Dial 10/20/30', 'Dial [hidden]'],
    ['Guests type SUNFL0WER', 'Guests type [hidden]'],
    ['Type CorrectHorseBattery', 'Type [hidden]'],
    ['Say "Marigold" at the desk', 'Say "[hidden]" at the desk'],
  ])('masks the value retyped in %j', (text, expected) => {
    expect(maskText(text)).toBe(expected);
  });

  test.each(['Service the boiler', 'Unit 204 door sticks', 'Invoice 155129'])(
    'keeps %j',
    text => {
      expect(maskText(text)).toBe(text);
    },
  );
});

test('keeps the year of a date that equals a code', () => {
  const { maskText } = createSecretFilter('Alarm: 2027');
  expect(maskText('Type 2027 on 2027-01-12')).toBe(
    'Type [hidden] on 2027-01-12',
  );
});

test('masks any code of the notes between any words', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Za-z]{0,8}[0-9]{4,8}[!#]?$/),
      fc.constantFrom('Gate: ', 'side door ', 'wifi pw = ', ''),
      fc.lorem(),
      (code, label, words) => {
        const { maskText } = createSecretFilter(label + code);
        expect(maskText(`${words} ${code} ${words}`)).not.toMatch(/\d/);
      },
    ),
    { seed: 1 },
  );
});
