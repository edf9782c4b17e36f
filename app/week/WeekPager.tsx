import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { LocalDate } from '@/domain/localDate';
import { useServices } from '@/services/Services';
import { useStartup } from '@/stores/startup';

import { getDisplayedWeekStart, moveDisplayedWeek } from './data/displayedWeekStart';
import { cacheWeeksAround } from './data/weekQueries';
import { getWeekIndex } from './flip/flipGeometry';
import { usePageFlip } from './flip/usePageFlip';
import { MountedWeeks } from './MountedWeeks';
import { useWeekView } from './WeekViewContext';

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
