import * as v from 'valibot';

import { holidaySchema, type Holiday } from '@/domain/holiday';
import { DAY_MS } from '@/domain/localDate';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { parseRecord, serializeRecord, type RecordFormat } from '@/services/versionedRecord';

import type { CountryYear } from './HolidayProvider';

export const CACHE_LIFETIME_MS = 30 * DAY_MS;
const MAX_RECORD_COUNT = 40;
const KEY_PREFIX = 'holidays:';

interface HolidayCacheRecord {
  fetchedAtMs: number;
  holidays: Holiday[];
}

const cacheFormat: RecordFormat<HolidayCacheRecord> = {
  version: 1,
  schema: v.object({
    fetchedAtMs: v.number(),
    holidays: v.pipe(v.array(holidaySchema), v.nonEmpty()),
  }),
};

function getCacheKey({ countryCode, year }: CountryYear): string {
  return `${KEY_PREFIX}${countryCode}:${year}`;
}

/** Never rejects. The data can be fetched again, so an unreadable record is a cache miss. */
export async function readHolidayCache(
  storage: KeyValueStorage,
  countryYear: CountryYear,
): Promise<HolidayCacheRecord | undefined> {
  const text = await storage.getItem(getCacheKey(countryYear)).catch(() => null);
  if (text === null) return undefined;
  const record = parseRecord(text, cacheFormat);
  return record.status === 'valid' ? record.state : undefined;
}

/** Evicts the years farthest from the current one first and, among those, other countries first. */
async function evictExcessRecords(storage: KeyValueStorage, retained: CountryYear): Promise<void> {
  const currentYear = new Date().getFullYear();
  function getEvictionRank(key: string): number {
    const [, countryCode, year] = key.split(':');
    const yearDistance = Math.abs(Number(year) - currentYear);
    return yearDistance * 2 + (countryCode === retained.countryCode ? 0 : 1);
  }
  const excessKeys = (await storage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX) && key !== getCacheKey(retained))
    .sort((firstKey, secondKey) => getEvictionRank(firstKey) - getEvictionRank(secondKey))
    .slice(MAX_RECORD_COUNT - 1);
  await Promise.all(excessKeys.map((key) => storage.removeItem(key)));
}

export async function writeHolidayCache(
  storage: KeyValueStorage,
  countryYear: CountryYear,
  record: HolidayCacheRecord,
): Promise<void> {
  await storage.setItem(getCacheKey(countryYear), serializeRecord(record, cacheFormat));
  await evictExcessRecords(storage, countryYear);
}
