import { MAX_CAPTION_LENGTH } from '@siteroll/core/contracts/photos';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StagedPhoto } from '../../hooks/photos/useStagedUpload';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDayAndTime } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { Badge, Card, IconButton, Text, TextButton, TextField } from '../ui';
import { AttachmentThumbnail } from './AttachmentThumbnail';

interface StagedPhotoCardProps {
  photo: StagedPhoto;
  index: number;
  onOpen(): void;
  onChangeCaption(caption: string): void;
  onRedact(): void;
  onRemove(): void;
}

export function StagedPhotoCard({
  photo,
  index,
  onOpen,
  onChangeCaption,
  onRedact,
  onRemove,
}: StagedPhotoCardProps) {
  const { t } = useTranslation('photos');
  const { timeZone } = useSite();
  const today = useToday();
  const position = { number: index + 1 };

  return (
    <Card>
      <View style={styles.header}>
        <AttachmentThumbnail
          attachment={photo}
          size={84}
          label={t('numberedPhoto', position)}
          onPress={onOpen}
        />
        <View style={styles.details}>
          <Text variant="bodyStrong">{t('numberedPhoto', position)}</Text>
          <Text variant="caption" tone="secondary">
            {photo.takenAt
              ? formatDayAndTime(photo.takenAt, timeZone, today)
              : t('upload.noCaptureTime')}
          </Text>
          {photo.redacted ? (
            <Badge
              tone="brand"
              icon={ShieldCheck}
              label={t('badges.redacted')}
              style={styles.badge}
            />
          ) : (
            <TextButton
              isCompact
              icon={CreditCard}
              label={t('upload.markPayment')}
              aria-label={t('upload.markPaymentLabel', position)}
              onPress={onRedact}
              style={styles.paymentButton}
            />
          )}
        </View>
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t('removePhoto', position)}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <TextField
        isLabelHidden
        label={t('upload.captionLabel', position)}
        placeholder={t('captionPlaceholder')}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        value={photo.caption}
        onChangeText={onChangeCaption}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, alignItems: 'flex-start' },
  badge: { marginTop: spacing.md },
  paymentButton: { marginLeft: -spacing.sm },
  removeButton: { margin: -spacing.sm },
});
