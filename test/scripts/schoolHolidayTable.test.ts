import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getYearHolidays } from '@/domain/schoolHolidays';
import { correctRow, EXCLUDED_ROW_IDS } from '@/scripts/schoolHolidays/corrections';
import { getLocalizedName } from '@/scripts/schoolHolidays/names';
import { readCountrySources, type SourceRow } from '@/scripts/schoolHolidays/sourceFiles';
import { buildTable, serializeTable } from '@/scripts/schoolHolidays/table';

function createRow(name: string, StartDate: string, EndDate: string, columns: SourceRow = {}) {
  return {
    Id: name,
    Type: 'School',
    Name: `EN ${name}`,
    StartDate,
    EndDate,
    Subdivisions: 'MV',
    ...columns,
  };
}

const EASTER = createRow('Easter', '2027-03-22', '2027-03-31');
const SUMMER = createRow('Summer', '2027-07-05', '2027-08-14');
const CHRISTMAS = createRow('Christmas', '2027-12-22', '2028-01-04');
const COMPLETE_YEAR = [EASTER, SUMMER, CHRISTMAS];

function buildSampleTable(holidays: SourceRow[]) {
  return buildTable([
    {
      country: { IsoCode: 'DE', Name: 'EN Germany,DE Deutschland' },
      subdivisions: [
        { Code: 'DE-MV', IsoCode: 'DE-MV', ShortName: 'MV', Name: 'EN North' },
        { Code: 'DE-SÜ', IsoCode: 'DE-2', ShortName: 'SÜ', Name: 'EN South' },
        { Code: 'DE-MV-A', IsoCode: '', ShortName: 'MV-A', Name: 'DE Kreis', Parent: 'MV' },
      ],
      groups: [
        { Code: 'DE-MV-ABS', ShortName: 'MV-ABS', Name: 'EN General Schools' },
        { Code: 'DE-MV-BBS', ShortName: 'MV-BBS', Name: 'EN Vocational Schools' },
      ],
      holidays,
    },
  ]);
}

/** The start dates in 2027, as MM-DD, by region code. */
function listStartDates(holidays: SourceRow[]) {
  const table = buildSampleTable(holidays);
  return Object.fromEntries(
    table.regions.map(({ code }) => [
      code,
      getYearHolidays(table, code, 2027)
        .map(({ startDate }) => startDate.slice(5))
        .join(' '),
    ]),
  );
}

describe('regions', () => {
  test('a subdivision has its ISO code, its own rows and the national rows', () => {
    expect(
      listStartDates([
        { ...EASTER, Subdivisions: 'SÜ' },
        { ...SUMMER, Subdivisions: '' },
        { ...CHRISTMAS, Subdivisions: '' },
      ]),
    ).toEqual({ 'DE-2': '03-22 07-05 12-22' });
  });

  test('a district inherits the rows of its parent and replaces it', () => {
    const districtRow = createRow('Sport', '2027-02-01', '', { Subdivisions: 'MV-A' });
    expect(listStartDates([...COMPLETE_YEAR, districtRow])).toEqual({
      'DE-MV-A': '02-01 03-22 07-05 12-22',
    });
  });

  test('each school type is a region, and the default type has the plain code', () => {
    expect(
      listStartDates([
        ...COMPLETE_YEAR,
        createRow('Autumn', '2027-10-04', '', { Subdivisions: '', Groups: 'MV-ABS' }),
        createRow('Autumn', '2027-10-11', '', { Subdivisions: '', Groups: 'MV-BBS' }),
      ]),
    ).toEqual({ 'DE-MV': '03-22 07-05 10-04 12-22', 'DE-MV-BBS': '03-22 07-05 10-11 12-22' });
  });

  test('an exception replaces the regular period in a separate region', () => {
    const Comment = 'EN Islands Sylt%2C Föhr%2C Amrum%2C Helgoland and the Halligen';
    const exceptionRow = { ...SUMMER, StartDate: '2027-07-12', Tags: 'Exception', Comment };
    expect(listStartDates([...COMPLETE_YEAR, exceptionRow])).toEqual({
      'DE-MV': '03-22 07-05 12-22',
      'DE-MV-ISLANDS': '03-22 07-12 12-22',
    });
  });

  test('a region without summer holidays in 2027 and rows of other types are omitted', () => {
    expect(
      listStartDates([
        { ...EASTER, Subdivisions: 'MV,SÜ' },
        SUMMER,
        createRow('Last day', '2027-07-02', '', { Subdivisions: 'MV,SÜ', Type: 'EndOfLessons' }),
        { ...CHRISTMAS, Subdivisions: 'MV,SÜ' },
      ]),
    ).toEqual({ 'DE-MV': '03-22 07-05 12-22' });
  });
});

