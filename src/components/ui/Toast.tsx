import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Adds an Undo button, after `action`. */
  onUndo?(): void;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  onDismiss(): void;
}

export function Toast({
  message,
  isError,
  onUndo,
  action,
  onDismiss,
}: ToastProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const undoAction = onUndo && { label: t('actions.undo'), onPress: onUndo };
  const buttons = [action, undoAction].filter(button => button !== undefined);

  function handlePress(button: Action) {
    onDismiss();
    button.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.toast,
        { backgroundColor: colors.field, borderColor: colors.border },
      ]}
    >
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        tone={isError ? 'danger' : 'brand'}
      />
      <Text variant="button" weight="medium" style={styles.message}>
        {message}
      </Text>
      {buttons.map(button => (
        <TextButton
          key={button.label}
          label={button.label}
          isCompact={buttons.length > 1}
          onPress={() => handlePress(button)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: sizes.separator,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
