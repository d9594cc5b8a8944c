import type { ImageSize } from '@siteroll/core/images/imageSize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useCanvasGestures,
  type CanvasInput,
} from '../../hooks/photos/useCanvasGestures';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import { maxFontScales, sizes, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

interface ZoomableCanvasProps {
  label: string;
  photoSize: ImageSize;
  input: CanvasInput;
  /** Shown under the photo while it is not zoomed. */
  caption: ReactNode;
  /** Renders the photo and its overlay at their size before zooming. */
  children(displaySize: ImageSize): ReactNode;
}

/** Fits a photo that the user draws on into the available area. */
export function ZoomableCanvas({
  label,
  photoSize,
  input,
  caption,
  children,
}: ZoomableCanvasProps) {
  const { t } = useTranslation('device');
  const { area, scale, displaySize, handleAreaLayout } =
    useFittedSize(photoSize);
  const { gesture, zoom, isZoomed, toggleZoom } = useCanvasGestures(
    photoSize,
    area,
    input,
  );
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={handleAreaLayout}
        >
          {scale > 0 && (
            <View
              accessible
              role="img"
              aria-label={label}
              style={[displaySize, { transform }]}
            >
              {children(displaySize)}
            </View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.captionRow}>
        <View style={styles.fill}>
          {isZoomed ? (
            <Text
              variant="caption"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {t('panHint')}
            </Text>
          ) : (
            caption
          )}
        </View>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    // Balances the button, so that the caption is centred.
    paddingLeft: sizes.touchTarget,
  },
});
