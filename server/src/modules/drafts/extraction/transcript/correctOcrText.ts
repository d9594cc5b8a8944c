import { distance } from 'fastest-levenshtein';
import { cueWords, isEnglishWord } from '../vocabulary/english';

/** A short capitalized word may be a name, so it is left alone. */
const CORRECTABLE_WORD = /\b(?:[a-z]{4,9}|[A-Z][a-z]{6,8})\b/g;

function correctCueWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  if (isEnglishWord(lowerCaseWord)) {
    return word;
  }
  return (
    cueWords.find(
      cueWord =>
        cueWord.length === word.length &&
        distance(cueWord, lowerCaseWord) === 1,
    ) ?? word
  );
}

/** Replaces look-alike characters by their context. The length is unchanged, so offsets stay valid. */
export function correctOcrText(text: string): string {
  return text
    .replace(
      /(?<=\d[/.-]?)[Oo](?=[/.-]?\d)|\bO(?=\d[/.-]\d)|(?<=\d\d)O\b|(?<=\b\d{1,3})o(?=[A-H]?\b(?!['’]))/g,
      '0',
    )
    .replace(
      /(?<=\d[/.-]?)[lI](?=[/.-]?\d)|\bl(?=[/.-]?\d)|\bI(?=\d?\/\d)/g,
      '1',
    )
    .replace(/(?<=[A-Za-z])0(?=0?[a-z]{2})|(?<=[A-Za-z][a-z0])0(?=[a-z])/g, 'o')
    .replace(
      /\b0(?=['’]?[A-Za-z]{3})|(?<=[A-Z])0(?=[A-Z]{2})|(?<=[A-Z]{2})0(?=[A-Z])/g,
      'O',
    )
    .replace(/(?<=[a-z] )l(?=[nst]\b)/g, 'i')
    .replace(/\bl[a-z]+(?= [A-Z])|(?<=[A-Z][a-z]+ )l[a-z]+$|^l[a-z]+/g, word =>
      isEnglishWord(word) ? word : `I${word.slice(1)}`,
    )
    .replace(/(?<=[a-z]{2})I(?=[a-z]|\b)/g, 'l')
    .replace(CORRECTABLE_WORD, correctCueWord);
}
