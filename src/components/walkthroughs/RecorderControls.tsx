import { limits } from '@siteroll/core/limits';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import type { Recorder } from '../../hooks/walkthroughs/useRecorder';
import { PreparationProgress } from '../photos/PreparationProgress';
import { Banner, Button, ButtonRow } from '../ui';

export function RecorderControls({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const { isStopped, isBusy, isFull, errorCode, progress } = recorder;

  if (progress) {
    return <PreparationProgress progress={progress} />;
  }
  return (
    <>
      {errorCode && (
        <Banner
          isInline
          tone="danger"
          message={t(`speechErrors.${errorCode}`)}
        />
      )}
      {isFull && (
        <Banner
          isInline
          message={t('recorder.photoLimit', { limit: limits.photosPerReport })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isStopped ? Mic : Square}
          label={isStopped ? t('recorder.record') : t('common:actions.stop')}
          isDisabled={isBusy || recorder.status === 'starting'}
          onPress={isStopped ? recorder.startRecording : recorder.stopRecording}
        />
        <Button
          icon={Camera}
          label={t('recorder.takePhoto')}
          isDisabled={isBusy || isFull}
          onPress={recorder.takePhoto}
        />
      </ButtonRow>
    </>
  );
}
