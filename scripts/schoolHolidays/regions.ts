import type { SchoolRegion } from '@/domain/schoolHolidays';

import { getLocalizedName } from './names';
import {
  getField,
  getRowByShortName,
  parseList,
  parseTranslations,
  type CountrySource,
  type SourceRow,
} from './sourceFiles';
import { COMMENT_VARIANTS, getGroupVariant, type Variant } from './variants';

/** A region with the holiday rows that apply to it. */
export interface RegionRows extends Omit<SchoolRegion, 'completeYears' | 'lastDate'> {
  rows: SourceRow[];
}

function getDistinctValues<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** A row without subdivisions may name one through its groups: `MV-ABS` belongs to `MV`. */
function getSubdivisionNames(row: SourceRow): string[] {
  if (row.Subdivisions) return parseList(row.Subdivisions);
  return parseList(row.Groups).flatMap((groupName) => groupName.split('-').slice(0, -1));
}

/** The subdivision and its ancestors, outermost first. */
function getSubdivisionPath(subdivisions: SourceRow[], shortName: string): SourceRow[] {
  const subdivision = getRowByShortName(subdivisions, shortName);
  const ancestors = subdivision.Parent ? getSubdivisionPath(subdivisions, subdivision.Parent) : [];
  return [...ancestors, subdivision];
}

/** Returns the innermost subdivisions that have rows, or the whole country if none has any. */
function splitBySubdivision({ country, subdivisions, holidays }: CountrySource): RegionRows[] {
  const countryCode = getField(country, 'IsoCode');
  const countryName = getLocalizedName(country);
  const shortNames = getDistinctValues(holidays.flatMap(getSubdivisionNames));
  if (shortNames.length === 0) {
    return [
      { code: countryCode, countryCode, name: countryName, ancestorNames: [], rows: holidays },
    ];
  }
  const ancestors = shortNames.flatMap((shortName) =>
    getSubdivisionPath(subdivisions, shortName).slice(0, -1),
  );
  return shortNames.flatMap((shortName) => {
    const subdivision = getRowByShortName(subdivisions, shortName);
    if (ancestors.includes(subdivision)) return [];
    const path = getSubdivisionPath(subdivisions, shortName);
    return {
      code: subdivision.IsoCode || getField(subdivision, 'Code'),
      countryCode,
      name: getLocalizedName(subdivision),
      ancestorNames: [countryName, ...path.slice(0, -1).map(getLocalizedName)],
      rows: holidays.filter((row) => {
        const names = getSubdivisionNames(row);
        return names.length === 0 || path.some(({ ShortName = '' }) => names.includes(ShortName));
      }),
    };
  });
}

function createVariantRegion(region: RegionRows, variant: Variant, rows: SourceRow[]): RegionRows {
  const code = variant.codeSuffix ? `${region.code}-${variant.codeSuffix}` : region.code;
  return { ...region, code, qualifier: variant.name, rows };
}

function splitByGroup(region: RegionRows, groups: SourceRow[]): RegionRows[] {
  const groupNames = getDistinctValues(region.rows.flatMap((row) => parseList(row.Groups)));
  if (groupNames.length === 0) return [region];
  return groupNames.map((groupName) =>
    createVariantRegion(
      region,
      getGroupVariant(getRowByShortName(groups, groupName)),
      region.rows.filter((row) => !row.Groups || parseList(row.Groups).includes(groupName)),
    ),
  );
}

export function findCommentVariant(row: SourceRow): Variant | undefined {
  return COMMENT_VARIANTS[parseTranslations(row.Comment).get('EN') ?? ''];
}

export function getStartYear(row: SourceRow): number {
  return Number.parseInt(getField(row, 'StartDate'), 10);
}

function isException(row: SourceRow): boolean {
  return parseList(row.Tags).includes('Exception');
}

/** An exception replaces the regular period of the same name and year. */
function isReplacedBy(regularRow: SourceRow, variantRow: SourceRow): boolean {
  return (
    isException(variantRow) &&
    getStartYear(regularRow) === getStartYear(variantRow) &&
    getLocalizedName(regularRow).en === getLocalizedName(variantRow).en
  );
}

function splitByComment(region: RegionRows): RegionRows[] {
  const regularRows = region.rows.filter((row) => !findCommentVariant(row));
  const variants = getDistinctValues(region.rows.flatMap((row) => findCommentVariant(row) ?? []));
  const variantRegions = variants.map((variant) => {
    const variantRows = region.rows.filter((row) => findCommentVariant(row) === variant);
    const sharedRows = regularRows.filter(
      (regularRow) => !variantRows.some((variantRow) => isReplacedBy(regularRow, variantRow)),
    );
    return createVariantRegion(region, variant, [...sharedRows, ...variantRows]);
  });
  const areRegularRowsComplete = region.rows.filter(findCommentVariant).every(isException);
  return areRegularRowsComplete
    ? [{ ...region, rows: regularRows }, ...variantRegions]
    : variantRegions;
}

/** Splits a country into the regions within which every school has the same dates. */
export function splitIntoRegions(source: CountrySource): RegionRows[] {
  return splitBySubdivision(source)
    .flatMap((region) => splitByGroup(region, source.groups))
    .flatMap(splitByComment);
}
