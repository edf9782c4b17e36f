import type { RecurringEventOptions } from 'expo-calendar';

import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import type {
  NativeEvent,
  NativeEventHandle,
  NativeEventInput,
} from '@/services/calendar/CalendarModule';

import { createNativeError } from './callSimulator';
import { getSystemTimeZone, toOccurrence, type EventRow, type Occurrence } from './eventRow';
import {
  createCommonMethods,
  getCommonFields,
  pickDefinedFields,
  type FakePlatform,
  type FakeSystem,
} from './FakePlatform';
import { excludeOccurrence, formatRule, parseRule } from './series';

const SYNC_DELAY_MS = 60 * MINUTE_MS;

function assertAccepted(isAccepted: boolean, message: string): void {
  if (!isAccepted) throw createNativeError('ERR_UNEXPECTED', message);
}

/** `zeroDigit` is the digit zero of the device's locale, which the date formatter uses. */
export function createAndroidPlatform(system: FakeSystem, zeroDigit = '0'): FakePlatform {
  const { table } = system;
  const zeroCode = zeroDigit.charCodeAt(0);

  function formatDate(instantMs: number): string {
    const text = new Date(instantMs).toISOString();
    if (zeroDigit === '0') return text;
    return text.replace(/\d/g, (digit) => String.fromCharCode(zeroCode + Number(digit)));
  }

  function parseDate(value: string | Date): number {
    if (typeof value !== 'string') return value.getTime();
    const text = value.replace(/[^ -~]/g, (digit) => String(digit.charCodeAt(0) - zeroCode));
    assertAccepted(/T[\d:]{8}\.\d{3}Z$/.test(text), `Date "${value}" could not be parsed`);
    return Date.parse(text);
  }

  /** Ignores `calendarId` and `url`. The provider does not enforce a calendar's access level. */
  function applyInput(row: EventRow, input: NativeEventInput): EventRow {
    const { startDate, endDate, alarms, recurrenceRule, availability, allDay = row.allDay } = input;
    assertAccepted(
      ['busy', 'free', 'tentative'].includes(availability ?? 'busy'),
      `availability "${availability}" is not an EventAvailability`,
    );
    assertAccepted(
      (alarms ?? []).every(({ relativeOffset }) => relativeOffset !== undefined),
      'Every alarm requires relativeOffset',
    );
    // The provider truncates the times of an all-day row in UTC.
    const truncateTime = (timeMs: number) =>
      allDay ? Math.floor(timeMs / DAY_MS) * DAY_MS : timeMs;
    return {
      ...row,
      ...pickDefinedFields(input, ['title', 'location', 'notes', 'availability', 'accessLevel']),
      ...pickDefinedFields(input, ['timeZone', 'endTimeZone']),
      ...(alarms !== undefined && { alarms: alarms ?? [] }),
      ...(recurrenceRule !== undefined && {
        rrule: recurrenceRule ? formatRule(recurrenceRule, false) : undefined,
      }),
      allDay,
      startMs: truncateTime(startDate ? parseDate(startDate) : row.startMs),
      endMs: truncateTime(endDate ? parseDate(endDate) : row.endMs),
    };
  }

  function updateRow(rowId: string, input: NativeEventInput): void {
    const row = table.getRow(rowId);
    if (!row) throw createNativeError('ERR_UNEXPECTED', `Event "${rowId}" not found after update`);
    assertAccepted(!(row.rrule && input.endDate), 'A row cannot have both DTEND and DURATION');
    table.putRow(applyInput(row, input));
  }

  function cancelOccurrence(rowId: string, startMs: number): void {
    const row = table.getRow(rowId);
    if (!row) return;
    assertAccepted(row.rrule !== undefined, `Event "${rowId}" is not a series`);
    const calendar = system.getCalendars().find(({ id }) => id === row.calendarId);
    const isSynced = !calendar?.isLocalAccount && (row.syncedAtMs ?? 0) <= Date.now();
    // An exception to a series without a sync id hides all of its occurrences.
    if (isSynced) table.putRow(excludeOccurrence(row, startMs));
    else table.deleteRow(rowId);
  }

  function createHandle(
    occurrence: Occurrence,
    { futureEvents, instanceStartDate }: RecurringEventOptions = {},
  ): NativeEventHandle {
    const { row, startMs, endMs } = occurrence;
    const handle: NativeEventHandle = {
      ...getCommonFields(row),
      ...createCommonMethods(system, row.id, row),
      id: row.id,
      originalId: row.exceptionOf?.seriesId,
      startDate: formatDate(startMs),
      endDate: formatDate(endMs),
      timeZone: row.timeZone as string,
      endTimeZone: row.endTimeZone as string,
      accessLevel: (row.accessLevel ?? 'default') as NativeEvent['accessLevel'],
      alarms: row.alarms,
      recurrenceRule: row.rrule ? parseRule(row.rrule, false) : null,
      getOccurrenceSync: (options) => createHandle(occurrence, options),
      update: (input) => system.runWrite('update', () => updateRow(row.id, input)),
      delete: () =>
        system.runWrite('delete', () => {
          if (futureEvents || !instanceStartDate) {
            table.deleteRow(row.id);
          } else {
            const isInteger =
              typeof instanceStartDate === 'string' && /^\d+$/.test(instanceStartDate);
            assertAccepted(isInteger, 'instanceStartDate is not an integer');
            cancelOccurrence(row.id, Number(instanceStartDate));
          }
          Object.assign(handle, { id: null, startDate: null, endDate: null });
        }),
    };
    return handle;
  }

  return {
    describeCalendar: ({ accountName, isLocalAccount = false, isHiddenBySystem }) => ({
      source: { name: accountName, type: isLocalAccount ? 'LOCAL' : 'com.example', isLocalAccount },
      isVisible: !isHiddenBySystem,
    }),

    createCalendar({ source, name, accessLevel, ...details }) {
      if (!source || !name) throw createNativeError('ERR_UNEXPECTED', 'source or name is missing');
      const { allowedReminders, allowedAvailabilities, allowedAttendeeTypes } = details;
      assertAccepted(
        [allowedReminders, allowedAvailabilities, allowedAttendeeTypes].every(
          (list) => list?.length,
        ),
        'An empty allowed… list is written as NULL, on which getCalendars throws',
      );
      return {
        accountName: source.name,
        isLocalAccount: source.isLocalAccount,
        allowsModifications: ['contributor', 'editor', 'owner', 'root'].includes(accessLevel ?? ''),
      };
    },

    listEvents(calendarIds, fromMs, toMs, caller) {
      const visibleIds = system
        .getCalendars()
        .filter(({ isHiddenBySystem }) => !isHiddenBySystem)
        .map(({ id }) => id)
        .filter((id) => calendarIds.length === 0 || calendarIds.includes(id));
      const overrides: Partial<NativeEventHandle> =
        caller === 'calendar'
          ? { alarms: [] }
          : { update: () => Promise.reject(new Error('update received 1 argument, expected 2')) };
      return table
        .listOccurrences(fromMs, toMs)
        .filter(({ row }) => visibleIds.includes(row.calendarId))
        .map((occurrence) => Object.assign(createHandle(occurrence), overrides));
    },

    createEvent(calendarId, input) {
      const rule = input.recurrenceRule;
      assertAccepted(
        !(input.allDay && rule && !rule.endDate && !rule.occurrence),
        'The duration of an all-day series cannot be PT…S',
      );
      assertAccepted(!rule?.endDate || zeroDigit === '0', 'UNTIL must have ASCII digits');
      const timeZone = getSystemTimeZone();
      const emptyRow = { calendarId, title: null, allDay: false, startMs: 0, endMs: 0, alarms: [] };
      const row = applyInput({ ...emptyRow, id: '', timeZone, endTimeZone: timeZone }, input);
      const syncedAtMs = Date.now() + SYNC_DELAY_MS;
      return createHandle(
        toOccurrence(table.putRow({ ...row, id: table.generateId(), syncedAtMs })),
      );
    },

    getEvent(eventId) {
      const row = table.getRow(eventId);
      if (!row) throw new TypeError('Object.setPrototypeOf called on null or undefined');
      // A series row has DURATION instead of DTEND, and the module then reports its start as its end.
      const isSeries = row.rrule ?? row.extraStartsMs;
      return createHandle({ row, startMs: row.startMs, endMs: isSeries ? row.startMs : row.endMs });
    },

    // The module ignores `futureEvents`.
    deleteEvent(eventId, { instanceStartDate } = {}) {
      if (instanceStartDate) return cancelOccurrence(eventId, parseDate(instanceStartDate));
      if (table.getRow(eventId)) return table.deleteRow(eventId);
      throw createNativeError('E_EVENT_NOT_DELETED', `Event "${eventId}" could not be deleted`);
    },

    getSourcesSync() {
      throw createNativeError('ERR_UNAVAILABLE', 'getSourcesSync is not available on android');
    },
  };
}
