import { useEffect } from 'react';

import { useAppStateChange } from '@/app/shell/useAppStateChange';
import { useServices } from '@/services/Services';
import { flushNotes, hydrateNotes } from '@/stores/notes';
import { registerReloadGuard } from '@/stores/reloadGuards';
import { useStartup } from '@/stores/startup';

/** Loads the notes after the first week, and retries failed writes before the app may be stopped. */
export function useNotesLifecycle(): void {
  const { storage } = useServices();
  const isFirstWeekShown = useStartup((state) => state.isFirstWeekShown);

  useEffect(() => {
    if (isFirstWeekShown) void hydrateNotes(storage);
  }, [isFirstWeekShown, storage]);
  useEffect(() => registerReloadGuard(flushNotes), []);
  useAppStateChange(() => void flushNotes());
}
