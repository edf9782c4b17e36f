import type { Alarm, CalendarType } from 'expo-calendar';

import { DAY_MS, getUtcMidnightMs, toInstantMs, toLocalDate, toUtcDate } from '@/domain/localDate';
import type {
  NativeEvent,
  NativeEventHandle,
  NativeEventInput,
} from '@/services/calendar/CalendarModule';

import { createNativeError } from './callSimulator';
import { toOccurrence, type EventRow, type Occurrence } from './eventRow';
import {
  createCommonMethods,
  getCommonFields,
  pickDefinedFields,
  type FakePlatform,
  type FakeSystem,
} from './FakePlatform';
import { removeOccurrence, saveOccurrence, type Span } from './iosSpans';
import { convertUntil, formatRule, parseRule } from './series';

const MAX_QUERY_MS = 1461 * DAY_MS;
const LOCAL_SOURCE = { id: 'local-source', type: 'local', name: 'On My iPhone' };

/** An all-day event runs from local midnight to 23:59:59 of its last day. */
function getReportedBounds({ row, startMs, endMs }: Occurrence) {
  if (!row.allDay) return { startMs, endMs };
  return {
    startMs: toInstantMs(toUtcDate(startMs), 0),
    endMs: toInstantMs(toUtcDate(endMs), 0) - 1000,
  };
}

function getFields(occurrence: Occurrence): NativeEvent {
  const { row } = occurrence;
  const { startMs, endMs } = getReportedBounds(occurrence);
  const startDate = new Date(startMs).toISOString();
  return {
    ...getCommonFields(row),
    id: row.exceptionOf?.seriesId ?? row.id,
    isDetached: row.exceptionOf !== undefined,
    startDate,
    endDate: new Date(endMs).toISOString(),
    originalStartDate: row.exceptionOf
      ? new Date(row.exceptionOf.startMs).toISOString()
      : startDate,
    // A localized abbreviation, not a zone id.
    timeZone: 'MEZ',
    url: row.url ? decodeURIComponent(row.url) : undefined,
    alarms: (row.alarms.length > 0 ? row.alarms : null) as Alarm[],
    recurrenceRule: row.rrule ? parseRule(convertUntil(row.rrule, row.allDay, false), true) : null,
  };
}

/** The module reports coordinates as `coord` but accepts only `coords`. */
function toStoredAlarm({ absoluteDate, relativeOffset = 0, structuredLocation }: Alarm): Alarm {
  return {
    ...(absoluteDate ? { absoluteDate, relativeOffset: 0 } : { relativeOffset }),
    ...(structuredLocation?.coords && { structuredLocation }),
  };
}

function applyInput(occurrence: Occurrence, input: NativeEventInput): EventRow {
  const { row } = occurrence;
  const { timeZone, alarms, recurrenceRule, allDay = row.allDay } = input;
  if (timeZone && !/^(UTC|GMT)$|\//.test(timeZone)) {
    throw createNativeError('ERR_INVALID_TIME_ZONE', `timeZone "${timeZone}" is not a zone id`);
  }
  const currentBounds = getReportedBounds(occurrence);
  const startMs = new Date(input.startDate ?? currentBounds.startMs).getTime();
  const endMs = new Date(input.endDate ?? currentBounds.endMs).getTime();
  if (!(startMs <= endMs)) throw createNativeError('ERR_UNEXPECTED', 'endDate is before startDate');
  const dayBounds = {
    startMs: getUtcMidnightMs(toLocalDate(startMs)),
    endMs: getUtcMidnightMs(toLocalDate(endMs)) + DAY_MS,
  };
  // The dates are set before the flag, so an event that was all-day rounds them to whole days.
  const timedBounds = row.allDay ? getReportedBounds({ row, ...dayBounds }) : { startMs, endMs };
  return {
    ...row,
    ...pickDefinedFields(input, ['calendarId', 'title', 'location', 'notes', 'url']),
    ...pickDefinedFields(input, ['availability', 'timeZone']),
    ...(alarms !== undefined && { alarms: (alarms ?? []).map(toStoredAlarm) }),
    rrule: row.rrule && convertUntil(row.rrule, row.allDay, allDay),
    ...(recurrenceRule !== undefined && {
      rrule: recurrenceRule
        ? convertUntil(formatRule(recurrenceRule, true), false, allDay)
        : undefined,
    }),
    ...(allDay ? dayBounds : timedBounds),
    allDay,
  };
}

/** Without the JavaScript wrapper, `update` is not told which fields are null. */
function omitWrapper(handle: NativeEventHandle): NativeEventHandle {
  const { update } = handle;
  handle.update = (input) =>
    update(Object.fromEntries(Object.entries(input).filter(([, value]) => value !== null)));
  return handle;
}

