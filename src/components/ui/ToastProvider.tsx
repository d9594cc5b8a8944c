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
  setSheetCount(getNextCount: (sheetCount: number) => number): void;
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
  const [sheetCount, setSheetCount] = useState(0);
  const controller = useMemo(
    () => ({ showToast: setToast, setOffset, setSheetCount }),
    [],
  );
  const hasButton = Boolean(toast?.onUndo ?? toast?.action);
  const bottom = Math.max(insets.bottom, keyboardHeight) + offset + spacing.md;
  const position =
    sheetCount > 0 ? { top: insets.top + spacing.xs } : { bottom };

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
            position,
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

/** Moves toasts to the top of the screen while the calling sheet is open, so that they hide none of its controls. */
export function useToastsAboveSheet(isOpen: boolean): void {
  const controller = useContext(ToastContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    controller?.setSheetCount(sheetCount => sheetCount + 1);
    return () => controller?.setSheetCount(sheetCount => sheetCount - 1);
  }, [controller, isOpen]);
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
