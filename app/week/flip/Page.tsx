import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';

import { useWeekView } from '@/app/week/WeekViewContext';
import { createStylesHook } from '@/components/theme/theme';

import { getPageRotation, type PageSide } from './flipGeometry';
import { PageSurface } from './PageSurface';

const MAX_SHADE_OPACITY = 0.45;
/** The viewer's distance, in multiples of the book's extent across the spine. */
const PERSPECTIVE_FACTOR = 3;
/** Keeps `zIndex` positive for the week index of every four-digit year. */
const BASE_Z_INDEX = 500_000;
/** A hidden face leaves the window, because Android delivers touches to transparent views. */
const OFFSCREEN_X = -10_000;
const LANDSCAPE_EDGES = { first: 'left', second: 'right' } as const;
const PORTRAIT_EDGES = { first: 'top', second: 'bottom' } as const;

interface PageProps {
  side: PageSide;
  weekIndex: number;
  /** The result of `getWeekOffset` for the page's week. */
  weekOffset: DerivedValue<number | null>;
  /** Drawn above the page and not clipped to it. */
  bookmark?: ReactNode;
  children: ReactNode;
}

/** One face of a leaf. The second page of a week and the first page of the next form one leaf. */
export function Page({ side, weekIndex, weekOffset, bookmark, children }: PageProps) {
  const styles = useStyles();
  const { isLandscape, bookSize } = useWeekView().layout;
  const isMotionReduced = useReducedMotion();
  const perspective = PERSPECTIVE_FACTOR * (isLandscape ? bookSize.width : bookSize.height);
  const edges = isLandscape ? LANDSCAPE_EDGES : PORTRAIT_EDGES;
  // As in a book, later weeks lie on top in the first half and earlier ones in the second.
  const stacking =
    side === 'first'
      ? { zIndex: BASE_Z_INDEX + weekIndex, transformOrigin: edges.second }
      : { zIndex: BASE_Z_INDEX - weekIndex, transformOrigin: edges.first };

  const pageStyle = useAnimatedStyle(() => {
    const rotation = getPageRotation(side, weekOffset.get());
    const translateX = Math.abs(rotation) < (isMotionReduced ? 1 : 0.5) ? 0 : OFFSCREEN_X;
    if (isMotionReduced) return { opacity: 1 - Math.abs(rotation), transform: [{ translateX }] };
    return {
      transform: [
        { translateX },
        { perspective },
        isLandscape ? { rotateY: `${rotation * 180}deg` } : { rotateX: `${rotation * -180}deg` },
      ],
    };
  });
  const shadeStyle = useAnimatedStyle(() => {
    // A turning page darkens as it rises; a lying page, as the turning one comes down over it.
    const offset = weekOffset.get() ?? 0;
    const exponent = getPageRotation(side, offset) === 0 ? 3 : 1.5;
    return { opacity: isMotionReduced ? 0 : MAX_SHADE_OPACITY * Math.abs(offset) ** exponent };
  });

  return (
    <Animated.View
      testID="page"
      style={[isLandscape ? styles.landscape : styles.portrait, styles[side], stacking, pageStyle]}
    >
      <PageSurface weekIndex={weekIndex} outerEdge={edges[side]}>
        {children}
        <Animated.View style={[styles.shade, shadeStyle]} />
      </PageSurface>
      {bookmark}
    </Animated.View>
  );
}

const useStyles = createStylesHook((theme) => ({
  portrait: { position: 'absolute', width: '100%', height: '50%' },
  landscape: { position: 'absolute', width: '50%', height: '100%' },
  first: { top: 0, left: 0 },
  second: { bottom: 0, right: 0 },
  shade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: theme.isDark ? 'black' : theme.text,
    pointerEvents: 'none',
  },
}));
