import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useWeekView } from '@/app/week/WeekViewContext';

import { getPageRotation } from './flipGeometry';
import { PageShade, type PageShadeProps } from './PageShade';
import { PageSurface } from './PageSurface';

/** The viewer's distance, in multiples of the book's extent across the spine. */
const PERSPECTIVE_FACTOR = 3;
/** Keeps `zIndex` positive for the week index of every four-digit year. */
const BASE_Z_INDEX = 500_000;
/** A hidden face leaves the window, because Android delivers touches to transparent views. */
const OFFSCREEN_X = -10_000;
const LANDSCAPE_EDGES = { first: 'left', second: 'right' } as const;
const PORTRAIT_EDGES = { first: 'top', second: 'bottom' } as const;

interface PageProps extends PageShadeProps {
  weekIndex: number;
  /** Drawn above the page and not clipped to it. */
  bookmark?: ReactNode;
  children: ReactNode;
}

/** One face of a leaf. The second page of a week and the first page of the next form one leaf. */
export function Page({ side, weekIndex, weekOffset, bookmark, children }: PageProps) {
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

  return (
    <Animated.View
      testID="page"
      style={[isLandscape ? styles.landscape : styles.portrait, styles[side], stacking, pageStyle]}
    >
      <PageSurface weekIndex={weekIndex} outerEdge={edges[side]}>
        {children}
        {!isMotionReduced && <PageShade side={side} weekOffset={weekOffset} />}
      </PageSurface>
      {bookmark}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  portrait: { position: 'absolute', width: '100%', height: '50%' },
  landscape: { position: 'absolute', width: '50%', height: '100%' },
  first: { top: 0, left: 0 },
  second: { bottom: 0, right: 0 },
});
