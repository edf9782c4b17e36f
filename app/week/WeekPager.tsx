import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { LocalDate } from '@/domain/localDate';
import { addWeeks } from '@/domain/week';
import { useServices } from '@/services/Services';
import { useDisplayedWeek } from '@/stores/displayedWeek';
import { useStartup } from '@/stores/startup';

import {
  getDisplayedWeekStart,
  moveDisplayedWeek,
  useDisplayedWeekStart,
} from './data/displayedWeekStart';
import { cacheWeeksAround } from './data/weekQueries';
import { getWeekIndex } from './flip/flipGeometry';
import { IsWeekDisplayedContext } from './flip/PageSlot';
import { usePageFlip, type FlipState } from './flip/usePageFlip';
import { WeekSpread } from './WeekSpread';
import { useWeekView } from './WeekViewContext';

interface MountedWeeksProps {
  /** The week whose neighbours are mounted. It changes only between flips. */
  settledWeekStart?: LocalDate;
  flipState: FlipState;
  flipToWeek: (weekIndex: number) => void;
}

function MountedWeeks({ settledWeekStart, flipState, flipToWeek }: MountedWeeksProps) {
  const weekStart = useDisplayedWeekStart();
  const highlightedEventKey = useDisplayedWeek((state) => state.highlightedEventKey);
  const [flip, setFlip] = useState({ origin: weekStart, target: weekStart });
  if (flip.target !== weekStart) setFlip({ origin: flip.target, target: weekStart });
  useLayoutEffect(() => flipToWeek(getWeekIndex(weekStart)), [flipToWeek, weekStart]);

  const settledWeekStarts = settledWeekStart
    ? [-1, 0, 1].map((weekOffset) => addWeeks(settledWeekStart, weekOffset))
    : [];
  return [...new Set([weekStart, flip.origin, ...settledWeekStarts])]
    .sort()
    .map((mountedWeekStart) => (
      <IsWeekDisplayedContext key={mountedWeekStart} value={mountedWeekStart === weekStart}>
        <WeekSpread
          weekStart={mountedWeekStart}
          flipState={flipState}
          highlightedEventKey={mountedWeekStart === weekStart ? highlightedEventKey : undefined}
        />
      </IsWeekDisplayedContext>
    ));
}

/** Mounts the neighbours of the displayed week between flips, so that a flip mounts nothing. */
export function WeekPager() {
  const { device, calendarStore } = useServices();
  const queryClient = useQueryClient();
  const { layout } = useWeekView();
  const isFirstWeekShown = useStartup((state) => state.isFirstWeekShown);
  const [initialWeekStart] = useState(getDisplayedWeekStart);
  const [settledWeekStart, setSettledWeekStart] = useState<LocalDate>();

  const mountNeighbours = useCallback(() => {
    const weekStart = getDisplayedWeekStart();
    cacheWeeksAround(queryClient, calendarStore, weekStart);
    startTransition(() => setSettledWeekStart(weekStart));
  }, [queryClient, calendarStore]);

  const handleFlipEnd = useCallback(() => {
    device.playHapticFeedback('pageFlip');
    mountNeighbours();
  }, [device, mountNeighbours]);

  useEffect(() => {
    if (isFirstWeekShown) mountNeighbours();
  }, [isFirstWeekShown, mountNeighbours]);

  const { flipState, flipToWeek, gesture } = usePageFlip({
    initialWeekIndex: getWeekIndex(initialWeekStart),
    layout,
    onSwipe: moveDisplayedWeek,
    onDragStart: mountNeighbours,
    onFlipEnd: handleFlipEnd,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="week-pages" style={styles.pages}>
        <MountedWeeks
          settledWeekStart={settledWeekStart}
          flipState={flipState}
          flipToWeek={flipToWeek}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, zIndex: 0 } });
