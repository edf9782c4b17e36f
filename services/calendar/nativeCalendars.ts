import type { AttendeeType, Availability, CalendarAccessLevel } from 'expo-calendar';

import type { DeviceCalendar } from '@/domain/calendarEvent';

import {
  BIRTHDAYS_CALENDAR_TYPE,
  EVENT_ENTITY_TYPE,
  ALERT_METHOD,
  type AdapterContext,
  type NativeCalendar,
} from './CalendarModule';
import { CalendarError } from './CalendarStore';

const DEFAULT_CALENDAR_COLOR = '#808080';

export function toDeviceCalendar(calendar: NativeCalendar): DeviceCalendar {
  const accountName = calendar.source?.name ?? '';
  return {
    id: calendar.id,
    title: calendar.title || accountName,
    color: calendar.color ?? DEFAULT_CALENDAR_COLOR,
    accountName,
    allowsModifications: calendar.allowsModifications,
    isHiddenBySystem: calendar.isVisible === false,
    isBirthdayCalendar: calendar.type === BIRTHDAYS_CALENDAR_TYPE,
  };
}

/** Without the entity type, iOS also requires access to reminders. */
export function listNativeCalendars({ calendarModule }: AdapterContext) {
  return calendarModule.getCalendars(EVENT_ENTITY_TYPE);
}

export async function findCalendar(context: AdapterContext, calendarId: string) {
  return (await listNativeCalendars(context)).find(({ id }) => id === calendarId);
}

export function assertWritable(
  calendar: NativeCalendar | undefined,
  calendarId: string,
): asserts calendar {
  if (calendar?.allowsModifications) return;
  const reason = calendar ? 'is read-only' : 'does not exist';
  throw new CalendarError('calendarNotWritable', `Calendar "${calendarId}" ${reason}`);
}

export async function getWritableCalendar(context: AdapterContext, calendarId: string) {
  const calendar = await findCalendar(context, calendarId);
  assertWritable(calendar, calendarId);
  return calendar;
}

export function createLocalNativeCalendar(
  { calendarModule, platform }: AdapterContext,
  title: string,
  color: string,
): Promise<NativeCalendar> {
  if (platform === 'ios') {
    // Without `sourceId`, the module uses the source of the default calendar.
    const sourceId = calendarModule.getSourcesSync().find(({ type }) => type === 'local')?.id;
    return calendarModule.createCalendar({ title, color, entityType: EVENT_ENTITY_TYPE, sourceId });
  }
  return calendarModule.createCalendar({
    title,
    color,
    name: title,
    ownerAccount: title,
    source: { name: title, type: 'LOCAL', isLocalAccount: true },
    accessLevel: 'owner' as CalendarAccessLevel,
    // The module writes an omitted list as NULL, and `getCalendars` throws on a row that has one.
    allowedReminders: [ALERT_METHOD],
    allowedAvailabilities: ['busy', 'free'] as Availability[],
    allowedAttendeeTypes: ['none'] as AttendeeType[],
  });
}
