import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { addWeeks } from '@/domain/week';
import { useDisplayedWeek } from '@/stores/displayedWeek';

import {
  getDisplayedWeekStart,
  useDeferredDisplayedWeek,
  useDisplayedWeekStart,
} from './data/displayedWeekStart';
import { getWeekIndex } from './flip/flipGeometry';
import { OpenWeekContext } from './flip/PageSurface';
import type { FlipState } from './flip/usePageFlip';
import { WeekSpread } from './WeekSpread';

interface MountedWeeksProps {
  /** The week whose neighbours are mounted. It changes only between flips. */
  settledWeekStart?: LocalDate;
  flipState: FlipState;
  flipToWeek: (weekIndex: number) => void;
}

/** Flips to a mounted week as soon as it is requested, and to any other once it has mounted. */
export function MountedWeeks({ settledWeekStart, flipState, flipToWeek }: MountedWeeksProps) {
  const weekStart = useDisplayedWeekStart();
  const highlightedEventKey = useDeferredDisplayedWeek((state) => state.highlightedEventKey);
  const [flip, setFlip] = useState({ origin: weekStart, target: weekStart });
  if (flip.target !== weekStart) setFlip({ origin: flip.target, target: weekStart });

  const displayedIndex = getWeekIndex(weekStart);
  const settledIndex = getWeekIndex(settledWeekStart ?? weekStart);
  const settledWeekStarts = settledWeekStart
    ? [-1, 0, 1].map((weekOffset) => addWeeks(settledWeekStart, weekOffset))
    : [];
  const mountedWeekStarts = [...new Set([weekStart, flip.origin, ...settledWeekStarts])].sort();

  const flipIfMounted = useEffectEvent((requestedWeekStart: LocalDate) => {
    if (mountedWeekStarts.includes(requestedWeekStart))
      flipToWeek(getWeekIndex(requestedWeekStart));
  });
  useEffect(() => useDisplayedWeek.subscribe(() => flipIfMounted(getDisplayedWeekStart())), []);
  useLayoutEffect(() => flipToWeek(displayedIndex), [flipToWeek, displayedIndex]);

  return (
    <OpenWeekContext value={{ displayedIndex, settledIndex }}>
      {mountedWeekStarts.map((mountedWeekStart) => (
        <WeekSpread
          key={mountedWeekStart}
          weekStart={mountedWeekStart}
          flipState={flipState}
          highlightedEventKey={mountedWeekStart === weekStart ? highlightedEventKey : undefined}
        />
      ))}
    </OpenWeekContext>
  );
}
