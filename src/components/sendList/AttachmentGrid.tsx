import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import type {
  Attachment,
  ListPhoto,
  SendList,
} from '../../services/sendList/buildSendList';
import { opacities, spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Button, getFeedbackStyle, OverlayBadge, Section, Sheet } from '../ui';

const TILE_PADDING = spacing.xs / 2;
const COLUMN_COUNT = 3;
/** Further photos are in a virtualized list, because each mounted tile downloads and decodes an image. */
const MAX_INLINE_PHOTOS = 12;

interface AttachmentTileProps {
  photo: ListPhoto;
  /** Undefined for an excluded photo. */
  number: number | undefined;
  hasFailed: boolean;
  onPress(): void;
}

function AttachmentTile({
  photo,
  number,
  hasFailed,
  onPress,
}: AttachmentTileProps) {
  const { t } = useTranslation('sendList');
  const { title } = photo;
  const isChecked = number !== undefined;
  const checkedBadge =
    isChecked && hasFailed
      ? { icon: TriangleAlert, label: t('failed', { number }) }
      : { icon: Check, label: String(number) };
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={
        isChecked
          ? t('photoLabel', { number, title })
          : t('excludedPhotoLabel', { title })
      }
      style={({ pressed }) => [styles.tile, getFeedbackStyle(pressed)]}
      onPress={onPress}
    >
      <View>
        <PhotoThumbnail
          photoId={photo.id}
          style={[styles.thumbnail, !isChecked && styles.excluded]}
        />
        <OverlayBadge
          corner="topLeft"
          {...(isChecked ? checkedBadge : { label: t('excluded') })}
        />
      </View>
    </Pressable>
  );
}

interface AttachmentGridProps {
  list: SendList;
  failedAttachments: Attachment[];
  onChange(photoIds: string[], isExcluded: boolean): void;
}

export function AttachmentGrid({
  list,
  failedAttachments,
  onChange,
}: AttachmentGridProps) {
  const { t } = useTranslation(['sendList', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const title = t('photosTitle', { count: list.attachments.length });
  const numbersById = new Map(
    list.attachments.map(({ id, number }) => [id, number]),
  );

  function renderTile(photo: ListPhoto) {
    return (
      <AttachmentTile
        key={photo.id}
        photo={photo}
        number={numbersById.get(photo.id)}
        hasFailed={failedAttachments.some(({ id }) => id === photo.id)}
        onPress={() => onChange([photo.id], numbersById.has(photo.id))}
      />
    );
  }

  return (
    <Section title={title}>
      <View style={styles.grid}>
        {list.photos.slice(0, MAX_INLINE_PHOTOS).map(renderTile)}
      </View>
      {list.photos.length > MAX_INLINE_PHOTOS && (
        <Button
          variant="secondary"
          label={t('seeAllPhotos', { count: list.photos.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={title}
        layout="fixed"
        action={{ label: t('common:actions.done'), onPress: closeSheet }}
      >
        <FlatList
          data={list.photos}
          numColumns={COLUMN_COUNT}
          initialNumToRender={6}
          windowSize={3}
          contentContainerStyle={styles.sheetGrid}
          renderItem={({ item }) => renderTile(item)}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_PADDING },
  sheetGrid: {
    paddingHorizontal: spacing.lg - TILE_PADDING,
    paddingBottom: spacing.lg,
  },
  tile: { width: '33.33%', padding: TILE_PADDING },
  thumbnail: { width: '100%', aspectRatio: 1 },
  excluded: { opacity: opacities.disabled },
});
