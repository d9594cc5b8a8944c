// Every quantifier is bounded, so matching takes linear time. Optional spaces
// allow for the ones that OCR inserts.
const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const MONTH = String.raw`(?:1[0-2]|0?[1-9])`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`(?:${FULL_YEAR}|[123]\d)`;
const SEPARATOR = String.raw`(?: ?/ ?|[-.])`;
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|[o0]ct(?:ober)?|n[o0]v(?:ember)?|dec(?:ember)?)(?![a-z])';

const NUMERIC_DATES = [
  [FULL_YEAR, MONTH, DAY],
  [MONTH, DAY, YEAR],
  [DAY, MONTH, YEAR],
].map(parts => parts.join(SEPARATOR));

/** A printed date that is not part of a longer number. */
export const DATE_PATTERN = new RegExp(
  [
    String.raw`(?<!\d[-.]?)(?:${NUMERIC_DATES.join('|')})(?![-.]?\d)`,
    String.raw`(?<!\d[.-]?)${ORDINAL_DAY}[ -]?${MONTH_NAME}[ ,.-]{0,2}${FULL_YEAR}(?!\d)`,
    // Without a full year, a day that follows a number may be that number's last group.
    String.raw`(?<!\d[ .-]?)${ORDINAL_DAY}[ -]?${MONTH_NAME}(?:[ ,.-]{0,2}${YEAR})?(?!\d)`,
    String.raw`(?<![a-z])${MONTH_NAME}[ .]{0,2}(?:${ORDINAL_DAY}[ ,.]{0,3}${FULL_YEAR}|${FULL_YEAR}|${ORDINAL_DAY})(?!\d)`,
  ].join('|'),
  'gi',
);

const WHOLE_UNITS = String.raw`(?:\d{1,3}(?:(?:, ?|\.)\d{3}){1,2}|\d{1,7})`;
const CENTS = String.raw`(?: ?\. ?|,)\d\d`;

/** A printed amount: it has a currency sign or cents, and is not part of a longer number. */
export const AMOUNT_PATTERN = new RegExp(
  String.raw`(?:\$ ?${WHOLE_UNITS}(?:${CENTS})?|(?<!\d[-.,]?)${WHOLE_UNITS}${CENTS})(?![-.,]?\d| ?%)`,
  'g',
);
