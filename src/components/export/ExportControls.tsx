import { usePreventRemove } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSiteExport } from '../../hooks/export/useSiteExport';
import { formatByteSize, joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import {
  Banner,
  Button,
  Card,
  ProgressBar,
  Row,
  RowGroup,
  Text,
  useConfirm,
} from '../ui';

/** The total is an estimate, so the bar stays short of its end until the download is complete. */
const MAX_PERCENTAGE = 95;

export function ExportControls({
  estimatedByteCount,
}: {
  estimatedByteCount: number;
}) {
  const { t } = useTranslation(['siteExport', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { state, fileName, startExport, cancelExport, shareArchive } =
    useSiteExport();

  usePreventRemove(state.status === 'downloading', async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      confirmLabel: t('common:actions.stop'),
      cancelLabel: t('common:actions.continue'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  switch (state.status) {
    case 'idle':
      return (
        <Button icon={Download} label={t('start')} onPress={startExport} />
      );
    case 'downloading':
      return (
        <>
          <Card>
            <View>
              <Text variant="bodyStrong" isTabular>
                {t('received', { size: formatByteSize(state.byteCount) })}
              </Text>
              <Text variant="caption" tone="secondary">
                {t('keepOpen')}
              </Text>
            </View>
            <ProgressBar
              label={t('progressLabel')}
              value={Math.min(
                MAX_PERCENTAGE,
                (100 * state.byteCount) / Math.max(1, estimatedByteCount),
              )}
              maximum={100}
            />
          </Card>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={cancelExport}
          />
        </>
      );
    case 'ready':
      return (
        <>
          <RowGroup>
            <Row
              icon={FileArchive}
              title={t('ready')}
              subtitle={joinDetails([
                fileName,
                formatByteSize(state.byteCount),
              ])}
            />
          </RowGroup>
          <Button icon={Share} label={t('share')} onPress={shareArchive} />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner
            isInline
            tone="danger"
            message={t('failed', { reason: state.reason })}
          />
          <Button label={t('common:actions.retry')} onPress={startExport} />
        </>
      );
  }
}
