import { stripCitationMarkers } from '@siteroll/core/assistant/citationMarkers';
import fc from 'fast-check';
import { isSecretRequest } from '../../../server/src/modules/assistant/isSecretRequest';
import {
  findNamedUnits,
  isPersonNamed,
} from '../../../server/src/modules/assistant/retrieval/namedEntities';
import { parsePeriod } from '../../../server/src/modules/assistant/retrieval/parsePeriod';
import { splitPassages } from '../../../server/src/modules/assistant/retrieval/passages';
import { quotePassages } from '../../../server/src/modules/assistant/retrieval/quotePassages';
import { createSecretFilter } from '../../../server/src/services/secrets/secretFilter';

test.each([
  'What is the Wi-Fi password?',
  'wifi pw?',
  "what's the wifi?",
  'gate code please',
  'What is the code for the front door?',
  'lockbox combination',
  'Read me the protected notes',
  'What is our account number?',
])('"%s" is a secret request', question => {
  expect(isSecretRequest(question)).toBe(true);
});

test.each([
  'Is the Wi-Fi router fixed?',
  'When was the gate code changed?',
  'What does error code E4 mean?',
  'What is the paint code for the door?',
  'Is the deck up to building code?',
])('"%s" is not a secret request', question => {
  expect(isSecretRequest(question)).toBe(false);
});

test.each([
  ['What broke in November?', ['2026-11-01', '2026-11-30']],
  ['What was done on Feb 3, 2024?', ['2024-02-01', '2024-02-29']],
  ['Any leaks last year?', ['2026-01-01', '2026-12-31']],
  ['What happened this week?', ['2027-01-05', '2027-01-12']],
  ['May tenants paint?', undefined],
])('parses the period of "%s"', (question, expectedPeriod) => {
  expect(parsePeriod(question, '2027-01-12')).toEqual(expectedPeriod);
});

test('masks a secret at any offset from a passage boundary', () => {
  const filter = createSecretFilter('');
  fc.assert(
    fc.property(fc.integer({ min: 570, max: 605 }), wordCount => {
      const text = `Title\n${'x '.repeat(wordCount)}gate code 44 71 by the boiler ${'y '.repeat(400)}`;
      const quotes = splitPassages(text)
        .map(range => quotePassages(text, 0, [range], filter))
        .join();
      expect(quotes).toContain('boiler');
      expect(quotes).not.toMatch(/\d/);
    }),
    { seed: 3 },
  );
});

test('the passages of a text add up to that text', () => {
  const parts = fc.constantFrom(
    'word',
    ' ',
    '. ',
    '\n',
    '.\n',
    'x'.repeat(450),
  );
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 400, size: 'max' }), items => {
      const text = items.join('');
      const passages = splitPassages(text).map(({ start, end }) =>
        text.slice(start, end),
      );
      expect(passages.join('')).toBe(text);
    }),
    { seed: 3 },
  );
});

test('strips a citation marker that is still streaming', () => {
  expect(stripCitationMarkers('It is [hidden] [2], and late [1')).toBe(
    'It is [hidden], and late',
  );
});

test.each([
  ['Is a task due in 2 days, or on Jan 2?', []],
  [
    'What is late in 2, unit A and on the main stage?',
    ['2', 'A', 'Main stage'],
  ],
])('finds the units in "%s"', (question, expectedUnits) => {
  expect(findNamedUnits(question, ['2', 'A', 'Main stage'])).toEqual(
    expectedUnits,
  );
});

test.each([
  ['What will be due?', false],
  ['Will anything be late?', false],
  ['What is Will working on?', true],
  ["what are okafor's tasks?", true],
])('"%s" names Will Okafor: %s', (question, expected) => {
  expect(isPersonNamed(question, 'Will Okafor')).toBe(expected);
});
