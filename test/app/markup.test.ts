import fc from 'fast-check';
import {
  layOutLabel,
  MAX_LABEL_LENGTH,
  wrapLabelText,
} from '../../src/services/markup/labelLayout';
import {
  emptyHistory,
  reduceHistory,
} from '../../src/services/markup/markHistory';
import { buildStrokePath } from '../../src/services/markup/strokePath';

const PHOTO_SIZE = { width: 2000, height: 1000 };
const PROPERTY_OPTIONS = { seed: 4 };

const pointArbitrary = fc.record({
  x: fc.integer({ min: 0, max: PHOTO_SIZE.width }),
  y: fc.integer({ min: 0, max: PHOTO_SIZE.height }),
});
const labelArbitrary = fc.string({
  unit: fc.constantFrom('a', 'W', 'é', '💧', ' '),
  maxLength: MAX_LABEL_LENGTH,
  size: 'max',
});
const editArbitrary = fc.record({
  type: fc.constantFrom('upsert', 'remove'),
  mark: fc.record({
    id: fc.constantFrom('first', 'second', 'third'),
    center: pointArbitrary,
  }),
});

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), PROPERTY_OPTIONS);
}

function repeatAction(history, type, repeatCount) {
  return Array(repeatCount).fill({ type }).reduce(reduceHistory, history);
}

describe('mark history', () => {
  test('undo restores the marks from before the last edit', () => {
    assertProperty(fc.array(editArbitrary, { minLength: 1 }), edits => {
      const history = repeatAction(
        edits.reduce(reduceHistory, emptyHistory),
        'undo',
        1,
      );
      expect(history.marks).toEqual(
        edits.slice(0, -1).reduce(reduceHistory, emptyHistory).marks,
      );
    });
  });

  test('redo reverses any number of undos', () => {
    assertProperty(
      fc.tuple(fc.array(editArbitrary), fc.nat(12)),
      ([edits, undoCount]) => {
        const history = edits.reduce(reduceHistory, emptyHistory);
        expect(
          repeatAction(
            repeatAction(history, 'undo', undoCount),
            'redo',
            undoCount,
          ),
        ).toEqual(history);
      },
    );
  });

  test('an edit clears the redo stack', () => {
    const edit = { type: 'upsert', mark: { id: 'first' } };
    expect(
      [edit, { type: 'undo' }, edit].reduce(reduceHistory, emptyHistory)
        .redoStack,
    ).toEqual([]);
  });
});

describe('labels', () => {
  test('text wraps between words', () => {
    expect(wrapLabelText(' Damp to touch,  paint is peeling')).toEqual([
      'Damp to touch,',
      'paint is peeling',
    ]);
  });

  test('wrapping loses only spaces', () => {
    assertProperty(labelArbitrary, text => {
      expect(wrapLabelText(text).join('').replaceAll(' ', '')).toBe(
        text.replaceAll(' ', ''),
      );
    });
  });

  test.each([
    ['a joined emoji', '👨🏽‍🔧'],
    ['a flag', '🇲🇽'],
    ['a letter with marks', 'ที่'],
  ])('wrapping does not split %s', (_description, grapheme) => {
    const firstLine = `${'a'.repeat(17)}${grapheme}`;
    expect(wrapLabelText(`${firstLine}b`)).toEqual([firstLine, 'b']);
  });

  test('a label stays inside the photo', () => {
    assertProperty(
      fc.record({
        text: labelArbitrary,
        center: pointArbitrary,
        textWidthEm: fc.integer({ min: 1, max: 60 }),
      }),
      ({ textWidthEm, ...mark }) => {
        const { center, width, height } = layOutLabel(
          mark,
          textWidthEm,
          PHOTO_SIZE,
        );
        expect(Math.min(center.x, PHOTO_SIZE.width - center.x)).toBeGreaterThan(
          width / 2 - 0.01,
        );
        expect(
          Math.min(center.y, PHOTO_SIZE.height - center.y),
        ).toBeGreaterThan(height / 2 - 0.01);
      },
    );
  });
});

describe('strokes', () => {
  test('a loop gives the same circle as a drag across its bounding box', () => {
    const loop = [
      { x: 300, y: 100 },
      { x: 500, y: 200 },
      { x: 300, y: 300 },
      { x: 100, y: 200 },
      { x: 300, y: 100 },
    ];
    const diagonal = [
      { x: 500, y: 300 },
      { x: 100, y: 100 },
    ];
    expect(buildStrokePath({ type: 'circle', points: loop }, PHOTO_SIZE)).toBe(
      buildStrokePath({ type: 'circle', points: diagonal }, PHOTO_SIZE),
    );
  });

  test('a tap in a corner gives an arrow from inside the photo to that corner', () => {
    const path = buildStrokePath(
      { type: 'arrow', points: [{ x: 2000, y: 0 }] },
      PHOTO_SIZE,
    );
    expect(path).toMatch(/^M 1857 143 L 2000 0 /);
  });
});
