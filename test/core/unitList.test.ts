import { parseUnitList } from '@siteroll/core/sites/unitList';
import fc from 'fast-check';

test.each([
  ['lines', '1A\r\n2B\n\nMain stage\n'],
  ['commas', '1A,2B, Main stage,'],
  ['semicolons and tabs', '1A; 2B\tMain stage'],
  ['bullets', '• 1A\n- 2B\n* Main stage\n-'],
  ['a numbered list', '1. 1A\n2) 2B\n3.\tMain stage'],
  ['a spreadsheet column', '\ufeffUnit number\n"1A"\n"2B"\n""\n"Main stage"'],
  ['a fenced export', '```csv\n# Source: Maple\n1A\n2B\nMain stage\n```'],
  ['irregular spaces', ' 1A \n2B\u200b\nMain\u00a0 stage'],
  ['duplicate spellings', '1A, 2B, Unit 1a, #2-b, Main stage, MAIN STAGE'],
])('parses %s', (_name, text) => {
  expect(parseUnitList(text)).toEqual(['1A', '2B', 'Main stage']);
});

test('keeps punctuation that is part of a name', () => {
  expect(parseUnitList('-1\n1.5\n1-2\n12\n007\n"Hall, east"')).toEqual([
    '-1',
    '1.5',
    '1-2',
    '12',
    '007',
    'Hall, east',
  ]);
});

test('any mix of separators yields the names in order', () => {
  const entry = fc.tuple(
    fc.nat(9999),
    fc.constantFrom(',', ' ; ', '\t', '\r\n', '\n• '),
  );
  fc.assert(
    fc.property(
      fc.uniqueArray(entry, { selector: ([floor]) => floor }),
      entries => {
        const text = entries
          .map(([floor, separator]) => `${floor}B${separator}`)
          .join('');
        expect(parseUnitList(text)).toEqual(
          entries.map(([floor]) => `${floor}B`),
        );
      },
    ),
    { seed: 1 },
  );
});

test('any text yields distinct, non-empty names', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'14Bb ,;"-.#•\t\n'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), text => {
      const names = parseUnitList(text);
      expect(names).toEqual([...new Set(names)].filter(Boolean));
    }),
    { seed: 1 },
  );
});
