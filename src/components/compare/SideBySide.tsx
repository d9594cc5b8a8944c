import type { Photo } from '@siteroll/core/contracts/photos';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pairSides, type PhotoPair } from '../../services/compare/photoPair';
import { spacing } from '../../theme';
import { PhotoPane } from './PhotoPane';

export interface PairViewProps {
  pair: PhotoPair;
  formatDate(photo: Photo): string;
}

/** Landscape photos are stacked where that shows them larger. */
export function SideBySide({ pair, formatDate }: PairViewProps) {
  const [areaAspectRatio, setAreaAspectRatio] = useState(1);
  const isRow =
    pair.before.width / pair.before.height <= Math.max(1, areaAspectRatio);
  return (
    <View
      style={[styles.area, isRow && styles.row]}
      onLayout={({ nativeEvent: { layout } }) =>
        setAreaAspectRatio(layout.width / layout.height)
      }
    >
      {pairSides.map(side => (
        <PhotoPane
          key={side}
          photo={pair[side]}
          dateLabel={formatDate(pair[side])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row' },
});
