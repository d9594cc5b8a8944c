import type { Photo } from '@siteroll/core/contracts/photos';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useShareReport } from '../../hooks/photoReport/useShareReport';
import { useSite } from '../../hooks/sites/useSite';
import { formatDayAndTime } from '../../i18n/formatters';
import { ShareProgress } from '../photos/ShareProgress';
import { Banner, Button } from '../ui';

// More text would not fit in the footer. The PDF names every missing photo.
const MAX_NAMED_FAILURES = 3;
const MAX_NAME_LENGTH = 60;

interface ReportActionsProps {
  photos: readonly Photo[];
  isPair: boolean;
}

export function ReportActions({ photos, isPair }: ReportActionsProps) {
  const { t } = useTranslation(['photoReport', 'common']);
  const { timeZone } = useSite();
  const { progress, failedPhotos, shareReport, abortShare } = useShareReport(
    photos,
    isPair,
  );

  function formatPhotoName({ caption, takenAt }: Photo): string {
    return caption && caption.length <= MAX_NAME_LENGTH
      ? t('failure.byCaption', { caption })
      : t('failure.byTime', { time: formatDayAndTime(takenAt, timeZone) });
  }

  function describeFailures(): string {
    const names = failedPhotos
      .slice(0, MAX_NAMED_FAILURES)
      .map(formatPhotoName);
    return t('failure.message', {
      names: names.join(', '),
      count: failedPhotos.length - names.length,
    });
  }

  if (progress) {
    return (
      <>
        <ShareProgress {...progress} />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={abortShare}
        />
      </>
    );
  }
  return (
    <>
      {failedPhotos.length > 0 && (
        <Banner
          isInline
          tone="danger"
          message={describeFailures()}
          action={{
            label: t('shareAnyway'),
            onPress: () => shareReport(failedPhotos.map(photo => photo.id)),
          }}
        />
      )}
      <Button
        icon={Share}
        label={t('share')}
        isDisabled={photos.length === 0}
        onPress={shareReport}
      />
    </>
  );
}
