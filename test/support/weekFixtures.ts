import { buildWeekModel } from '@/domain/weekModel';

function createEvent(title, timing) {
  return {
    key: title,
    id: title,
    calendarId: 'work',
    title,
    timing,
    location: '',
    notes: '',
    seriesRole: 'none',
    occurrenceToken: '',
  };
}

/** `start` and `end` are instants in ms, or date-time strings in the process's time zone. */
export function createTimedEvent(title, start, end) {
  return createEvent(title, {
    kind: 'timed',
    startMs: new Date(start).getTime(),
    endMs: new Date(end).getTime(),
  });
}

export function createAllDayEvent(title, startDate, endDate = startDate) {
  return createEvent(title, { kind: 'allDay', startDate, endDate });
}

export function buildWeek(weekStart, sources) {
  return buildWeekModel(weekStart, {
    events: [],
    holidays: [],
    schoolHolidays: [],
    moonPhases: [],
    birthdays: [],
    notes: [],
    ...sources,
  });
}
