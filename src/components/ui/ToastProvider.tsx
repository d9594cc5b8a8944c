import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, ThemeProvider } from '../../theme';
import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastController {
  showToast(options: ToastOptions): void;
  setOffset(offset: number): void;
  setSheetOffset(offset: number): void;
}

const ToastContext = createContext<ToastController | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [offset, setOffset] = useState(0);
  const [sheetOffset, setSheetOffset] = useState(0);
  const controller = useMemo(
    () => ({ showToast: setToast, setOffset, setSheetOffset }),
    [],
  );
  const hasButton = Boolean(toast?.onUndo ?? toast?.action);
  const bottom =
    Math.max(insets.bottom, keyboardHeight) +
    Math.max(offset, sheetOffset) +
    spacing.md;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      hasButton || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, hasButton]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            !hasButton && styles.nonInteractive,
            { bottom },
          ]}
        >
          <ThemeProvider preference="dark">
            <Toast {...toast} onDismiss={() => setToast(null)} />
          </ThemeProvider>
        </View>
      )}
    </ToastContext>
  );
}

/** The returned function shows a toast, replacing the visible one. */
export function useToast(): ToastController['showToast'] {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast must be called inside a UiProvider');
  }
  return controller.showToast;
}

/** Raises toasts by `offset` while the calling screen is focused. */
export function useToastOffset(offset: number): void {
  const controller = useContext(ToastContext);
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const applyOffset = () => controller?.setOffset(offset);
    if (navigation?.isFocused() ?? true) {
      applyOffset();
    }
    return navigation?.addListener('focus', applyOffset);
  }, [controller, navigation, offset]);
}

/** Raises toasts by `offset` until the calling sheet unmounts. */
export function useSheetToastOffset(offset: number): void {
  const controller = useContext(ToastContext);
  useEffect(() => {
    if (offset === 0) {
      return undefined;
    }
    controller?.setSheetOffset(offset);
    return () => controller?.setSheetOffset(0);
  }, [controller, offset]);
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  nonInteractive: { pointerEvents: 'none' },
});
