import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { SchemeContext } from '@/hooks/use-theme';
import { applySystemTheme } from '@/services/system-theme';
import { useThemeChoice } from '@/store/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = useThemeChoice((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;

  useLayoutEffect(() => applySystemTheme(choice, scheme), [choice, scheme]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { page, ink, divider } = PALETTES[scheme];
    return { ...base, colors: { ...base.colors, background: page, card: page, text: ink, border: divider } };
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <NavigationTheme value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationTheme>
    </SchemeContext>
  );
}
