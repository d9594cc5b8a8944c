import type { Photo } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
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

interface TimelineProps {
  timeline: RecordList<Photo>;
  selectedIds: string[];
  onSelect(photoId: string): void;
}

/** Time runs left to right. The list is inverted, so it starts at the latest photo and pages backwards. */
export function Timeline({ timeline, selectedIds, onSelect }: TimelineProps) {
  const { t } = useTranslation('compare');
  const { colors } = useTheme();
  const { timeZone } = useSite();
  const today = useToday();

  function renderPhoto({ item: photo }: { item: Photo }) {
    const isSelected = selectedIds.includes(photo.id);
    const borderColor = isSelected ? colors.brand : overlayColors.transparent;
    return (
      <View style={styles.item}>
        <View style={[styles.outline, { borderColor }]}>
          <PhotoThumbnail
            photoId={photo.id}
            thumbhash={photo.thumbhash}
            size={76}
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
      horizontal
      inverted
      role="group"
      aria-label={t('timeline')}
      data={timeline.items}
      renderItem={renderPhoto}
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
  item: { alignItems: 'center', gap: 2, paddingHorizontal: 1 },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.card },
  thumbnail: { height: 64 },
});
