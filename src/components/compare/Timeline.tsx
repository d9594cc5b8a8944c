import type { Photo } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RecordList } from '../../hooks/data/useRecordList';
import { useSite, useToday } from '../../hooks/sites/useSite';
import {
  formatDayAndTime,
  formatShortDay,
  joinDetails,
} from '../../i18n/formatters';
import {
  maxFontScales,
  overlayColors,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Text } from '../ui';

const THUMBNAIL_WIDTH = 76;
const ITEM_WIDTH = THUMBNAIL_WIDTH + 10;

interface TimelineProps {
  timeline: RecordList<Photo>;
  selectedIds: string[];
  /** The photo that is scrolled into view. */
  activeId: string | undefined;
  onSelect(photoId: string): void;
}

function getItemLayout(_items: unknown, index: number) {
  return { index, length: ITEM_WIDTH, offset: spacing.md + index * ITEM_WIDTH };
}

/** Time runs left to right. The list is inverted, so it starts at the latest photo and pages backwards. */
export function Timeline({
  timeline,
  selectedIds,
  activeId,
  onSelect,
}: TimelineProps) {
  const { t } = useTranslation('compare');
  const { colors } = useTheme();
  const { timeZone } = useSite();
  const today = useToday();
  const listRef = useRef<FlatList<Photo>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const activeIndex = timeline.items.findIndex(({ id }) => id === activeId);

  useEffect(() => {
    if (hasLayout && activeIndex !== -1) {
      listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
    }
  }, [hasLayout, activeIndex]);

  function renderPhoto({ item: photo }: { item: Photo }) {
    const isSelected = selectedIds.includes(photo.id);
    const borderColor = isSelected ? colors.brand : overlayColors.transparent;
    return (
      <View style={styles.item}>
        <View style={[styles.outline, { borderColor }]}>
          <PhotoThumbnail
            photoId={photo.id}
            thumbhash={photo.thumbhash}
            size={THUMBNAIL_WIDTH}
            label={joinDetails([
              formatDayAndTime(photo.takenAt, timeZone),
              photo.caption,
            ])}
            isChecked={isSelected}
            onPress={() => onSelect(photo.id)}
            style={styles.thumbnail}
          />
        </View>
        <Text
          variant="small"
          align="center"
          tone={isSelected ? 'brand' : 'secondary'}
          weight={isSelected ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {formatShortDay(getCalendarDate(photo.takenAt, timeZone), today)}
        </Text>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      inverted
      role="group"
      aria-label={t('timeline')}
      data={timeline.items}
      renderItem={renderPhoto}
      getItemLayout={getItemLayout}
      onLayout={() => setHasLayout(true)}
      onEndReached={timeline.loadMore}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2 },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.card },
  thumbnail: { height: 64 },
});
