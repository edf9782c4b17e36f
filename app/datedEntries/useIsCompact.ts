import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/components/theme/theme';

/** The window width, divided by the font scale, that two labelled buttons need in one row. */
const MIN_REGULAR_WIDTH = 280;

export function useIsCompact(): boolean {
  const { fontScale } = useTheme();
  return useWindowDimensions().width / fontScale < MIN_REGULAR_WIDTH;
}
