import type { Issue } from '@siteroll/core/contracts/issues';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDay, joinDetails } from '../../i18n/formatters';
import { Card } from '../ui';
import { TimelineEntry, type TimelineEvent } from './TimelineEntry';

export function IssueTimeline({ issue }: { issue: Issue }) {
  const { t } = useTranslation('issues');
  const { timeZone } = useSite();
  const today = useToday();
  const formatInstant = (instant: string) =>
    formatDay(getCalendarDate(instant, timeZone), today);

  function buildResolvedEvent(resolvedAt: string, text: string): TimelineEvent {
    return {
      icon: CircleCheck,
      tone: 'brand',
      title: t('status.resolved'),
      subtitle: formatInstant(resolvedAt),
      text,
    };
  }

  const events: TimelineEvent[] = [
    {
      icon: TriangleAlert,
      tone: 'caution',
      title: t('fields.description'),
      subtitle: joinDetails([
        formatDay(issue.occurredOn, today),
        issue.createdByName,
      ]),
      text: issue.description,
    },
  ];
  for (const { resolvedAt, actionTaken, reopenedAt } of issue.pastResolutions) {
    events.push(buildResolvedEvent(resolvedAt, actionTaken));
    if (reopenedAt) {
      events.push({
        icon: RotateCcw,
        tone: 'violet',
        title: t('reopened'),
        subtitle: formatInstant(reopenedAt),
      });
    }
  }
  events.push(
    issue.resolvedAt
      ? buildResolvedEvent(issue.resolvedAt, issue.actionTaken)
      : {
          icon: CircleDashed,
          tone: 'neutral',
          title: t('unresolved'),
          subtitle: issue.actionTaken && t('fields.actionSoFar'),
          text: issue.actionTaken,
        },
  );

  return (
    <Card role="list" style={styles.card}>
      {events.map((event, index) => (
        <TimelineEntry
          key={index}
          {...event}
          isLast={index === events.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
