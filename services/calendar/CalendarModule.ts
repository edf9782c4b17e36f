import type { PermissionResponse } from 'expo';
import type * as Calendar from 'expo-calendar';
import type { deleteEventAsync } from 'expo-calendar/legacy';

import type { PlatformName } from '@/services/platform';

/** Each property read is a native call. Despite the declarations, absent values can be null. */
export type NativeEvent = Pick<
  Calendar.ExpoCalendarEvent,
  | keyof Calendar.ModifiableEventProperties
  | 'id'
  | 'calendarId'
  | 'endTimeZone'
  | 'accessLevel'
  | 'status'
  | 'isDetached'
  | 'originalId'
  | 'originalStartDate'
>;

/** The native records accept three fields that `ModifiableEventProperties` omits. */
export type NativeEventInput = Partial<
  Calendar.ModifiableEventProperties &
    Pick<NativeEvent, 'calendarId' | 'endTimeZone' | 'accessLevel'>
>;

export interface NativeEventHandle extends NativeEvent {
  update: (details: NativeEventInput) => Promise<void>;
  delete: Calendar.ExpoCalendarEvent['delete'];
  getOccurrenceSync: (options: Calendar.RecurringEventOptions) => NativeEventHandle;
  getAttendees: () => Promise<unknown[]>;
  editInCalendar: (options: Calendar.PresentationOptions) => Promise<unknown>;
  openInCalendar: (options: Calendar.PresentationOptions) => Promise<unknown>;
}

export interface NativeCalendar extends Pick<
  Calendar.ExpoCalendar,
  | 'id'
  | 'title'
  | 'color'
  | 'source'
  | 'type'
  | 'allowsModifications'
  | 'allowedAvailabilities'
  | 'isVisible'
> {
  listEvents: (startDate: Date, endDate: Date) => Promise<NativeEventHandle[]>;
  createEvent: (details: NativeEventInput) => Promise<NativeEventHandle>;
}

/** The part of expo-calendar that the adapter uses. */
export interface CalendarModule {
  getCalendarPermissions: () => Promise<PermissionResponse>;
  requestCalendarPermissions: () => Promise<PermissionResponse>;
  getCalendars: (entityType?: Calendar.EntityTypes) => Promise<NativeCalendar[]>;
  createCalendar: (...args: Parameters<typeof Calendar.createCalendar>) => Promise<NativeCalendar>;
  /** iOS only. */
  getSourcesSync: typeof Calendar.getSourcesSync;
  /** The results lack expo-calendar's JavaScript wrapper, so they are not write handles. */
  listEvents: (calendarIds: string[], startDate: Date, endDate: Date) => Promise<NativeEvent[]>;
  /** Android only: iOS looks up a different type of identifier than `NativeEvent.id`. */
  getEvent: (eventId: string) => Promise<NativeEventHandle>;
  deleteEventAsync: typeof deleteEventAsync;
  /** Android only: whether the module formats dates with digits other than 0 to 9. */
  hasLocalizedDigits: () => boolean;
}

export interface AdapterContext {
  calendarModule: CalendarModule;
  platform: PlatformName;
  /** Returns the IANA id of the device's time zone. */
  getTimeZone: () => string;
}

// Importing expo-calendar's enums as values would load its native module.
export const EVENT_ENTITY_TYPE = 'event' as Calendar.EntityTypes;
export const CANCELED_STATUS = 'canceled' as Calendar.EventStatus;
export const FREE_AVAILABILITY = 'free' as Calendar.Availability;
export const ALERT_METHOD = 'alert' as Calendar.AlarmMethod;
export const BIRTHDAYS_CALENDAR_TYPE = 'birthdays' as Calendar.CalendarType;
