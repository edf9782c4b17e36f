import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';

export type EventEditorParams =
  { mode: 'create'; date: LocalDate } | { mode: 'edit'; event: CalendarEvent };