export function createIosPlatform(system: FakeSystem): FakePlatform {
  const { table } = system;

  function assertWritable({ calendarId }: EventRow): void {
    if (system.getCalendars().find(({ id }) => id === calendarId)?.allowsModifications) return;
    throw createNativeError('ERR_UNEXPECTED', `Calendar "${calendarId}" is read-only`);
  }

  function listOccurrences(calendarIds: string[], fromMs: number, toMs: number): Occurrence[] {
    return table.listOccurrences(fromMs - DAY_MS, toMs + DAY_MS).filter((occurrence) => {
      const { startMs, endMs } = getReportedBounds(occurrence);
      return calendarIds.includes(occurrence.row.calendarId) && startMs <= toMs && endMs >= fromMs;
    });
  }

  function listOccurrencesAt({ calendarId }: EventRow, startDate: string | Date): Occurrence[] {
    const startMs = new Date(startDate).getTime();
    return listOccurrences([calendarId], startMs, startMs).filter(
      (occurrence) => getReportedBounds(occurrence).startMs === startMs,
    );
  }

  function reloadForWrite({ row: { id }, startMs }: Occurrence): Occurrence {
    const row = table.getRow(id);
    if (!row) throw createNativeError('ERR_EVENT_NOT_FOUND', `Event "${id}" does not exist`);
    assertWritable(row);
    return toOccurrence(row, row.rrule ? startMs : row.startMs);
  }

  function createHandle(occurrence: Occurrence, span: Span = 'thisEvent'): NativeEventHandle {
    const fields = getFields(occurrence);
    const handle: NativeEventHandle = {
      ...fields,
      ...createCommonMethods(system, fields.id, occurrence.row),
      getOccurrenceSync({ futureEvents, instanceStartDate = handle.startDate }) {
        // The lookup compares only the start, so it can return an unrelated event.
        const match =
          instanceStartDate === handle.startDate
            ? occurrence
            : listOccurrencesAt(occurrence.row, instanceStartDate)[0];
        if (!match) throw createNativeError('ERR_EVENT_NOT_FOUND', 'No event at instanceStartDate');
        return createHandle(match, futureEvents ? 'futureEvents' : 'thisEvent');
      },
      update: (input) =>
        system.runWrite('update', () => {
          const current = reloadForWrite(occurrence);
          const editedRow = applyInput(current, input);
          assertWritable(editedRow);
          occurrence = saveOccurrence(table, current, editedRow, span);
          Object.assign(handle, getFields(occurrence));
        }),
      delete: () =>
        system.runWrite('delete', () => {
          if (!table.getRow(occurrence.row.id)) return;
          removeOccurrence(table, reloadForWrite(occurrence), span);
          Object.assign(handle, { id: null, startDate: null, endDate: null });
        }),
    };
    return handle;
  }

  return {
    describeCalendar({ accountName, isLocalAccount, isBirthdayCalendar }) {
      const accountType = isLocalAccount ? 'local' : 'caldav';
      const type = (isBirthdayCalendar ? 'birthdays' : accountType) as CalendarType;
      return { source: { name: accountName, type }, type };
    },

    createCalendar({ entityType, sourceId }) {
      const isLocalAccount = sourceId === LOCAL_SOURCE.id;
      const defaultCalendar = system
        .getCalendars()
        .find((calendar) => calendar.allowsModifications);
      const accountName = isLocalAccount ? LOCAL_SOURCE.name : defaultCalendar?.accountName;
      if (!entityType || accountName === undefined) {
        throw createNativeError('ERR_UNEXPECTED', 'entityType or the source is missing');
      }
      return { accountName, isLocalAccount, allowsModifications: true };
    },

    listEvents(calendarIds, fromMs, toMs, caller) {
      const allIds = system.getCalendars().map(({ id }) => id);
      const matchingIds = allIds.filter((id) => calendarIds.includes(id));
      const queriedIds = matchingIds.length > 0 ? matchingIds : allIds;
      const occurrences = listOccurrences(
        queriedIds,
        fromMs,
        Math.min(toMs, fromMs + MAX_QUERY_MS),
      );
      const handles = occurrences.map((occurrence) => createHandle(occurrence));
      return caller === 'module' ? handles.map(omitWrapper) : handles;
    },

    createEvent(calendarId, input) {
      const emptyRow = { calendarId, title: null, allDay: false, startMs: 0, endMs: 0, alarms: [] };
      const row = applyInput(toOccurrence({ ...emptyRow, id: '' }), input);
      assertWritable(row);
      return createHandle(toOccurrence(table.putRow({ ...row, id: table.generateId() })));
    },

    getEvent(eventId) {
      const message = `"${eventId}" is a calendarItemIdentifier, not an eventIdentifier`;
      throw createNativeError('ERR_EVENT_NOT_FOUND', message);
    },

    // A missing event resolves as a success.
    deleteEvent(eventId, { futureEvents, instanceStartDate } = {}) {
      const row = table.getRow(eventId);
      if (!row) return;
      assertWritable(row);
      const occurrence = instanceStartDate
        ? listOccurrencesAt(row, instanceStartDate).find((other) => other.row === row)
        : toOccurrence(row);
      if (!occurrence) return;
      removeOccurrence(table, occurrence, futureEvents ? 'futureEvents' : 'thisEvent');
    },

    getSourcesSync: () => [LOCAL_SOURCE],
  };
}
