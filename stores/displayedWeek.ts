import { create } from 'zustand';

import type { LocalDate } from '@/domain/localDate';

import { useClock } from './clock';

export interface DisplayedWeekState {
  /** A date in the displayed week. It stays displayed when the first weekday changes. */
  anchorDate: LocalDate;
  highlightedEventKey?: string;
}

export const useDisplayedWeek = create<DisplayedWeekState>(() => ({
  anchorDate: useClock.getState().today,
}));

export function showDate(anchorDate: LocalDate, highlightedEventKey?: string): void {
  useDisplayedWeek.setState({ anchorDate, highlightedEventKey });
}