describe('validation', () => {
  test.each([
    ['StartDate "2027-10-4" is not a valid', createRow('Autumn', '2027-10-4', '')],
    ['EndDate "2027-02-30" is not a valid', createRow('Winter', '2027-02-22', '2027-02-30')],
    ['has 37 days, expected 1 to 25', createRow('Autumn', '2027-10-04', '2027-11-09')],
    ['has -2 days', createRow('Autumn', '2027-10-04', '2027-10-01')],
    ['to 2017-10-08) has -', createRow('Autumn', '2027-10-04', '2017-10-08')],
    ['expected 14 to 105', createRow('Summer', '2028-07-03', '')],
    ['overlaps row Spring', createRow('Spring', '2027-03-29', '2027-04-09')],
    ['overlaps row Easter', createRow('Easter', '2027-03-25', '')],
    ['is not in COMMENT_VARIANTS', createRow('Autumn', '2027-10-04', '', { Comment: 'EN Towns' })],
  ])('fails with "%s"', (message, row) => {
    expect(() => buildSampleTable([...COMPLETE_YEAR, row])).toThrow(message);
  });

  test('fails instead of producing an empty table', () => {
    expect(() => buildSampleTable([EASTER])).toThrow('No region is complete for 2027');
  });

  test('an excluded row is omitted and makes its year incomplete', () => {
    const rows = [
      ...COMPLETE_YEAR,
      createRow('Easter', '2028-04-10', '2028-04-19'),
      createRow('Summer', '2028-06-26', '2028-08-05'),
      createRow('Christmas', '2028-12-22', '2029-01-02'),
    ];
    const excludedRow = createRow('Autumn', '2028-10-2', '', { Id: [...EXCLUDED_ROW_IDS][0] });
    expect(buildSampleTable(rows).regions).toMatchObject([
      { completeYears: [2027, 2028], lastDate: '2029-01-02' },
    ]);
    const table = buildSampleTable([...rows, excludedRow]);
    expect(table.regions).toMatchObject([{ completeYears: [2027] }]);
    expect(table.holidays).toHaveLength(rows.length);
  });
});

describe('correctRow', () => {
  const Id = '81b673ef-0296-475d-9632-18389c9fceee';

  test.each(['2027-03-21', '2027-02-21'])('returns the correct value for %s', (EndDate) => {
    expect(correctRow({ Id, EndDate })).toEqual({ Id, EndDate: '2027-02-21' });
  });

  test('fails if the source has changed to a third value', () => {
    expect(() => correctRow({ Id, EndDate: '2027-02-28' })).toThrow('found "2027-02-28"');
  });
});

test.each([
  [{ Name: 'DE Winterferien, EN Winter Holidays' }, { en: 'Winter holidays', de: 'Winterferien' }],
  [{ Name: 'DE Ferien%2C beweglich' }, { en: 'Ferien, beweglich', de: 'Ferien, beweglich' }],
  [{ Name: 'DE Osternferien,EN Easter holidays' }, { en: 'Easter holidays', de: 'Osterferien' }],
  [
    { Name: 'CS Vsetín,DE Wischau', Parent: 'ZL' },
    { en: 'Vsetín', de: 'Vsetín' },
  ],
])('getLocalizedName(%j) is %j', (row, expected) => {
  expect(getLocalizedName(row)).toEqual(expected);
});

test('the serialized table keeps the periods, their status and the licence notice', () => {
  const table = buildSampleTable([{ ...EASTER, Tags: 'Provisional' }, SUMMER, CHRISTMAS]);
  expect(JSON.parse(serializeTable(table))).toEqual(table);
  expect(table.holidays.map(({ status }) => status)).toEqual(['provisional', undefined, undefined]);
  expect(table.notice).toContain('https://opendatacommons.org/licenses/odbl/1-0/');
});

test('readCountrySources reads a BOM, mixed line ends and short rows', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'school-holidays-'));
  try {
    mkdirSync(path.join(directory, 'at/holidays'), { recursive: true });
    const files = {
      'countries.csv': '\uFEFFIsoCode;Name\nAT;EN Austria\nSE;EN Sweden',
      'at/holidays/holidays.school.csv':
        '\uFEFFId;StartDate;Tags\r\na;2027-02-01;Provisional\nb;2027-03-01\r\n',
      'at/holidays/holidays.public.csv': 'Id\nc',
    };
    for (const [fileName, content] of Object.entries(files)) {
      writeFileSync(path.join(directory, fileName), content);
    }
    expect(readCountrySources(directory)).toEqual([
      {
        country: { IsoCode: 'AT', Name: 'EN Austria' },
        subdivisions: [],
        groups: [],
        holidays: [
          { Id: 'a', StartDate: '2027-02-01', Tags: 'Provisional' },
          { Id: 'b', StartDate: '2027-03-01' },
        ],
      },
    ]);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
