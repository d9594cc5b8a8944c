import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Diff from 'lucide-react-native/icons/diff';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import {
  hasTypedFields,
  type ChangeState,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { spacing, type Tone } from '../../theme';
import { ThumbnailFrame } from '../photos/ThumbnailFrame';
import { Badge, Icon, Row, Text, TextButton, type IconComponent } from '../ui';

const THUMBNAIL_SIZE = 56;

const effectIcons = {
  insert: Plus,
  update: Pencil,
  increment: Diff,
  delete: Trash,
};

const stateBadges: Record<ChangeState, { icon: IconComponent; tone: Tone }> = {
  sending: { icon: CloudUpload, tone: 'info' },
  waiting: { icon: Clock, tone: 'caution' },
  blocked: { icon: Hourglass, tone: 'neutral' },
  rejected: { icon: CloudAlert, tone: 'danger' },
  inaccessible: { icon: Lock, tone: 'danger' },
};

interface OutboxRowProps {
  entry: OutboxEntry;
  timeLabel: string;
  onPress(): void;
  onRetry(): void;
}

/** Unlike `PhotoImage`, it needs no open site. */
function QueuedPhoto(request: { siteId: string; photoId: string }) {
  const { uri } = usePhotoUri({ ...request, variant: 'thumbnail' });
  return uri ? (
    <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : null;
}

export function OutboxRow({
  entry,
  timeLabel,
  onPress,
  onRetry,
}: OutboxRowProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const { change, state, photoId } = entry;
  const reason =
    state === 'inaccessible'
      ? t('inaccessibleReason')
      : change.rejection?.message;
  // A retry cannot bring a deleted record back.
  const action =
    change.rejection?.code === 'not_found' && hasTypedFields(entry)
      ? {
          label: t('keep'),
          'aria-label': t('keepChange', { label: change.label }),
          onPress,
        }
      : {
          label: t('common:actions.retry'),
          'aria-label': t('retryChange', { label: change.label }),
          onPress: onRetry,
        };
  return (
    <Row
      testID="outbox-row"
      title={change.label}
      subtitle={timeLabel}
      onPress={onPress}
      leading={
        <ThumbnailFrame size={THUMBNAIL_SIZE} style={styles.thumbnail}>
          <Icon
            icon={effectIcons[change.effects[0]?.type ?? 'update']}
            tone="neutral"
          />
          {photoId && <QueuedPhoto siteId={change.siteId} photoId={photoId} />}
        </ThumbnailFrame>
      }
      trailingControl={state === 'rejected' && <TextButton {...action} />}
    >
      <View style={styles.status}>
        <Badge label={t(`states.${state}`)} {...stateBadges[state]} />
        {reason ? (
          <Text variant="caption" tone="danger">
            {reason}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  status: { gap: spacing.xs, paddingTop: spacing.xs },
});
