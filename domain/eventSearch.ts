import { getTimingDates, type CalendarEvent } from './calendarEvent';
import { compareStrings } from './compareStrings';
import { createLocalDate, getDateParts, type DateRange, type LocalDate } from './localDate';
import { createSearchPredicate, normalizeSearchText } from './searchText';
import { compareEvents } from './weekModel';

/** An event with the values that a keystroke must not compute again. */
export interface SearchEntry extends DateRange {
  event: CalendarEvent;
  normalizedText: string;
}

export interface MonthChunk {
  monthStart: LocalDate;
  entries: SearchEntry[];
}

/** The calendar month that is `monthOffset` months from the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset: number): DateRange {
  const { year, month } = getDateParts(date);
  return {
    startDate: createLocalDate(year, month + monthOffset, 1),
    endDate: createLocalDate(year, month + monthOffset + 1, 0),
  };
}

/** Sorted by start date, and within a date as in a day cell. */
export function createSearchEntries(events: readonly CalendarEvent[]): SearchEntry[] {
  return events
    .map((event) => ({
      event,
      normalizedText: normalizeSearchText(`${event.title}\n${event.location}\n${event.notes}`),
      ...getTimingDates(event.timing),
    }))
    .sort(
      (first, second) =>
        compareStrings(first.startDate, second.startDate) ||
        compareEvents(first.event, second.event),
    );
}

/** The entries of `chunks` sorted by start date. An event that overlaps several months occurs once. */
export function mergeChunks(chunks: readonly MonthChunk[]): SearchEntry[] {
  const multiDayKeys = new Set<string>();
  return [...chunks]
    .sort((first, second) => compareStrings(first.monthStart, second.monthStart))
    .flatMap(({ entries }) => entries)
    .filter(({ event, startDate, endDate }) => {
      if (startDate === endDate) return true;
      const isDuplicate = multiDayKeys.has(event.key);
      multiDayKeys.add(event.key);
      return !isDuplicate;
    });
}

export interface DateGroup {
  date: LocalDate;
  events: CalendarEvent[];
}

/**
 * The events that contain every word of `query`: today and later dates first, then earlier dates from
 * the latest. An event in progress belongs to `today`. `entries` must be sorted by start date.
 */
export function findEvents(
  entries: readonly SearchEntry[],
  query: string,
  today: LocalDate,
): DateGroup[] {
  const matchesQuery = createSearchPredicate(query);
  const upcomingGroups: DateGroup[] = [];
  const pastGroups: DateGroup[] = [];
  for (const { event, normalizedText, startDate, endDate } of entries) {
    if (!matchesQuery(normalizedText)) continue;
    const isPast = endDate < today;
    const groups = isPast ? pastGroups : upcomingGroups;
    const date = isPast || startDate > today ? startDate : today;
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.date === date) lastGroup.events.push(event);
    else groups.push({ date, events: [event] });
  }
  return [...upcomingGroups, ...pastGroups.reverse()];
}
