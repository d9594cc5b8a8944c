import type { Ledger, Payment } from '@siteroll/core/contracts/ledgerRecords';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { usePaymentActions } from '../../hooks/ledger/usePaymentActions';
import { useUploadLedgerPhoto } from '../../hooks/ledger/useUploadLedgerPhoto';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import { useRedactPhoto } from '../../hooks/redaction/useRedactPhoto';
import { usePermission } from '../../hooks/sites/usePermission';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { sizes } from '../../theme';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { IconButton } from '../ui';

interface PaymentPhotoButtonProps {
  ledger: Ledger;
  payment: Payment;
}

/** Opens the photo of `payment`, or lets the owner add one. */
export function PaymentPhotoButton({
  ledger,
  payment,
}: PaymentPhotoButtonProps) {
  const { t, formatPaymentName } = useLedgerFormatter();
  const canWrite = usePermission('ledger', 'write');
  const picker = usePickPhotos();
  const redactPhoto = useRedactPhoto();
  const uploadPhoto = useUploadLedgerPhoto();
  const { attachPhoto } = usePaymentActions();
  const openPhoto = useOpenPhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { photoId } = payment;
  const name = formatPaymentName(payment);

  async function addPhoto([photo]: PreparedPhoto[]) {
    const result = photo && (await redactPhoto(photo));
    if (result) {
      await attachPhoto(
        ledger,
        payment,
        await uploadPhoto(result.photo, 'payment', ledger),
      );
    }
  }

  if (photoId) {
    return (
      <PhotoThumbnail
        photoId={photoId}
        size={sizes.touchTarget}
        label={t('openPhoto', { name })}
        onPress={() => openPhoto(photoId)}
      />
    );
  }
  return canWrite ? (
    <>
      <IconButton
        icon={Camera}
        tone="neutral"
        label={t('payment.addPhoto', { name })}
        isDisabled={picker.progress !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        picker={picker}
        maxCount={1}
        onPick={addPhoto}
      />
    </>
  ) : null;
}
