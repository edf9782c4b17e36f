import type { HolidayCountry } from '@/domain/holidayRegion';

/** The countries that the provider covers. The first call evaluates the bundled table. */
export function getHolidayCountries(): readonly HolidayCountry[] {
  // An `import` would be evaluated at launch.
  return require('@/assets/data/holidayRegions.json') as HolidayCountry[];
}

export function findHolidayCountry(countryCode: string | undefined): HolidayCountry | undefined {
  return getHolidayCountries().find(({ code }) => code === countryCode);
}
