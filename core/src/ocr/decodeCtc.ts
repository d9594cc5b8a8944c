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

/** The most probable character of one time step; empty for a blank or a space. */
function pickCharacter(probabilities: Float32Array, alphabet: Alphabet) {
  const spaceProbability = probabilities[probabilities.length - 1]!;
  let probability = Math.max(probabilities[0]!, spaceProbability);
  let character = '';
  for (const entry of alphabet) {
    if (probabilities[entry.classIndex]! > probability) {
      probability = probabilities[entry.classIndex]!;
      character = entry.character;
    }
  }
  return { character, probability, spaceProbability };
}

/** Greedy CTC decoding of a `[1, stepCount, classCount]` probability tensor. */
export function decodeCtc(
  { data, dims }: FloatTensor,
  alphabet: Alphabet,
): Omit<OcrLine, 'quad'> {
  const [, stepCount = 0, classCount = 0] = dims;
  const characterCenters: number[] = [];
  const peakProbabilities: number[] = [];
  let text = '';
  let previousCharacter = '';
  let hasPendingSpace = false;

  for (let step = 0; step < stepCount; step++) {
    const { character, probability, spaceProbability } = pickCharacter(
      data.subarray(step * classCount, (step + 1) * classCount),
      alphabet,
    );
    if (character === '') {
      hasPendingSpace ||= spaceProbability >= SPACE_THRESHOLD;
    } else if (character === previousCharacter) {
      peakProbabilities.push(Math.max(peakProbabilities.pop()!, probability));
    } else {
      const center = (step + 0.5) / stepCount;
      const previousCenter = characterCenters.at(-1);
      if (hasPendingSpace && previousCenter !== undefined) {
        text += ' ';
        characterCenters.push((previousCenter + center) / 2);
      }
      text += character;
      characterCenters.push(center);
      peakProbabilities.push(probability);
      hasPendingSpace = false;
    }
    previousCharacter = character;
  }

  const probabilitySum = peakProbabilities.reduce(
    (sum, value) => sum + value,
    0,
  );
  const confidence =
    text === '' ? 0 : probabilitySum / peakProbabilities.length;
  return { text, confidence, characterCenters };
}
