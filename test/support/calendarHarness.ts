import type { DevCalendar, DevEvent } from '@/dev/DevScenario';
import type { CalendarEvent, EventTiming } from '@/domain/calendarEvent';
import type { EventDetails, NewEvent } from '@/domain/eventDetails';
import type { DateRange } from '@/domain/localDate';
import { createCalendarStore } from '@/services/calendar/createCalendarStore';
import type { PlatformName } from '@/services/platform';

import { createFakeCalendar } from '../fakes/calendar/createFakeCalendar';
import { toEventRow } from '../fakes/calendar/devEvents';
import { getSystemTimeZone, type EventRow } from '../fakes/calendar/eventRow';
import { createFakePermission } from '../fakes/fakePermission';
import { createFakeStorage } from '../fakes/fakeStorage';

export const PLATFORMS: PlatformName[] = ['ios', 'android'];

export function buildCalendar(id: string, fields: Partial<DevCalendar> = {}): DevCalendar {
  return {
    id,
    title: id,
    color: '#112233',
    accountName: 'alex',
    allowsModifications: true,
    ...fields,
  };
}

const CALENDARS = [
  buildCalendar('work'),
  buildCalendar('family'),
  buildCalendar('phone', { isLocalAccount: true }),
  buildCalendar('club', { allowsModifications: false }),
];
export const CALENDAR_IDS = CALENDARS.map(({ id }) => id);

export function buildRange(startDate: string, endDate = startDate): DateRange {
  return { startDate, endDate } as DateRange;
}

/** `start` and `end` are local times, as `YYYY-MM-DDTHH:mm`. */
export function buildTimed(start: string, end: string): EventTiming {
  return { kind: 'timed', startMs: Date.parse(start), endMs: Date.parse(end) };
}

export function buildAllDay(startDate: string, endDate = startDate): EventTiming {
  return { kind: 'allDay', ...buildRange(startDate, endDate) };
}

export function buildNewEvent(fields: Partial<NewEvent> = {}): NewEvent {
  const timing = buildTimed('2027-05-12T10:00', '2027-05-12T11:00');
  return {
    calendarId: 'work',
    title: 'New',
    location: '',
    notes: '',
    alarmOffsets: [],
    timing,
    ...fields,
  };
}

/** The input of undo and duplicate. */
export function buildCopy({ event, alarmOffsets, preservedFields }: EventDetails): NewEvent {
  return JSON.parse(JSON.stringify({ ...event, alarmOffsets, preservedFields }));
}

export const DENTIST: DevEvent = {
  id: 'dentist',
  calendarId: 'work',
  title: 'Dentist',
  startDate: '2027-05-12T10:00',
  endDate: '2027-05-12T11:00',
  location: 'Lindenstraße 8',
  notes: 'Check-up',
  alarmOffsets: [-15, -1440],
};

/** On 6, 8, 13, 15, 20 and 22 April. */
export const TRAINING: DevEvent = {
  id: 'training',
  calendarId: 'family',
  title: 'Training',
  startDate: '2027-04-06T16:00',
  endDate: '2027-04-06T17:00',
  rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6',
  alarmOffsets: [-30],
};

/** The real adapter over the fake module. An event may also have the fields of a stored row. */
export function createCalendarHarness(
  platform: PlatformName,
  events: (DevEvent & Partial<EventRow>)[] = [],
  { calendars = CALENDARS, zeroDigit = '0', storedRecords = {} } = {},
) {
  const permission = createFakePermission();
  const rows = events.map((event) => toEventRow(event, platform));
  const fake = createFakeCalendar({ platform, permission, calendars, rows, zeroDigit });
  const fakeStorage = createFakeStorage(storedRecords);
  const dependencies = { storage: fakeStorage.storage, getTimeZone: getSystemTimeZone };
  /** A second call simulates a restart of the app. */
  const createStore = () => createCalendarStore(fake.calendarModule, platform, dependencies);
  const store = createStore();

  function listEvents(startDate: string, endDate = startDate): Promise<CalendarEvent[]> {
    return store.listEvents(
      calendars.map(({ id }) => id),
      buildRange(startDate, endDate),
    );
  }

  async function getOnlyEvent(date: string): Promise<CalendarEvent> {
    const dayEvents = await listEvents(date);
    expect(dayEvents).toHaveLength(1);
    return dayEvents[0]!;
  }

  /** Reads the fake's own table, without the adapter. */
  const getStoredEvents = () => fake.getEvents('2027-01-01', '2027-12-31');

  return {
    store,
    createStore,
    fake,
    fakeStorage,
    permission,
    listEvents,
    getOnlyEvent,
    getStoredEvents,
  };
}
