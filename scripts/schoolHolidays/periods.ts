import { areRangesOverlapping } from '@/domain/dateRange';
import { countDaysBetween, getDateParts, isLocalDate, type LocalDate } from '@/domain/localDate';
import type { SchoolHoliday } from '@/domain/schoolHolidays';

import { getLocalizedName } from './names';
import { getField, parseList, type SourceRow } from './sourceFiles';

export interface Period extends SchoolHoliday {
  rowId: string;
}

const DAY_COUNT_LIMITS = { summer: { min: 14, max: 105 }, other: { min: 1, max: 25 } };
const MAX_OVERLAPPING_DAY_COUNT = 4;
const STATUSES = ['provisional', 'recommended'] as const;
/** A complete year has a period that starts in each of these inclusive month ranges. */
const REQUIRED_MONTH_RANGES = [
  [2, 5],
  [6, 8],
  [12, 12],
] as const;

function parseDate(row: SourceRow, column: string): LocalDate {
  const value = row[column];
  if (isLocalDate(value)) return value;
  throw new Error(`Row ${row.Id}: ${column} "${value}" is not a valid YYYY-MM-DD date`);
}

export function parsePeriod(row: SourceRow): Period {
  const rowId = getField(row, 'Id');
  const startDate = parseDate(row, 'StartDate');
  const endDate = row.EndDate ? parseDate(row, 'EndDate') : startDate;
  const tags = parseList(row.Tags?.toLowerCase());
  const status = STATUSES.find((candidate) => tags.includes(candidate));
  return { rowId, startDate, endDate, name: getLocalizedName(row), status };
}

function countDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** A short period with its own name, such as the Easter weekend, may overlap a longer one. */
function isConflictingOverlap(period: Period, other: Period): boolean {
  const areBothLong = Math.min(countDays(period), countDays(other)) > MAX_OVERLAPPING_DAY_COUNT;
  return period !== other && (areBothLong || period.name.en === other.name.en);
}

/** Throws if one of a region's `periods` has an implausible length or overlaps another. */
export function assertPlausiblePeriods(periods: readonly Period[]): void {
  for (const period of periods) {
    const { rowId, name, startDate, endDate } = period;
    const description = `Row ${rowId} (${name.en}, ${startDate} to ${endDate})`;
    const dayCount = countDays(period);
    const { min, max } = DAY_COUNT_LIMITS[name.en.startsWith('Summer') ? 'summer' : 'other'];
    if (dayCount < min || dayCount > max) {
      throw new Error(`${description} has ${dayCount} days, expected ${min} to ${max}`);
    }
    const conflictingPeriod = periods
      .filter((other) => areRangesOverlapping(other, period))
      .find((other) => isConflictingOverlap(period, other));
    if (conflictingPeriod) {
      throw new Error(`${description} overlaps row ${conflictingPeriod.rowId}`);
    }
  }
}

/** Detects where the data starts and ends. It cannot prove that no period in between is missing. */
export function findCompleteYears(periods: readonly Period[]): number[] {
  const starts = periods.map(({ startDate }) => getDateParts(startDate));
  const years = [...new Set(starts.map(({ year }) => year))].sort((a, b) => a - b);
  return years.filter((candidateYear) =>
    REQUIRED_MONTH_RANGES.every(([firstMonth, lastMonth]) =>
      starts.some(
        ({ year, month }) => year === candidateYear && month >= firstMonth && month <= lastMonth,
      ),
    ),
  );
}
