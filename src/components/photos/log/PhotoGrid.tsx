import type { Photo } from '@siteroll/core/contracts/photos';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RecordList } from '../../../hooks/data/useRecordList';
import type { PhotoSelection } from '../../../hooks/photos/usePhotoSelection';
import { useSite } from '../../../hooks/sites/useSite';
import { useAppNavigation } from '../../../navigation/routes';
import type { PhotoFilter } from '../../../services/photos/photoFilter';
import {
  buildGridRows,
  groupPhotos,
  type PhotoGridRow,
} from '../../../services/photos/photoGroups';
import { spacing } from '../../../theme';
import { RecordListView } from '../../site/RecordListView';
import { DayHeader } from './DayHeader';
import { GroupHeader } from './GroupHeader';
import { PhotoRow } from './PhotoRow';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_SIZE = 150;

interface PhotoGridProps {
  list: RecordList<Photo>;
  filter: PhotoFilter;
  selection: PhotoSelection;
  emptyState: ReactNode;
}

function getRowType(row: PhotoGridRow) {
  return row.type;
}

export function PhotoGrid({
  list,
  filter,
  selection,
  emptyState,
}: PhotoGridProps) {
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(useWindowDimensions().width / TARGET_TILE_SIZE),
  );
  const rows = useMemo(
    () => buildGridRows(groupPhotos(list.items, timeZone), columnCount),
    [list.items, timeZone, columnCount],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: PhotoGridRow }) => {
      switch (row.type) {
        case 'day':
          return <DayHeader date={row.date} />;
        case 'group':
          return <GroupHeader group={row.group} selection={selection} />;
        case 'photos':
          return (
            <PhotoRow
              photos={row.photos}
              columnCount={columnCount}
              selection={selection}
              onOpen={({ id }) =>
                navigation.navigate('PhotoViewer', { id, filter })
              }
            />
          );
      }
    },
    [selection, columnCount, navigation, filter],
  );

  return (
    <RecordListView
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      testID="photo-grid"
      list={list}
      data={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      emptyState={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
