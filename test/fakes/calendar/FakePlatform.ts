import type { DevCalendar } from '@/dev/DevScenario';
import type {
  CalendarModule,
  NativeCalendar,
  NativeEvent,
  NativeEventHandle,
  NativeEventInput,
} from '@/services/calendar/CalendarModule';

import type { CallSimulator } from './callSimulator';
import type { EventRow } from './eventRow';
import type { EventTable } from './eventTable';

export interface FakeSystem extends Pick<CallSimulator, 'runRead' | 'runWrite'> {
  table: EventTable;
  getCalendars: () => DevCalendar[];
  openedEventIds: string[];
}

/** The behaviour that differs between the modes. Only the handles' methods are asynchronous. */
export interface FakePlatform {
  describeCalendar: (
    calendar: DevCalendar,
  ) => Pick<NativeCalendar, 'source' | 'type' | 'isVisible'>;
  createCalendar: (
    details: NonNullable<Parameters<CalendarModule['createCalendar']>[0]>,
  ) => Pick<DevCalendar, 'accountName' | 'allowsModifications' | 'isLocalAccount'>;
  /** `caller` is `module` for the top-level `listEvents`. */
  listEvents: (
    calendarIds: string[],
    fromMs: number,
    toMs: number,
    caller: 'module' | 'calendar',
  ) => NativeEventHandle[];
  createEvent: (calendarId: string, input: NativeEventInput) => NativeEventHandle;
  getEvent: (eventId: string) => NativeEventHandle;
  deleteEvent: (...args: Parameters<CalendarModule['deleteEventAsync']>) => void;
  getSourcesSync: CalendarModule['getSourcesSync'];
}

/** The fields of `input` in `names` that are not undefined. Null clears a field. */
export function pickDefinedFields<Name extends keyof NativeEventInput>(
  input: NativeEventInput,
  names: Name[],
) {
  const entries = names.map((name) => [name, input[name]] as const);
  const definedEntries = entries.filter(([, value]) => value !== undefined);
  return Object.fromEntries(definedEntries) as Pick<NativeEventInput, Name>;
}

/** The fields that both modes report alike. Absent text is null, contrary to the declarations. */
export function getCommonFields(row: EventRow) {
  return {
    calendarId: row.calendarId,
    title: row.title,
    location: row.location ?? null,
    notes: row.notes ?? null,
    allDay: row.allDay,
    availability: row.availability ?? 'busy',
    status: row.status ?? 'confirmed',
  } as Pick<
    NativeEvent,
    'calendarId' | 'title' | 'location' | 'notes' | 'allDay' | 'availability' | 'status'
  >;
}

export function createCommonMethods(system: FakeSystem, eventId: string, row: EventRow) {
  const openEvent = () =>
    system.runRead('openInCalendar', () => system.openedEventIds.push(eventId));
  return {
    editInCalendar: openEvent,
    openInCalendar: openEvent,
    getAttendees: () =>
      system.runRead('getAttendees', () =>
        Array.from({ length: row.attendeeCount ?? 0 }, (_, index) => ({ name: `Guest ${index}` })),
      ),
  };
}
