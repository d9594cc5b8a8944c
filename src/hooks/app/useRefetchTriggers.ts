import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/DeviceContext';

/** Refetches the visible queries when the app returns to the foreground or reconnects. */
export function useRefetchTriggers(): void {
  const { connectivity } = useDevice();
  useEffect(
    () => connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
