import type { Photo } from '@siteroll/core/contracts/photos';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';

/** Fills its parent and crops nothing. The background is opaque, so it hides a photo under it. */
export function ComparedPhoto({ photo }: { photo: Photo }) {
  const { colors } = useTheme();
  return (
    <PhotoImage
      photoId={photo.id}
      thumbhash={photo.thumbhash}
      variant="image"
      resizeMode="contain"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.field }]}
    />
  );
}
