import type { Issue } from '@siteroll/core/contracts/issues';
import {
  countDaysBetween,
  getCalendarDate,
} from '@siteroll/core/dates/calendarDate';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import { Badge } from '../ui';

export function IssueStatusBadges({ issue }: { issue: Issue }) {
  const { t } = useTranslation('issues');
  const { timeZone } = useSite();
  const today = useToday();

  if (issue.resolvedAt) {
    const date = formatShortDay(
      getCalendarDate(issue.resolvedAt, timeZone),
      today,
    );
    return (
      <Badge tone="brand" icon={Check} label={t('resolvedOn', { date })} />
    );
  }
  const reopenedAt = issue.pastResolutions.at(-1)?.reopenedAt;
  const openedOn = reopenedAt
    ? getCalendarDate(reopenedAt, timeZone)
    : issue.occurredOn;
  return (
    <>
      <Badge
        tone="caution"
        label={t('openFor', {
          count: Math.max(0, countDaysBetween(openedOn, today)),
        })}
      />
      {reopenedAt ? (
        <Badge tone="violet" icon={RotateCcw} label={t('reopened')} />
      ) : null}
    </>
  );
}
