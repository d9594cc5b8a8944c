const SENTENCE_END_PATTERN = /[.!?…。！？]["”’)]?$/;
const ABBREVIATION_PATTERN = /^(?:mrs?|ms|dr|st|apt|approx|e\.g|i\.e)\.$/i;

/** Each word keeps the whitespace that follows it, so joining the words restores line breaks. */
export function splitWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

function isSentenceEnd(word: string): boolean {
  const trimmedWord = word.trim();
  return (
    word.includes('\n') ||
    (SENTENCE_END_PATTERN.test(trimmedWord) &&
      !ABBREVIATION_PATTERN.test(trimmedWord))
  );
}

export function splitSentences(text: string): string[] {
  const words = splitWords(text);
  const sentences: string[] = [];
  let sentence = '';
  for (const [index, word] of words.entries()) {
    sentence += word;
    if (isSentenceEnd(word) || index === words.length - 1) {
      sentences.push(sentence.trim());
      sentence = '';
    }
  }
  return sentences;
}

export function joinTexts(firstText: string, secondText: string): string {
  return `${firstText.trim()} ${secondText.trim()}`.trim();
}

/** Recognizers return no punctuation, so the pause that ends an utterance becomes a full stop. */
export function formatUtterance(utterance: string): string {
  const text = utterance.trim();
  if (text === '') {
    return '';
  }
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return SENTENCE_END_PATTERN.test(sentence) ? sentence : `${sentence}.`;
}

/** Splits at spaces, and inside a word only when that word is longer than `maxLength`. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text.trim();
  while (remainingText.length > maxLength) {
    const spaceIndex = remainingText.lastIndexOf(' ', maxLength);
    const endIndex = spaceIndex > 0 ? spaceIndex : maxLength;
    chunks.push(remainingText.slice(0, endIndex).trim());
    remainingText = remainingText.slice(endIndex).trim();
  }
  return remainingText ? [...chunks, remainingText] : chunks;
}
