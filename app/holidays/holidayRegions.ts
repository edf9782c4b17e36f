import { sortByKey } from '@/domain/compareStrings';
import type { HolidayCountry, HolidayRegion } from '@/domain/holidayRegion';
import { normalizeSearchText } from '@/domain/searchText';
import type { Language } from '@/locales/i18n';
import { findHolidayCountry } from '@/services/holidays/holidayCountries';
import { updateSettings, useSettings } from '@/stores/settings';

/** `country` is undefined if the setting is absent or names a country that the provider lacks. */
export function useHolidayRegion(): { country?: HolidayCountry; subdivision?: HolidayRegion } {
  const country = findHolidayCountry(useSettings(({ holidayCountry }) => holidayCountry));
  const subdivisionCode = useSettings(({ holidaySubdivision }) => holidaySubdivision);
  return {
    country,
    subdivision: country?.subdivisions.find(({ code }) => code === subdivisionCode),
  };
}

/** `regionCode` is a country code such as `DE` or a subdivision code such as `DE-BY`. */
export function selectHolidayRegion(regionCode: string): void {
  const [countryCode] = regionCode.split('-');
  updateSettings({
    holidayCountry: countryCode,
    holidaySubdivision: regionCode === countryCode ? undefined : regionCode,
  });
}

export function sortRegions<Region extends HolidayRegion>(
  regions: readonly Region[],
  language: Language,
): Region[] {
  return sortByKey(regions, ({ names }) => normalizeSearchText(names[language]));
}
