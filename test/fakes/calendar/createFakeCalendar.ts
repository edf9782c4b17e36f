import type { Availability } from 'expo-calendar';

import type { DevCalendar, DevEvent } from '@/dev/DevScenario';
import type { CalendarModule, NativeCalendar } from '@/services/calendar/CalendarModule';
import type { PlatformName } from '@/services/platform';

import type { FakePermission } from '../fakePermission';
import { createAndroidPlatform } from './androidPlatform';
import { createCallSimulator, createNativeError } from './callSimulator';
import { listDevEvents, toDevEvent, toEventRow } from './devEvents';
import { toOccurrence } from './eventRow';
import { createEventTable, type EventTableOptions } from './eventTable';
import { createFakeObserverModule } from './fakeObserverModule';
import { createIosPlatform } from './iosPlatform';

const PERMISSION_ERROR_CODES = { ios: 'ERR_MISSION_PERMISSIONS', android: 'ERR_PERMISSION' };

interface FakeCalendarOptions extends EventTableOptions {
  platform: PlatformName;
  permission: FakePermission;
  calendars: DevCalendar[];
  /** Android only: the digit zero of the device's locale. */
  zeroDigit?: string;
  onCalendarsChange?: (calendars: DevCalendar[]) => void;
  /** A write call settles only after this promise. */
  waitForCommit?: () => Promise<unknown>;
}

/** An in-memory expo-calendar and calendar-observer with the hazards of `options.platform`. */
export function createFakeCalendar(options: FakeCalendarOptions) {
  const { platform, permission } = options;
  let { calendars } = options;
  const { observerModule, emitChange } = createFakeObserverModule();
  const { runRead, runWrite, controls } = createCallSimulator(
    permission,
    PERMISSION_ERROR_CODES[platform],
    options.waitForCommit,
  );
  const table = createEventTable({
    ...options,
    onRowChange(rowId, row) {
      options.onRowChange?.(rowId, row);
      emitChange();
    },
  });
  const openedEventIds: string[] = [];
  const system = { table, runRead, runWrite, openedEventIds, getCalendars: () => calendars };
  const fakePlatform =
    platform === 'ios'
      ? createIosPlatform(system)
      : createAndroidPlatform(system, options.zeroDigit);

  function setCalendars(newCalendars: DevCalendar[]): void {
    calendars = newCalendars;
    options.onCalendarsChange?.(calendars);
    emitChange();
  }

  function toNativeCalendar(calendar: DevCalendar): NativeCalendar {
    const { id, title, color, allowsModifications } = calendar;
    return {
      ...fakePlatform.describeCalendar(calendar),
      id,
      title,
      color,
      allowsModifications,
      allowedAvailabilities: ['busy', 'free'] as Availability[],
      listEvents: (start, end) =>
        runRead('calendar.listEvents', () =>
          fakePlatform.listEvents([id], start.getTime(), end.getTime(), 'calendar'),
        ),
      createEvent: (input) => runWrite('createEvent', () => fakePlatform.createEvent(id, input)),
    };
  }

  function getExistingRow(eventId: string) {
    const row = table.getRow(eventId);
    if (!row) throw new Error(`No stored event has the id "${eventId}"`);
    return row;
  }

  const calendarModule: CalendarModule = {
    getCalendarPermissions: async () => permission.getResponse(),
    requestCalendarPermissions: async () => permission.requestAccess(),
    getSourcesSync: fakePlatform.getSourcesSync,
    hasLocalizedDigits: () => (options.zeroDigit ?? '0') !== '0',
    getCalendars: (entityType) =>
      runRead('getCalendars', () => {
        if (platform === 'android' || entityType) return calendars.map(toNativeCalendar);
        throw createNativeError(PERMISSION_ERROR_CODES.ios, 'Reminders access is missing');
      }),
    createCalendar: (details = {}) =>
      runWrite('createCalendar', () => {
        const { title = '', color = '#000000' } = details;
        let id = 'local';
        while (calendars.some((calendar) => calendar.id === id)) id += '-new';
        const calendar = { ...fakePlatform.createCalendar(details), id, title, color };
        setCalendars([...calendars, calendar]);
        return toNativeCalendar(calendar);
      }),
    listEvents: (calendarIds, start, end) =>
      runRead('listEvents', () =>
        fakePlatform.listEvents(calendarIds, start.getTime(), end.getTime(), 'module'),
      ),
    getEvent: (eventId) => runRead('getEvent', () => fakePlatform.getEvent(eventId)),
    deleteEventAsync: (...args) =>
      runWrite('deleteEventAsync', () => fakePlatform.deleteEvent(...args)),
  };

  return {
    ...controls,
    calendarModule,
    observerModule,
    table,
    setCalendars,
    getOpenedEventIds: () => [...openedEventIds],
    getEvents: (startDate: string, endDate: string) =>
      listDevEvents(table, platform, startDate, endDate),
    addExternalEvent: (event: DevEvent) => void table.putRow(toEventRow(event, platform)),
    updateExternalEvent: (eventId: string, changes: Partial<DevEvent>) => {
      const row = getExistingRow(eventId);
      const event = { ...toDevEvent(toOccurrence(row), platform), ...changes, id: eventId };
      table.putRow({ ...row, ...toEventRow(event, platform) });
    },
    deleteExternalEvent: (eventId: string) => table.deleteRow(getExistingRow(eventId).id),
  };
}
