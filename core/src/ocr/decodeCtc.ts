import type { FloatTensor, OcrLine } from './types';

const LATIN_CHARACTER = /^[!-~À-ÿ°·•—‘’“”]$/;
/** The model under-predicts spaces, so a low probability between two characters counts. */
const SPACE_THRESHOLD = 0.02;

export type Alphabet = readonly { classIndex: number; character: string }[];

/** The Latin classes of the model. Class 0 is the CTC blank, and the last class is the space. */
export function parseAlphabet(dictionary: string): Alphabet {
  // NFKC maps full-width punctuation, which the model often prefers, to ASCII.
  return dictionary
    .normalize('NFKC')
    .split('\n')
    .map((character, index) => ({ classIndex: index + 1, character }))
    .filter(({ character }) => LATIN_CHARACTER.test(character));
}

interface Step {
  /** The most probable character, even where a blank or a space is more probable. */
  character: string;
  probability: number;
  spaceProbability: number;
  isBlank: boolean;
}

/** A character of the text, and the blank steps on each side of it. */
interface Glyph {
  character: string;
  center: number;
  probability: number;
  gapBefore: Step[];
  gapAfter: Step[];
}

function decodeStep(probabilities: Float32Array, alphabet: Alphabet): Step {
  const spaceProbability = probabilities[probabilities.length - 1]!;
  let probability = 0;
  let character = '';
  for (const entry of alphabet) {
    if (probabilities[entry.classIndex]! > probability) {
      probability = probabilities[entry.classIndex]!;
      character = entry.character;
    }
  }
  const isBlank = probability <= Math.max(probabilities[0]!, spaceProbability);
  return { character, probability, spaceProbability, isBlank };
}

function decodeGlyphs(
  { data, dims }: FloatTensor,
  alphabet: Alphabet,
): Glyph[] {
  const [, stepCount = 0, classCount = 0] = dims;
  const glyphs: Glyph[] = [];
  let gap: Step[] = [];
  for (let index = 0; index < stepCount; index++) {
    const step = decodeStep(
      data.subarray(index * classCount, (index + 1) * classCount),
      alphabet,
    );
    const { character, probability } = step;
    const previous = glyphs.at(-1);
    if (step.isBlank) {
      gap.push(step);
    } else if (gap.length === 0 && previous?.character === character) {
      previous.probability = Math.max(previous.probability, probability);
    } else {
      const center = (index + 0.5) / stepCount;
      const gapAfter: Step[] = [];
      glyphs.push({ character, center, probability, gapBefore: gap, gapAfter });
      gap = gapAfter;
    }
  }
  return glyphs;
}

/** A thin character, such as the 1 of "614", often loses narrowly to the blank. */
function calculateConfidence(glyphs: Glyph[], index: number): number {
  const { probability, gapBefore, gapAfter } = glyphs[index]!;
  const nearbyCharacters = glyphs
    .slice(Math.max(0, index - 1), index + 2)
    .map(glyph => glyph.character);
  const droppedSteps = [...gapBefore, ...gapAfter].filter(
    ({ character }) =>
      /[a-z\d]/i.test(character) && !nearbyCharacters.includes(character),
  );
  return Math.min(
    probability,
    ...droppedSteps.map(step => 1 - step.probability),
  );
}

/** Greedy CTC decoding of a `[1, stepCount, classCount]` probability tensor. */
export function decodeCtc(
  tensor: FloatTensor,
  alphabet: Alphabet,
): Omit<OcrLine, 'quad'> {
  const glyphs = decodeGlyphs(tensor, alphabet);
  const characters = glyphs.flatMap(
    ({ character, center, gapBefore }, index) => {
      const previous = glyphs[index - 1];
      const item = {
        character,
        center,
        confidence: calculateConfidence(glyphs, index),
      };
      return previous &&
        gapBefore.some(step => step.spaceProbability >= SPACE_THRESHOLD)
        ? [
            {
              character: ' ',
              center: (previous.center + center) / 2,
              confidence: 1,
            },
            item,
          ]
        : [item];
    },
  );
  const probabilitySum = glyphs.reduce(
    (sum, glyph) => sum + glyph.probability,
    0,
  );
  return {
    text: characters.map(item => item.character).join(''),
    confidence: glyphs.length === 0 ? 0 : probabilitySum / glyphs.length,
    characterCenters: characters.map(item => item.center),
    characterConfidences: characters.map(item => item.confidence),
  };
}
