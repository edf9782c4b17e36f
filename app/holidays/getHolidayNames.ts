import type { LocalizedNames } from '@/domain/datedEntry';
import type { RegionHoliday } from '@/domain/holiday';
import { findGermanHolidayName } from '@/locales/de/holidayNames';

/** The countries whose `localName` is German. */
const GERMAN_SPEAKING_COUNTRY_CODES = ['DE', 'AT', 'CH', 'LI'];

/** A holiday without a known German name keeps its English one. */
export function getHolidayNames(countryCode: string, holiday: RegionHoliday): LocalizedNames {
  const { name, localName } = holiday;
  const fallbackName = GERMAN_SPEAKING_COUNTRY_CODES.includes(countryCode) ? localName : undefined;
  return { en: name, de: findGermanHolidayName(countryCode, holiday) ?? fallbackName ?? name };
}
