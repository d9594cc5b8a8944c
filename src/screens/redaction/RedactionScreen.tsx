import type { Quad } from '@siteroll/core/ocr/types';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RedactionCanvas } from '../../components/redaction/RedactionCanvas';
import { RedactionStatus } from '../../components/redaction/RedactionStatus';
import {
  Button,
  IconButton,
  ProgressBar,
  Screen,
  Text,
} from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useRedactionPlan } from '../../hooks/redaction/useRedactionPlan';
import { redactionChannel } from '../../hooks/redaction/useRedactPhoto';
import { useSite } from '../../hooks/sites/useSite';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseWithResult } from '../../navigation/screenResult';
import { createRedactedCopy } from '../../services/redaction/createRedactedCopy';
import type { PhotoRedactionPlan } from '../../services/redaction/planPhotoRedaction';
import { spacing } from '../../theme';

export function RedactionScreen({ route }: ScreenProps<'Redaction'>) {
  const { requestId, photo, batchPosition } = route.params;
  const { t } = useTranslation('redaction');
  const siteName = useSite().name;
  const { imageCodec } = useDevice();
  const showError = useErrorToast();
  const closeWithResult = useCloseWithResult(redactionChannel, requestId);
  const { plan, progress, skipRecognition } = useRedactionPlan(photo.file);
  const [manualBoxes, setManualBoxes] = useState<Quad[]>([]);
  const [isSaving, setIsSaving] = useState(false);

  async function handleConfirm({ quads, accountLast4 }: PhotoRedactionPlan) {
    setIsSaving(true);
    try {
      const copy = await createRedactedCopy(imageCodec, photo.file, [
        ...quads,
        ...manualBoxes,
      ]);
      closeWithResult({ photo: copy, accountLast4 });
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      subtitle={
        batchPosition && batchPosition.count > 1
          ? t('batchPosition', {
              siteName,
              position: batchPosition.index + 1,
              total: batchPosition.count,
            })
          : siteName
      }
      headerRight={
        manualBoxes.length > 0 && (
          <IconButton
            icon={Undo2}
            label={t('undoBox')}
            onPress={() => setManualBoxes(manualBoxes.slice(0, -1))}
          />
        )
      }
      footer={
        // The keys keep a press that began on one button from ending on the other.
        plan ? (
          <Button
            key="confirm"
            icon={Check}
            label={t('confirm')}
            isDisabled={!plan.isConclusive && manualBoxes.length === 0}
            isLoading={isSaving}
            onPress={() => handleConfirm(plan)}
          />
        ) : (
          <Button
            key="skip"
            variant="secondary"
            label={t('skipRecognition')}
            onPress={skipRecognition}
          />
        )
      }
    >
      <View style={styles.body}>
        <RedactionStatus plan={plan} />
        <RedactionCanvas
          photo={photo}
          plan={plan}
          manualBoxes={manualBoxes}
          onChange={setManualBoxes}
          caption={
            plan ? (
              <Text variant="caption" tone="secondary" align="center">
                {t('hint')}
              </Text>
            ) : (
              <ProgressBar
                label={t('status.recognizing.title')}
                value={progress * 100}
                maximum={100}
              />
            )
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
