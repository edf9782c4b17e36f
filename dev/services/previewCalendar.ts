import { get, getMany, keys, set } from 'idb-keyval';

import type { DevCalendar } from '@/dev/DevScenario';
import type { PreviewContext } from '@/dev/PreviewContext';
import { createCalendarObserver } from '@/services/calendar/createCalendarObserver';
import { createCalendarStore } from '@/services/calendar/createCalendarStore';
import { createFakeCalendar } from '@/test/fakes/calendar/createFakeCalendar';
import { toEventRow } from '@/test/fakes/calendar/devEvents';
import { getSystemTimeZone, type EventRow } from '@/test/fakes/calendar/eventRow';
import type { EventTableOptions } from '@/test/fakes/calendar/eventTable';
import { createSeededRandom } from '@/test/fakes/calendar/seededRandom';

const INITIAL_ROWS_KEY = 'calendar:initialRows';
const CHANGED_ROW_PREFIX = 'calendar:changedRow:';

async function loadInitialRows({ scenario, platform, systemStore }: PreviewContext) {
  const storedRows = await get<EventRow[]>(INITIAL_ROWS_KEY, systemStore);
  if (storedRows) return storedRows;
  const rows = (scenario.events ?? []).map((event) => toEventRow(event, platform));
  await set(INITIAL_ROWS_KEY, rows, systemStore);
  return rows;
}

/** The scenario's rows are stored once. Each later change has its own key, with null for a delete. */
async function loadEventTable(context: PreviewContext): Promise<EventTableOptions> {
  const { systemStore } = context;
  const initialRows = await loadInitialRows(context);
  const changedKeys = new Set(
    (await keys<string>(systemStore)).filter((key) => key.startsWith(CHANGED_ROW_PREFIX)),
  );
  const changedRows = await getMany<EventRow | null>([...changedKeys], systemStore);
  return {
    rows: [
      ...initialRows.filter(({ id }) => !changedKeys.has(CHANGED_ROW_PREFIX + id)),
      ...changedRows.flatMap((row) => row ?? []),
    ],
    isIdReserved: (rowId) => changedKeys.has(CHANGED_ROW_PREFIX + rowId),
    onRowChange: (rowId, row) => void set(CHANGED_ROW_PREFIX + rowId, row, systemStore),
  };
}

export async function createPreviewCalendar(context: PreviewContext) {
  const { scenario, platform, permissions, storage, systemStore } = context;
  // The key includes `scenario.calendars`, so a changed scenario overrides the stored list.
  const calendarsKey = `calendar:calendars:${JSON.stringify(scenario.calendars)}`;
  const [tableOptions, storedCalendars] = await Promise.all([
    loadEventTable(context),
    get<DevCalendar[]>(calendarsKey, systemStore),
  ]);
  // IndexedDB queues a read behind the pending writes to the same store.
  const waitForCommit = () => get(calendarsKey, systemStore).then(() => undefined);

  /** The result applies `applyChange` synchronously, and resolves once a reload would keep it. */
  function addCommit<Arguments extends unknown[]>(applyChange: (...args: Arguments) => void) {
    return (...args: Arguments) => {
      applyChange(...args);
      return waitForCommit();
    };
  }

  const fake = createFakeCalendar({
    ...tableOptions,
    platform,
    waitForCommit,
    permission: permissions.calendar,
    calendars: storedCalendars ?? scenario.calendars,
    onCalendarsChange: (calendars) => void set(calendarsKey, calendars, systemStore),
  });
  fake.setLatency(scenario.latencyMs ?? 0);

  const controls = {
    getEvents: fake.getEvents,
    failNextWrite: fake.failNextWrite,
    failNextRead: fake.failNextRead,
    addExternalEvent: addCommit(fake.addExternalEvent),
    updateExternalEvent: addCommit(fake.updateExternalEvent),
    deleteExternalEvent: addCommit(fake.deleteExternalEvent),
    setCalendars: addCommit(fake.setCalendars),
    setCalendarLatency: fake.setLatency,
    /** Makes each module call reject with the probability `rate`, from 0 to 1. */
    setCalendarFailureRate: (rate: number, seed = 1) => {
      const getRandom = createSeededRandom(seed);
      fake.setFaultSelector(() => (getRandom() < rate ? 'reject' : undefined));
    },
    getCalendarReadCount: fake.getReadCount,
    /** The events that were opened in the system's calendar app. */
    getOpenedEventIds: fake.getOpenedEventIds,
    takeCalendarModuleTimeMs: fake.takeModuleTimeMs,
  };
  return {
    calendarStore: createCalendarStore(fake.calendarModule, platform, {
      storage,
      getTimeZone: getSystemTimeZone,
    }),
    calendarObserver: createCalendarObserver(
      scenario.hasCalendarObserver === false ? null : fake.observerModule,
    ),
    controls,
  };
}
