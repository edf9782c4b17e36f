import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactsSync } from '@/app/birthdays/useContactsSync';
import { useCalendarSync } from '@/app/calendars/useCalendarSync';
import { useDraftRecovery } from '@/app/events/useDraftRecovery';
import { useNotesLifecycle } from '@/app/notes/useNotesLifecycle';
import { useDisplayedWeekSync } from '@/app/week/data/displayedWeekStart';
import { startClock } from '@/stores/clock';
import { showDialog } from '@/stores/dialog';
import { useSettingsFailure } from '@/stores/settings';
import { expireUndoOffer, showMessage } from '@/stores/snackbar';

import { DEVICE_QUERY_KEY } from './createQueryClient';
import { useAppStateChange } from './useAppStateChange';
import { useTimeZoneReload } from './useTimeZoneReload';

function useForegroundRefresh(): void {
  const queryClient = useQueryClient();
  const [foregroundCount, setForegroundCount] = useState(0);
  // Timers are suspended in the background, so each return restarts the clock.
  useEffect(() => startClock(), [foregroundCount]);
  useAppStateChange((isForeground) => {
    focusManager.setFocused(isForeground);
    if (isForeground) {
      setForegroundCount((count) => count + 1);
      void queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
    } else {
      expireUndoOffer();
    }
  });
}

function useSettingsFailureNotice(): void {
  const { t } = useTranslation();
  const { failure } = useSettingsFailure();
  useEffect(() => {
    if (!failure) return;
    useSettingsFailure.setState({ failure: undefined });
    const message = t(`settings.storageFailures.${failure}`);
    if (failure === 'writeFailed') showMessage(message);
    else void showDialog({ title: t('settings.storageFailures.title'), message });
  }, [failure, t]);
}

/** Runs the effects that last as long as the app. It renders nothing, so they re-render no screen. */
export function AppLifecycle() {
  useDisplayedWeekSync();
  useForegroundRefresh();
  useSettingsFailureNotice();
  useTimeZoneReload();
  useCalendarSync();
  useContactsSync();
  useNotesLifecycle();
  useDraftRecovery();
  return null;
}
