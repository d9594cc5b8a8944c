import type { ServiceEntry } from '@siteroll/core/contracts/serviceEntries';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay, formatShortDay, joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { Avatar, BadgeRow, Row, Text } from '../ui';

interface ServiceRowProps {
  entry: LocalRecord<ServiceEntry>;
  /** Uses the date as the title, for the history of one schedule. */
  isTitledByDate?: boolean;
}

export function ServiceRow({ entry, isTitledByDate }: ServiceRowProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatUnit = useFormatUnit();
  const { servicedAt, servicedByName, unit } = entry;
  const labels = isTitledByDate
    ? { title: formatDay(servicedAt, today), subtitle: servicedByName }
    : {
        title: entry.title,
        subtitle: joinDetails([
          formatShortDay(servicedAt, today),
          servicedByName,
          unit && formatUnit(unit),
        ]),
      };
  return (
    <Row
      {...labels}
      leading={<Avatar name={servicedByName} />}
      onPress={() => navigation.navigate('ServiceDetail', { id: entry.id })}
    >
      {entry.notes ? (
        <Text variant="caption" numberOfLines={2}>
          {entry.notes}
        </Text>
      ) : null}
      <BadgeRow>
        <SyncBadge syncState={entry.syncState} />
      </BadgeRow>
    </Row>
  );
}
