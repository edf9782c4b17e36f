import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette, type PaletteName } from '@/constants/palettes';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';

export interface Theme extends Palette {
  isDark: boolean;
  /** The system's text size factor. Text styles include it, so text sets `allowFontScaling` off. */
  fontScale: number;
  tint: string;
  strongTint: string;
  border: string;
}

/** `color` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export function createTheme(paletteName: PaletteName, isDark: boolean, fontScale: number): Theme {
  const palette = PALETTES[paletteName][isDark ? 'dark' : 'light'];
  return {
    ...palette,
    isDark,
    fontScale,
    tint: applyOpacity(palette.text, 0.07),
    strongTint: applyOpacity(palette.text, 0.14),
    border: applyOpacity(palette.text, 0.45),
  };
}

export function getTextStyle(variant: TextVariant, fontScale: number) {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSize * fontScale,
    lineHeight: Math.round(lineHeight * fontScale),
  };
}

export const ThemeContext = createContext(createTheme('lavender', false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the style sheet of `createStyles`, which is created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = new WeakMap<Theme, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const styleSheet = styleSheets.get(theme) ?? StyleSheet.create(createStyles(theme));
    styleSheets.set(theme, styleSheet);
    return styleSheet;
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
