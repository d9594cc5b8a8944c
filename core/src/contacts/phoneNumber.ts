export interface PhoneNumber {
  /** Digits, after an optional plus sign. */
  number: string;
  extension?: string;
}

/** Includes the invisible direction marks that come with a number copied from an address book. */
const SEPARATOR_PATTERN =
  /[\s().:\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NUMBER_PATTERN =
  /^(\+?\d{3,15})(?:(?:,?(?:x|ext|extension|#)|,+)(\d{1,6}))?$/i;
/** A slash separates an area code, as in "030/123456". After more digits it separates two numbers. */
const AREA_CODE_PATTERN = /^(\+?\d{2,6})\//;

/** Null unless `text` is exactly one phone number. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  // The trunk prefix in "+44 (0)20" is not dialled after a country code.
  const dialledText = text.includes('+') ? text.replace('(0)', '') : text;
  const compactText = dialledText
    .replace(SEPARATOR_PATTERN, '')
    .replace(AREA_CODE_PATTERN, '$1');
  const [, number, extension] = NUMBER_PATTERN.exec(compactText) ?? [];
  return number ? { number, extension } : null;
}
