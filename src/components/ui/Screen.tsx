import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../theme';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Separator } from './Separator';
import { SheetHost } from './SheetHost';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useToastOffset } from './ToastProvider';

/** Space under the caret for the rest of the field and its error message. */
const FOCUSED_FIELD_MARGIN = 48;

export interface ScreenProps extends TitleBarProps {
  /** Replaces the title bar. Pass `null` for no header. */
  header?: ReactNode;
  /** Edge-to-edge content pinned under the header. */
  banner?: ReactNode;
  /** The bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads, spaces and scrolls the children. `fixed` gives them the bare area. */
  layout?: 'scroll' | 'fixed';
  /** Removes the maximum width of the body on tablets. */
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  layout = 'scroll',
  isFullWidth,
  refreshControl,
  children,
  ...titleBarProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastOffset(footerHeight);

  const isScrollable = layout === 'scroll';
  const backgroundStyle = { backgroundColor: colors.background };
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const widthStyle = !isFullWidth && styles.column;
  const bodyBottomInset = footer ? 0 : insets.bottom;

  return (
    <SheetHost>
      <ScreenStatusBar />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isScrollable}
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, backgroundStyle, insetStyle]}
      >
        {header !== null && (
          <>
            <View style={styles.header}>
              {header ?? <TitleBar {...titleBarProps} />}
            </View>
            <Separator />
          </>
        )}
        {banner}
        {isScrollable ? (
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContainer}
          >
            <View
              style={[
                styles.scrollBody,
                widthStyle,
                { marginBottom: bodyBottomInset },
              ]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View
            style={[styles.fill, widthStyle, { marginBottom: bodyBottomInset }]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: insets.bottom }}
            style={[backgroundStyle, { paddingBottom: insets.bottom }]}
          >
            <Separator />
            <View
              style={[styles.footer, styles.column]}
              onLayout={event =>
                setMeasuredFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  header: { minHeight: 54, justifyContent: 'center' },
  scrollContainer: { flexGrow: 1 },
  scrollBody: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
