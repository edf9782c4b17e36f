import type { CalendarEvent, EventTiming } from './calendarEvent';
import { compareStrings } from './compareStrings';
import { isDateInRange } from './dateRange';
import type {
  BirthdayAnnotation,
  HolidayAnnotation,
  MoonPhase,
  MoonPhaseAnnotation,
  NoteAnnotation,
  SchoolHolidayAnnotation,
} from './dayAnnotations';
import { addDays, toInstantMs, type LocalDate } from './localDate';
import { matchesAnyName } from './searchText';
import { getWeekDates } from './week';

interface WeekSources {
  events: readonly CalendarEvent[];
  holidays: readonly HolidayAnnotation[];
  schoolHolidays: readonly SchoolHolidayAnnotation[];
  moonPhases: readonly MoonPhaseAnnotation[];
  birthdays: readonly BirthdayAnnotation[];
  notes: readonly NoteAnnotation[];
}

/** `events` holds the all-day events first, then the others by start. */
export interface DayModel extends Omit<WeekSources, 'moonPhases'> {
  date: LocalDate;
  /** True also if an all-day event replaces the label in `holidays`. */
  isPublicHoliday: boolean;
  moonPhase?: MoonPhase;
}

function compareTimings(first: EventTiming, second: EventTiming): number {
  if (first.kind === 'allDay') {
    return second.kind === 'allDay' ? compareStrings(first.startDate, second.startDate) : -1;
  }
  return second.kind === 'allDay'
    ? 1
    : first.startMs - second.startMs || first.endMs - second.endMs;
}

export function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  return (
    compareTimings(first.timing, second.timing) ||
    compareStrings(first.title, second.title) ||
    compareStrings(first.key, second.key)
  );
}

/** Compares with numeric day boundaries, so no event needs a date conversion. */
function getDayEvents(events: readonly CalendarEvent[], date: LocalDate): CalendarEvent[] {
  const dayStartMs = toInstantMs(date, 0);
  const dayEndMs = toInstantMs(addDays(date, 1), 0);
  return events
    .filter(({ timing }) =>
      timing.kind === 'allDay'
        ? isDateInRange(date, timing)
        : timing.startMs < dayEndMs && (timing.endMs > dayStartMs || timing.startMs >= dayStartMs),
    )
    .sort(compareEvents);
}

function hasMatchingAllDayEvent(holiday: HolidayAnnotation, events: CalendarEvent[]): boolean {
  const names = [holiday.name, ...holiday.alternativeNames];
  return events.some(
    ({ timing, title }) => timing.kind === 'allDay' && matchesAnyName(title, names),
  );
}

/** Distributes `sources` over the seven days from `weekStart`. Entries of other weeks are ignored. */
export function buildWeekModel(weekStart: LocalDate, sources: WeekSources): DayModel[] {
  return getWeekDates(weekStart).map((date) => {
    const isOnDate = (annotation: { date: LocalDate }) => annotation.date === date;
    const events = getDayEvents(sources.events, date);
    return {
      date,
      events,
      holidays: sources.holidays.filter(
        (holiday) => isOnDate(holiday) && !hasMatchingAllDayEvent(holiday, events),
      ),
      isPublicHoliday: sources.holidays.some(isOnDate),
      schoolHolidays: sources.schoolHolidays.filter((holiday) => isDateInRange(date, holiday)),
      moonPhase: sources.moonPhases.find(isOnDate)?.phase,
      birthdays: sources.birthdays.filter(isOnDate),
      notes: sources.notes.filter(isOnDate),
    };
  });
}
