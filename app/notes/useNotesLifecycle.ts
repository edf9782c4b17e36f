import { useEffect } from 'react';

import { rootNavigation } from '@/app/navigation/routes';
import { useAppStateChange } from '@/app/shell/useAppStateChange';
import { i18n } from '@/locales/i18n';
import { useServices } from '@/services/Services';
import {
  countFailedReads,
  flushNotes,
  hydrateNotes,
  useNotesStatus,
  type NotesStatus,
} from '@/stores/notes';
import { registerReloadGuard } from '@/stores/reloadGuards';
import { showMessage } from '@/stores/snackbar';
import { useStartup } from '@/stores/startup';

/** Omits corrupt and newer records, which would repeat the message at every launch. */
function getFailureMessage(status: NotesStatus): string | undefined {
  if (status.hasWriteFailure) return i18n.t('notes.storage.writeFailed');
  if (status.hydration === 'failed') return i18n.t('notes.storage.readFailed');
  const count = countFailedReads(status);
  return count > 0 ? i18n.t('notes.storage.partialRead', { count }) : undefined;
}

/** Reports a new storage failure unless a notes screen is open, which has its own banner. */
function reportNewFailure(status: NotesStatus, previousStatus: NotesStatus): void {
  const message = getFailureMessage(status);
  if (!message || message === getFailureMessage(previousStatus)) return;
  const routeName: string | undefined = rootNavigation.getCurrentRoute()?.name;
  if (routeName !== 'Notes' && routeName !== 'NoteEditor') showMessage(message);
}

/** Loads the notes after the first week, and retries failed writes before the app may be stopped. */
export function useNotesLifecycle(): void {
  const { storage } = useServices();
  const isFirstWeekShown = useStartup((state) => state.isFirstWeekShown);

  useEffect(() => {
    if (isFirstWeekShown) void hydrateNotes(storage);
  }, [isFirstWeekShown, storage]);
  useEffect(() => useNotesStatus.subscribe(reportNewFailure), []);
  useEffect(() => registerReloadGuard(flushNotes), []);
  useAppStateChange(() => void flushNotes());
}
