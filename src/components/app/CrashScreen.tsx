import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { appVersion } from '../../services/appVersion';
import { removeDirectory } from '../../services/storage/storageDevice';
import { spacing } from '../../theme';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Screen,
  Text,
  TextButton,
} from '../ui';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(['site', 'common']);
  const device = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  const release = `${t('common:appName')} ${appVersion}`;

  async function copyDetails() {
    const stack = error instanceof Error ? error.stack : '';
    await device.clipboard.writeText(
      [
        `${release} (${Platform.OS} ${Platform.Version})`,
        String(error),
        stack,
      ].join('\n'),
    );
    setIsCopied(true);
  }

  // A persisted response that cannot be rendered would otherwise crash every start.
  async function restartWithoutCache() {
    await removeDirectory(device, 'cache');
    resetErrorBoundary();
  }

  return (
    <Screen
      header={null}
      layout="fixed"
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isCopied ? 'crash.copied' : 'crash.copy')}
            onPress={copyDetails}
          />
          <Button
            label={t('crash.restart')}
            onPress={() => resetErrorBoundary()}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Card style={styles.details}>
          <Text variant="overline" tone="secondary">
            {release}
          </Text>
          <Text variant="caption" numberOfLines={4} selectable>
            {String(error)}
          </Text>
        </Card>
        <Text variant="caption" tone="secondary" align="center">
          {t('crash.details')}
        </Text>
        <TextButton
          label={t('crash.clearCache')}
          onPress={restartWithoutCache}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.lg },
});
