import { parse } from 'csv-parse/sync';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A CSV row by column name. The set of columns differs between files. */
export type SourceRow = Partial<Record<string, string>>;

export interface CountrySource {
  country: SourceRow;
  subdivisions: SourceRow[];
  groups: SourceRow[];
  holidays: SourceRow[];
}

function readRows(filePath: string): SourceRow[] {
  return parse<SourceRow>(readFileSync(filePath), {
    bom: true,
    columns: true,
    delimiter: ';',
    record_delimiter: ['\r\n', '\n'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
  });
}

function readOptionalRows(filePath: string): SourceRow[] {
  return existsSync(filePath) ? readRows(filePath) : [];
}

/** Reads the `src` directory of the OpenHolidays data repository. */
export function readCountrySources(sourceDirectory: string): CountrySource[] {
  return readRows(path.join(sourceDirectory, 'countries.csv')).flatMap((country) => {
    const countryDirectory = path.join(sourceDirectory, getField(country, 'IsoCode').toLowerCase());
    const holidayDirectory = path.join(countryDirectory, 'holidays');
    if (!existsSync(holidayDirectory)) return [];
    return {
      country,
      subdivisions: readOptionalRows(path.join(countryDirectory, 'subdivisions.csv')),
      groups: readOptionalRows(path.join(countryDirectory, 'groups.csv')),
      holidays: readdirSync(holidayDirectory)
        .filter((fileName) => /^holidays\.school.*\.csv$/.test(fileName))
        .sort()
        .flatMap((fileName) => readRows(path.join(holidayDirectory, fileName))),
    };
  });
}

export function getField(row: SourceRow, column: string): string {
  const value = row[column];
  if (!value) throw new Error(`Column ${column} is empty in row ${JSON.stringify(row)}`);
  return value;
}

export function getRowByShortName(rows: readonly SourceRow[], shortName: string): SourceRow {
  const row = rows.find(({ ShortName }) => ShortName === shortName);
  if (!row) throw new Error(`No subdivision or group has the ShortName "${shortName}"`);
  return row;
}

export function parseList(field = ''): string[] {
  return field
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Parses `DE Winterferien,EN Winter Holidays` into a map by language code, in source order. */
export function parseTranslations(field?: string): Map<string, string> {
  return new Map(
    parseList(field).map((item) => [item.slice(0, 2), item.slice(3).replaceAll('%2C', ',')]),
  );
}
