import { create } from 'zustand';

/** Reads that the first week does not need, such as contacts and notes, wait for `isFirstWeekShown`. */
export const useStartup = create(() => ({ isFirstWeekShown: false }));

export function markFirstWeekShown(): void {
  if (!useStartup.getState().isFirstWeekShown) useStartup.setState({ isFirstWeekShown: true });
}
