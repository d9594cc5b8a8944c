import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { useTranslation } from 'react-i18next';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { useUploadPhoto } from '../photos/useUploadPhoto';

/** The returned function queues a redacted `photo` unless it is already stored, and resolves with its id. */
export function useUploadLedgerPhoto() {
  const { t } = useTranslation('ledger');
  const uploadPhoto = useUploadPhoto();
  return async function uploadLedgerPhoto(
    photo: PhotoAttachment | null,
    kind: 'payment' | 'oldRecords',
    { payerName, unit }: Pick<Ledger, 'payerName' | 'unit'>,
  ): Promise<string | null> {
    if (photo === null || typeof photo === 'string') {
      return photo;
    }
    const caption = t(`photoCaptions.${kind}`, { payer: payerName });
    return uploadPhoto(photo, {
      module: 'ledger',
      redacted: true,
      unit,
      caption,
    });
  };
}
