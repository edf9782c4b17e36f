import * as v from 'valibot';

import { sortByKey } from './compareStrings';
import type { LocalDate } from './localDate';
import { localDateSchema } from './localDateSchema';

export const holidaySchema = v.object({
  date: localDateSchema,
  /** The English name. */
  name: v.string(),
  localName: v.optional(v.string()),
  /** ISO 3166-2 codes. Empty for a nationwide holiday. */
  subdivisionCodes: v.array(v.string()),
  /** May hold values that are not in `HOLIDAY_TYPES`. */
  types: v.array(v.string()),
});

/** One row of the provider's data. Several rows can have the same date and name. */
export type Holiday = v.InferOutput<typeof holidaySchema>;

/** In descending order of significance. */
const HOLIDAY_TYPES = [
  'Public',
  'Bank',
  'Authorities',
  'School',
  'Optional',
  'Observance',
] as const;

/** The merged rows of one holiday that apply in one region. */
export interface RegionHoliday {
  date: LocalDate;
  name: string;
  localName?: string;
  isNationwide: boolean;
  type: (typeof HOLIDAY_TYPES)[number];
}

function getHolidayKey({ date, name }: Holiday): string {
  return `${date} ${name}`;
}

/**
 * Empties `subdivisionCodes` in rows that together list all of `allSubdivisionCodes`. The provider
 * reports some nationwide holidays that way, such as New Year's Day in the United Kingdom.
 */
export function normalizeNationwideHolidays(
  holidays: readonly Holiday[],
  allSubdivisionCodes: readonly string[],
): Holiday[] {
  const getGroupKey = (holiday: Holiday) => `${holiday.types.join()} ${getHolidayKey(holiday)}`;
  return holidays.map((holiday) => {
    const listedCodes = holidays
      .filter((row) => getGroupKey(row) === getGroupKey(holiday))
      .flatMap(({ subdivisionCodes }) => subdivisionCodes);
    const listsAllCodes =
      allSubdivisionCodes.length > 0 &&
      allSubdivisionCodes.every((code) => listedCodes.includes(code));
    return listsAllCodes ? { ...holiday, subdivisionCodes: [] } : holiday;
  });
}

function mergeHolidayRows(rows: [Holiday, ...Holiday[]]): RegionHoliday {
  const { date, name, localName } = rows[0];
  const rowTypes = rows.flatMap(({ types }) => types);
  return {
    date,
    name,
    localName,
    isNationwide: rows.some(({ subdivisionCodes }) => subdivisionCodes.length === 0),
    type: HOLIDAY_TYPES.find((type) => rowTypes.includes(type)) ?? 'Observance',
  };
}

/** The nationwide holidays and those of `subdivisionCode`, merged and sorted by date and name. */
export function selectRegionHolidays(
  holidays: readonly Holiday[],
  subdivisionCode: string | undefined,
): RegionHoliday[] {
  const rowsByKey = new Map<string, [Holiday, ...Holiday[]]>();
  for (const holiday of holidays) {
    const { subdivisionCodes } = holiday;
    const isApplicable =
      subdivisionCodes.length === 0 || subdivisionCodes.some((code) => code === subdivisionCode);
    if (!isApplicable) continue;
    const key = getHolidayKey(holiday);
    rowsByKey.set(key, [holiday, ...(rowsByKey.get(key) ?? [])]);
  }
  return sortByKey([...rowsByKey], ([key]) => key).map(([, rows]) => mergeHolidayRows(rows));
}

export function isShownInWeek({ type }: RegionHoliday): boolean {
  return type === 'Public' || type === 'Bank';
}
