import { createLocalDate, type DateRange } from './localDate';

export function getYearRange(year: number): DateRange {
  return { startDate: createLocalDate(year, 1, 1), endDate: createLocalDate(year, 12, 31) };
}

export function findOverlappingRanges<Range extends DateRange>(
  ranges: readonly Range[],
  { startDate, endDate }: DateRange,
): Range[] {
  return ranges.filter((range) => range.startDate <= endDate && range.endDate >= startDate);
}
