import type { CalendarEvent, DeviceCalendar } from '@/domain/calendarEvent';
import type { EventChanges, EventDetails, NewEvent, SeriesScope } from '@/domain/eventDetails';
import type { DateRange } from '@/domain/localDate';
import type { PermissionGuardedService } from '@/services/permission';

export type CalendarErrorCode =
  /** Calendar access is not granted. */
  | 'permissionDenied'
  /** The event was deleted or rescheduled elsewhere. */
  | 'eventNotFound'
  /** The calendar was removed or is read-only. */
  | 'calendarNotWritable'
  /** The platform cannot perform the write safely. Nothing was written. */
  | 'unsafeWrite'
  /** A two-step write and its rollback both failed, so the event exists twice. */
  | 'copyRemains'
  /** Other occurrences of the series disappeared with the deleted occurrence. */
  | 'occurrencesMissing'
  /** The write was interrupted or could not be verified, so the state of the event is unknown. */
  | 'unverifiedWrite'
  /** The platform rejected the call. Nothing was changed. */
  | 'platformFailure';

export class CalendarError extends Error {
  constructor(
    readonly code: CalendarErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'CalendarError';
  }
}

/** The device's calendars. Calendar and event methods reject only with a `CalendarError`. */
export interface CalendarStore extends PermissionGuardedService {
  /** True if `createEvent` needs `recurrence.endDate` for an all-day series. */
  requiresAllDaySeriesEndDate: boolean;
  listCalendars: () => Promise<DeviceCalendar[]>;
  createLocalCalendar: (title: string, color: string) => Promise<DeviceCalendar>;
  /** The events that overlap `range`, without cancelled ones, in no particular order. */
  listEvents: (calendarIds: readonly string[], range: DateRange) => Promise<CalendarEvent[]>;
  /** As `listEvents`, but runs behind all other calls, and rejects once `signal` is aborted. */
  scanEvents: (
    calendarIds: readonly string[],
    range: DateRange,
    signal?: AbortSignal,
  ) => Promise<CalendarEvent[]>;
  /** Rereads `event` from the device. */
  getEventDetails: (event: CalendarEvent) => Promise<EventDetails>;
  /** Resolves to the event, or to the first occurrence of a series. */
  createEvent: (newEvent: NewEvent) => Promise<CalendarEvent>;
  /** `changes.calendarId` is valid only for a single event without attendees. */
  updateEvent: (event: CalendarEvent, changes: EventChanges, scope: SeriesScope) => Promise<void>;
  deleteEvent: (event: CalendarEvent, scope: SeriesScope) => Promise<void>;
  openInCalendarApp: (event: CalendarEvent) => Promise<void>;
}
