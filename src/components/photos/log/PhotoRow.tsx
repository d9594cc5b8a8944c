import type { Photo } from '@siteroll/core/contracts/photos';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSelection } from '../../../hooks/photos/usePhotoSelection';
import { CheckMark } from '../../ui';
import { PhotoThumbnail } from '../PhotoThumbnail';

const TILE_GAP = 5;

interface PhotoRowProps {
  photos: readonly Photo[];
  columnCount: number;
  selection: PhotoSelection;
  onOpen(photo: Photo): void;
}

export function PhotoRow({
  photos,
  columnCount,
  selection,
  onOpen,
}: PhotoRowProps) {
  const { t } = useTranslation('photos');

  function renderTile(photo: Photo) {
    const isChecked = selection.selectedIds?.has(photo.id);
    const toggleSelected = () => selection.setSelected([photo], !isChecked);
    return (
      <PhotoThumbnail
        photoId={photo.id}
        thumbhash={photo.thumbhash}
        label={photo.caption || t('photo')}
        badge={
          photo.isMarkup
            ? { label: t('badges.markup'), icon: PenLine }
            : undefined
        }
        isChecked={isChecked}
        onPress={isChecked === undefined ? () => onOpen(photo) : toggleSelected}
        onLongPress={toggleSelected}
        style={styles.tile}
      >
        {isChecked !== undefined && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isChecked} isOverPhoto />
          </View>
        )}
      </PhotoThumbnail>
    );
  }

  // Cells are keyed by column, so that a recycled row reuses its views.
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_cell, columnIndex) => {
        const photo = photos[columnIndex];
        return (
          <View
            key={columnIndex}
            style={styles.cell}
            testID={photo && 'photo-tile'}
          >
            {photo && renderTile(photo)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
  tile: { aspectRatio: 1 },
  checkMark: { position: 'absolute', top: 6, right: 6 },
});
