import { getTimingDates, type CalendarEvent, type EventFields } from './calendarEvent';
import type { LocalDate } from './localDate';

/** The part of a series that a write changes. A single event has only the scope `single`. */
export type SeriesScope = 'single' | 'following' | 'series';

export type RecurrenceFrequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

export interface Recurrence {
  frequency: RecurrenceFrequency;
  interval: number;
  /** The last date on which an occurrence may start. */
  endDate?: LocalDate;
}

/**
 * The platform fields that a copy of an event keeps and the editor does not show: alarms,
 * availability, url, access level and zones. JSON-serializable; only the adapter interprets it.
 */
export type PreservedFields = Readonly<Record<string, unknown>>;

/** The current state of an event and the writes that the platform performs safely on it. */
export interface EventDetails {
  event: CalendarEvent;
  /** The reminders that the editor can express, in minutes from the start; negative is earlier. */
  alarmOffsets: number[];
  /** The number of reminders that the editor cannot express. Every write keeps them. */
  otherAlarmCount: number;
  /** False if a write of the reminder list would lose data. */
  canEditAlarms: boolean;
  hasAttendees: boolean;
  /** Only the parts of the rule that the platform reports reliably. For display only. */
  recurrence?: Recurrence;
  /** The rule names its days, so later occurrences would not follow a change of the start date. */
  hasFixedDays?: boolean;
  /** Safe scopes for a change of title, location or notes, narrowest first. May be empty. */
  textEditScopes: SeriesScope[];
  /** Safe scopes for a change that includes `timing` or `alarmOffsets`. May be empty. */
  scheduleEditScopes: SeriesScope[];
  deleteScopes: SeriesScope[];
  preservedFields: PreservedFields;
}

export interface NewEvent extends EventFields {
  alarmOffsets: number[];
  recurrence?: Recurrence;
  /** Marks the time as free, where the calendar supports availability. */
  isFree?: boolean;
  /** Set for a duplicate and for the re-creation of a deleted event. */
  preservedFields?: PreservedFields;
}

/** Holds only the fields that changed. */
export type EventChanges = Partial<EventFields & { alarmOffsets: number[] }>;

/** The scopes in which the platform applies `changes` safely, narrowest first. May be empty. */
export function getSafeEditScopes(details: EventDetails, changes: EventChanges): SeriesScope[] {
  const { timing, alarmOffsets } = changes;
  if (!timing && !alarmOffsets) return details.textEditScopes;
  const changesStartDate =
    timing && getTimingDates(timing).startDate !== getTimingDates(details.event.timing).startDate;
  return changesStartDate && details.hasFixedDays
    ? details.scheduleEditScopes.filter((scope) => scope === 'single')
    : details.scheduleEditScopes;
}
