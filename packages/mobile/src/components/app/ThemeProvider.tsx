// Provides the light or dark theme, by the appearance setting or the system.

import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export default function ThemeProvider({
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
