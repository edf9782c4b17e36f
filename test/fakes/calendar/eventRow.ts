import type { Alarm } from 'expo-calendar';

/** A single event, a series or an exception, as the simulated operating system stores it. */
export interface EventRow {
  id: string;
  calendarId: string;
  title: string | null;
  location?: string | null;
  notes?: string | null;
  allDay: boolean;
  /** For an all-day row, `startMs` and the exclusive `endMs` are UTC midnights in both modes. */
  startMs: number;
  endMs: number;
  timeZone?: string | null;
  endTimeZone?: string | null;
  /** An RFC 5545 rule. */
  rrule?: string;
  /** The RDATE starts of a series that has no `rrule`. */
  extraStartsMs?: number[];
  /** The starts of the occurrences that were deleted or replaced by an exception. */
  excludedStartsMs?: number[];
  /** Set on an exception, with the start of the occurrence that it replaces. */
  exceptionOf?: { seriesId: string; startMs: number };
  alarms: Alarm[];
  attendeeCount?: number;
  availability?: string | null;
  accessLevel?: string | null;
  url?: string | null;
  status?: string;
  /** The time of the first sync. A row without it came from the server. */
  syncedAtMs?: number;
}

export interface Occurrence {
  row: EventRow;
  startMs: number;
  endMs: number;
}

/** The occurrence of `row` that starts at `startMs`. */
export function toOccurrence(row: EventRow, startMs = row.startMs): Occurrence {
  return { row, startMs, endMs: startMs + row.endMs - row.startMs };
}

export function getSystemTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
