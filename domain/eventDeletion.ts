import type { CalendarEvent } from './calendarEvent';
import type { EventDetails, SeriesScope } from './eventDetails';
import { toInstantMs } from './localDate';

export interface EventDeletion {
  event: CalendarEvent;
  scope: SeriesScope;
}

/** A re-created event has no series, no attendees and no coordinates in its alarms. */
export function canRestoreFromSnapshot({
  event,
  hasAttendees,
  canEditAlarms,
}: EventDetails): boolean {
  return event.seriesRole === 'none' && !hasAttendees && canEditAlarms;
}

function getStartMs({ timing }: CalendarEvent): number {
  return timing.kind === 'timed' ? timing.startMs : toInstantMs(timing.startDate, 0);
}

export function isRemovedBy(candidate: CalendarEvent, { event, scope }: EventDeletion): boolean {
  if (scope === 'single') return candidate.key === event.key;
  if (candidate.id !== event.id || candidate.calendarId !== event.calendarId) return false;
  return scope === 'series' || getStartMs(candidate) >= getStartMs(event);
}
