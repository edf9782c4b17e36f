import { StackActions } from '@react-navigation/native';

import { rootNavigation } from '@/app/navigation/routes';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { canRestoreFromSnapshot, type EventDeletion } from '@/domain/eventDeletion';
import type { EventDetails } from '@/domain/eventDetails';
import { createDraft } from '@/domain/eventDraft';
import { i18n } from '@/locales/i18n';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { showDialog } from '@/stores/dialog';
import { addPendingDeletion } from '@/stores/pendingDeletions';
import { trackWrite } from '@/stores/pendingWrites';
import { expireUndoOffer, offerUndo, showMessage } from '@/stores/snackbar';

import { offerCalendarApp } from './calendarApp';
import { describeFailure, type CalendarFailure } from './calendarFailures';
import type { EventEditorParams } from './EventEditorParams';
import { getShortTitle } from './eventLabels';

interface DeletionContext {
  calendarStore: CalendarStore;
  /** Resolves once the displayed events were reread. Never rejects. */
  reloadEvents: () => Promise<void>;
}

export function describeDeleteFailure(error: unknown, event: CalendarEvent): CalendarFailure {
  return describeFailure(error, i18n.t('events.failures.delete', { title: getShortTitle(event) }));
}

export function reportDeleteFailure(
  calendarStore: CalendarStore,
  event: CalendarEvent,
  error: unknown,
): void {
  const { message, needsCalendarApp } = describeDeleteFailure(error, event);
  if (!needsCalendarApp) showMessage(message);
  else void offerCalendarApp(calendarStore, event, { title: getShortTitle(event), message });
}

/** `snapshot` is the only copy of the event, so a failure ends in a retry or in the editor. */
async function restoreSnapshot(context: DeletionContext, snapshot: EventDetails): Promise<void> {
  const { event, alarmOffsets, otherAlarmCount, preservedFields } = snapshot;
  const draft = createDraft(event, alarmOffsets);
  try {
    await context.calendarStore
      .createEvent({ ...draft, preservedFields })
      .finally(() => void context.reloadEvents());
  } catch (error) {
    const shouldRetry = await showDialog({
      title: getShortTitle(event),
      message: describeFailure(error, i18n.t('events.failures.restore')).message,
      choices: [{ label: i18n.t('common.retry'), value: true }],
      dismissLabel: i18n.t('events.deletion.openInEditor'),
    });
    if (shouldRetry) return restoreSnapshot(context, snapshot);
    const template = { draft, otherAlarmCount, preservedFields };
    const params: EventEditorParams = { mode: 'restore', template };
    rootNavigation.dispatch(StackActions.push('EventEditor', params));
    // The rejection refuses a waiting reload: the editor has not registered its guard yet.
    throw error;
  }
}

function ignoreReportedError() {}

/**
 * Removes the events of `deletion` from view and offers Undo. An event that a snapshot restores in
 * full is deleted at once; any other is deleted when the offer expires. Rejects if a call fails
 * before the offer, and reports later failures itself.
 */
export async function deleteWithUndo(
  context: DeletionContext,
  deletion: EventDeletion,
): Promise<void> {
  const { calendarStore, reloadEvents } = context;
  const { event, scope } = deletion;
  const message = i18n.t('events.deletion.done', { title: getShortTitle(event) });
  // Until the new offer appears, an Undo button would restore the previously deleted event.
  expireUndoOffer();
  const removePendingDeletion = addPendingDeletion(deletion);

  async function unhideOnFailure<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await call;
    } catch (error) {
      removePendingDeletion();
      void reloadEvents();
      throw error;
    }
  }

  async function commitDeletion(): Promise<void> {
    await unhideOnFailure(calendarStore.deleteEvent(event, scope));
    void reloadEvents().then(removePendingDeletion);
  }

  // The event may have changed while the confirmation was open.
  const snapshot =
    event.seriesRole === 'none' && (await unhideOnFailure(calendarStore.getEventDetails(event)));
  if (snapshot && canRestoreFromSnapshot(snapshot)) {
    await commitDeletion();
    offerUndo({
      message,
      onUndo: () => void trackWrite(restoreSnapshot(context, snapshot)).catch(ignoreReportedError),
    });
  } else {
    offerUndo({
      message,
      onUndo: removePendingDeletion,
      onExpire: () =>
        void trackWrite(commitDeletion()).catch((error: unknown) =>
          reportDeleteFailure(calendarStore, event, error),
        ),
    });
  }
}
