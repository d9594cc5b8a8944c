import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { radii, spacing } from '../../theme';
import { PhotoImage } from './PhotoImage';
import { ThumbnailFrame } from './ThumbnailFrame';

/** With several photos, each takes this share of the width, so that the next one is partly visible. */
const SLIDE_WIDTH_RATIO = 0.84;

interface PhotoCarouselProps {
  photoIds: string[];
  /** Absolutely positioned badges and controls over the photo at `index`. */
  renderOverlay?(index: number): ReactNode;
}

/** The large photos at the top of a detail screen. Each opens the viewer. */
export function PhotoCarousel({ photoIds, renderOverlay }: PhotoCarouselProps) {
  const { t } = useTranslation('photos');
  const openPhoto = useOpenPhoto();
  const [width, setWidth] = useState(0);
  const slideWidth = photoIds.length > 1 ? width * SLIDE_WIDTH_RATIO : width;
  return (
    <View
      style={styles.carousel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlatList
          horizontal
          data={photoIds}
          keyExtractor={photoId => photoId}
          initialNumToRender={2}
          windowSize={3}
          snapToInterval={slideWidth + spacing.sm}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.slides}
          renderItem={({ item: photoId, index }) => (
            <View style={[styles.slide, { width: slideWidth }]}>
              <ThumbnailFrame
                label={t('numberedPhoto', { number: index + 1 })}
                onPress={() => openPhoto(photoId, photoIds)}
                style={styles.frame}
              >
                <PhotoImage
                  photoId={photoId}
                  variant="image"
                  style={StyleSheet.absoluteFill}
                />
              </ThumbnailFrame>
              {renderOverlay?.(index)}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { width: '100%', aspectRatio: 3 / 2 },
  slides: { gap: spacing.sm },
  slide: { height: '100%' },
  frame: { flex: 1, borderRadius: radii.card },
});
