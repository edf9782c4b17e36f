import * as v from 'valibot';

import type { Holiday } from '@/domain/holiday';
import { localDateSchema } from '@/domain/localDateSchema';

import type { CountryYear } from './HolidayProvider';

/** One version of the Nager.Date API. */
export interface NagerApi {
  getUrl: (countryYear: CountryYear) => string;
  rowSchema: v.GenericSchema<unknown, Holiday>;
}

const commonEntries = { date: localDateSchema, name: v.pipe(v.string(), v.trim(), v.nonEmpty()) };
const subdivisionCodesSchema = v.nullish(v.array(v.string()), []);
const typesSchema = v.array(v.string());

export const NAGER_V3: NagerApi = {
  getUrl: ({ countryCode, year }) =>
    `https://date.nager.at/api/v3/PublicHolidays/${year}/${countryCode}`,
  rowSchema: v.pipe(
    v.object({
      ...commonEntries,
      localName: v.nullish(v.string()),
      counties: subdivisionCodesSchema,
      types: typesSchema,
    }),
    v.transform(({ localName, counties, ...row }) => ({
      ...row,
      localName: localName || undefined,
      subdivisionCodes: counties,
    })),
  ),
};

export const NAGER_V4: NagerApi = {
  getUrl: ({ countryCode, year }) =>
    `https://nagerholidays.com/api/v4/Holidays/${countryCode}/${year}`,
  rowSchema: v.pipe(
    v.object({
      ...commonEntries,
      subdivisionCodes: subdivisionCodesSchema,
      holidayTypes: typesSchema,
    }),
    v.transform(({ holidayTypes, ...row }) => ({ ...row, types: holidayTypes })),
  ),
};
