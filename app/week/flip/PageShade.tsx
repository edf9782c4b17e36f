import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createStylesHook } from '@/components/theme/theme';
import { useStartup } from '@/stores/startup';

import { getPageRotation, type PageSide } from './flipGeometry';

const MAX_SHADE_OPACITY = 0.45;

export interface PageShadeProps {
  side: PageSide;
  /** The result of `getWeekOffset` for the page's week. */
  weekOffset: DerivedValue<number | null>;
}

function AnimatedShade({ side, weekOffset }: PageShadeProps) {
  const styles = useStyles();
  const shadeStyle = useAnimatedStyle(() => {
    const offset = weekOffset.get() ?? 0;
    const exponent = getPageRotation(side, offset) === 0 ? 3 : 1.5;
    return { opacity: MAX_SHADE_OPACITY * Math.abs(offset) ** exponent };
  });
  return <Animated.View style={[styles.shade, shadeStyle]} />;
}

/** Darkens a turning page as it rises, and a lying page as the turning one comes down over it. */
export function PageShade(props: PageShadeProps) {
  return useStartup((state) => state.isFirstWeekShown) && <AnimatedShade {...props} />;
}

const useStyles = createStylesHook((theme) => ({
  shade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: theme.isDark ? 'black' : theme.text,
    pointerEvents: 'none',
  },
}));
