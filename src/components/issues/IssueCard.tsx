import type { Issue } from '@siteroll/core/contracts/issues';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useToday } from '../../hooks/sites/useSite';
import { formatShortDay, joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { SyncBadge } from '../site/SyncBadge';
import { BadgeRow, Card, Text } from '../ui';
import { IssueStatusBadges } from './IssueStatusBadges';

const MAX_PREVIEW_COUNT = 2;

export function IssueCard({ issue }: { issue: LocalRecord<Issue> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const formatUnit = useFormatUnit();
  const photoCount = issue.photoIds.length;
  const countBadge =
    photoCount > MAX_PREVIEW_COUNT
      ? { icon: Images, label: t('photoCount', { count: photoCount }) }
      : undefined;
  const summary =
    issue.status === 'resolved' ? issue.actionTaken : issue.description;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('IssueDetail', { id: issue.id })}
    >
      {photoCount > 0 && (
        <View style={[styles.photos, photoCount === 1 && styles.singlePhoto]}>
          {issue.photoIds.slice(0, MAX_PREVIEW_COUNT).map((photoId, index) => (
            <PhotoThumbnail
              key={photoId}
              photoId={photoId}
              badge={index > 0 ? countBadge : undefined}
              style={styles.photo}
            />
          ))}
        </View>
      )}
      <View style={styles.details}>
        <View>
          <Text variant="heading" numberOfLines={3}>
            {issue.title}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinDetails([
              issue.unit && formatUnit(issue.unit),
              formatShortDay(issue.occurredOn, today),
              issue.createdByName,
            ])}
          </Text>
        </View>
        {summary ? <Text numberOfLines={2}>{summary}</Text> : null}
        <BadgeRow>
          <IssueStatusBadges issue={issue} />
          <SyncBadge syncState={issue.syncState} />
        </BadgeRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingBottom: spacing.lg },
  photos: {
    width: '100%',
    aspectRatio: 5 / 2,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  singlePhoto: { aspectRatio: 5 / 3 },
  photo: { flex: 1 },
  details: { gap: spacing.xs },
});
