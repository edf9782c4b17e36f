import { getTimingDates } from '@/domain/calendarEvent';
import type { EventChanges, SeriesScope } from '@/domain/eventDetails';
import { addDays } from '@/domain/localDate';

import type { AdapterContext, NativeEventHandle } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { cancelAndroidOccurrence } from './cancelAndroidOccurrence';
import type { CreatedSeriesLog } from './createdSeriesLog';
import { createNativeEvent } from './createNativeEvent';
import { deleteAndVerify } from './deleteAndVerify';
import { buildUpdateInput } from './eventInput';
import {
  NO_SCOPES,
  SINGLE_SCOPES,
  type EventWriter,
  type NativeTarget,
  type SafeScopes,
  type WriteTarget,
} from './EventWriter';
import { findOccurrence, listOccurrences, toCalendarEvent } from './nativeEvents';

const SERIES_SEARCH_DAY_COUNT = 366;

/**
 * The module reports no rule for a series defined by RDATE, for an hourly one and, in a Turkish
 * locale, for a daily one. It reports the start of such a row as its end.
 */
async function isSingleEvent({ calendar, occurrence, handle }: NativeTarget): Promise<boolean> {
  if (handle.startDate !== occurrence.startDate || handle.endDate !== occurrence.endDate) {
    return false;
  }
  if (handle.startDate !== handle.endDate) return true;
  const { startDate } = getTimingDates(toCalendarEvent(handle, 'android').timing);
  const endDate = addDays(startDate, SERIES_SEARCH_DAY_COUNT);
  return (await listOccurrences(calendar, handle.id, { startDate, endDate })).length <= 1;
}

export function createAndroidEventWriter(
  context: AdapterContext,
  createdSeriesLog: CreatedSeriesLog,
): EventWriter {
  const { calendarModule } = context;

  /** The JavaScript wrapper throws a TypeError if the row does not exist. */
  function findRow(eventId: string): Promise<NativeEventHandle | undefined> {
    return calendarModule.getEvent(eventId).catch((error: unknown) => {
      if (error instanceof TypeError) return undefined;
      throw error;
    });
  }

  const findTarget: EventWriter['findTarget'] = async (calendar, event) => {
    const handle = await findRow(event.id);
    if (!handle) return undefined;
    // A hidden calendar lists no occurrences, but the row of a single event is equivalent.
    const isHiddenSingleEvent =
      calendar.isVisible === false &&
      !handle.recurrenceRule &&
      toCalendarEvent(handle, 'android').key === event.key;
    const occurrence = isHiddenSingleEvent
      ? handle
      : await findOccurrence(calendar, event, 'android');
    return occurrence && { calendar, occurrence, handle };
  };

  async function getSafeScopes(target: NativeTarget, hasAttendees: boolean): Promise<SafeScopes> {
    const { calendar, handle } = target;
    // Deleting an exception row may restore the occurrence that it replaced.
    if (handle.originalId) {
      return handle.recurrenceRule ? NO_SCOPES : { ...SINGLE_SCOPES, deleteScopes: [] };
    }
    if (!handle.recurrenceRule) return (await isSingleEvent(target)) ? SINGLE_SCOPES : NO_SCOPES;
    // Cancelling one occurrence of a series that has not synced can hide all the others.
    const isLocalAccount = calendar.source?.isLocalAccount ?? true;
    const isSynced = !isLocalAccount && !(await createdSeriesLog.isRecent(handle.id));
    const cancelScopes: SeriesScope[] = isSynced ? ['single'] : [];
    const replaceScopes = hasAttendees ? [] : cancelScopes;
    return {
      textEditScopes: [...replaceScopes, 'series'],
      scheduleEditScopes: replaceScopes,
      deleteScopes: [...cancelScopes, 'series'],
    };
  }

  function deleteRow(handle: NativeEventHandle): Promise<void> {
    // `delete` clears every property of `handle`.
    const { id } = handle;
    return deleteAndVerify(
      id,
      () => handle.delete(),
      async () => (await findRow(id)) !== undefined,
    );
  }

  function isOneOccurrence({ details }: WriteTarget, scope: SeriesScope): boolean {
    return details.event.seriesRole === 'occurrence' && scope === 'single';
  }

  function deleteEvent(target: WriteTarget, scope: SeriesScope): Promise<void> {
    return isOneOccurrence(target, scope)
      ? cancelAndroidOccurrence(calendarModule, target)
      : deleteRow(target.handle);
  }

  /** Creates first and deletes second, so that no failure loses the event. */
  async function replaceWithCopy(target: WriteTarget, changes: EventChanges): Promise<void> {
    const { event, alarmOffsets, preservedFields } = target.details;
    const newEvent = { ...event, alarmOffsets, preservedFields, ...changes };
    const copy = await createNativeEvent(context, newEvent);
    try {
      await deleteEvent(target, 'single');
    } catch (error) {
      if (error instanceof CalendarError && error.code !== 'platformFailure') throw error;
      try {
        // The copy is removed only while the original is known to exist.
        if (!(await findTarget(target.calendar, event))) return;
        await deleteRow(copy);
      } catch (cause) {
        const message = `Neither event "${event.key}" nor its copy could be deleted`;
        throw new CalendarError('copyRemains', message, { cause });
      }
      throw error;
    }
  }

  function updateEvent(target: WriteTarget, changes: EventChanges, scope: SeriesScope) {
    // `update` ignores `calendarId`, and changes every occurrence of a series.
    return changes.calendarId !== undefined || isOneOccurrence(target, scope)
      ? replaceWithCopy(target, changes)
      : target.handle.update(buildUpdateInput(context, target.handle, changes));
  }

  return { findTarget, getSafeScopes, updateEvent, deleteEvent };
}
