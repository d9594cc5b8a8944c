import type { Photo } from '@siteroll/core/contracts/photos';
import { StyleSheet, View } from 'react-native';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { joinDetails } from '../../i18n/formatters';
import { ThumbnailFrame } from '../photos/ThumbnailFrame';
import { OverlayBadge } from '../ui';
import { ComparedPhoto } from './ComparedPhoto';

/** One whole photo, as large as its area allows. It opens the viewer. */
export function PhotoPane({
  photo,
  dateLabel,
}: {
  photo: Photo;
  dateLabel: string;
}) {
  const openPhoto = useOpenPhoto();
  const { displaySize, handleAreaLayout } = useFittedSize(photo);
  return (
    <View style={styles.area} onLayout={handleAreaLayout}>
      <ThumbnailFrame
        label={joinDetails([dateLabel, photo.caption])}
        style={displaySize}
        onPress={() => openPhoto(photo.id)}
      >
        <ComparedPhoto photo={photo} />
        <OverlayBadge corner="topLeft" label={dateLabel} />
        {photo.caption ? <OverlayBadge label={photo.caption} /> : null}
      </ThumbnailFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
