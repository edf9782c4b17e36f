import { useCallback, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { WeekLayout } from '@/app/week/weekLayout';
import { PAGE_FLIP_DURATION_MS } from '@/constants/durations';

import { shouldCompleteFlip, type FlipTransition } from './flipGeometry';
import { endPanGuard, startPanGuard } from './panGuard';

const PAN_ACTIVATION_RANGE: [number, number] = [-12, 12];
/** One frame of the animation, so that the frame after the input already shows movement. */
const INITIAL_PROGRESS = 0.05;

/** `time` is negative if the first frame began before the input. */
function easeFlip(time: number): number {
  'worklet';
  return Math.sin((Math.max(0, time) * Math.PI) / 2);
}

const FLIP_TIMING = {
  duration: PAGE_FLIP_DURATION_MS,
  easing: easeFlip,
  // With reduced motion the same progress drives a cross-fade.
  reduceMotion: ReduceMotion.Never,
};

export interface FlipState {
  transition: SharedValue<FlipTransition>;
  progress: SharedValue<number>;
}

interface PageFlipOptions {
  initialWeekIndex: number;
  layout: WeekLayout;
  /** Must display the week `weekCount` weeks from the displayed one. */
  onSwipe: (weekCount: number) => void;
  onDragStart: () => void;
  onFlipEnd: () => void;
}

/** `flipToWeek` plays one flip, and `gesture` lets a pan drive one. Callbacks must be stable. */
export function usePageFlip({
  initialWeekIndex,
  layout,
  onSwipe,
  onDragStart,
  onFlipEnd,
}: PageFlipOptions) {
  const transition = useSharedValue({
    originIndex: initialWeekIndex,
    targetIndex: initialWeekIndex,
  });
  const progress = useSharedValue(1);
  const isVerticalDrag = useSharedValue(false);
  // The target of the latest flip, once per thread: the UI thread completes a swipe on its own.
  const openIndex = useSharedValue(initialWeekIndex);
  const openIndexRef = useRef(initialWeekIndex);

  const animateProgress = useCallback(
    (endValue: 0 | 1) => {
      'worklet';
      progress.set(
        withTiming(endValue, FLIP_TIMING, (isFinished) => {
          if (isFinished && endValue === 1) scheduleOnRN(onFlipEnd);
        }),
      );
    },
    [progress, onFlipEnd],
  );

  const flipToWeek = useCallback(
    (weekIndex: number) => {
      if (openIndexRef.current === weekIndex) return;
      transition.set({ originIndex: openIndexRef.current, targetIndex: weekIndex });
      openIndexRef.current = weekIndex;
      openIndex.set(weekIndex);
      progress.set(INITIAL_PROGRESS);
      animateProgress(1);
    },
    [transition, openIndex, progress, animateProgress],
  );

  const commitSwipe = useCallback(
    (weekCount: number) => {
      openIndexRef.current += weekCount;
      onSwipe(weekCount);
    },
    [onSwipe],
  );

  const gesture = useMemo(() => {
    const { isLandscape, bookSize } = layout;

    /** Positive towards the next week, as a share of the book's extent. */
    function projectOnDragAxis(x: number, y: number): number {
      'worklet';
      return isVerticalDrag.get() ? -y / bookSize.height : -x / bookSize.width;
    }

    function followDrag(translation: number): void {
      'worklet';
      const originIndex = openIndex.get();
      transition.set({ originIndex, targetIndex: originIndex + Math.sign(translation) });
      progress.set(Math.min(1, Math.abs(translation)));
    }

    const pan = Gesture.Pan()
      .activeOffsetX(PAN_ACTIVATION_RANGE)
      .onStart(() => {
        scheduleOnRN(startPanGuard);
        scheduleOnRN(onDragStart);
        followDrag(0);
      })
      .onUpdate(({ translationX, translationY }) => {
        // The axis is free until the page has visibly lifted.
        if (progress.get() < 0.05)
          isVerticalDrag.set(!isLandscape && Math.abs(translationY) > Math.abs(translationX));
        followDrag(projectOnDragAxis(translationX, translationY));
      })
      // eslint-disable-next-line react-hooks/refs -- The gesture calls this handler after rendering.
      .onEnd(({ translationX, translationY, velocityX, velocityY }, isReleased) => {
        const translation = projectOnDragAxis(translationX, translationY);
        const isCompleted =
          isReleased && shouldCompleteFlip(translation, projectOnDragAxis(velocityX, velocityY));
        scheduleOnRN(endPanGuard);
        followDrag(translation);
        if (isCompleted) {
          openIndex.set(transition.get().targetIndex);
          scheduleOnRN(commitSwipe, Math.sign(translation));
        }
        animateProgress(isCompleted ? 1 : 0);
      });
    return isLandscape ? pan : pan.activeOffsetY(PAN_ACTIVATION_RANGE);
  }, [
    layout,
    transition,
    progress,
    isVerticalDrag,
    openIndex,
    animateProgress,
    commitSwipe,
    onDragStart,
  ]);

  const flipState = useMemo((): FlipState => ({ transition, progress }), [transition, progress]);
  return { flipState, flipToWeek, gesture };
}
