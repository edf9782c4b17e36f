import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from '@/components/theme/paperTheme';
import { createTheme, ThemeContext } from '@/components/theme/theme';
import { useServices } from '@/services/Services';
import { useSettings } from '@/stores/settings';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const palette = useSettings((settings) => settings.palette);
  const colorScheme = useSettings((settings) => settings.colorScheme);
  const systemColorScheme = useColorScheme();
  const fontScale = useSyncExternalStore(subscribeToDimensions, device.getFontScale);
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  const theme = useMemo(
    () => createTheme(palette, isDark, fontScale),
    [palette, isDark, fontScale],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}
