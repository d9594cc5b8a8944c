import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useUploadState,
  type UploadState,
} from '../../hooks/photos/useUploadState';
import { overlayColors, radii, spacing } from '../../theme';
import { Icon, OverlayBadge, type IconComponent } from '../ui';
import { PhotoImage, type PhotoImageProps } from './PhotoImage';
import { ThumbnailFrame, type ThumbnailFrameProps } from './ThumbnailFrame';

/** A smaller thumbnail has room for the badge's icon only. */
const MIN_LABELLED_SIZE = 92;

const uploadIcons = { pending: CloudUpload, rejected: CloudAlert };

interface PhotoThumbnailProps
  extends
    ThumbnailFrameProps,
    Pick<PhotoImageProps, 'photoId' | 'siteId' | 'thumbhash'> {
  badge?: { label: string; icon?: IconComponent };
}

function UploadBadge({
  state,
  size = MIN_LABELLED_SIZE,
}: {
  state: UploadState;
  size?: number;
}) {
  const { t } = useTranslation('photos');
  const label = t(`badges.${state}`);
  if (size >= MIN_LABELLED_SIZE) {
    return <OverlayBadge label={label} icon={uploadIcons[state]} />;
  }
  return (
    <View role="img" aria-label={label} style={styles.iconBadge}>
      <Icon icon={uploadIcons[state]} size="xs" color={overlayColors.text} />
    </View>
  );
}

export function PhotoThumbnail({
  photoId,
  siteId,
  thumbhash,
  badge,
  children,
  ...frameProps
}: PhotoThumbnailProps) {
  const uploadState = useUploadState(photoId);
  return (
    <ThumbnailFrame {...frameProps}>
      <PhotoImage
        photoId={photoId}
        siteId={siteId}
        thumbhash={thumbhash}
        style={StyleSheet.absoluteFill}
      />
      {uploadState && (
        <UploadBadge state={uploadState} size={frameProps.size} />
      )}
      {badge && (
        <OverlayBadge
          {...badge}
          corner={uploadState ? 'topLeft' : 'bottomLeft'}
        />
      )}
      {children}
    </ThumbnailFrame>
  );
}

const styles = StyleSheet.create({
  iconBadge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: overlayColors.background,
  },
});
