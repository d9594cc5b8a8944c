import type { Photo } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useComparison } from '../../hooks/compare/useComparison';
import { useRetakePhoto } from '../../hooks/compare/useRetakePhoto';
import type { RecordList } from '../../hooks/data/useRecordList';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { formatShortDay, formatTime } from '../../i18n/formatters';
import { countDaysApart } from '../../services/compare/photoPair';
import { spacing } from '../../theme';
import { QueryFallback } from '../site/QueryFallback';
import { SiteScreen } from '../site/SiteScreen';
import { Button, ChipGroup, LoadingState, Text } from '../ui';
import { CompareSlider } from './CompareSlider';
import { PairCaptions } from './PairCaptions';
import { PhotoPane } from './PhotoPane';
import { SharePairButton } from './SharePairButton';
import { SideBySide } from './SideBySide';
import { Timeline } from './Timeline';
import { TimelineHeader } from './TimelineHeader';

const modes = ['slider', 'sideBySide'] as const;

interface ComparisonProps {
  title: string;
  initialPhotoId: string;
  timeline: RecordList<Photo>;
}

export function Comparison({
  title,
  initialPhotoId,
  timeline,
}: ComparisonProps) {
  const { t } = useTranslation('compare');
  const { timeZone } = useSite();
  const canRetake = usePermission('photos', 'write');
  const retakePhoto = useRetakePhoto();
  const showError = useErrorToast();
  const {
    fixedQuery,
    pair,
    activeSide,
    isLoading,
    chosenPhoto,
    selectPhoto,
    setSelection,
  } = useComparison(initialPhotoId, timeline.items);
  const [mode, setMode] = useState<(typeof modes)[number]>('slider');
  const isSameDay = pair && countDaysApart(pair, timeZone) === 0;

  /** Photos of one day show their times, because half of the slider is too narrow for a date and a time. */
  function formatDate({ takenAt, hasCaptureTime }: Photo): string {
    const date = isSameDay
      ? formatTime(takenAt, timeZone)
      : formatShortDay(getCalendarDate(takenAt, timeZone));
    return hasCaptureTime ? date : t('uploadedOn', { date });
  }

  async function handleRetake(photo: Photo) {
    const retakeId = await retakePhoto(photo);
    if (retakeId) {
      setSelection({ fixedId: retakeId, activeId: photo.id });
    }
  }

  function renderPhotos() {
    if (pair) {
      return (
        <>
          <ChipGroup
            label={t('mode')}
            options={modes.map(value => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
          {mode === 'slider' ? (
            <View style={styles.slider}>
              <CompareSlider pair={pair} formatDate={formatDate} />
              <PairCaptions pair={pair} />
            </View>
          ) : (
            <SideBySide pair={pair} formatDate={formatDate} />
          )}
          <TimelineHeader
            dayCount={countDaysApart(pair, timeZone)}
            activeSide={activeSide}
            onSideChange={side => selectPhoto(pair[side].id)}
          />
        </>
      );
    }
    if (isLoading || timeline.isLoading) {
      return <LoadingState />;
    }
    return chosenPhoto ? (
      <View style={styles.singlePhoto}>
        <PhotoPane photo={chosenPhoto} dateLabel={formatDate(chosenPhoto)} />
        <Text tone="secondary" align="center">
          {t(canRetake ? 'retakeHint' : 'singlePhotoHint')}
        </Text>
      </View>
    ) : (
      <QueryFallback query={fixedQuery} />
    );
  }

  return (
    <SiteScreen
      layout="fixed"
      isFullWidth
      title={title}
      headerRight={pair && <SharePairButton {...pair} />}
      footer={
        canRetake &&
        chosenPhoto && (
          <Button
            icon={Camera}
            label={t('retake')}
            onPress={() => handleRetake(chosenPhoto).catch(showError)}
          />
        )
      }
    >
      {renderPhotos()}
      <Timeline
        timeline={timeline}
        selectedIds={pair ? [pair.before.id, pair.after.id] : []}
        activeId={pair?.[activeSide].id}
        onSelect={selectPhoto}
      />
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  singlePhoto: { flex: 1, gap: spacing.lg, padding: spacing.lg },
});
