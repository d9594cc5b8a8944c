import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { data as currencies } from 'currency-codes';
import type { Option } from '../../components/ui';

// Hermes lacks Intl.supportedValuesOf and Intl.DisplayNames, so both lists come from data packages.

/** ISO 4217 codes for metals, bond units and testing. */
const NON_CURRENCY_CODE = /^X(?!AF|OF|PF|CD|CG)/;

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Puts the option for `fallback.value` first, and uses `fallback` if `options` has none. */
function moveToFront(
  options: Option<string>[],
  fallback: Option<string>,
): Option<string>[] {
  return [
    options.find(option => option.value === fallback.value) ?? fallback,
    ...options.filter(option => option.value !== fallback.value),
  ];
}

export function listTimeZoneOptions(
  selectedTimeZone: string,
): Option<string>[] {
  const options = timeZones.map(
    ({ name, alternativeName, countryName, mainCities }) => ({
      value: name,
      label: `${getCityName(name)} · ${alternativeName}`,
      description: [...mainCities, countryName].filter(Boolean).join(', '),
    }),
  );
  return moveToFront(options, {
    value: selectedTimeZone,
    label: getCityName(selectedTimeZone),
  });
}

export function listCurrencyOptions(
  selectedCurrency: string,
): Option<string>[] {
  const options = currencies
    .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
    .map(({ code, currency }) => ({
      value: code,
      label: `${currency} (${code})`,
    }));
  return moveToFront(options, {
    value: selectedCurrency,
    label: selectedCurrency,
  });
}
