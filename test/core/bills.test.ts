import { getRecurrenceHorizon } from '@siteroll/core/bills/recurrence';
import { parseWebAddress } from '@siteroll/core/bills/webAddress';

test.each([
  ['pay.example.com', 'https://pay.example.com'],
  [
    'HTTP://Pay.Example.com:8080/Bill?id=1',
    'http://pay.example.com:8080/Bill?id=1',
  ],
])('parseWebAddress accepts %s', (text, url) => {
  expect(parseWebAddress(text)).toEqual({ url, domain: 'pay.example.com' });
});

test.each([
  'tel:5550101',
  'siteroll://example.com',
  'https://bank.example.com@other.example.net',
  'https://bank.example.com\\@other.example.net',
  'https://b\u0430nk.example.com',
  'pay online',
])('parseWebAddress rejects %s', text => {
  expect(parseWebAddress(text)).toBeNull();
});

test.each([
  ['2027-02-01', '2027-02-28'],
  ['2027-02-20', '2027-03-06'],
])('on %s, recurring bills are listed through %s', (today, expected) => {
  expect(getRecurrenceHorizon(today)).toBe(expected);
});
