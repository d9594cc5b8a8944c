import {
  FORM_TOPIC_WORD,
  FORM_WORD,
  genericHeadingWords,
} from '../vocabulary/boilerplate';
import { functionWords, isEnglishWord } from '../vocabulary/english';
import { PROPERTY_NAME_WORD, STREET_WORD } from '../vocabulary/locations';
import { ORGANIZATION } from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { scoreRequest } from './requestTerms';

const COMPANY_NAME = compilePattern`\b${ORGANIZATION}\b|&|@|\.com\b`;
const PROPERTY_NAME = compilePattern`^(?:the )?(?:(?!(?:in|on|at|by|the|for|near|around|over|from) )[a-z'’]{1,20} ){1,3}${PROPERTY_NAME_WORD}$`;
const POSTAL_ADDRESS = compilePattern`^(?:(?:[\w'’]{1,20} ){0,2}[\w'’]{1,20}, )?(?:\d{1,5} (?:[\w.]{1,20} ){1,3}${STREET_WORD}|p\.?o\.? box \d{1,6})\b\.?(?:,? [\w#.-]{1,20}){0,4}$`;
/** "Site Safety Observation 12" */
const FORM_NAME = compilePattern`^(?:${FORM_TOPIC_WORD} ){1,3}${FORM_WORD}(?: (?:no\.? ?|#)?[\w-]{0,6}\d)?$`;
const CONTRACTOR_NAME =
  /\b([a-z]{3,20}) (?:plumbing|electric|electrical|roofing|painting|landscaping|appliance)$/i;
const TRADE_NAME =
  /^(?:plumbing|electrical|hvac|heating|appliances?|cleaning|pest control|general)(?: (?:issue|problem|request|repair))?$/i;

/** "Ortega Plumbing" */
function isContractorName(text: string): boolean {
  const owner = CONTRACTOR_NAME.exec(text)?.[1];
  return owner !== undefined && !isEnglishWord(owner.toLowerCase());
}

/** True for "New maintenance request #12" and for a company's or a trade's name. */
export function isGenericHeading(text: string): boolean {
  const score = scoreRequest(text);
  const hasContent = splitWords(text).some(
    word =>
      !genericHeadingWords.has(word) &&
      !functionWords.has(word) &&
      /^\p{L}{2,}$/u.test(word),
  );
  return (
    !hasContent ||
    TRADE_NAME.test(text) ||
    FORM_NAME.test(text) ||
    (score < 3 && isContractorName(text)) ||
    (score !== 3 &&
      score !== 1 &&
      (COMPANY_NAME.test(text) ||
        PROPERTY_NAME.test(text) ||
        POSTAL_ADDRESS.test(text)))
  );
}

/** Tells a phrase from a name, a brand or a stray word. Four words count as one in any language. */
export function isPhrase(text: string): boolean {
  const words = splitWords(text).filter(
    word => word.length > 1 && !/\d/.test(word),
  );
  return (
    scoreRequest(text) > 0 ||
    words.length >= 4 ||
    (words.length >= 2 &&
      words.some(word => isEnglishWord(word) && !genericHeadingWords.has(word)))
  );
}
