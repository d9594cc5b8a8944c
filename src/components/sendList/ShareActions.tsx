import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import type { ListSharing } from '../../hooks/sendList/useShareList';
import type { Attachment } from '../../services/sendList/buildSendList';
import { ShareProgress } from '../photos/ShareProgress';
import { Banner, Button, ButtonRow, useToast } from '../ui';

/** More names would not fit in the footer. The grid marks every failed photo. */
const MAX_NAMED_FAILURES = 3;

interface FailureBannerProps {
  attachments: Attachment[];
  onExclude(photoIds: string[]): void;
}

function FailureBanner({ attachments, onExclude }: FailureBannerProps) {
  const { t } = useTranslation('sendList');
  const names = attachments
    .slice(0, MAX_NAMED_FAILURES)
    .map(({ number, title }) => t('failedPhoto', { number, title }))
    .join(', ');
  const unnamedCount = attachments.length - MAX_NAMED_FAILURES;
  return (
    <Banner
      isInline
      tone="danger"
      message={t('failedPhotos', {
        names:
          unnamedCount > 0
            ? t('failedPhotosRemainder', { names, count: unnamedCount })
            : names,
      })}
      action={{
        label: t('excludeFailed'),
        onPress: () => onExclude(attachments.map(({ id }) => id)),
      }}
    />
  );
}

interface ShareActionsProps extends Pick<FailureBannerProps, 'onExclude'> {
  text: string;
  sharing: ListSharing;
  onShare(): void;
}

export function ShareActions({
  text,
  sharing,
  onShare,
  onExclude,
}: ShareActionsProps) {
  const { t } = useTranslation(['sendList', 'common']);
  const { clipboard } = useDevice();
  const showToast = useToast();
  const showError = useErrorToast();
  const { progress, failedAttachments, abortShare } = sharing;

  function handleCopy() {
    clipboard
      .writeText(text)
      .then(() => showToast({ message: t('copied') }), showError);
  }

  return (
    <>
      {failedAttachments.length > 0 && (
        <FailureBanner attachments={failedAttachments} onExclude={onExclude} />
      )}
      {progress && <ShareProgress {...progress} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('copyText')}
          onPress={handleCopy}
        />
        {progress ? (
          <Button
            variant="secondary"
            icon={Square}
            label={t('common:actions.stop')}
            onPress={abortShare}
          />
        ) : (
          <Button
            icon={Share}
            label={t('common:actions.share')}
            isDisabled={text.trim() === ''}
            onPress={onShare}
          />
        )}
      </ButtonRow>
    </>
  );
}
