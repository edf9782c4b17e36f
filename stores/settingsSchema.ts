import * as v from 'valibot';

import { PALETTE_NAMES } from '@/constants/palettes';
import { localDateSchema } from '@/domain/localDateSchema';
import { FIRST_WEEKDAYS } from '@/domain/week';
import { TIME_FORMATS } from '@/locales/formatters';
import { LANGUAGES } from '@/locales/i18n';
import type { DeviceLocale } from '@/services/device/Device';
import type { RecordFormat } from '@/services/versionedRecord';

export const settingsSchema = v.object({
  firstWeekday: v.picklist(FIRST_WEEKDAYS),
  timeFormat: v.picklist(TIME_FORMATS),
  language: v.picklist(['system', ...LANGUAGES]),
  palette: v.picklist(PALETTE_NAMES),
  colorScheme: v.picklist(['system', 'light', 'dark']),
  holidaysOn: v.boolean(),
  /** ISO 3166-1 code. Absent if the device reports no region and the user has not chosen one. */
  holidayCountry: v.optional(v.string()),
  holidaySubdivision: v.optional(v.string()),
  schoolOn: v.boolean(),
  schoolRegion: v.optional(v.string()),
  moonOn: v.boolean(),
  moonMethod: v.picklist(['exact', 'average']),
  /** Empty only until the first successful read of the calendar list. */
  selectedCalendarIds: v.array(v.string()),
  knownCalendarIds: v.optional(v.array(v.string())),
  lastUsedCalendarId: v.optional(v.string()),
  lastWeekStart: v.optional(localDateSchema),
  /** The local date on which `lastWeekStart` was saved. */
  lastWeekSavedOn: v.optional(localDateSchema),
  hasPassedPermissionGate: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** A stored record may omit any field, so a new setting needs no migration. */
export const settingsFormat: RecordFormat<Partial<Settings>> = {
  version: 1,
  schema: v.partial(settingsSchema),
};

export const DEFAULT_SETTINGS: Settings = {
  firstWeekday: 'mon',
  timeFormat: 'h24',
  language: 'system',
  palette: 'lavender',
  colorScheme: 'system',
  holidaysOn: true,
  schoolOn: false,
  moonOn: true,
  moonMethod: 'exact',
  selectedCalendarIds: [],
  hasPassedPermissionGate: false,
};

export function getInitialSettings(locale: DeviceLocale): Settings {
  return {
    ...DEFAULT_SETTINGS,
    firstWeekday: locale.firstWeekday,
    timeFormat: locale.uses24HourClock ? 'h24' : 'h12',
    holidayCountry: locale.regionCode ?? undefined,
  };
}
