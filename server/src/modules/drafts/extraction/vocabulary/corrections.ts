import { buildAlternation, compilePattern } from './terms';

/** Introduces a value that replaces an earlier one. */
const CORRECTION_CUE =
  buildAlternation(`meant(?: to say)?, i mean, make (?:it|that), correction, actually, sorry, oops,
  no wait, scratch that, should (?:be|say|read|have said), or rather, but(?= it['’]?s| it is), moved (?:in)?to`);

/** "Sorry, I meant the …" */
export const CORRECTION_PREFIX = compilePattern`\b${CORRECTION_CUE}[ ,:–—-]{1,3}(?:(?:it['’]?s|it is|that['’]?s|in|the) ){0,3}$`;
/** "Not the …" */
export const NEGATION_PREFIX = compilePattern`\b(?:not|instead of|rather than|(?:i|we) (?:said|wrote|typed)|moved (?:out of|from))[ ,(]{1,2}(?:in |at )?(?:the |my |our )?$`;
/** "… is fine" */
export const UNAFFECTED_SUFFIX = compilePattern`^(?: \w+)? (?:(?:is|are|works?|looks?|seems?) (?:all )?(?:fine|ok|okay|good)|was (?:already )?(?:treated|done|finished))\b(?!,? (?:but it|except|apart))`;
