import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { Button, ButtonRow, EmptyState, Screen } from '../ui';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('site');
  const { clipboard } = useDevice();
  const [isCopied, setIsCopied] = useState(false);

  async function copyDetails() {
    await clipboard.writeText(
      error instanceof Error
        ? `${error.message}\n${error.stack}`
        : String(error),
    );
    setIsCopied(true);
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
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
