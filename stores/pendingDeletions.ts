import type { CalendarEvent } from '@/domain/calendarEvent';

// TODO: implement.
/** `events` without those whose deletion is pending. Returns `events` itself if none is. */
export function useVisibleEvents(events: readonly CalendarEvent[]): readonly CalendarEvent[] {
  return events;
}
