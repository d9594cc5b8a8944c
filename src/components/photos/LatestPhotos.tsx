import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { usePermission } from '../../hooks/sites/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Section } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ThumbnailFrame } from './ThumbnailFrame';

const PHOTO_COUNT = 10;
const PLACEHOLDER_COUNT = 4;

/** Home's section. It shares its query with the photo log, which therefore opens from the cache. */
export function LatestPhotos() {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const openPhoto = useOpenPhoto();
  const canRead = usePermission('photos', 'read');
  const { items, isLoading } = usePhotoList();
  const photos = items.slice(0, PHOTO_COUNT);
  const photoIds = photos.map(photo => photo.id);

  if (!canRead || (!isLoading && photos.length === 0)) {
    return null;
  }
  return (
    <Section
      title={t('latest')}
      action={{
        label: t('title'),
        onPress: () => navigation.navigate('Photos'),
      }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {photos.map(({ id, thumbhash, caption, unit }, index) => (
          <PhotoThumbnail
            key={id}
            photoId={id}
            thumbhash={thumbhash}
            label={caption || t('numberedPhoto', { number: index + 1 })}
            badge={unit === null ? undefined : { label: unit }}
            onPress={() => openPhoto(id, photoIds)}
            style={styles.thumbnail}
          />
        ))}
        {isLoading &&
          Array.from({ length: PLACEHOLDER_COUNT }, (_item, index) => (
            <ThumbnailFrame key={index} style={styles.thumbnail} />
          ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The row scrolls from edge to edge of a padded screen.
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 100, height: 84 },
});
