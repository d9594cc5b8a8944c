import type {
  Segment,
  Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { EmptyState, TextButton } from '../../components/ui';
import { PendingText } from '../../components/walkthroughs/PendingText';
import { PhotosOnlyOffer } from '../../components/walkthroughs/PhotosOnlyOffer';
import { RecorderControls } from '../../components/walkthroughs/RecorderControls';
import { RecorderStatus } from '../../components/walkthroughs/RecorderStatus';
import { SegmentList } from '../../components/walkthroughs/SegmentList';
import { SegmentTextSheet } from '../../components/walkthroughs/SegmentTextSheet';
import { TranscriptScrollView } from '../../components/walkthroughs/TranscriptScrollView';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useSite } from '../../hooks/sites/useSite';
import { useRecorder } from '../../hooks/walkthroughs/useRecorder';
import { useRecording } from '../../hooks/walkthroughs/useRecording';
import { useWalkthrough } from '../../hooks/walkthroughs/useWalkthroughs';
import { joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';

function RecorderView({ walkthrough }: { walkthrough: Walkthrough }) {
  const { t } = useTranslation('walkthroughs');
  const site = useSite();
  const formatUnit = useFormatUnit();
  const showError = useErrorToast();
  const [editedSegment, setEditedSegment] = useState<Segment | null>(null);
  const recorder = useRecorder(walkthrough, editedSegment !== null);
  const { recording, updateRecording } = useRecording(walkthrough.id);
  const { unit, segments } = walkthrough;
  const { errorCode } = recorder;
  const isBlank =
    segments.length === 0 && !recording.text && !recording.utterance;
  const title = t('recorder.title');
  const subtitle = joinDetails([site.name, unit && formatUnit(unit)]);

  if (errorCode === 'permission' || errorCode === 'unavailable') {
    return (
      <SiteScreen title={title} subtitle={subtitle} layout="fixed">
        <PhotosOnlyOffer
          errorCode={errorCode}
          onAccept={recorder.enablePhotosOnly}
          onRetry={recorder.startRecording}
        />
      </SiteScreen>
    );
  }
  return (
    <SiteScreen
      title={title}
      subtitle={subtitle}
      layout="fixed"
      headerRight={
        <TextButton
          label={t('recorder.finish')}
          isDisabled={recorder.isBusy}
          onPress={recorder.finishRecording}
        />
      }
      footer={<RecorderControls recorder={recorder} />}
    >
      <RecorderStatus
        recorder={recorder}
        elapsedSeconds={recording.elapsedSeconds}
      />
      {isBlank && !recorder.isStopped ? (
        <EmptyState
          icon={Mic}
          tone="brand"
          title={t('recorder.empty.title')}
          message={t('recorder.empty.message')}
        />
      ) : (
        <TranscriptScrollView>
          <SegmentList walkthrough={walkthrough} onEdit={setEditedSegment} />
          <PendingText
            recording={recording}
            isTyped={recorder.isStopped}
            isDisabled={recorder.isBusy}
            hasPreviousPhoto={recorder.photoCount > 0}
            onChange={fields => updateRecording(fields).catch(showError)}
          />
        </TranscriptScrollView>
      )}
      {editedSegment && (
        <SegmentTextSheet
          walkthrough={walkthrough}
          segment={editedSegment}
          onClose={() => setEditedSegment(null)}
        />
      )}
    </SiteScreen>
  );
}

export function WalkthroughRecorderScreen({
  route,
}: ScreenProps<'WalkthroughRecorder'>) {
  const { t } = useTranslation('walkthroughs');
  const query = useWalkthrough(route.params.id);
  return (
    <RecordLoader query={query} title={t('recorder.title')}>
      {walkthrough => (
        <RecorderView key={walkthrough.id} walkthrough={walkthrough} />
      )}
    </RecordLoader>
  );
}
