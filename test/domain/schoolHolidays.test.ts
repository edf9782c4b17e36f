import { loadSchoolHolidayTable } from '@/app/schoolHolidays/loadSchoolHolidayTable';
import { getRegionLabel, getYearHolidays, sortRegions } from '@/domain/schoolHolidays';

const table = loadSchoolHolidayTable();

function listPeriods(regionCode: string, year: number) {
  return getYearHolidays(table, regionCode, year).map(
    ({ startDate, endDate }) => `${startDate}/${endDate}`,
  );
}

test('every German and Austrian state is complete from 2025 to 2028 under its ISO code', () => {
  const expectedCodes = [
    ...'BB BE BW BY HB HE HH MV NI NW RP SH SL SN ST TH'.split(' ').map((code) => `DE-${code}`),
    ...[...'123456789'].map((code) => `AT-${code}`),
  ];
  const completeCodes = table.regions
    .filter(({ completeYears }) =>
      [2025, 2026, 2027, 2028].every((year) => completeYears.includes(year)),
    )
    .map(({ code }) => code);
  expect(completeCodes).toEqual(expect.arrayContaining(expectedCodes));
});

test.each(['en', 'de'] as const)('region codes and %s labels are unique', (language) => {
  const { regions } = table;
  expect(new Set(regions.map(({ code }) => code)).size).toBe(regions.length);
  expect(new Set(regions.map((region) => getRegionLabel(region, language))).size).toBe(
    regions.length,
  );
});

test.each([2026, 2027])('a period across New Year is listed in %d', (year) => {
  expect(listPeriods('DE-NW', year)).toContain('2026-12-23/2027-01-06');
});

test('a year outside the table and an unknown region have no periods', () => {
  expect(listPeriods('DE-BY', 2024)).toEqual([]);
  expect(listPeriods('DE-BY', 2040)).toEqual([]);
  expect(listPeriods('constructor', 2027)).toEqual([]);
});

test.each([
  ['DE-MV-BBS', 'DE-MV', '2027-11-25/2027-11-25'],
  ['AT-7', 'AT-2', '2027-02-15/2027-02-20'],
  ['AT-2', 'AT-7', '2027-02-08/2027-02-13'],
  ['NL-ZU', 'NL-NO', '2027-02-13/2027-02-21'],
  ['DE-SH', 'DE-SH-ISLANDS', '2027-10-11/2027-10-23'],
  ['DE-SH-ISLANDS', 'DE-SH', '2027-10-04/2027-10-23'],
])('%s, unlike %s, has the period %s', (regionCode, otherRegionCode, period) => {
  expect(listPeriods(regionCode, 2027)).toContain(period);
  expect(listPeriods(otherRegionCode, 2027)).not.toContain(period);
});

test('sortRegions puts the given country first and orders names in the given language', () => {
  const listCodes = (language, countryCode) =>
    sortRegions(table.regions, language, countryCode).map(({ code }) => code);
  expect(listCodes('en', 'AT').slice(0, 4)).toEqual(['AT-1', 'AT-2', 'AT-3', 'AT-5']);
  expect(listCodes('de', 'AT').slice(0, 4)).toEqual(['AT-1', 'AT-2', 'AT-3', 'AT-4']);
  expect(listCodes('de', 'DE').slice(7, 9)).toEqual(['DE-MV', 'DE-MV-BBS']);
  expect(listCodes('de', 'US')[0]).toBe('BE-NL');
});
