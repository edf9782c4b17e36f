import { createLocalDate, type DateRange, type LocalDate } from './localDate';

export function getYearRange(year: number): DateRange {
  return { startDate: createLocalDate(year, 1, 1), endDate: createLocalDate(year, 12, 31) };
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && first.endDate >= second.startDate;
}
