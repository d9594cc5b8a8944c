import { buildContactUrl } from '@siteroll/core/contacts/contactUrls';
import { parsePhoneNumber } from '@siteroll/core/contacts/phoneNumber';
import { matchesSearch } from '@siteroll/core/lists/matchesSearch';

test.each([
  ['(212) 555-0142', 'tel:2125550142'],
  ['212.555.0142 Ext. 12', 'tel:2125550142,12'],
  ['212-555-0142, ext 12', 'tel:2125550142,12'],
  ['2125550142,,12', 'tel:2125550142,12'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['\u202a+1 212\u2011555\u20110142\u202c', 'tel:+12125550142'],
  ['311', 'tel:311'],
])('%s is dialled as %s', (phone, expectedUrl) => {
  expect(buildContactUrl({ phone, email: '' }, 'call')).toBe(expectedUrl);
});

test('a text message omits the extension', () => {
  expect(buildContactUrl({ phone: '555-0142 x3', email: '' }, 'text')).toBe(
    'sms:5550142',
  );
});

test.each([
  '555-0142, 555-0143',
  '555-0142 / 555-0143',
  '555-0142 or 555-0143',
  '5550142?body=hello',
  '*#06#',
])('%s is not one phone number', text => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test.each([
  ['pena plumb', true],
  ['5550142', true],
  ['', true],
  ['pena roofer', false],
])('matching the search "%s" is %s', (searchText, isExpected) => {
  expect(
    matchesSearch(searchText, ['Luis Peña', 'Plumber', '(212) 555-0142']),
  ).toBe(isExpected);
});
