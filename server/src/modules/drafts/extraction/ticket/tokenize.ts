import { DATE_EXPRESSION } from '../fields/dateExpression';
import { matchAll } from '../span';
import { classifyWord } from '../vocabulary/wordClasses';

export interface Token {
  start: number;
  /** In lower case. A date, time or number is replaced by its class, so that its spelling changes nothing. */
  text: string;
  tokenClass: string;
  isPunctuation: boolean;
}

export const LINE_BREAK = '¶';

/** The first pattern that matches decides. */
const patternsByClass = {
  email: String.raw`[\w.+-]{1,60}@[\w.-]{1,60}\w`,
  url: String.raw`https?:\S+`,
  phone: String.raw`(?:\(?\d{3}\)?[ .-]?)?\d{3}[.-]\d{4}\b`,
  date: DATE_EXPRESSION,
  time: String.raw`\d{1,2}(?:(?::\d\d){1,2}(?: ?[ap]m)?| ?[ap]m)\b`,
  amount: String.raw`[$£€][\d,.]{0,12}\d`,
  ordinal: String.raw`\d{1,3}(?:st|nd|rd|th)\b`,
  number: String.raw`(?:[a-z]{1,4}-?)?\d[a-z\d]*(?:[-./]\d[a-z\d]*|-[a-z]\b){0,4}`,
  word: String.raw`\p{L}[\p{L}\p{M}\d]*(?:['’]\p{L}+)?`,
};
const TOKEN = new RegExp(
  [
    ...Object.entries(patternsByClass).map(
      ([name, pattern]) => `(?<${name}>${pattern})`,
    ),
    '[^ ]',
  ].join('|'),
  'iu',
);

/** "12B" gives "00a". */
export function getShape(text: string): string {
  return text
    .replace(/\p{L}/gu, 'a')
    .replace(/\d/g, '0')
    .replace(/(.)\1{5,}/g, '$1$1$1$1$1');
}

function createToken({ 0: match, index, groups }: RegExpExecArray): Token {
  const name = Object.keys(patternsByClass).find(key => groups?.[key]);
  const token = { start: index, isPunctuation: name === undefined };
  if (name === 'word') {
    const text = match.toLowerCase().replace(/['’]/, '');
    return { ...token, text, tokenClass: classifyWord(text) };
  }
  if (name) {
    const text = name === 'number' ? getShape(match) : `<${name}>`;
    return { ...token, text, tokenClass: `<${name}>` };
  }
  const text = match.replace('\n', LINE_BREAK).replace(/[–—]/, '-');
  return { ...token, text, tokenClass: text };
}

export function tokenize(text: string): Token[] {
  return matchAll(text, TOKEN).map(createToken);
}
