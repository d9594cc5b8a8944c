import { findConnectedRegions } from '@siteroll/core/ocr/connectedRegions';
import { decodeCtc, parseAlphabet } from '@siteroll/core/ocr/decodeCtc';
import { mapQuad, rotatePoint } from '@siteroll/core/ocr/geometry';
import {
  buildLayout,
  findBoxesBelow,
  findBoxesRightOf,
  getLayoutText,
} from '@siteroll/core/ocr/layout';
import fc from 'fast-check';
import { createOcrLines } from '../helpers/ocrLines';

describe('decodeCtc', () => {
  const alphabet = parseAlphabet('a\n：\n中');
  const BLANK = [1, 0, 0, 0, 0];
  const LETTER = [0, 1, 0, 0, 0];

  function decodeSteps(...steps) {
    return decodeCtc(
      { data: Float32Array.from(steps.flat()), dims: [1, steps.length, 5] },
      alphabet,
    );
  }

  test('merges a repeated class unless a blank separates it', () => {
    expect(decodeSteps(LETTER, LETTER, BLANK, LETTER).text).toBe('aa');
  });

  test('inserts a space of low probability', () => {
    expect(decodeSteps(LETTER, [0.97, 0, 0, 0, 0.03], LETTER).text).toBe('a a');
  });

  test('maps full-width punctuation to ASCII', () => {
    expect(decodeSteps([0, 0, 1, 0, 0]).text).toBe(':');
  });

  test('gives a low confidence when the best class is not Latin', () => {
    expect(decodeSteps([0, 0.25, 0, 0.75, 0]).confidence).toBe(0.25);
  });

  test('doubts the neighbors of a character that nearly won against the blank', () => {
    const steps = [
      [0, 1, 0, 0],
      [0.75, 0, 0.25, 0],
      [0, 1, 0, 0],
      [1, 0, 0, 0],
      [0, 1, 0, 0],
    ];
    const tensor = {
      data: Float32Array.from(steps.flat()),
      dims: [1, steps.length, 4],
    };
    expect(decodeCtc(tensor, parseAlphabet('6\n1'))).toMatchObject({
      text: '666',
      characterConfidences: [0.75, 0.75, 1],
    });
  });

  test('reports the position of each character', () => {
    expect(decodeSteps(LETTER, BLANK, BLANK, LETTER).characterCenters).toEqual([
      0.125, 0.875,
    ]);
  });
});

test('findConnectedRegions does not join pixels across the edge of the map', () => {
  const probabilities = Float32Array.from(
    [
      [0, 0, 1],
      [1, 0, 0],
      [1, 1, 0],
    ].flat(),
  );
  const regions = findConnectedRegions(probabilities, 3, 0.3);
  expect(regions.map(region => region.pixelCount)).toEqual([1, 3]);
});

describe('layout', () => {
  const lines = createOcrLines(
    'Previous balance                                  $8,112.75',
    'Principal paid                                      $262.10',
    'Interest paid                                        $36.30',
    '',
    '',
    '',
    '',
    '',
    '',
    'Thank you for your business',
  );
  const { boxes } = buildLayout(lines);

  test('keeps the reading order under any rotation and moderate perspective', () => {
    const expectedText = getLayoutText(buildLayout(lines));
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: -40, max: 40 }),
        (degrees, depthSlope) => {
          function projectPoint([x, y]) {
            const depth = 1 + (depthSlope * x) / 100_000;
            return rotatePoint(
              [x / depth, y / depth],
              (degrees * Math.PI) / 180,
            );
          }
          const photographedLines = lines.map(line => ({
            ...line,
            quad: mapQuad(line.quad, projectPoint),
          }));
          expect(getLayoutText(buildLayout(photographedLines))).toBe(
            expectedText,
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('finds the value to the right of a label', () => {
    expect(findBoxesRightOf(boxes[2], boxes).map(box => box.text)).toEqual([
      '$262.10',
    ]);
  });

  test('finds the nearby boxes below a label', () => {
    expect(findBoxesBelow(boxes[2], boxes).map(box => box.text)).toEqual([
      'Interest paid',
    ]);
  });
});
