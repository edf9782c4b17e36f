import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from '@/constants/typography';

import type { Theme } from './theme';

/** Maps the design tokens to the Material roles that react-native-paper's controls read. */
export function createPaperTheme(theme: Theme): MD3Theme {
  const baseTheme = theme.isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface, text } = theme;
  return {
    ...baseTheme,
    roundness: 1,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: text,
      onPrimary: surface,
      primaryContainer: text,
      onPrimaryContainer: surface,
      tertiaryContainer: text,
      onTertiaryContainer: surface,
      background: surface,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: theme.backgroundGradient[0],
      onSurfaceVariant: theme.textSecondary,
      outline: theme.border,
      outlineVariant: theme.strongTint,
      error: theme.accent,
      elevation: { ...baseTheme.colors.elevation, level3: surface },
    },
  };
}
