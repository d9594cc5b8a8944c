import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type {
  Attachment,
  SendList,
} from '../../services/sendList/buildSendList';
import type { LoadProgress } from '../../services/photos/loadAttachments';
import type { Message } from '../../services/sendList/messageEdit';
import { shareAsMessage, shareAsPdf } from '../../services/sendList/shareList';
import { useAttachmentShare } from '../photos/useAttachmentShare';

export interface ListSharing {
  /** Null unless a share is being prepared. */
  progress: LoadProgress | null;
  failedAttachments: Attachment[];
  /** Resolves to whether the user chose a target app. It shows its own errors. */
  shareList(options: { isPdf: boolean }): Promise<boolean>;
  abortShare(): void;
}

export function useShareList(list: SendList, message: Message): ListSharing {
  const { i18n } = useTranslation();
  const device = useDevice();
  const { progress, failedIds, loadPhotoFile, runShare, abortShare } =
    useAttachmentShare(message.text);

  function shareList({ isPdf }: { isPdf: boolean }) {
    const shareContent = isPdf ? shareAsPdf : shareAsMessage;
    return runShare(options =>
      shareContent({ ...options, device, i18n, list, message, loadPhotoFile }),
    );
  }

  const failedAttachments = list.attachments.filter(({ id }) =>
    failedIds.includes(id),
  );
  return { progress, failedAttachments, shareList, abortShare };
}
