import { queryOptions } from '@tanstack/react-query';

import type { Holiday } from '@/domain/holiday';
import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import {
  CACHE_LIFETIME_MS,
  readHolidayCache,
  writeHolidayCache,
} from '@/services/holidays/holidayCache';
import type {
  CountryYear,
  HolidayFailure,
  HolidayRequestOptions,
} from '@/services/holidays/HolidayProvider';
import type { Services } from '@/services/Services';

/** How long a newly mounted week does not repeat a failed request. */
const RETRY_DELAYS_MS: Record<HolidayFailure, number> = { unavailable: MINUTE_MS, noData: DAY_MS };

interface YearHolidays {
  /** After a failure, the expired cache or none. */
  holidays: Holiday[];
  failure?: HolidayFailure;
  expiresAtMs: number;
}

/** Reads the cache and, if that is missing or expired, the provider. The query never fails. */
export function getHolidaysQuery(
  { holidayProvider, storage }: Pick<Services, 'holidayProvider' | 'storage'>,
  countryYear: CountryYear,
  requestOptions?: HolidayRequestOptions,
) {
  return queryOptions({
    queryKey: ['holidays', countryYear.countryCode, countryYear.year],
    async queryFn({ client, queryKey }): Promise<YearHolidays> {
      const record = await readHolidayCache(storage, countryYear);
      if (record) {
        const { holidays, fetchedAtMs } = record;
        // A timestamp in the future was written under a wrong device clock.
        const expiresAtMs = fetchedAtMs > Date.now() ? 0 : fetchedAtMs + CACHE_LIFETIME_MS;
        if (expiresAtMs > Date.now()) return { holidays, expiresAtMs };
        client.setQueryData<YearHolidays>(queryKey, { holidays, expiresAtMs });
      }

      const response = await holidayProvider.fetchHolidays(countryYear, requestOptions);
      const fetchedAtMs = Date.now();
      if ('failure' in response) {
        const expiresAtMs = fetchedAtMs + RETRY_DELAYS_MS[response.failure];
        return { ...response, holidays: record?.holidays ?? [], expiresAtMs };
      }
      // A failed write costs only another request at the next launch.
      await writeHolidayCache(storage, countryYear, { fetchedAtMs, ...response }).catch(() => {});
      return { ...response, expiresAtMs: fetchedAtMs + CACHE_LIFETIME_MS };
    },
    staleTime: ({ state }) => Math.max(0, (state.data?.expiresAtMs ?? 0) - state.dataUpdatedAt),
    // The user may have left the app to turn off airplane mode.
    refetchOnWindowFocus: ({ state }) => (state.data?.failure === 'unavailable' ? 'always' : true),
  });
}
