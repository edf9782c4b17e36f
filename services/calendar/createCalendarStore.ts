import type { PermissionResponse } from 'expo';

import type { CalendarEvent } from '@/domain/calendarEvent';
import type { EventChanges } from '@/domain/eventDetails';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PermissionState } from '@/services/permission';
import type { PlatformName } from '@/services/platform';

import { createAndroidEventWriter } from './androidEventWriter';
import type { AdapterContext, CalendarModule } from './CalendarModule';
import type { CalendarStore } from './CalendarStore';
import { openCreatedSeriesLog } from './createdSeriesLog';
import { createNativeEvent } from './createNativeEvent';
import { createEventReader } from './eventReader';
import { createIosEventWriter } from './iosEventWriter';
import { loadWriteTarget } from './loadWriteTarget';
import {
  assertWritable,
  createLocalNativeCalendar,
  listNativeCalendars,
  toDeviceCalendar,
} from './nativeCalendars';
import { toCalendarEvent } from './nativeEvents';
import { createTaskRunner, throwCalendarError } from './taskRunner';
import { assertSafeScope, assertSafeUpdate, requiresAllDaySeriesEndDate } from './writeGuards';

interface CalendarStoreDependencies extends Pick<AdapterContext, 'getTimeZone'> {
  storage: KeyValueStorage;
}

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return { status, canAskAgain };
}

/** Drops undefined fields, and a `calendarId` that would re-create `event` in its own calendar. */
function normalizeChanges(changes: EventChanges, event: CalendarEvent): EventChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) =>
        value !== undefined && !(name === 'calendarId' && value === event.calendarId),
    ),
  );
}

export function createCalendarStore(
  calendarModule: CalendarModule,
  platform: PlatformName,
  { storage, getTimeZone }: CalendarStoreDependencies,
): CalendarStore {
  const context = { calendarModule, platform, getTimeZone };
  const runTask = createTaskRunner(calendarModule);
  const createdSeriesLog = platform === 'android' ? openCreatedSeriesLog(storage) : undefined;
  const writer = createdSeriesLog
    ? createAndroidEventWriter(context, createdSeriesLog)
    : createIosEventWriter(context);

  function readTarget(event: CalendarEvent) {
    return runTask('command', () => loadWriteTarget(context, writer, event));
  }

  async function loadWritableTarget(event: CalendarEvent) {
    const target = await loadWriteTarget(context, writer, event);
    assertWritable(target.calendar, event.calendarId);
    return target;
  }

  return {
    ...createEventReader(context, runTask),
    requiresAllDaySeriesEndDate: requiresAllDaySeriesEndDate(platform),
    getPermission: () => calendarModule.getCalendarPermissions().then(toPermissionState),
    requestPermission: () => calendarModule.requestCalendarPermissions().then(toPermissionState),

    listCalendars: () =>
      runTask('command', async () => (await listNativeCalendars(context)).map(toDeviceCalendar)),

    createLocalCalendar: (title, color) =>
      runTask('command', async () =>
        toDeviceCalendar(await createLocalNativeCalendar(context, title, color)),
      ),

    getEventDetails: async (event) => (await readTarget(event)).details,

    createEvent: (newEvent) =>
      runTask('command', async () => {
        const event = toCalendarEvent(await createNativeEvent(context, newEvent), platform);
        if (newEvent.recurrence) await createdSeriesLog?.recordCreation(event.id);
        return event;
      }),

    updateEvent: (event, requestedChanges, scope) =>
      runTask('command', async () => {
        const target = await loadWritableTarget(event);
        const changes = normalizeChanges(requestedChanges, event);
        if (Object.keys(changes).length === 0) return;
        assertSafeUpdate(target.details, changes, scope);
        await writer.updateEvent(target, changes, scope);
      }),

    deleteEvent: (event, scope) =>
      runTask('command', async () => {
        const target = await loadWritableTarget(event);
        assertSafeScope(scope, target.details.deleteScopes);
        await writer.deleteEvent(target, scope);
      }),

    async openInCalendarApp(event) {
      if (platform === 'android') {
        // Android views the series row, which remains when the occurrence is gone.
        await runTask('command', async () =>
          (await calendarModule.getEvent(event.id)).openInCalendar({}),
        );
        return;
      }
      const { calendar, handle } = await readTarget(event);
      // On iOS the call settles when the system dialog closes, so it runs outside the queue.
      const dialogResult = calendar.allowsModifications
        ? handle.editInCalendar({})
        : handle.openInCalendar({});
      await dialogResult.catch((error: unknown) => throwCalendarError(calendarModule, error));
    },
  };
}
