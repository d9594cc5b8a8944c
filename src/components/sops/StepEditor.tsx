import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SopFormValues } from '../../services/sops/sopForm';
import { spacing } from '../../theme';
import { ControlledTextField } from '../form';
import { Card, IconButton, Text } from '../ui';
import { StepPhotoField } from './StepPhotoField';

interface StepEditorProps {
  control: Control<SopFormValues>;
  index: number;
  stepCount: number;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function StepEditor({
  control,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepEditorProps) {
  const { t } = useTranslation('sops');
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" tone="secondary" style={styles.title}>
          {t('step', { number })}
        </Text>
        <IconButton
          icon={ArrowUp}
          tone="neutral"
          label={t('editor.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          tone="neutral"
          label={t('editor.moveDown', { number })}
          isDisabled={number === stepCount}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={X}
          tone="neutral"
          label={t('editor.removeStep', { number })}
          isDisabled={stepCount === 1}
          onPress={onRemove}
        />
      </View>
      <ControlledTextField
        control={control}
        name={`steps.${index}.text`}
        label={t('step', { number })}
        isLabelHidden
        placeholder={t('editor.stepPlaceholder')}
        multiline
        inputStyle={styles.input}
      />
      <StepPhotoField control={control} index={index} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
  input: { minHeight: 72 },
});
