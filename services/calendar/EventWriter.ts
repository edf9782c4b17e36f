import type { CalendarEvent } from '@/domain/calendarEvent';
import type { EventChanges, EventDetails, SeriesScope } from '@/domain/eventDetails';

import type { NativeCalendar, NativeEvent, NativeEventHandle } from './CalendarModule';

export type SafeScopes = Pick<
  EventDetails,
  'textEditScopes' | 'scheduleEditScopes' | 'deleteScopes'
>;

export const NO_SCOPES: SafeScopes = {
  textEditScopes: [],
  scheduleEditScopes: [],
  deleteScopes: [],
};

export const SINGLE_SCOPES: SafeScopes = {
  textEditScopes: ['single'],
  scheduleEditScopes: ['single'],
  deleteScopes: ['single'],
};

/** The native objects of one occurrence, fetched just before they are used. */
export interface NativeTarget {
  calendar: NativeCalendar;
  occurrence: NativeEvent;
  /** Has the alarms and takes the writes. On Android it stands for the whole series. */
  handle: NativeEventHandle;
}

export interface WriteTarget extends NativeTarget {
  details: EventDetails;
}

/** One platform's way to change an existing event. The caller has checked that `scope` is safe. */
export interface EventWriter {
  findTarget: (calendar: NativeCalendar, event: CalendarEvent) => Promise<NativeTarget | undefined>;
  getSafeScopes: (target: NativeTarget, hasAttendees: boolean) => SafeScopes | Promise<SafeScopes>;
  updateEvent: (target: WriteTarget, changes: EventChanges, scope: SeriesScope) => Promise<void>;
  deleteEvent: (target: WriteTarget, scope: SeriesScope) => Promise<void>;
}
