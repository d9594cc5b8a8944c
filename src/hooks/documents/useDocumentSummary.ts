import type { SiteDocument } from '@siteroll/core/contracts/documents';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import {
  formatByteSize,
  formatShortDay,
  joinDetails,
} from '../../i18n/formatters';
import { useFormatUnit } from '../sites/useFormatUnit';
import { useSite, useToday } from '../sites/useSite';

/** "Unit 4B · 4 pages · Added Jan 12". */
export function useDocumentSummary({
  unit,
  pageCount,
  byteCount,
  addedAt,
}: SiteDocument): string {
  const { t } = useTranslation('documents');
  const { timeZone } = useSite();
  const today = useToday();
  const formatUnit = useFormatUnit();
  return joinDetails([
    unit && formatUnit(unit),
    pageCount
      ? t('pageCount', { count: pageCount })
      : formatByteSize(byteCount),
    t('added', {
      date: formatShortDay(getCalendarDate(addedAt, timeZone), today),
    }),
  ]);
}
