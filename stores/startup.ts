import { create } from 'zustand';

/** Work that the first week does not need, such as reading contacts, waits for `isFirstWeekShown`. */
export const useStartup = create(() => ({ isFirstWeekShown: false }));

/** Sets `isFirstWeekShown` once the pending frame has been drawn. */
export function markFirstWeekShown(): void {
  if (useStartup.getState().isFirstWeekShown) return;
  requestAnimationFrame(() => setTimeout(() => useStartup.setState({ isFirstWeekShown: true })));
}
