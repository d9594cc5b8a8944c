import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useToastsAboveSheet } from './ToastProvider';
import type { Action } from './types';
import { useBackButton } from './useBackButton';
import { useSheetAnimation } from './useSheetAnimation';

export const IsInSheetContext = createContext(false);

export interface SheetContentProps {
  title: string;
  onClose(): void;
  /** A text button beside the title. */
  action?: Action & { tone?: Tone };
  /** Buttons pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads, spaces and scrolls the children. `fixed` is for a list that scrolls itself. */
  layout?: 'scroll' | 'fixed';
  children?: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  /** Whether this is the topmost open sheet. */
  isActive: boolean;
  onExited(): void;
}

export function SheetPanel({
  title,
  onClose,
  action,
  footer,
  layout = 'scroll',
  children,
  isOpen,
  isActive,
  onExited,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dragGesture, backdropStyle, panelStyle } = useSheetAnimation({
    isOpen,
    onClose,
    onExited,
  });
  useBackButton(isActive, onClose);
  useToastsAboveSheet(isOpen);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isActive}
      aria-hidden={!isActive}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !isOpen && styles.closing,
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          backdropStyle,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, !isOpen && styles.closing]}
      >
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={() => onClose()}
          style={[styles.closeArea, { height: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View
                style={[styles.handle, { backgroundColor: colors.switchTrack }]}
              />
              <View style={styles.header}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  numberOfLines={4}
                  style={styles.title}
                >
                  {title}
                </Text>
                {action && <TextButton {...action} isCompact />}
              </View>
            </View>
          </GestureDetector>
          <IsInSheetContext value>
            {layout === 'scroll' ? (
              <SheetScrollView>{children}</SheetScrollView>
            ) : (
              children
            )}
          </IsInSheetContext>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, pointerEvents: 'box-none' },
  closeArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
