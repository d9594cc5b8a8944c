import type { ThemePreference } from '../../theme/ThemeContext';
import { useDeviceState } from './useStoredState';

export function useThemePreference() {
  return useDeviceState<ThemePreference>('theme', 'system');
}
