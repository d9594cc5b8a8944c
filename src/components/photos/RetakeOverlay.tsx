import type { Photo } from '@siteroll/core/contracts/photos';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import { usePhoto } from '../../hooks/photos/usePhoto';
import { spacing } from '../../theme';
import { IconButton, OverlayBadge } from '../ui';
import { PhotoImage } from './PhotoImage';

function TranslucentPhoto({
  photo: { id, width, height },
  rotationDegrees,
}: {
  photo: Photo;
  rotationDegrees: number;
}) {
  const { t } = useTranslation('photos');
  const rotatedSize =
    Math.abs(rotationDegrees) === 90
      ? { width: height, height: width }
      : { width, height };
  const { area, scale, handleAreaLayout } = useFittedSize(rotatedSize);
  const isPhotoWide = rotatedSize.width > rotatedSize.height;
  const isAreaWide = area.width > area.height;
  const needsTurn = width !== height && isPhotoWide !== isAreaWide;

  return (
    <>
      <View
        // Android otherwise applies the opacity to each layer of the image, and the layers add up.
        needsOffscreenAlphaCompositing
        style={[StyleSheet.absoluteFill, styles.area]}
        onLayout={handleAreaLayout}
      >
        <PhotoImage
          photoId={id}
          variant="image"
          resizeMode="contain"
          style={{
            width: width * scale,
            height: height * scale,
            transform: [{ rotate: `${rotationDegrees}deg` }],
          }}
        />
      </View>
      <OverlayBadge
        corner="topLeft"
        icon={needsTurn ? RotateCcw : undefined}
        label={t(needsTurn ? 'camera.turnHint' : 'camera.overlayHint')}
      />
    </>
  );
}

interface RetakeOverlayProps {
  photoId: string;
  /** The latest value from the viewfinder's `onRotationChange`. */
  rotationDegrees: number;
}

/** Shows an earlier photo over the viewfinder, in the orientation that the next shot will have. */
export function RetakeOverlay({
  photoId,
  rotationDegrees,
}: RetakeOverlayProps) {
  const { t } = useTranslation('photos');
  const { record: photo } = usePhoto(photoId);
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      {photo && isVisible && (
        <TranslucentPhoto photo={photo} rotationDegrees={rotationDegrees} />
      )}
      <IconButton
        variant="overlay"
        icon={isVisible ? EyeOff : Eye}
        label={t(isVisible ? 'camera.hideOverlay' : 'camera.showOverlay')}
        onPress={() => setIsVisible(!isVisible)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.4,
    pointerEvents: 'none',
  },
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
