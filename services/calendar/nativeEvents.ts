import { getTimingDates, type CalendarEvent } from '@/domain/calendarEvent';
import type { DateRange } from '@/domain/localDate';
import type { PlatformName } from '@/services/platform';

import {
  CANCELED_STATUS,
  type NativeCalendar,
  type NativeEvent,
  type NativeEventHandle,
} from './CalendarModule';
import { parseNativeTiming, toQueryBounds } from './nativeDates';

function getSeriesRole(native: NativeEvent): CalendarEvent['seriesRole'] {
  if (native.isDetached || native.originalId) return 'exception';
  return native.recurrenceRule ? 'occurrence' : 'none';
}

export function toCalendarEvent(native: NativeEvent, platform: PlatformName): CalendarEvent {
  const { id, startDate, endDate, allDay } = native;
  const timing = parseNativeTiming({ startDate, endDate, allDay }, platform);
  const seriesRole = getSeriesRole(native);
  // The date of an all-day event, unlike its iOS start instant, is the same in every time zone.
  const start = timing.kind === 'allDay' ? timing.startDate : String(timing.startMs);
  // An iOS exception can have both the id and the start of another occurrence.
  const originalStart = seriesRole === 'exception' && native.originalStartDate;
  const occurrenceToken = originalStart ? `${start}/${String(originalStart)}` : start;
  return {
    key: `${id}/${occurrenceToken}`,
    id,
    occurrenceToken,
    seriesRole,
    timing,
    calendarId: native.calendarId,
    title: native.title ?? '',
    location: native.location ?? '',
    notes: native.notes ?? '',
  };
}

/** Converts the result of a padded query, and drops what is cancelled or outside `range`. */
export function toEventsInRange(
  nativeEvents: NativeEvent[],
  range: DateRange,
  platform: PlatformName,
): CalendarEvent[] {
  return nativeEvents
    .filter(({ status }) => status !== CANCELED_STATUS)
    .map((native) => toCalendarEvent(native, platform))
    .filter(({ timing }) => {
      const { startDate, endDate } = getTimingDates(timing);
      return startDate <= range.endDate && endDate >= range.startDate;
    });
}

/** The occurrences of `eventId` in `range` and in its padding, ordered by start. */
export async function listOccurrences(
  calendar: NativeCalendar,
  eventId: string,
  range: DateRange,
): Promise<NativeEventHandle[]> {
  const nativeEvents = await calendar.listEvents(...toQueryBounds(range));
  return nativeEvents.filter(
    (native) => native.id === eventId && native.status !== CANCELED_STATUS,
  );
}

export async function findOccurrence(
  calendar: NativeCalendar,
  event: CalendarEvent,
  platform: PlatformName,
): Promise<NativeEventHandle | undefined> {
  const { startDate } = getTimingDates(event.timing);
  const occurrences = await listOccurrences(calendar, event.id, { startDate, endDate: startDate });
  return occurrences.find(
    (native) => toCalendarEvent(native, platform).occurrenceToken === event.occurrenceToken,
  );
}
