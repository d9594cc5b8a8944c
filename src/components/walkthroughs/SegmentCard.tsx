import type { Segment } from '@siteroll/core/contracts/walkthroughs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { useSite } from '../../hooks/sites/useSite';
import { formatTime } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Card, getFeedbackStyle, IconButton, Text } from '../ui';

const PHOTO_SIZE = 116;

export interface SegmentCardProps {
  segment: Segment;
  /** Starts at 1. */
  number: number;
  /** The photos that the viewer pages through. */
  photoIds: string[];
  onEdit?(segment: Segment): void;
  onOpenMenu?(segment: Segment): void;
}

export function SegmentCard({
  segment,
  number,
  photoIds,
  onEdit,
  onOpenMenu,
}: SegmentCardProps) {
  const { t } = useTranslation('walkthroughs');
  const { timeZone } = useSite();
  const openPhoto = useOpenPhoto();
  const { photoId, text, at } = segment;
  const content = (
    <>
      <Text
        variant="small"
        tone="secondary"
        style={onOpenMenu && styles.timeBesideMenu}
      >
        {formatTime(at, timeZone)}
      </Text>
      <Text tone={text ? undefined : 'secondary'} selectable={!onEdit}>
        {text || t(onEdit ? 'segment.addText' : 'segment.noText')}
      </Text>
    </>
  );

  return (
    <Card testID="segment" style={styles.card}>
      {photoId && (
        <PhotoThumbnail
          photoId={photoId}
          size={PHOTO_SIZE}
          label={t('segment.photo', { number })}
          onPress={() => openPhoto(photoId, photoIds)}
        />
      )}
      {onEdit ? (
        <Pressable
          role="button"
          accessibilityHint={t('segment.edit')}
          onPress={() => onEdit(segment)}
          style={({ pressed }) => [styles.content, getFeedbackStyle(pressed)]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onOpenMenu && (
        <View style={styles.menu}>
          <IconButton
            icon={Ellipsis}
            tone="neutral"
            label={t('segment.menu', { number })}
            onPress={() => onOpenMenu(segment)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: spacing.xs, paddingVertical: 2 },
  timeBesideMenu: { marginBottom: spacing.xs },
  menu: { position: 'absolute', top: 0, right: 0 },
});
