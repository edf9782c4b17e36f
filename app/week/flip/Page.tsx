import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';

import { PAGE_BORDER_WIDTH } from '@/app/week/weekLayout';
import { useWeekView } from '@/app/week/WeekViewContext';
import { createStylesHook } from '@/components/theme/theme';

import { getPageRotation, type PageSide } from './flipGeometry';

export const PAGE_RADIUS = 9;
const MAX_SHADE_OPACITY = 0.45;
/** The viewer's distance, in multiples of the book's extent across the spine. */
const PERSPECTIVE_FACTOR = 3;

interface PageProps {
  side: PageSide;
  /** The result of `getWeekOffset` for the page's week. */
  weekOffset: DerivedValue<number>;
  /** Drawn above the page and not clipped to it. */
  bookmark?: ReactNode;
  children: ReactNode;
}

/** One face of a leaf. The second page of a week and the first page of the next form one leaf. */
export function Page({ side, weekOffset, bookmark, children }: PageProps) {
  const styles = useStyles();
  const { isLandscape, bookSize } = useWeekView().layout;
  const isMotionReduced = useReducedMotion();
  const perspective = PERSPECTIVE_FACTOR * (isLandscape ? bookSize.width : bookSize.height);
  const edges = isLandscape
    ? ({ first: 'left', second: 'right' } as const)
    : ({ first: 'top', second: 'bottom' } as const);
  const spineEdge = edges[side === 'first' ? 'second' : 'first'];

  const pageStyle = useAnimatedStyle(() => {
    const offset = weekOffset.get();
    const rotation = getPageRotation(side, offset);
    if (isMotionReduced) return { opacity: 1 - Math.abs(rotation) };
    return {
      opacity: Math.abs(rotation) < 0.5 && Math.abs(offset) < 1 ? 1 : 0,
      transform: [
        { perspective },
        isLandscape ? { rotateY: `${rotation * 180}deg` } : { rotateX: `${rotation * -180}deg` },
      ],
    };
  });
  const shadeStyle = useAnimatedStyle(() => {
    // A turning page darkens as it rises; a lying page, as the turning one comes down over it.
    const distance = Math.abs(weekOffset.get());
    const isTurning = getPageRotation(side, weekOffset.get()) !== 0;
    return { opacity: isMotionReduced ? 0 : MAX_SHADE_OPACITY * distance ** (isTurning ? 1.5 : 3) };
  });

  return (
    <Animated.View testID="page" style={[styles.page, { transformOrigin: spineEdge }, pageStyle]}>
      <View style={[styles.content, styles[edges[side]]]}>
        {children}
        <Animated.View style={[styles.shade, shadeStyle]} />
      </View>
      {bookmark}
    </Animated.View>
  );
}

const useStyles = createStylesHook((theme) => ({
  page: { flex: 1, backfaceVisibility: 'hidden' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: PAGE_BORDER_WIDTH,
  },
  top: {
    borderBottomWidth: 0,
    borderTopLeftRadius: PAGE_RADIUS,
    borderTopRightRadius: PAGE_RADIUS,
  },
  bottom: {
    borderTopWidth: 0,
    borderBottomLeftRadius: PAGE_RADIUS,
    borderBottomRightRadius: PAGE_RADIUS,
  },
  left: {
    borderRightWidth: 0,
    borderTopLeftRadius: PAGE_RADIUS,
    borderBottomLeftRadius: PAGE_RADIUS,
  },
  right: {
    borderLeftWidth: 0,
    borderTopRightRadius: PAGE_RADIUS,
    borderBottomRightRadius: PAGE_RADIUS,
  },
  shade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: theme.isDark ? 'black' : theme.text,
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
  },
}));
