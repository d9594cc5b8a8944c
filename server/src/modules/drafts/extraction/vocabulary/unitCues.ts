import { MONTH, numberWords } from './deadlines';
import {
  AMBIGUOUS_ROOM_NOUN,
  EQUIPMENT_WORD,
  MEASUREMENT_CUE,
  MEASURE_WORD,
  NUMBERED_ROOM_WORD,
  REFERENCE_WORD,
  ROOM_NOUN,
  ROOM_PURPOSE,
  STREET_WORD,
  UNIT_WORD,
} from './locations';
import { REPORTING_VERB, ROLE } from './people';
import { compilePattern } from './terms';

export const LOCATION_SEPARATOR = /[,;>›»()/:]| [-–—] |[–—]/;

/** Rejects the start of a date, a time or a spreadsheet's "4.00E+01". */
const END = String.raw`(?![\w%°]|['’](?!s )|['’]s (?:\w+ )?neighbo|[/:.+-]\d)`;
/** 4, 4B, 4-B, B-14, PH2, 12-304 and 2.14, but not an ordinal or a time. */
const IDENTIFIER = String.raw`(?:[a-z]{1,2}-?)?\d{1,5}(?:[-.]\d{1,4}|[a-z]\d{1,3})?(?!(?:st|nd|rd|th|am|pm)\b)(?:-?[a-z]{1,2}| [b-h](?= ?[,.]|$))?${END}`;
const LETTER_IDENTIFIER = String.raw`(?:ph-?[a-z]?|[b-hj-t]|a(?= ?[,.)]|$| (?:is|has)\b))(?![\w'’/-])`;
/** "four b", as a voicemail transcript spells it. */
const SPOKEN_IDENTIFIER = String.raw`(?<=(?:apartment|apt|unit|flat|number) )(?:${numberWords.join('|')})(?: [b-h]| a(?=[,.]))?(?![\w-]| (?:of|hundred|oh|${numberWords.join('|')})\b)`;
/** Has a digit and a letter, so it can be a unit without "unit" before it. */
const MIXED_IDENTIFIER = String.raw`(?:\d{1,4}-?[a-hjnrsw]|[a-h]-?\d{2,4})${END}`;
const TEMPERATURE = String.raw`\b(?:is|it['’]?s|set|stuck|sitting|holding|running|dropped|rose|stays) (?:at|to) \d{1,3}[cf]`;

