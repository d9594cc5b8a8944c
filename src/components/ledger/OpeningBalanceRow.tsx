import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { calculateCharge } from '@siteroll/core/ledger/charges';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { useToday } from '../../hooks/sites/useSite';
import { joinDetails } from '../../i18n/formatters';
import { sizes } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Row } from '../ui';
import { useChargeControls } from './ChargeControlsProvider';

export function OpeningBalanceRow({ ledger }: { ledger: Ledger }) {
  const { t, formatMoney, listChargeNotes } = useLedgerFormatter();
  const { openCharge } = useChargeControls();
  const openPhoto = useOpenPhoto();
  const charge = calculateCharge(ledger, null, useToday());
  const photoId = ledger.oldRecordPhotoId;
  return (
    <Row
      icon={BookOpen}
      tone="violet"
      title={t('openingBalance')}
      subtitle={joinDetails([
        formatMoney(charge.due),
        ...listChargeNotes(charge),
      ])}
      onPress={() => openCharge(ledger, charge)}
      trailingControl={
        photoId !== null && (
          <PhotoThumbnail
            photoId={photoId}
            size={sizes.touchTarget}
            label={t('openPhoto', { name: t('oldRecords') })}
            onPress={() => openPhoto(photoId)}
          />
        )
      }
    />
  );
}
