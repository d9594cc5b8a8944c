import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type ColorScheme, type Theme } from './colors';

export type ThemePreference = 'system' | ColorScheme;

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Nest a second provider to force a scheme on one screen. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
