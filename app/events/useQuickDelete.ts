import type { CalendarEvent } from '@/domain/calendarEvent';

function ignoreEvent() {}

// TODO: implement.
/** Returns a stable function that confirms, deletes and offers Undo. It reports its own failures. */
export function useQuickDelete(): (event: CalendarEvent) => void {
  return ignoreEvent;
}
