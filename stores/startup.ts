import { create } from 'zustand';

import { runAfterNextFrame } from './runAfterNextFrame';

/** Work that the first week does not need, such as reading contacts, waits for `isFirstWeekShown`. */
export const useStartup = create(() => ({ isFirstWeekShown: false }));

/** Sets `isFirstWeekShown` once the pending frame has been drawn. */
export function markFirstWeekShown(): void {
  if (useStartup.getState().isFirstWeekShown) return;
  runAfterNextFrame(() => useStartup.setState({ isFirstWeekShown: true }));
}
