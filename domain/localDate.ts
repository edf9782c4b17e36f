/** A calendar date without a time zone, as `YYYY-MM-DD`. String comparison is chronological. */
export type LocalDate = string & { readonly brand: 'LocalDate' };

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

function joinDateParts(year: number, month: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}` as LocalDate;
}

/** `month` is 1 to 12. A `month` or `day` out of range carries over into the next larger unit. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return toUtcDate(new Date(0).setUTCFullYear(year, month - 1, day));
}

/** Whether `value` has the form `YYYY-MM-DD` and names a date that exists. */
export function isLocalDate(value: unknown): value is LocalDate {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  return addDays(value as LocalDate, 0) === value;
}

/** `month` is 1 to 12. */
export function getDateParts(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const { year, month, day } = getDateParts(date);
  return createLocalDate(year, month, day + dayCount);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / DAY_MS;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

export function isLeapYear(year: number): boolean {
  return (year % 4 === 0 && year % 100 !== 0) || year % 400 === 0;
}

export function getUtcMidnightMs(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return new Date(0).setUTCFullYear(year, month - 1, day);
}

/** The date of `instantMs` in UTC. */
export function toUtcDate(instantMs: number): LocalDate {
  const instant = new Date(instantMs);
  return joinDateParts(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

/** The date of `instantMs` in the device's time zone. */
export function toLocalDate(instantMs: number): LocalDate {
  const instant = new Date(instantMs);
  return joinDateParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/**
 * The instant of a wall-clock time in the device's time zone. A time that a daylight saving
 * transition skips moves forward by the length of the gap.
 */
export function toInstantMs(date: LocalDate, minuteOfDay: number): number {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 0, minuteOfDay).getTime();
}

/** The wall-clock time of `instantMs` in the device's time zone, from 0 to 1439. */
export function getMinuteOfDay(instantMs: number): number {
  const instant = new Date(instantMs);
  return instant.getHours() * 60 + instant.getMinutes();
}
