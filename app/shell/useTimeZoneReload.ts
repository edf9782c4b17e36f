import { useEffect } from 'react';

import { useServices } from '@/services/Services';
import { useClock } from '@/stores/clock';
import { runReloadGuards } from '@/stores/reloadGuards';
import { expireUndoOffer } from '@/stores/snackbar';

/**
 * Reloads the app in a new time zone, because Hermes caches the UTC offset until it restarts.
 * Every clock update checks the zone, so a refused or failed reload is retried a minute later.
 */
export function useTimeZoneReload(): void {
  const { device } = useServices();
  useEffect(() => {
    const launchTimeZone = device.getLocale().timeZone;
    let isReloading = false;

    async function reloadIfZoneChanged() {
      if (isReloading || device.getLocale().timeZone === launchTimeZone) return;
      isReloading = true;
      expireUndoOffer();
      if (await runReloadGuards()) await device.reloadApp().catch(() => (isReloading = false));
      else isReloading = false;
    }

    return useClock.subscribe(() => void reloadIfZoneChanged());
  }, [device]);
}
