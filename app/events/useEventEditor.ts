import { useTranslation } from 'react-i18next';

import { selectCalendar, useReloadCalendarData } from '@/app/calendars/calendarQueries';
import { openWeek, type StackScreenProps } from '@/app/navigation/routes';
import { getDisplayedWeekStart } from '@/app/week/data/displayedWeekStart';
import { getTimingDates, type DeviceCalendar, type EventTiming } from '@/domain/calendarEvent';
import { areRangesOverlapping } from '@/domain/dateRange';
import { getEventChanges, hasEdits, trimDraft } from '@/domain/eventDraft';
import { getWeekRange } from '@/domain/week';
import { useServices } from '@/services/Services';
import { useDisplayedWeek } from '@/stores/displayedWeek';
import { hasPendingDeletion } from '@/stores/pendingDeletions';
import { updateSettings } from '@/stores/settings';
import { expireUndoOffer } from '@/stores/snackbar';

import { describeFailure } from './calendarFailures';
import { askForDeleteScope, askForEditScope } from './scopeDialogs';
import { describeDeleteFailure } from './undoableDeletion';
import { useDeleteWithUndo } from './useDeleteWithUndo';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftBackup } from './useDraftBackup';
import { useEditorWrite } from './useEditorWrite';
import { useEventDraft } from './useEventDraft';
import { useStoredEvent, type StoredEvent } from './useStoredEvent';

/** Stays on the displayed week if `timing` overlaps it. */
function openWeekOf(timing: EventTiming): void {
  const { anchorDate } = useDisplayedWeek.getState();
  const eventRange = getTimingDates(timing);
  const isDisplayed = areRangesOverlapping(eventRange, getWeekRange(getDisplayedWeekStart()));
  openWeek(isDisplayed ? anchorDate : eventRange.startDate);
}

/** The state and the actions of the event editor. */
export function useEventEditor(
  { navigation, route: { params } }: StackScreenProps<'EventEditor'>,
  calendars: readonly DeviceCalendar[],
) {
  const { t } = useTranslation();
  const { calendarStore } = useServices();
  const reloadCalendarData = useReloadCalendarData();
  const deleteWithUndo = useDeleteWithUndo();
  const { isWriting, failure, runWrite } = useEditorWrite();
  const isWriteBlocked = isWriting || !!failure?.isPartialWrite;
  const storedEvent = useStoredEvent(
    params.mode === 'edit' ? params.event : undefined,
    isWriteBlocked,
  );
  const draftState = useEventDraft(params, storedEvent, calendars);
  const { isNew, original, edits, draft } = draftState;
  const { otherAlarmCount = 0, preservedFields } =
    ('template' in params ? params.template : storedEvent?.details) ?? {};

  const isRestoring = params.mode === 'restore';
  const disableDiscardGuard = useDiscardGuard(
    hasEdits(edits) || isRestoring,
    t(isRestoring ? 'events.discard.restoreTitle' : 'events.discard.title'),
    isWriting,
  );
  useDraftBackup(params, draftState, isWriteBlocked);

  async function readDetails({ event, details }: StoredEvent) {
    return details ?? calendarStore.getEventDetails(event);
  }

  /** Resolves to false if the user cancels. */
  async function updateEvent(target: StoredEvent): Promise<boolean> {
    const changes = getEventChanges(original, draft);
    if (!hasEdits(changes)) return true;
    const details = await readDetails(target);
    const scope = await askForEditScope(calendarStore, details, changes);
    if (!scope) return false;
    // A deferred deletion identifies its occurrence by a start that this update may change.
    if (hasPendingDeletion(details.event.id)) expireUndoOffer();
    await calendarStore.updateEvent(details.event, changes, scope);
    return true;
  }

  async function writeDraft(): Promise<boolean> {
    if (isNew || !storedEvent)
      await calendarStore.createEvent({ ...trimDraft(draft), preservedFields });
    else if (!(await updateEvent(storedEvent))) return false;
    if (isNew || edits.calendarId) updateSettings({ lastUsedCalendarId: draft.calendarId });
    selectCalendar(draft.calendarId);
    void reloadCalendarData();
    disableDiscardGuard();
    openWeekOf(draft.timing);
    return true;
  }

  async function confirmAndDelete(target: StoredEvent): Promise<boolean> {
    const details = await readDetails(target);
    const scope = await askForDeleteScope(calendarStore, details);
    if (!scope) return false;
    await deleteWithUndo({ event: details.event, scope });
    disableDiscardGuard();
    navigation.goBack();
    return true;
  }

  return {
    ...draftState,
    storedEvent,
    otherAlarmCount,
    failure,
    isWriteBlocked,
    saveDraft: () =>
      void runWrite(writeDraft, (error) => describeFailure(error, t('events.failures.save'))),
    deleteEvent: (target: StoredEvent) =>
      void runWrite(
        () => confirmAndDelete(target),
        (error) => describeDeleteFailure(error, target.event),
      ),
    /** The unsaved edits move to the duplicate; the original stays as it is stored. */
    duplicateEvent: () => {
      disableDiscardGuard();
      navigation.replace('EventEditor', {
        mode: 'duplicate',
        template: { draft: original, otherAlarmCount, preservedFields },
        edits,
      });
    },
  };
}

export type EventEditor = ReturnType<typeof useEventEditor>;
