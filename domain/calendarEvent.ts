import { toLocalDate, type DateRange, type LocalDate } from './localDate';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  accountName: string;
  allowsModifications: boolean;
  /** Android lists a calendar that is hidden in the system, but returns none of its events. */
  isHiddenBySystem: boolean;
  /** The calendar that iOS derives from contact birthdays. */
  isBirthdayCalendar: boolean;
}

/** `endMs` is exclusive; `endDate` is inclusive. */
export type EventTiming =
  | { kind: 'timed'; startMs: number; endMs: number }
  | { kind: 'allDay'; startDate: LocalDate; endDate: LocalDate };

/** The fields that the user edits. Absent text is the empty string. */
export interface EventFields {
  calendarId: string;
  title: string;
  timing: EventTiming;
  location: string;
  notes: string;
}

/** A single event, or one occurrence of a series. The value is JSON-serializable. */
export interface CalendarEvent extends EventFields {
  /** Unique per occurrence. */
  key: string;
  /** Shared by the occurrences of a series. */
  id: string;
  /** `exception` is an occurrence that was edited apart from its series. */
  seriesRole: 'none' | 'occurrence' | 'exception';
  /** Identifies the occurrence to the platform. Only the adapter interprets it. */
  occurrenceToken: string;
}

/** The first and the last local date that `timing` overlaps. An end at midnight is exclusive. */
export function getTimingDates(timing: EventTiming): DateRange {
  if (timing.kind === 'allDay') return { startDate: timing.startDate, endDate: timing.endDate };
  return {
    startDate: toLocalDate(timing.startMs),
    endDate: toLocalDate(Math.max(timing.startMs, timing.endMs - 1)),
  };
}
