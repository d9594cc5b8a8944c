import { emailListSchema } from '@siteroll/core/team/emailList';

test.each([
  'Ana@Example.com theo@example.com',
  'ana@example.com,\r\ntheo@example.com;ANA@example.com;',
  'Ana Ruiz <ana@example.com>, "Marsh, Theo" <theo@example.com>',
  'Ana J. Ruiz\tana@example.com\nTheo\ttheo@example.com',
  '- mailto:ana@example.com\n- theo@example.com.',
])('parses %j', text => {
  expect(emailListSchema.parse(text)).toEqual([
    'ana@example.com',
    'theo@example.com',
  ]);
});

test.each([
  [' , ', 'Enter an e-mail address.'],
  ['ana@example.com, theo@example', '“theo@example” isn’t an e-mail address.'],
  [
    'ana@example.com theo.example.com',
    '“theo.example.com” isn’t an e-mail address.',
  ],
  ['ana@example.com\nTheo Marsh', '“Theo Marsh” isn’t an e-mail address.'],
  ['ana@example.com '.repeat(51), 'Invite at most 50 people at a time.'],
])('names the cause of rejection %#', (text, expectedMessage) => {
  expect(emailListSchema.safeParse(text).error.issues[0].message).toBe(
    expectedMessage,
  );
});
