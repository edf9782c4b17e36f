import type * as Network from 'expo-network';
import * as v from 'valibot';

import { normalizeNationwideHolidays } from '@/domain/holiday';
import { getDateParts } from '@/domain/localDate';

import { findHolidayCountry } from './holidayCountries';
import type { CountryYear, HolidayProvider, HolidayResponse } from './HolidayProvider';
import { NAGER_V3, NAGER_V4, type NagerApi } from './nagerApi';

const REQUEST_TIMEOUT_MS = 10_000;
/** 204: a country without data. 400: a year out of range. */
const NO_DATA_STATUS_CODES = [204, 400];
const NO_DATA: HolidayResponse = { failure: 'noData' };
const UNAVAILABLE: HolidayResponse = { failure: 'unavailable' };

export interface NetworkModules {
  fetch: (url: string, init: { signal: AbortSignal }) => Promise<Pick<Response, 'status' | 'json'>>;
  getNetworkStateAsync: typeof Network.getNetworkStateAsync;
}

export function createHolidayProvider({
  fetch,
  getNetworkStateAsync,
}: NetworkModules): HolidayProvider {
  async function checkIsOffline(): Promise<boolean> {
    const networkState = await getNetworkStateAsync().catch(() => undefined);
    return networkState?.isConnected === false;
  }

  async function requestHolidays(
    api: NagerApi,
    countryYear: CountryYear,
    signal: AbortSignal,
  ): Promise<HolidayResponse> {
    const response = await fetch(api.getUrl(countryYear), { signal });
    if (NO_DATA_STATUS_CODES.includes(response.status)) return NO_DATA;
    if (response.status !== 200) return UNAVAILABLE;
    const holidays = v.parse(v.array(api.rowSchema), await response.json());
    if (holidays.length === 0) return NO_DATA;
    // A single observed date can lie in the adjacent year.
    const hasYear = holidays.some(({ date }) => getDateParts(date).year === countryYear.year);
    return hasYear ? { holidays } : UNAVAILABLE;
  }

  /** The timeout includes the response body, and does not depend on `fetch` honouring the abort. */
  function requestWithTimeout(api: NagerApi, countryYear: CountryYear): Promise<HolidayResponse> {
    return new Promise((resolve) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        resolve(UNAVAILABLE);
        controller.abort();
      }, REQUEST_TIMEOUT_MS);
      void requestHolidays(api, countryYear, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, () => resolve(UNAVAILABLE));
    });
  }

  return {
    async fetchHolidays(countryYear, { ignoresNetworkState } = {}) {
      const country = findHolidayCountry(countryYear.countryCode);
      if (!country) return NO_DATA;
      if (!ignoresNetworkState && (await checkIsOffline())) return UNAVAILABLE;

      let response = await requestWithTimeout(NAGER_V3, countryYear);
      if ('failure' in response) response = await requestWithTimeout(NAGER_V4, countryYear);
      if ('failure' in response) return response;

      const subdivisionCodes = country.subdivisions.map(({ code }) => code);
      return { holidays: normalizeNationwideHolidays(response.holidays, subdivisionCodes) };
    },
  };
}
