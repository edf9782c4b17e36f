import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScaleLimit } from '@/components/theme/FontScaleLimit';

const WINDOW_HEIGHT_PER_FONT_SCALE = 480;

/** Caps the text above the pages, so that they keep enough height. */
export function HeaderFontScaleLimit({ children }: { children: ReactNode }) {
  const maxFontScale = Math.max(1, useWindowDimensions().height / WINDOW_HEIGHT_PER_FONT_SCALE);
  return <FontScaleLimit maxFontScale={maxFontScale}>{children}</FontScaleLimit>;
}
