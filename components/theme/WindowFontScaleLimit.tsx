import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScaleLimit } from './FontScaleLimit';

/** The length of the window's shorter side per unit of font scale: 1.5 at 320 points. */
const WINDOW_SIZE_PER_FONT_SCALE = 213;

/** Caps text that does not scroll, such as a header, so that the scrolling content keeps enough height. */
export function WindowFontScaleLimit({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const maxFontScale = Math.max(1, Math.min(width, height) / WINDOW_SIZE_PER_FONT_SCALE);
  return <FontScaleLimit maxFontScale={maxFontScale}>{children}</FontScaleLimit>;
}
