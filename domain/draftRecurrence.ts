import type { Recurrence } from './eventDetails';
import { createLocalDate, getDateParts, type LocalDate } from './localDate';

const DEFAULT_SERIES_YEAR_COUNT = 10;
const SHORTEST_MONTH_DAY_COUNT = 28;

/** The rules that the editor offers for a new event. */
export const RECURRENCE_PRESETS: readonly Recurrence[] = [
  { frequency: 'daily', interval: 1 },
  { frequency: 'weekly', interval: 1 },
  { frequency: 'weekly', interval: 2 },
  { frequency: 'monthly', interval: 1 },
  { frequency: 'yearly', interval: 1 },
];

/** The end date of a series for which the platform requires one and the user has picked none. */
export function getDefaultSeriesEndDate(startDate: LocalDate): LocalDate {
  const { year, month, day } = getDateParts(startDate);
  return createLocalDate(year + DEFAULT_SERIES_YEAR_COUNT, month, day);
}

/** The periods in which a series from `startDate` has no occurrence, because they lack that date. */
export function getSkippedPeriods(
  { frequency }: Recurrence,
  startDate: LocalDate,
): 'shortMonths' | 'commonYears' | undefined {
  const { month, day } = getDateParts(startDate);
  if (day <= SHORTEST_MONTH_DAY_COUNT) return undefined;
  if (frequency === 'monthly') return 'shortMonths';
  return frequency === 'yearly' && month === 2 ? 'commonYears' : undefined;
}
