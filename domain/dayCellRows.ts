import type { CalendarEvent } from './calendarEvent';
import type { DayModel } from './weekModel';

export type DayCellRow = { key: string; title: string; canWrap?: boolean } & (
  | { kind: 'event'; event: CalendarEvent }
  | { kind: 'holiday' }
  | { kind: 'birthday'; age?: number }
  | { kind: 'overflow'; hiddenCount: number }
);

interface CellCapacity {
  rowCount: number;
  columnCount: number;
}

/** The approximate width of a time or an age, in characters. */
const AFFIX_LENGTH = 7;

/** The first `eventCount` events. If `pinnedKey` is among the others, it replaces the last one. */
function selectEvents(events: readonly CalendarEvent[], eventCount: number, pinnedKey?: string) {
  const selectedEvents = events.slice(0, eventCount);
  const pinnedEvent = pinnedKey && events.slice(eventCount).find(({ key }) => key === pinnedKey);
  return pinnedEvent && eventCount > 0
    ? [...selectedEvents.slice(0, -1), pinnedEvent]
    : selectedEvents;
}

function selectRows(day: DayModel, slotCount: number, pinnedKey?: string): DayCellRow[] {
  const labelRows = [
    ...day.holidays.map(({ name }): DayCellRow => ({
      kind: 'holiday',
      key: `holiday:${name}`,
      title: name,
    })),
    ...day.birthdays.map(({ key, name, age }): DayCellRow => ({
      kind: 'birthday',
      key: `birthday:${key}`,
      title: name,
      age,
    })),
  ];
  const totalCount = labelRows.length + day.events.length;
  const visibleCount = totalCount > slotCount ? slotCount - 1 : totalCount;
  // Events keep at least half of the visible rows.
  const reservedEventCount = Math.min(day.events.length, Math.ceil(visibleCount / 2));
  const rows = labelRows.slice(0, visibleCount - reservedEventCount);
  for (const event of selectEvents(day.events, visibleCount - rows.length, pinnedKey)) {
    rows.push({ kind: 'event', key: event.key, title: event.title, event });
  }
  if (visibleCount < totalCount) {
    rows.push({
      kind: 'overflow',
      key: 'overflow',
      title: '',
      hiddenCount: totalCount - visibleCount,
    });
  }
  return rows;
}

function getTextLength(row: DayCellRow): number {
  const hasAffix =
    row.kind === 'birthday' || (row.kind === 'event' && row.event.timing.kind === 'timed');
  return row.title.length + (hasAffix ? AFFIX_LENGTH : 0);
}

/** Gives each free row of a column to one of its longest titles, as a second line. */
function assignFreeRows(rows: DayCellRow[], rowCount: number): DayCellRow[] {
  const longestRows = [...rows]
    .sort((first, second) => getTextLength(second) - getTextLength(first))
    .slice(0, rowCount - rows.length);
  return rows.map((row) => (longestRows.includes(row) ? { ...row, canWrap: true } : row));
}

/** The rows that fit in a day cell, by column. The event with `pinnedKey` is always among them. */
export function layOutDayCell(
  day: DayModel,
  { rowCount, columnCount }: CellCapacity,
  pinnedKey?: string,
): DayCellRow[][] {
  const rows = selectRows(day, rowCount * columnCount, pinnedKey);
  return Array.from({ length: Math.ceil(rows.length / rowCount) }, (_, columnIndex) =>
    assignFreeRows(rows.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount), rowCount),
  );
}
