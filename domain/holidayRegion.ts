import type { LocalizedNames } from './datedEntry';

export interface HolidayRegion {
  /** An ISO 3166-1 code for a country; the provider's ISO 3166-2 code for a subdivision. */
  code: string;
  names: LocalizedNames;
}

export interface HolidayCountry extends HolidayRegion {
  subdivisions: HolidayRegion[];
}
