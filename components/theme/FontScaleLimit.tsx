import { useMemo, type ReactNode } from 'react';

import { ThemeContext, useTheme } from './theme';

/** Caps the text size of `children`, for content that cannot scroll. */
export function FontScaleLimit({
  maxFontScale,
  children,
}: {
  maxFontScale: number;
  children: ReactNode;
}) {
  const theme = useTheme();
  const fontScale = Math.min(theme.fontScale, maxFontScale);
  const limitedTheme = useMemo(
    () => (fontScale === theme.fontScale ? theme : { ...theme, fontScale }),
    [theme, fontScale],
  );
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
