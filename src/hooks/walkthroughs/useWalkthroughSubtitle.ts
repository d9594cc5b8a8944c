import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { formatDay, joinDetails } from '../../i18n/formatters';
import { useFormatUnit } from '../sites/useFormatUnit';
import { useSite, useToday } from '../sites/useSite';

/** "Unit 4B · Tue, Jan 12 · Theo Marsh" */
export function useWalkthroughSubtitle({
  unit,
  startedAt,
  createdByName,
}: Walkthrough): string {
  const { timeZone } = useSite();
  const today = useToday();
  const formatUnit = useFormatUnit();
  return joinDetails([
    unit && formatUnit(unit),
    formatDay(getCalendarDate(startedAt, timeZone), today),
    createdByName,
  ]);
}
