import { countDaysBetween, createLocalDate, getDateParts, type LocalDate } from './localDate';
import { addWeeks, DAYS_PER_WEEK, getWeekDates } from './week';

/** The weeks that overlap the month of `monthDate`. Each starts on the weekday of `weekStart`. */
export function getMonthGrid(monthDate: LocalDate, weekStart: LocalDate): LocalDate[][] {
  const { year, month } = getDateParts(monthDate);
  const getWeekOffset = (date: LocalDate) =>
    Math.floor(countDaysBetween(weekStart, date) / DAYS_PER_WEEK);
  const firstOffset = getWeekOffset(createLocalDate(year, month, 1));
  const lastOffset = getWeekOffset(createLocalDate(year, month + 1, 0));
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, rowIndex) =>
    getWeekDates(addWeeks(weekStart, firstOffset + rowIndex)),
  );
}