export const WHOLE_IDENTIFIER = compilePattern`^(?:no\.? ?|# ?)?(?<value>${IDENTIFIER}|[a-z]|ph-?[a-z])\.?$`;
export const LEADING_IDENTIFIER = compilePattern`^#? ?(?<value>${IDENTIFIER})`;
export const AFTER_UNIT_WORD = compilePattern`\b(?<word>${UNIT_WORD}|${NUMBERED_ROOM_WORD})(?:\.? ?(?:number|no\b\.?|#)[ :]{0,2}|\.? (?:is |\()?(?=\d)|\.? |[.-]?(?=\d))(?<value>${IDENTIFIER}|${SPOKEN_IDENTIFIER}|${LETTER_IDENTIFIER})`;
export const ANY_IDENTIFIER = compilePattern`(?:\b(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? #?)?(?<!\w|\w-|\d[.,/:])(?<value>${IDENTIFIER})`;
export const AFTER_NUMBER_SIGN = compilePattern`(?<!\b(?:building|bldg|floor|${ROOM_NOUN}) ?)# ?(?<value>${IDENTIFIER})`;
export const WITHOUT_UNIT_WORD = [
  // "#302", but not "PO #302"
  compilePattern`(?<!\b(?:${REFERENCE_WORD}|${ROOM_NOUN}|room)\W{0,3})(?<!\w)# ?(?=\d{1,3}(?!\d)|[a-z])(?<value>${IDENTIFIER})`,
  // "from number 9"
  compilePattern`(?:\b(?:in|at|from|of) |(?:\(|, )(?=n))(?:# ?|number |no\.? ?)(?<value>${IDENTIFIER})`,
  // "in 7C"
  compilePattern`(?:^|\b(?:in|at|from|for|of|to|into|(?:swing|stop|go|drop) by|check|visit|turn|make ready|clean|(?:re)?paint|treat|spray|walked|inspect|rekey|we['’]?re|we are|i['’]?m|this is|it['’]?s(?! \d+[cf])) |[(,@] ?|[-–—/>] )(?<value>${MIXED_IDENTIFIER})(?<!${TEMPERATURE})(?! \d+%)`,
  // "guest in 1512"
  compilePattern`\b(?:in|from|guest|tenant|resident|(?:we['’]?re|we are)(?= \d+[,.])) (?!(?:19|20)\d\d)(?<value>\d{2,4})${END}(?! (?:to \d|(?:\w+ ){1,2}${STREET_WORD}\b))`,
  // "tenant in 9"
  compilePattern`\b(?:${ROLE}|people|family|couple|lady|man) (?:in|from) (?<value>\d)${END}(?! (?:\w+ ){1,2}${STREET_WORD}\b)`,
  // "Ann in 7 says"
  compilePattern`\b(?:in|from(?= \d \w)) (?<value>\d)(?=[.,] |\.?$| (?:has|is|was|went|keeps|needs|still|again|here|\w+n['’]t|wont|${REPORTING_VERB})\b)`,
  // "unit 12, sorry, 21"
  compilePattern`(?<=\b(?:meant|i mean|sorry|correction|make that)[ ,:]{1,2}(?:it['’]?s )?)(?<value>${IDENTIFIER})(?=\W{0,3}$|[,.)]| not\b)`,
  // "Mrs. Kim (14) has"
  compilePattern`[a-z] \((?<value>\d{1,4})\)(?= (?:has|needs|${REPORTING_VERB})\b)`,
  // "towels for 506"
  compilePattern`\bfor (?!(?:19|20)\d\d|\d+[05]0\b)(?<value>\d{3,4})(?=[.,]?(?: please| pls| asap)?\W?$)`,
  // "808 - guest says"
  compilePattern`^(?<value>\d{2,4})(?= ?[:–—-] ${ROLE}\b)`,
  // "but it's 3B"
  compilePattern`(?<=\b(?:but it['’]?s|actually) )(?<value>${MIXED_IDENTIFIER})(?<!\d\d[cf])`,
  // "Turn 2204"
  compilePattern`^(?:turn|turnover|make[ -]ready|walked|inspected|visited) (?<value>\d{2,4})${END}(?= ?[^\w ]|$| (?:with|by|today|and|this)\b)`,
  // "204 has no heat"
  compilePattern`^(?<value>\d{2,4})(?= (?:${ROOM_NOUN}|(?:toilet|sink|shower|fridge|tv|ac) (?:is|still|not|keeps)|has|needs|says|reports|called|is)\b)`,
];
/** "Rekey 6D before …". No noun follows, as one would after a rating such as "20A". */
export const STANDALONE_IDENTIFIER = compilePattern` (?<!\b(?:${REFERENCE_WORD}|${ROOM_NOUN}|${AMBIGUOUS_ROOM_NOUN}|${MEASUREMENT_CUE}|room|rm|\d+) )(?<value>\d{1,2}[a-h])(?=[,.!?]? ?$|[,.] | (?:before|by|has|needs|today|tomorrow|please|asap)\b)`;

export const ROOM_SUFFIX = compilePattern`^ (?:\w+ )?(?:${ROOM_NOUN}|room|bath)$`;
export const ZIP_CODE_OR_LEVEL = /^(?:\d{5}|l\d+$)/i;
export const QUANTITY = compilePattern`^ ?${MEASURE_WORD}\b`;
export const EQUIPMENT = compilePattern`(?<!\bno )\b${EQUIPMENT_WORD} $`;
export const NAMED_ROOM = compilePattern`\b(?:${ROOM_PURPOSE}|parking|a) $`;
export const NUMBERED_ROOM = compilePattern`^${NUMBERED_ROOM_WORD}$`;
export const STREET_ADDRESS = compilePattern`\d (?:[\w.]{1,20} ){0,3}${STREET_WORD}\b`;
export const OTHER_NUMBER_PREFIX = compilePattern`(?:\b(?:${REFERENCE_WORD}|${MONTH}|${UNIT_WORD}(?: to| as)?)\W{1,3}|[/:.$-])$`;
export const OTHER_NUMBER_SUFFIX = compilePattern`^(?:[/:.-]\d|(?: \w+){1,2} ${STREET_WORD}\b)`;
export const BUSINESS_ADDRESS =
  /\b(?:suite|ste|(?:business|industrial|trading|retail) (?:park|estate|centre))\b/i;
export const OWN_UNIT_PREFIX =
  /\b(?:i['’]?m|i am|we['’]?re|we are|live|staying|my|our|into|tenant|resident|guest)(?: \w+)?,? (?:in |at )?$/i;
export const OTHER_UNIT_PREFIX =
  /\b(?:neighbou?rs?(?: \w+)?|upstairs(?!, $)|(?:coming|comes|be|it['’]?s) from|near|next to|opposite|across from|keys? (?:is |are )?(?:with|at|from)(?: [\w.]+){0,2}|used to \w+|(?:when|once|after) you(?:['’]re| are)? (?:done|finished|finish)(?: with)?|they['’]?re|they are)[ ,(]{1,2}(?:in |at )?$/i;

export const STORED_ITEM_PREFIX =
  /\b(?:(?:spare|new|replacement|extra) \w+|ladder|tools|parts?|supplies|materials) (?:is|are) (?:in |at )?$/i;
