import { useMemo } from 'react';
import type { Option } from '../../components/ui';
import { useFormatUnit } from './useFormatUnit';
import { useSite } from './useSite';

/** "No unit" and the site's units. A record's `currentUnit` is included even when the site does not list it. */
export function useUnitOptions(
  currentUnit: string | null = null,
): Option<string | null>[] {
  const { units } = useSite();
  const formatUnit = useFormatUnit();
  return useMemo(
    () =>
      [...new Set([null, ...units, currentUnit])].map(unit => ({
        value: unit,
        label: formatUnit(unit),
      })),
    [units, currentUnit, formatUnit],
  );
}
