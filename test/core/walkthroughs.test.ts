import { limits } from '@siteroll/core/limits';
import {
  getDefaultWordCount,
  moveWords,
} from '@siteroll/core/walkthroughs/moveWords';
import {
  getNextSegmentTime,
  planSegments,
} from '@siteroll/core/walkthroughs/segments';
import { buildSummary } from '@siteroll/core/walkthroughs/summary';
import {
  formatUtterance,
  splitSentences,
} from '@siteroll/core/walkthroughs/transcriptText';
import fc from 'fast-check';

describe('transcript text', () => {
  it.each([
    ['the tap drips', 'The tap drips.'],
    ['Is it dry?', 'Is it dry?'],
    ['  ', ''],
  ])('formats the utterance "%s" as "%s"', (utterance, expected) => {
    expect(formatUtterance(utterance)).toBe(expected);
  });

  it('splits sentences at stops and line breaks, but not in numbers or titles', () => {
    expect(splitSentences('Ask Mr. Osei. Gap is 2.5 cm\nDone')).toEqual([
      'Ask Mr. Osei.',
      'Gap is 2.5 cm',
      'Done',
    ]);
  });
});

describe('moveWords', () => {
  it.each([
    ['previous', { sourceText: 'c', targetText: 'x a b' }],
    ['next', { sourceText: 'a', targetText: 'b c x' }],
  ])('moves the words that face the %s segment', (direction, expected) => {
    expect(moveWords('a b c', 'x', { direction, wordCount: 2 })).toEqual(
      expected,
    );
  });

  it('preserves every word in order', () => {
    const listWords = (...texts) => texts.join(' ').match(/\S+/g);
    fc.assert(
      fc.property(
        fc.string(),
        fc.string(),
        fc.nat(12),
        (first, second, wordCount) => {
          const forward = moveWords(first, second, {
            direction: 'next',
            wordCount,
          });
          const backward = moveWords(second, first, {
            direction: 'previous',
            wordCount,
          });
          const expected = listWords(first, second);
          expect(listWords(forward.sourceText, forward.targetText)).toEqual(
            expected,
          );
          expect(listWords(backward.targetText, backward.sourceText)).toEqual(
            expected,
          );
        },
      ),
      { seed: 1 },
    );
  });

  it.each([
    ['previous', 2],
    ['next', 3],
  ])(
    'selects the sentence nearest the %s segment by default',
    (direction, expected) => {
      expect(getDefaultWordCount('All dry. Now the hall.', direction)).toBe(
        expected,
      );
    },
  );
});

describe('planSegments', () => {
  const lastSegment = { id: 'last', text: 'Hall.', photoId: 'hall' };
  const capture = {
    text: 'Sink.',
    textTarget: 'nextPhoto',
    photoIds: ['sink'],
  };

  it('assigns the text to the first new photo', () => {
    expect(
      planSegments(lastSegment, { ...capture, photoIds: ['sink', 'tap'] }),
    ).toEqual({
      newSegments: [
        { text: 'Sink.', photoId: 'sink' },
        { text: '', photoId: 'tap' },
      ],
    });
  });

  it('appends the text to the previous photo when that is the target', () => {
    expect(
      planSegments(lastSegment, { ...capture, textTarget: 'previousPhoto' }),
    ).toEqual({
      updatedSegment: { ...lastSegment, text: 'Hall. Sink.' },
      newSegments: [{ text: '', photoId: 'sink' }],
    });
  });

  it('makes a segment of the text after the last photo', () => {
    expect(planSegments(lastSegment, { ...capture, photoIds: [] })).toEqual({
      newSegments: [{ text: 'Sink.', photoId: null }],
    });
  });

  it('assigns the final text to a last photo that has none', () => {
    const plan = planSegments(
      { ...lastSegment, text: '' },
      { ...capture, photoIds: [] },
    );
    expect(plan).toEqual({
      updatedSegment: { ...lastSegment, text: 'Sink.' },
      newSegments: [],
    });
  });

  it('splits text over the length limit without losing a word', () => {
    const text = 'The wall is dry. '.repeat(3000).trim();
    const { newSegments } = planSegments(undefined, { ...capture, text });
    const texts = newSegments.map(segment => segment.text);
    expect(texts.join(' ')).toBe(text);
    expect(Math.max(...texts.map(chunk => chunk.length))).toBeLessThanOrEqual(
      limits.noteCharacters,
    );
  });
});

it('orders a new segment last after the clock is set back', () => {
  const at = '2027-03-01T10:00:00.000Z';
  expect(getNextSegmentTime({ at }, Date.parse(at) - 5000)).toBe(
    '2027-03-01T10:00:00.001Z',
  );
});

describe('buildSummary', () => {
  it.each([
    'The hinge is loose.',
    'The disposal hums but does not turn.',
    'The fan won’t start.',
    'No leaks but the tile is cracked.',
    'The alarm needs a battery.',
    'The fridge is full. It needs emptying.',
  ])('quotes the finding "%s"', finding => {
    expect(buildSummary([{ text: `Kitchen is clean. ${finding}` }])).toBe(
      finding,
    );
  });

  it.each([
    'No leaks, stains or mould.',
    'It doesn’t need paint.',
    'The resident is home.',
  ])('omits "%s"', text => {
    expect(buildSummary([{ text }, { text: 'Fix the gate.' }])).toBe(
      'Fix the gate.',
    );
  });

  it('falls back to the opening sentences', () => {
    expect(
      buildSummary([{ text: 'One. Two.' }, { text: 'Three. Four.' }]),
    ).toBe('One.\nTwo.\nThree.');
  });

  it('stays within the length limit of a note', () => {
    const segments = Array.from({ length: 200 }, (_item, index) => ({
      text: `Leak ${index} ${'here '.repeat(200)}`,
    }));
    expect(buildSummary(segments).length).toBeLessThanOrEqual(
      limits.noteCharacters,
    );
  });
});
