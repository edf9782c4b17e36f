import type { CalendarEvent } from '@/domain/calendarEvent';
import type { DateGroup } from '@/domain/eventSearch';
import type { LocalDate } from '@/domain/localDate';
import type { Note } from '@/domain/note';

export type SearchRow = { key: string } & (
  | { kind: 'notesHeading' }
  | { kind: 'note'; note: Note }
  | { kind: 'allNotesButton'; noteCount: number }
  | { kind: 'pastDivider' }
  | { kind: 'dateHeading'; date: LocalDate }
  | { kind: 'event'; date: LocalDate; event: CalendarEvent }
);

/** More notes than this would push the events off the screen. */
const COLLAPSED_NOTE_COUNT = 2;

export function createNoteRows(notes: readonly Note[], isExpanded: boolean): SearchRow[] {
  if (notes.length === 0) return [];
  // The button is as tall as a row, so it never replaces a single note.
  const isCollapsed = !isExpanded && notes.length > COLLAPSED_NOTE_COUNT + 1;
  const rows: SearchRow[] = [{ kind: 'notesHeading', key: 'notesHeading' }];
  for (const note of isCollapsed ? notes.slice(0, COLLAPSED_NOTE_COUNT) : notes) {
    rows.push({ kind: 'note', key: `note:${note.id}`, note });
  }
  if (isCollapsed) rows.push({ kind: 'allNotesButton', key: 'allNotes', noteCount: notes.length });
  return rows;
}

/** The first `rowLimit` rows of `groups`. */
export function createEventRows(
  groups: readonly DateGroup[],
  today: LocalDate,
  rowLimit: number,
): SearchRow[] {
  const firstPastDate = groups.find(({ date }) => date < today)?.date;
  const rows: SearchRow[] = [];
  for (const { date, events } of groups) {
    if (rows.length >= rowLimit) break;
    if (date === firstPastDate) rows.push({ kind: 'pastDivider', key: 'pastDivider' });
    rows.push({ kind: 'dateHeading', key: date, date });
    for (const event of events)
      rows.push({ kind: 'event', key: `event:${event.key}`, date, event });
  }
  return rows.slice(0, rowLimit);
}
