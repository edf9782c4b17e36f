import { sortByKey } from './compareStrings';
import type { LocalizedNames } from './datedEntry';
import { areRangesOverlapping, getYearRange } from './dateRange';
import type { DateRange, LocalDate } from './localDate';
import { normalizeSearchText } from './searchText';

export interface SchoolRegion {
  /** The ISO 3166 code where there is one. Further school types and zones add a suffix. */
  code: string;
  countryCode: string;
  name: LocalizedNames;
  /** The school type or the part of the area, if the area has several sets of dates. */
  qualifier?: LocalizedNames;
  /** The enclosing areas, from the country inwards. Empty for a whole country. */
  ancestorNames: LocalizedNames[];
  /** The calendar years in which no period is known to be missing. */
  completeYears: number[];
  /** The last day of the latest period. */
  lastDate: LocalDate;
}

export interface SchoolHoliday extends DateRange {
  name: LocalizedNames;
  /** Set if the authority has not made the dates binding. */
  status?: 'provisional' | 'recommended';
}

export interface SchoolHolidayTable {
  /** The attribution that the Open Database License requires. */
  notice: string;
  firstYear: number;
  regions: SchoolRegion[];
  /** Sorted by start date. */
  holidays: (SchoolHoliday & { regionCodes: string[] })[];
}

export function findSchoolHolidays(
  table: SchoolHolidayTable,
  regionCode: string,
  range: DateRange,
): SchoolHoliday[] {
  return table.holidays.filter(
    (holiday) => areRangesOverlapping(holiday, range) && holiday.regionCodes.includes(regionCode),
  );
}

/** A period across New Year belongs to both years, unless one is before `table.firstYear`. */
export function getYearHolidays(
  table: SchoolHolidayTable,
  regionCode: string,
  year: number,
): SchoolHoliday[] {
  return year < table.firstYear ? [] : findSchoolHolidays(table, regionCode, getYearRange(year));
}

export function getRegionLabel(
  { name, qualifier }: SchoolRegion,
  language: keyof LocalizedNames,
): string {
  return qualifier ? `${name[language]} · ${qualifier[language]}` : name[language];
}

/** Sorts by country, with `firstCountryCode` first, then by name. An area's default variant leads. */
export function sortRegions(
  regions: readonly SchoolRegion[],
  language: keyof LocalizedNames,
  firstCountryCode?: string,
): SchoolRegion[] {
  function getSortKey({ code, countryCode, name, ancestorNames }: SchoolRegion): string {
    const [countryName = name] = ancestorNames;
    const countryKey = countryCode === firstCountryCode ? '' : countryName[language];
    return normalizeSearchText([countryKey, name[language], code].join('\t'));
  }
  return sortByKey(regions, getSortKey);
}
