import { isUnitCode } from '@siteroll/core/sites/unitNames';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** "Unit 4B", "Main stage" or "No unit". */
export function formatUnit(t: TFunction<'site'>, unit: string | null): string {
  if (unit === null) {
    return t('units.none');
  }
  return isUnitCode(unit) ? t('units.named', { unit }) : unit;
}

export function useFormatUnit(): (unit: string | null) => string {
  const { t } = useTranslation('site');
  return useCallback(unit => formatUnit(t, unit), [t]);
}
