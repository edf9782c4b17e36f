import type { CalendarEvent } from '@/domain/calendarEvent';
import type { DateGroup } from '@/domain/eventSearch';
import type { LocalDate } from '@/domain/localDate';
import type { Note } from '@/domain/note';

export type SearchRow =
  | { kind: 'notesHeading' }
  | { kind: 'note'; note: Note }
  | { kind: 'allNotesButton'; noteCount: number }
  | { kind: 'pastDivider' }
  | { kind: 'event'; date: LocalDate; event: CalendarEvent; isFirstOfDate: boolean };

/** More notes than this would push the events off the screen. */
const COLLAPSED_NOTE_COUNT = 2;

export function createNoteRows(notes: readonly Note[], isExpanded: boolean): SearchRow[] {
  if (notes.length === 0) return [];
  // The button is as tall as a row, so it never replaces a single note.
  const isCollapsed = !isExpanded && notes.length > COLLAPSED_NOTE_COUNT + 1;
  const rows: SearchRow[] = [{ kind: 'notesHeading' }];
  for (const note of isCollapsed ? notes.slice(0, COLLAPSED_NOTE_COUNT) : notes) {
    rows.push({ kind: 'note', note });
  }
  if (isCollapsed) rows.push({ kind: 'allNotesButton', noteCount: notes.length });
  return rows;
}

/** Stops after the group that reaches `rowLimit`. */
export function createEventRows(
  groups: readonly DateGroup[],
  today: LocalDate,
  rowLimit: number,
): SearchRow[] {
  const firstPastDate = groups.find(({ date }) => date < today)?.date;
  const rows: SearchRow[] = [];
  for (const { date, events } of groups) {
    if (rows.length >= rowLimit) break;
    if (date === firstPastDate) rows.push({ kind: 'pastDivider' });
    for (const event of events)
      rows.push({ kind: 'event', date, event, isFirstOfDate: event === events[0] });
  }
  return rows;
}
