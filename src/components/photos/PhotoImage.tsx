import ImageOff from 'lucide-react-native/icons/image-off';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoPlaceholder } from '../../hooks/photos/usePhotoPlaceholder';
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
  const thumbnail = usePhotoUri({ siteId, photoId, variant: 'thumbnail' });
  const placeholder = usePhotoPlaceholder(
    thumbhash,
    thumbnail.uri !== undefined,
  );

  return (
    <View
      aria-hidden
      style={[
        styles.container,
        resizeMode === 'cover' && { backgroundColor: placeholder.color },
        style,
      ]}
    >
      <ImageLayer uri={placeholder.uri} resizeMode={resizeMode} />
      {thumbnail.hasFailed && !thumbhash && (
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
