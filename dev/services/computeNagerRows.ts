import Holidays, { type HolidaysTypes } from 'date-holidays';

import { findGermanHolidayName } from '@/locales/de/holidayNames';
import { findHolidayCountry } from '@/services/holidays/holidayCountries';
import type { CountryYear } from '@/services/holidays/HolidayProvider';

/** Nager.Date's English names by those of date-holidays. A country code limits a key's scope. */
const NAGER_NAMES: Record<string, string> = {
  Assumption: 'Assumption Day',
  'Saint Joseph': "Saint Joseph's Day",
  'Saints Peter and Paul': 'Saint Peter and Saint Paul',
  "DE:International Children's Day": "World Children's Day",
  'DE:National Holiday': 'German Unity Day',
  'DE:Day of Prayer and Repentance': 'Repentance and Prayer Day',
  'DE:Boxing Day': "St. Stephen's Day",
  'AT:Staatsfeiertag': 'National Holiday',
  'AT:Leopoldi-Tag': "Saint Leopold's Day",
  'AT:Boxing Day': "St. Stephen's Day",
  'CH:Berchtoldstag': "St. Berchtold's Day",
  'CH:2 Janvier': "St. Berchtold's Day",
  'CH:Instauration de la République': 'Republic Day',
  'CH:Näfelser Fahrt': 'Näfels procession',
  'CH:Bundesfeiertag': 'Swiss National Day',
  'CH:Fête nationale': 'Swiss National Day',
  'CH:Giorno festivo federale': 'Swiss National Day',
  'CH:Assumption': 'Assumption of the Virgin Mary',
  'CH:Jeûne Genevois': 'Geneva Prayday',
  'CH:Federal Day of Thanksgiving, Repentance and Prayer': 'Federal Day of Thanksgiving',
  'CH:Monday after Federal Day of Thanksgiving, Repentance and Prayer': 'Federal Fast Monday',
  'CH:Boxing Day': "St. Stephen's Day",
  'CH:Restoration of the Republic': 'Restoration Day',
};

const NAGER_TYPES: Partial<Record<HolidaysTypes.HolidayType, string>> = {
  public: 'Public',
  school: 'School',
  optional: 'Optional',
};

/** The locale file names every holiday that Nager.Date lists for these countries. */
const TRANSLATED_COUNTRY_CODES = ['DE', 'AT', 'CH'];

/** Undefined for a holiday that Nager.Date v4 does not list. */
function convertHoliday(countryCode: string, holiday: HolidaysTypes.Holiday) {
  const sourceName = holiday.name.replaceAll('’', "'");
  const name = NAGER_NAMES[`${countryCode}:${sourceName}`] ?? NAGER_NAMES[sourceName] ?? sourceName;
  const date = holiday.date.slice(0, 10);
  const type = NAGER_TYPES[holiday.type];
  const isUnlisted =
    holiday.substitute ||
    (countryCode === 'DE' && type !== 'Public') ||
    (TRANSLATED_COUNTRY_CODES.includes(countryCode) &&
      !findGermanHolidayName(countryCode, { date, name }));
  return type && !isUnlisted ? { date, name, countryCode, holidayTypes: [type] } : undefined;
}

/** Uses a message, because a test that pauses the page's clock also pauses its timers. */
function yieldToEventLoop(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Computes the body of a Nager.Date v4 response with date-holidays, one subdivision per task. */
export async function computeNagerRows({ countryCode, year }: CountryYear) {
  const subdivisions = findHolidayCountry(countryCode)?.subdivisions ?? [];
  const regionCodes =
    subdivisions.length > 0 ? subdivisions.map(({ code }) => code) : [countryCode];

  const groups = new Map<string, { row: object; codes: Set<string> }>();
  for (const regionCode of regionCodes) {
    await yieldToEventLoop();
    const calculator = new Holidays({ country: countryCode, state: regionCode.split('-')[1] });
    for (const holiday of calculator.getHolidays(year, 'en')) {
      const row = convertHoliday(countryCode, holiday);
      if (!row) continue;
      const key = JSON.stringify(row);
      groups.set(key, { row, codes: new Set(groups.get(key)?.codes).add(regionCode) });
    }
  }
  return [...groups.values()].map(({ row, codes }) => {
    const nationalHoliday = codes.size === regionCodes.length;
    return { ...row, nationalHoliday, subdivisionCodes: nationalHoliday ? null : [...codes] };
  });
}
