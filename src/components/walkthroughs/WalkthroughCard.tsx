import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { StyleSheet, View } from 'react-native';
import { useWalkthroughSubtitle } from '../../hooks/walkthroughs/useWalkthroughSubtitle';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { listDisplayedSegments } from '../../services/walkthroughs/listDisplayedSegments';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { SyncBadge } from '../site/SyncBadge';
import { BadgeRow, Card, Text } from '../ui';
import { WalkthroughBadges } from './WalkthroughBadges';

const MAX_PREVIEW_COUNT = 3;

export function WalkthroughCard({
  walkthrough,
}: {
  walkthrough: LocalRecord<Walkthrough>;
}) {
  const navigation = useAppNavigation();
  const subtitle = useWalkthroughSubtitle(walkthrough);
  const { id, title, summary, syncState } = walkthrough;
  const segments = listDisplayedSegments(walkthrough);
  const previewIds = [...new Set(listPhotoIds(segments))].slice(
    0,
    MAX_PREVIEW_COUNT,
  );

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('WalkthroughDetail', { id })}
    >
      <View>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
      {previewIds.length > 0 && (
        <View style={styles.previews}>
          {previewIds.map(photoId => (
            <PhotoThumbnail
              key={photoId}
              photoId={photoId}
              style={styles.preview}
            />
          ))}
        </View>
      )}
      <View>
        {summary ? (
          <Text numberOfLines={2}>{summary.replaceAll('\n', ' ')}</Text>
        ) : null}
        <BadgeRow>
          <WalkthroughBadges walkthrough={walkthrough} />
          <SyncBadge syncState={syncState} />
        </BadgeRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  previews: {
    width: '100%',
    aspectRatio: MAX_PREVIEW_COUNT,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  preview: { flex: 1 },
});
