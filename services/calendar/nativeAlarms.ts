import type { Alarm } from 'expo-calendar';

import type { EventDetails } from '@/domain/eventDetails';
import type { PlatformName } from '@/services/platform';

import { ALERT_METHOD } from './CalendarModule';

/** `Reminders.MINUTES_DEFAULT` (-1), which means the account's default, with its sign inverted. */
const ANDROID_DEFAULT_OFFSET = 1;
const NOTIFICATION_METHODS = ['alert', 'default'];

/** The offset of a plain notification relative to the start; undefined for every other alarm. */
function getEditableOffset(alarm: Alarm, platform: PlatformName): number | undefined {
  const { relativeOffset, absoluteDate, structuredLocation, method } = alarm;
  if (absoluteDate || structuredLocation || !Number.isInteger(relativeOffset)) return undefined;
  if (method && !NOTIFICATION_METHODS.includes(method)) return undefined;
  if (platform === 'android' && relativeOffset === ANDROID_DEFAULT_OFFSET) return undefined;
  return relativeOffset;
}

/** iOS drops the coordinates of a location alarm on write, and accepts only whole minutes. */
function isWritableAlarm({ structuredLocation, relativeOffset }: Alarm): boolean {
  return !structuredLocation && Number.isInteger(relativeOffset ?? 0);
}

export function describeAlarms(
  alarms: Alarm[],
  platform: PlatformName,
): Pick<EventDetails, 'alarmOffsets' | 'otherAlarmCount' | 'canEditAlarms'> {
  const offsets = alarms.flatMap((alarm) => getEditableOffset(alarm, platform) ?? []);
  return {
    alarmOffsets: [...new Set(offsets)].sort((first, second) => second - first),
    otherAlarmCount: alarms.length - offsets.length,
    canEditAlarms: alarms.every(isWritableAlarm),
  };
}

/** The complete list for a write: `alarmOffsets`, and the `currentAlarms` that are not editable. */
export function mergeAlarms(
  currentAlarms: Alarm[],
  alarmOffsets: number[],
  platform: PlatformName,
): Alarm[] {
  const editableAlarms = [...new Set(alarmOffsets)].map(
    (relativeOffset) =>
      currentAlarms.find((alarm) => getEditableOffset(alarm, platform) === relativeOffset) ??
      // Android's provider schedules a notification only for the method `alert`.
      (platform === 'android' ? { relativeOffset, method: ALERT_METHOD } : { relativeOffset }),
  );
  const otherAlarms = currentAlarms.filter(
    (alarm) => getEditableOffset(alarm, platform) === undefined && isWritableAlarm(alarm),
  );
  return [...editableAlarms, ...otherAlarms];
}
