import moment from 'moment';

import { addDays, getUtcMidnightMs, toUtcDate, type DateRange, type LocalDate } from './localDate';

export const FIRST_WEEKDAYS = ['mon', 'sun'] as const;
export type FirstWeekday = (typeof FIRST_WEEKDAYS)[number];

export const DAYS_PER_WEEK = 7;

function toMoment(date: LocalDate): moment.Moment {
  return moment.utc(getUtcMidnightMs(date));
}

/** The latest date on or before `date` whose weekday is `firstWeekday`. */
export function getWeekStart(date: LocalDate, firstWeekday: FirstWeekday): LocalDate {
  const day = toMoment(date);
  return toUtcDate((firstWeekday === 'mon' ? day.isoWeekday(1) : day.day(0)).valueOf());
}

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { startDate: weekStart, endDate: getWeekEnd(weekStart) };
}

export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

export function getWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

/**
 * The ISO 8601 number of the Monday within the week. The second day is that Monday or the Tuesday
 * after it, so it has this number for either first weekday.
 */
export function getWeekNumber(weekStart: LocalDate): number {
  return toMoment(addDays(weekStart, 1)).isoWeek();
}

export function getDayOfYear(date: LocalDate): number {
  return toMoment(date).dayOfYear();
}

/** The fourth day. It lies in the week's main month, and in the same numbered week for either first weekday. */
export function getMidweekDate(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, 3);
}
