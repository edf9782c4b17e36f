import * as Calendar from 'expo-calendar';
import { deleteEventAsync } from 'expo-calendar/legacy';
import * as Localization from 'expo-localization';

import { loadCalendarObserverModule } from '@/modules/calendar-observer';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PlatformName } from '@/services/platform';
import type { Services } from '@/services/Services';

import type { CalendarModule } from './CalendarModule';
import { createCalendarObserver } from './createCalendarObserver';
import { createCalendarStore } from './createCalendarStore';

const calendarModule: CalendarModule = {
  getCalendarPermissions: () => Calendar.getCalendarPermissions(/* writeOnly */ false),
  requestCalendarPermissions: () => Calendar.requestCalendarPermissions(/* writeOnly */ false),
  getCalendars: Calendar.getCalendars,
  createCalendar: Calendar.createCalendar,
  getSourcesSync: Calendar.getSourcesSync,
  listEvents: Calendar.listEvents,
  getEvent: (eventId) => Calendar.ExpoCalendarEvent.get(eventId),
  deleteEventAsync,
  // Hermes and the module's SimpleDateFormat both take their digits from the default locale.
  hasLocalizedDigits: () => new Intl.NumberFormat().format(0) !== '0',
};

function getTimeZone(): string {
  // `timeZone` is null only in a browser.
  return Localization.getCalendars()[0].timeZone ?? 'UTC';
}

export function createDeviceCalendarServices(
  platform: PlatformName,
  storage: KeyValueStorage,
): Pick<Services, 'calendarStore' | 'calendarObserver'> {
  return {
    calendarStore: createCalendarStore(calendarModule, platform, { storage, getTimeZone }),
    calendarObserver: createCalendarObserver(loadCalendarObserverModule()),
  };
}
