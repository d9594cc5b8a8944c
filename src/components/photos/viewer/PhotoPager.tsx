import type { ImageSize } from '@siteroll/core/images/imageSize';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { usePhotoGestures } from '../../../hooks/photos/usePhotoGestures';
import type { PhotoSequence } from '../../../hooks/photos/usePhotoSequence';
import { NO_ZOOM, type Zoom } from '../../../services/photos/zoomGeometry';
import { spacing } from '../../../theme';
import { Badge, IconButton } from '../../ui';
import { PhotoImage } from '../PhotoImage';

interface PageProps {
  photoId: string;
  pageOffset: number;
  pageWidth: number;
  isCurrent: boolean;
  zoom: SharedValue<Zoom>;
  scrollOffset: SharedValue<number>;
}

function Page({
  photoId,
  pageOffset,
  pageWidth,
  isCurrent,
  zoom,
  scrollOffset,
}: PageProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    const pageX = (pageOffset - scrollOffset.get()) * pageWidth;
    return {
      transform: [{ translateX: pageX + x }, { translateY: y }, { scale }],
    };
  });
  return (
    <Animated.View
      testID={isCurrent ? 'current-photo' : undefined}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      <PhotoImage
        photoId={photoId}
        variant="image"
        resizeMode="contain"
        style={styles.fill}
      />
    </Animated.View>
  );
}

interface PhotoPagerProps {
  sequence: PhotoSequence;
  label: string;
  /** Undefined until the photo's record has loaded. */
  photoSize?: ImageSize;
}

export function PhotoPager({ sequence, label, photoSize }: PhotoPagerProps) {
  const { t } = useTranslation(['photos', 'device']);
  const {
    photoId,
    previousId,
    nextId,
    pageOffset,
    index,
    totalCount,
    stepPage,
  } = sequence;
  const [viewport, setViewport] = useState<ImageSize>({ width: 0, height: 0 });
  const { gesture, zoom, scrollOffset, isZoomed, toggleZoom } =
    usePhotoGestures(photoSize ?? viewport, viewport, {
      pageOffset,
      hasPrevious: previousId !== undefined,
      hasNext: nextId !== undefined,
      onStep: stepPage,
    });

  return (
    <View
      style={styles.container}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={styles.fill}>
          {viewport.width > 0 &&
            [previousId, photoId, nextId].map(
              (pageId, pageIndex) =>
                pageId && (
                  <Page
                    key={pageId}
                    photoId={pageId}
                    pageOffset={pageOffset + pageIndex - 1}
                    pageWidth={viewport.width + spacing.lg}
                    isCurrent={pageId === photoId}
                    zoom={zoom}
                    scrollOffset={scrollOffset}
                  />
                ),
            )}
        </View>
      </GestureDetector>
      {totalCount !== 1 && (
        <View style={styles.pageControls}>
          <IconButton
            variant="overlay"
            icon={ChevronLeft}
            label={t('viewer.previous')}
            isDisabled={!previousId}
            onPress={() => stepPage(-1)}
          />
          {totalCount !== undefined && (
            <Badge
              tone="overlay"
              label={t('viewer.position', {
                number: index + 1,
                total: totalCount,
              })}
            />
          )}
          <IconButton
            variant="overlay"
            icon={ChevronRight}
            label={t('viewer.next')}
            isDisabled={!nextId}
            onPress={() => stepPage(1)}
          />
        </View>
      )}
      <IconButton
        variant="overlay"
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'device:zoomOut' : 'device:zoomIn')}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  pageControls: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
