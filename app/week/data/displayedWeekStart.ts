import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { addWeeks, getMidweekDate, getWeekStart } from '@/domain/week';
import { useClock, useToday } from '@/stores/clock';
import { showDate, useDisplayedWeek, type DisplayedWeekState } from '@/stores/displayedWeek';
import { runAfterNextFrame } from '@/stores/runAfterNextFrame';
import { updateSettings, useSettings } from '@/stores/settings';

export function getConfiguredWeekStart(date: LocalDate): LocalDate {
  return getWeekStart(date, useSettings.getState().firstWeekday);
}

export function getDisplayedWeekStart(): LocalDate {
  return getConfiguredWeekStart(useDisplayedWeek.getState().anchorDate);
}

/** Today if it is displayed, or else the date through which the displayed week was reached. */
export function getDefaultDate(): LocalDate {
  const { today } = useClock.getState();
  return getDisplayedWeekStart() === getConfiguredWeekStart(today)
    ? today
    : useDisplayedWeek.getState().anchorDate;
}

function subscribeAfterFrame(listener: () => void): () => void {
  return useDisplayedWeek.subscribe(() => runAfterNextFrame(listener));
}

/** Re-renders one frame after a change, so that the first frame of a flip waits for no render. */
export function useDeferredDisplayedWeek<Value>(
  selectValue: (state: DisplayedWeekState) => Value,
): Value {
  return useSyncExternalStore(subscribeAfterFrame, () => selectValue(useDisplayedWeek.getState()));
}

export function useWeekStart(date: LocalDate): LocalDate {
  const firstWeekday = useSettings((settings) => settings.firstWeekday);
  return useMemo(() => getWeekStart(date, firstWeekday), [date, firstWeekday]);
}

export function useDisplayedWeekStart(): LocalDate {
  return useWeekStart(useDeferredDisplayedWeek(({ anchorDate }) => anchorDate));
}

export function useCurrentWeekStart(): LocalDate {
  return useWeekStart(useToday());
}

export function showCurrentWeek(): void {
  showDate(useClock.getState().today);
}

export function moveDisplayedWeek(weekCount: number): void {
  showDate(addWeeks(useDisplayedWeek.getState().anchorDate, weekCount));
}

/** Displays `lastWeekStart` if it was saved today, or else the current week. */
export function restoreDisplayedWeek(): void {
  const { lastWeekStart, lastWeekSavedOn } = useSettings.getState();
  const { today } = useClock.getState();
  const isOtherWeek =
    lastWeekStart && lastWeekSavedOn === today && lastWeekStart !== getConfiguredWeekStart(today);
  showDate(isOtherWeek ? getMidweekDate(lastWeekStart) : today);
}

function saveDisplayedWeek(): void {
  updateSettings({
    lastWeekStart: getDisplayedWeekStart(),
    lastWeekSavedOn: useClock.getState().today,
  });
}

/** Saves the displayed week, and follows today past midnight while the current week is displayed. */
export function useDisplayedWeekSync(): void {
  useEffect(() => subscribeAfterFrame(saveDisplayedWeek), []);

  useEffect(
    () =>
      useClock.subscribe(({ today }, { today: previousDay }) => {
        if (
          today !== previousDay &&
          getDisplayedWeekStart() === getConfiguredWeekStart(previousDay)
        )
          showDate(today);
      }),
    [],
  );
}
