// Every repetition is bounded, which keeps matching linear in the text length.
const YEAR = String.raw`(?:19|20)\d\d`;
const DAY = String.raw`[0-3]?\d(?:st|nd|rd|th)?`;
export const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const TIME = String.raw`[0-2]?\d:[0-5]\d(?::[0-5]\d)?(?: ?[ap]m)?`;
const INTEGER = String.raw`(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,10})`;
const NUMBER = String.raw`${INTEGER}(?:\.\d{1,3})?`;
const MEASURE = String.raw`(?:%|°[cf]?|percent|degrees|dollars|euros|pounds|usd|cad|eur|gbp|(?:minute|hour|day|week|month|year|gallon|liter|litre|watt|volt|amp|mile|guest)s?|people|(?:a|per) (?:day|night|week|month|year)|sq\.? ?(?:ft|m)|square|feet|ft|inch(?:es)?|[cm]m|gal|lbs?|kg|psi|btu|kwh?)`;
const IDENTIFIER_LABEL = String.raw`(?:serial|s/n|sn|model|part|sku|invoice|ticket|permit|policy|tracking|work order|(?:error|fault|zip) code)(?: (?:number|no))?(?: is)?`;

const formats = [
  String.raw`${YEAR}-[01]\d(?:-[0-3]\d)?`,
  String.raw`[0-3]?\d/[0-3]?\d(?:/(?:19|20)?\d\d)?|[0-3]?\d[.-][0-3]?\d[.-]${YEAR}|[01]?\d/${YEAR}`,
  String.raw`(?:${DAY} )?${MONTH}\.?(?: ${DAY}(?:[-–]${DAY})?)?(?:,? ${YEAR})?`,
  // "Punch in 2027" introduces a code, and "built in 2027" a year.
  String.raw`(?:(?<!(?:punch|typ|key|put|tap|dial|enter|log|get)[a-z]{0,4} )in|since|until|during|before|after|year) ${YEAR}`,
  String.raw`${TIME}(?:[-–]${TIME})?`,
  String.raw`[$€£] ?${NUMBER}|${INTEGER}\.\d\d|\d{1,3}(?:,\d{3}){1,3}`,
  String.raw`${NUMBER}[ -]?${MEASURE}`,
  // The counts in the assistant's own descriptions of records.
  String.raw`${INTEGER} (?:in stock|late)|(?:reorder at|(?:late|tasks|issues|schedules|bills|reorder|owe):) ${INTEGER}`,
  String.raw`(?:unit|apt\.?|apartment|flat|suite) #?(?:[a-z\d]{1,2}-)?[a-z]?\d{1,4}[a-z]?|room #?\d{1,3}[a-z]?`,
  String.raw`(?:\+?1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}|(?:(?:phone|tel|mobile|cell|fax|call)[ .:]{1,3}\(?|\+)\d(?:[ ().-]{0,2}\d){6,14}`,
  String.raw`${IDENTIFIER_LABEL}[\s.:#|]{1,5}(?=[a-z-]{0,12}\d)[a-z\d](?:[./-]?[a-z\d]){0,40}`,
];

/** Matches a number whose format or label identifies it: a date, time, amount, quantity, unit, phone or serial number, or citation. */
export const PUBLIC_NUMBER = new RegExp(
  String.raw`\[\d{1,3}\]|(?<![a-z\d]|\d[.,:/-])(?:${formats.join('|')})(?![a-z\d#*]|[.,:/-]\d)`,
  'gi',
);
