import { getErrorCode } from '@/app/events/calendarFailures';
import type { CalendarEvent } from '@/domain/calendarEvent';
import {
  getEventNotes,
  isDuplicateOfEntry,
  type DatedEntry,
  type EntryExport,
} from '@/domain/datedEntry';
import type { CalendarStore } from '@/services/calendar/CalendarStore';

export interface WriteProgress {
  completedCount: number;
  totalCount: number;
}

type ProgressListener = (progress: WriteProgress) => void;

interface AdditionResult {
  createdEvents: CalendarEvent[];
  /** False after a failure. `createdEvents` then holds the events that were written before it. */
  isComplete: boolean;
}

async function findMissingEntries(
  calendarStore: CalendarStore,
  calendarId: string,
  entries: readonly DatedEntry[],
): Promise<DatedEntry[]> {
  const dates = entries.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  const [startDate] = dates;
  const endDate = dates.pop();
  if (!startDate || !endDate) return [];
  const events = await calendarStore.scanEvents([calendarId], { startDate, endDate });
  return entries.filter((entry) => !events.some((event) => isDuplicateOfEntry(event, entry)));
}

/**
 * Creates a free all-day event for each entry that the calendar lacks, so a second call completes
 * the first one without duplicates. Stops at the first failure and never rejects.
 */
export async function addEntryEvents(
  calendarStore: CalendarStore,
  calendarId: string,
  { entries, descriptor, language }: EntryExport,
  onProgress: ProgressListener,
): Promise<AdditionResult> {
  const createdEvents: CalendarEvent[] = [];
  try {
    const missingEntries = await findMissingEntries(calendarStore, calendarId, entries);
    for (const entry of missingEntries) {
      onProgress({ completedCount: createdEvents.length, totalCount: missingEntries.length });
      const event = await calendarStore.createEvent({
        calendarId,
        title: entry.names[language],
        timing: { kind: 'allDay', startDate: entry.startDate, endDate: entry.endDate },
        location: '',
        notes: getEventNotes(entry, descriptor),
        alarmOffsets: [],
        isFree: true,
      });
      createdEvents.push(event);
    }
    return { createdEvents, isComplete: true };
  } catch {
    return { createdEvents, isComplete: false };
  }
}

/** Deletes the events of `addEntryEvents`. Resolves to those that could not be deleted. */
export async function deleteEntryEvents(
  calendarStore: CalendarStore,
  events: readonly CalendarEvent[],
  onProgress: ProgressListener,
): Promise<CalendarEvent[]> {
  const remainingEvents: CalendarEvent[] = [];
  for (const [index, event] of events.entries()) {
    onProgress({ completedCount: index, totalCount: events.length });
    try {
      await calendarStore.deleteEvent(event, 'single');
    } catch (error) {
      if (getErrorCode(error) !== 'eventNotFound') remainingEvents.push(event);
    }
  }
  return remainingEvents;
}
