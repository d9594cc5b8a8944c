import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';

type AcquireLock = () => () => void;

const BackGestureContext = createContext<AcquireLock | null>(null);

interface BackGestureProviderProps {
  /** The screen's `gestureEnabled` option while no lock is held. */
  isEnabled: boolean;
  children: ReactNode;
}

export function BackGestureProvider({
  isEnabled,
  children,
}: BackGestureProviderProps) {
  const navigation = useContext(NavigationContext);
  const lockCount = useRef(0);

  const acquireLock = useCallback(() => {
    function changeLockCount(delta: number) {
      lockCount.current += delta;
      navigation?.setOptions({
        gestureEnabled: isEnabled && lockCount.current === 0,
      });
    }

    changeLockCount(1);
    return () => changeLockCount(-1);
  }, [navigation, isEnabled]);

  return (
    <BackGestureContext value={acquireLock}>{children}</BackGestureContext>
  );
}

/** Disables the iOS back swipe of the enclosing screen while `isLocked`. */
export function useBackGestureLock(isLocked: boolean): void {
  const acquireLock = useContext(BackGestureContext);
  useEffect(
    () => (isLocked ? acquireLock?.() : undefined),
    [isLocked, acquireLock],
  );
}
