import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False in the background, and on iOS also under a call or a system prompt. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
}
