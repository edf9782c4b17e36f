import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/components/theme/theme';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 280;

/**
 * Classifies the window width divided by the font scale. Two buttons in a row fit with icons and
 * labels if it is `regular`, with labels if it is `narrow`, and with one label if it is `compact`.
 */
export function useWidthClass(): 'regular' | 'narrow' | 'compact' {
  const { fontScale } = useTheme();
  const scaledWidth = useWindowDimensions().width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_NARROW_WIDTH ? 'narrow' : 'compact';
}
