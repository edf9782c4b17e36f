import type { EventTiming } from '@/domain/calendarEvent';
import type { EventChanges, NewEvent } from '@/domain/eventDetails';
import type { PlatformName } from '@/services/platform';

import {
  FREE_AVAILABILITY,
  type AdapterContext,
  type NativeCalendar,
  type NativeEvent,
  type NativeEventInput,
} from './CalendarModule';
import { mergeAlarms } from './nativeAlarms';
import { toNativeTiming } from './nativeDates';
import { toNativeRule } from './nativeRecurrence';

/**
 * The fields that undo, move, edit-one and duplicate copy. iOS reports `timeZone` as a localized
 * abbreviation, which it may reject on write.
 */
const PRESERVED_FIELD_NAMES = {
  ios: ['alarms', 'availability', 'url'],
  android: ['alarms', 'availability', 'accessLevel', 'timeZone', 'endTimeZone'],
} as const;

/** A native write treats a null field, and on some paths an undefined one, as "clear". */
function omitAbsentFields(input: NativeEventInput): NativeEventInput {
  return Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== undefined && value !== null),
  );
}

function pickPreservedFields(source: NativeEventInput, platform: PlatformName): NativeEventInput {
  return omitAbsentFields(
    Object.fromEntries(PRESERVED_FIELD_NAMES[platform].map((name) => [name, source[name]])),
  );
}

function toZoneFields(timeZone: string): NativeEventInput {
  return { timeZone, endTimeZone: timeZone };
}

export function readPreservedFields(native: NativeEvent, platform: PlatformName): NativeEventInput {
  const fields = pickPreservedFields(native, platform);
  // UTC belongs to the all-day form, and must not reach a copy that is made timed.
  const { timeZone, endTimeZone, ...fieldsWithoutZones } = fields;
  return native.allDay ? fieldsWithoutZones : fields;
}

export function buildCreateInput(
  context: AdapterContext,
  newEvent: NewEvent,
  calendar: NativeCalendar,
): NativeEventInput {
  const { platform } = context;
  const { title, timing, location, notes, alarmOffsets, recurrence, isFree } = newEvent;
  const preservedFields = pickPreservedFields(newEvent.preservedFields ?? {}, platform);
  const availability = isFree ? FREE_AVAILABILITY : preservedFields.availability;
  return omitAbsentFields({
    ...preservedFields,
    ...toNativeTiming(timing, platform),
    ...(platform === 'android' && timing.kind === 'allDay' && toZoneFields('UTC')),
    title,
    location: location || undefined,
    notes: notes || undefined,
    alarms: mergeAlarms(preservedFields.alarms ?? [], alarmOffsets, platform),
    recurrenceRule: recurrence && toNativeRule(context, recurrence, timing),
    availability:
      platform === 'android'
        ? availability
        : calendar.allowedAvailabilities.find((allowed) => allowed === availability),
  });
}

function buildTimingUpdate(
  { platform, getTimeZone }: AdapterContext,
  current: NativeEvent,
  timing: EventTiming,
): NativeEventInput {
  const nativeTiming = toNativeTiming(timing, platform);
  if (platform === 'ios') return nativeTiming;
  if (nativeTiming.allDay) return { ...nativeTiming, ...toZoneFields('UTC') };
  return current.allDay ? { ...nativeTiming, ...toZoneFields(getTimeZone()) } : nativeTiming;
}

/** Holds only the fields in `changes`; both platforms keep the omitted ones. */
export function buildUpdateInput(
  context: AdapterContext,
  current: NativeEvent,
  { calendarId, title, location, notes, timing, alarmOffsets }: EventChanges,
): NativeEventInput {
  return omitAbsentFields({
    calendarId,
    title,
    location,
    notes,
    alarms: alarmOffsets && mergeAlarms(current.alarms ?? [], alarmOffsets, context.platform),
    ...(timing && buildTimingUpdate(context, current, timing)),
  });
}
