import { ODBL_NOTICE } from '@/constants/schoolHolidaySource';
import { getDateParts } from '@/domain/localDate';
import type { SchoolHolidayTable, SchoolRegion } from '@/domain/schoolHolidays';

import { correctRow, EXCLUDED_ROW_IDS } from './corrections';
import { assertPlausiblePeriods, findCompleteYears, parsePeriod, type Period } from './periods';
import { findCommentVariant, getStartYear, splitIntoRegions, type RegionRows } from './regions';
import { getField, type CountrySource, type SourceRow } from './sourceFiles';

const FIRST_YEAR = 2025;
/** The table has only the regions for which this year is complete. */
const REQUIRED_YEAR = 2027;

interface RegionPeriods {
  region: SchoolRegion;
  periods: Period[];
}

function isExcluded(row: SourceRow): boolean {
  return EXCLUDED_ROW_IDS.has(getField(row, 'Id'));
}

/** Tests both dates, so that a period whose end precedes its start reaches validation. */
function isInTableRange({ startDate, endDate }: Period): boolean {
  return [startDate, endDate].some((date) => getDateParts(date).year >= FIRST_YEAR);
}

function parseRegion({ rows, ...region }: RegionRows): RegionPeriods | undefined {
  const includedRows = rows.filter((row) => !isExcluded(row) && isInTableRange(parsePeriod(row)));
  const periods = includedRows.map(parsePeriod);
  const yearsWithExclusions = rows.filter(isExcluded).map(getStartYear);
  const completeYears = findCompleteYears(periods).filter(
    (year) => !yearsWithExclusions.includes(year),
  );
  if (!completeYears.includes(REQUIRED_YEAR)) return undefined;

  // A comment can restrict a row to some schools, so an unknown one must not apply to all.
  const commentedRow = includedRows.find((row) => row.Comment && !findCommentVariant(row));
  if (commentedRow) {
    throw new Error(
      `Row ${commentedRow.Id}: comment "${commentedRow.Comment}" is not in COMMENT_VARIANTS`,
    );
  }
  assertPlausiblePeriods(periods);
  const lastDate = periods.map(({ endDate }) => endDate).reduce((a, b) => (a > b ? a : b));
  return { region: { ...region, completeYears, lastDate }, periods };
}

/** Lists a period that several regions share once. */
function mergePeriods(parsedRegions: RegionPeriods[]): SchoolHolidayTable['holidays'] {
  const holidaysByKey = new Map<string, SchoolHolidayTable['holidays'][number]>();
  for (const { region, periods } of parsedRegions) {
    for (const { rowId, ...holiday } of periods) {
      const key = JSON.stringify(holiday);
      const regionCodes = [...(holidaysByKey.get(key)?.regionCodes ?? []), region.code];
      holidaysByKey.set(key, { ...holiday, regionCodes });
    }
  }
  return [...holidaysByKey.values()].sort((a, b) => a.startDate.localeCompare(b.startDate, 'en'));
}

export function buildTable(sources: CountrySource[]): SchoolHolidayTable {
  const parsedRegions = sources
    .flatMap((source) => {
      const holidays = source.holidays.filter((row) => row.Type === 'School').map(correctRow);
      return splitIntoRegions({ ...source, holidays });
    })
    .flatMap((region) => parseRegion(region) ?? [])
    .sort((a, b) => a.region.code.localeCompare(b.region.code, 'en'));
  if (parsedRegions.length === 0) throw new Error(`No region is complete for ${REQUIRED_YEAR}`);
  return {
    notice: ODBL_NOTICE,
    firstYear: FIRST_YEAR,
    regions: parsedRegions.map(({ region }) => region),
    holidays: mergePeriods(parsedRegions),
  };
}

/** Writes one region or period per line, which keeps the diff of a refresh readable. */
export function serializeTable(table: SchoolHolidayTable): string {
  const properties = Object.entries(table).map(([key, value]) => {
    const json = Array.isArray(value)
      ? `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `"${key}":${json}`;
  });
  return `{\n${properties.join(',\n')}\n}\n`;
}
