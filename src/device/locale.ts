import type { DateOrder } from '@siteroll/core/contracts/sites';

export interface RegionalSettings {
  /** An IANA name, such as `America/Chicago`. */
  timeZone: string;
  /** An ISO 4217 code, such as `USD`. */
  currency: string;
  dateOrder: DateOrder;
}

export interface Locale {
  getRegionalSettings(): RegionalSettings;
}

export function getDateOrder(languageTag: string): DateOrder {
  const formattedDate = new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
  }).format(new Date(2000, 11, 31));
  return formattedDate.indexOf('31') < formattedDate.indexOf('12')
    ? 'dmy'
    : 'mdy';
}
