import type { TextBox } from '@siteroll/core/ocr/layout';
import { distance } from 'fastest-levenshtein';
import { PAYMENT_WORD } from './vocabulary';

/** A wrong address could send a payment astray, so an uncertain one stays blank. */
const MIN_CONFIDENCE = 0.9;
const TOP_LEVEL_DOMAIN =
  '(?:com|org|net|gov|edu|coop|info|biz|app|io|co|us|ca|uk|au|nz|ie|example)';
const WEB_ADDRESS = new RegExp(
  String.raw`(?<![\w@.-])((?:[a-z\d][a-z\d-]{0,62}\.){1,5}${TOP_LEVEL_DOMAIN})(?![\w@-]|\.\w)(/[\w/.?=&#-]{0,200})?`,
  'i',
);
/** OCR confuses "i" with "l" in small print, as in "mybll". */
const MISRECOGNIZED_LETTERS = /[bcdfghkmnpt]ll(?![cp])|lll|iil/;
/** Tells a host name's first labels from the last word of a sentence. */
const ADDRESS_START = String.raw`www|(?:\bat |[Vv]isit |: |[/.])[a-z\d-]{1,63}`;
const SPACE_BEFORE_DOMAIN = new RegExp(
  String.raw`(?<=${ADDRESS_START})\. (?=[a-z\d-]{1,63}\.)|\. (?=(?:com|org|net|gov)\b)`,
  'g',
);

/** Removes the spaces that OCR inserts beside the punctuation of an address. */
function removeInsertedSpaces(text: string): string {
  return text
    .replace(/ ?([/@]) ?/g, '$1')
    .replace(/ \./g, '.')
    .replace(SPACE_BEFORE_DOMAIN, '.');
}

/** A host name that is one letter off the payee's name is likely an OCR error. */
function misspellsPayee(host: string, payee: string | null): boolean {
  const words = payee?.toLowerCase().match(/[a-z]{5,}/g) ?? [];
  return host
    .toLowerCase()
    .split('.')
    .some(label =>
      words.some(
        word =>
          label.length >= word.length &&
          distance(word, label.slice(0, word.length)) === 1,
      ),
    );
}

/** The web address, without its scheme, that is most clearly for paying. E-mail addresses are skipped. */
export function extractPayUrl(
  boxes: TextBox[],
  payee: string | null,
): string | null {
  const candidates = boxes.flatMap((box, index) => {
    const [, host, path = ''] =
      WEB_ADDRESS.exec(removeInsertedSpaces(box.text)) ?? [];
    if (
      !host ||
      box.line.confidence < MIN_CONFIDENCE ||
      misspellsPayee(host, payee)
    ) {
      return [];
    }
    // CTC decoding often merges or repeats the letters of "www".
    const url =
      host.toLowerCase().replace(/^w{2,4}\./, 'www.') +
      path.replace(/[./]$/, '');
    if (MISRECOGNIZED_LETTERS.test(url)) {
      return [];
    }
    const contexts = [url, box.text, `${boxes[index - 1]?.text} ${box.text}`];
    return [
      { url, score: contexts.filter(text => PAYMENT_WORD.test(text)).length },
    ];
  });
  return (
    candidates.sort((first, second) => second.score - first.score)[0]?.url ??
    null
  );
}
