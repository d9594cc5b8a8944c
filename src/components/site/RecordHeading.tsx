import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { BadgeRow, Text } from '../ui';
import { SyncBadge } from './SyncBadge';

interface RecordHeadingProps extends LocalRecord<unknown> {
  title: string;
  subtitle?: string;
  /** Status badges. */
  children?: ReactNode;
}

/** The full title of a record, at the top of its detail screen. */
export function RecordHeading({
  title,
  subtitle,
  syncState,
  children,
}: RecordHeadingProps) {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {title}
      </Text>
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      <BadgeRow>
        {children}
        <SyncBadge syncState={syncState} />
      </BadgeRow>
    </View>
  );
}
