import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUnit } from '../../i18n/formatters';

export function useFormatUnit(): (unit: string | null) => string {
  const { t } = useTranslation('site');
  return useCallback(unit => formatUnit(t, unit), [t]);
}
