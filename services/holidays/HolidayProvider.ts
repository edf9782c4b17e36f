import type { Holiday } from '@/domain/holiday';

export interface CountryYear {
  /** ISO 3166-1 code. */
  countryCode: string;
  year: number;
}

/** `noData`: the provider does not have the year. `unavailable`: any other failure. */
export type HolidayFailure = 'noData' | 'unavailable';

/** `holidays` is never empty. */
export type HolidayResponse = { holidays: Holiday[] } | { failure: HolidayFailure };

export interface HolidayRequestOptions {
  /** Sends the request even if the device reports no connection, which can be wrong. */
  ignoresNetworkState?: boolean;
}

export interface HolidayProvider {
  /** Never rejects. */
  fetchHolidays: (
    countryYear: CountryYear,
    options?: HolidayRequestOptions,
  ) => Promise<HolidayResponse>;
}
