import type { Photo } from '@siteroll/core/contracts/photos';
import { getEditPermission } from '@siteroll/core/photos/photoModules';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/app/useAccount';
import { usePermission } from '../../../hooks/sites/usePermission';
import { useSite } from '../../../hooks/sites/useSite';
import { formatDayAndTime } from '../../../i18n/formatters';
import type { LocalRecord } from '../../../services/outbox/applyEffects';
import { isUnsentPhoto } from '../../../services/photos/photoGroups';
import { sizes, spacing } from '../../../theme';
import { Icon, Text, TextButton, type IconComponent } from '../../ui';
import { PhotoCaption } from './PhotoCaption';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { PhotoLinks } from './PhotoLinks';

function DetailLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size="sm" tone="neutral" />
      <Text variant="caption" tone="secondary" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function PhotoDetailsPanel({ photo }: { photo: LocalRecord<Photo> }) {
  const { t } = useTranslation(['photos', 'common']);
  const { timeZone } = useSite();
  const { module, action } = getEditPermission(photo, useAccount().userId);
  const canEdit = usePermission(module, action);
  const [isEditing, setIsEditing] = useState(false);
  const takenText = photo.hasCaptureTime
    ? t('viewer.taken', { time: formatDayAndTime(photo.takenAt, timeZone) })
    : t('viewer.noCaptureTime');
  const uploadText = isUnsentPhoto(photo)
    ? t('log.unsentSummary', { name: photo.uploaderName })
    : t('viewer.uploaded', {
        name: photo.uploaderName,
        time: formatDayAndTime(photo.uploadedAt, timeZone),
      });

  return (
    <View style={styles.panel}>
      <View style={[styles.line, styles.captionLine]}>
        <View style={styles.caption}>
          <PhotoCaption caption={photo.caption} />
        </View>
        {canEdit && (
          <TextButton
            isCompact
            label={t('common:actions.edit')}
            aria-label={t('viewer.edit')}
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        )}
      </View>
      <DetailLine icon={Camera} text={takenText} />
      <DetailLine icon={CloudUpload} text={uploadText} />
      {photo.isMarkup && (
        <DetailLine icon={PenLine} text={t('viewer.markupCopy')} />
      )}
      {photo.redacted && (
        <DetailLine icon={ShieldCheck} text={t('badges.redacted')} />
      )}
      <PhotoLinks photo={photo} />
      {isEditing && (
        <PhotoDetailsSheet photo={photo} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  captionLine: { alignItems: 'flex-start', minHeight: sizes.touchTarget },
  caption: { flex: 1, paddingTop: spacing.md },
  fill: { flex: 1 },
  editButton: { marginRight: -spacing.sm },
});
