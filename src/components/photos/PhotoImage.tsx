import { toByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { usePhotoLoader } from '../../hooks/photos/usePhotoLoader';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { useSite } from '../../hooks/sites/useSite';
import type { PhotoRequest } from '../../services/photos/photoLoader';
import { Icon } from '../ui';

export interface PhotoImageProps {
  photoId: string;
  /** Defaults to the open site. */
  siteId?: string;
  /** `image` shows the thumbnail until the full image has loaded. */
  variant?: PhotoRequest['variant'];
  thumbhash?: string;
  resizeMode?: ImageResizeMode;
  style?: StyleProp<ViewStyle>;
}

interface ImageLayerProps {
  uri: string | undefined;
  resizeMode: ImageResizeMode;
  reloadUri?(): void;
}

function ImageLayer({ uri, resizeMode, reloadUri }: ImageLayerProps) {
  // Without the key, a native image keeps its previous bitmap until the next one is decoded.
  return uri ? (
    <Image
      key={uri}
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod="scale"
      fadeDuration={0}
      onError={reloadUri}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

function FullImageLayer({
  resizeMode,
  ...request
}: Omit<PhotoRequest, 'variant'> & { resizeMode: ImageResizeMode }) {
  return (
    <ImageLayer
      {...usePhotoUri({ ...request, variant: 'image' })}
      resizeMode={resizeMode}
    />
  );
}

/** A stored or queued photo. It is decorative, so the parent carries the accessible name. */
export function PhotoImage({
  photoId,
  siteId: requestedSiteId,
  variant = 'thumbnail',
  thumbhash,
  resizeMode = 'cover',
  style,
}: PhotoImageProps) {
  const openSiteId = useSite().id;
  const siteId = requestedSiteId ?? openSiteId;
  const loader = usePhotoLoader();
  const thumbnail = usePhotoUri({ siteId, photoId, variant: 'thumbnail' });
  const placeholderUri = useMemo(() => {
    const isLoaded =
      loader.findUri({ siteId, photoId, variant: 'thumbnail' }) !== undefined;
    return thumbhash && !isLoaded
      ? thumbHashToDataURL(toByteArray(thumbhash))
      : undefined;
  }, [loader, siteId, photoId, thumbhash]);

  return (
    <View aria-hidden style={[styles.container, style]}>
      <ImageLayer uri={placeholderUri} resizeMode={resizeMode} />
      {thumbnail.hasFailed && !placeholderUri && (
        <Icon icon={ImageOff} tone="neutral" />
      )}
      <ImageLayer {...thumbnail} resizeMode={resizeMode} />
      {variant === 'image' && (
        <FullImageLayer
          siteId={siteId}
          photoId={photoId}
          resizeMode={resizeMode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
