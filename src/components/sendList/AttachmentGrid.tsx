import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type {
  Attachment,
  ListPhoto,
  SendList,
} from '../../services/sendList/buildSendList';
import { opacities, spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { getFeedbackStyle, OverlayBadge, Section } from '../ui';

const TILE_PADDING = spacing.xs / 2;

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
  const { t } = useTranslation('sendList');
  const numbersById = new Map(
    list.attachments.map(({ id, number }) => [id, number]),
  );
  return (
    <Section title={t('photosTitle', { count: list.attachments.length })}>
      <View style={styles.grid}>
        {list.photos.map(photo => (
          <AttachmentTile
            key={photo.id}
            photo={photo}
            number={numbersById.get(photo.id)}
            hasFailed={failedAttachments.some(({ id }) => id === photo.id)}
            onPress={() => onChange([photo.id], numbersById.has(photo.id))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_PADDING },
  tile: { width: '33.33%', padding: TILE_PADDING },
  thumbnail: { width: '100%', aspectRatio: 1 },
  excluded: { opacity: opacities.disabled },
});
