import { addEntryEvents, deleteEntryEvents } from '@/app/datedEntries/entryEventWrites';

import { createCalendarHarness, DENTIST, PLATFORMS } from '../support/calendarHarness';
import { buildEntry } from '../support/datedEntries';

const ENTRIES = [
  buildEntry('2026-12-23', 'Winter break', { endDate: '2027-01-06', description: 'Provisional' }),
  buildEntry('2027-01-01', '', { names: { en: "New Year's Day", de: 'Neujahr' } }),
  buildEntry('2027-09-05', 'Chuseok'),
  buildEntry('2027-09-06', 'Chuseok'),
];
const DESCRIPTOR = { kind: 'school-holidays', regionCode: 'DE-BY', licenseNotice: 'ODbL' };

function buildAllDayEvent(title, startDate, endDate = startDate, fields = {}) {
  return { id: title, calendarId: 'family', title, startDate, endDate, allDay: true, ...fields };
}

describe.each(PLATFORMS)('%s', (platform) => {
  function createHarness(events = []) {
    const harness = createCalendarHarness(platform, events);
    const onProgress = jest.fn();
    return {
      ...harness,
      onProgress,
      addEvents: (language = 'en') =>
        addEntryEvents(
          harness.store,
          'family',
          { entries: ENTRIES, descriptor: DESCRIPTOR, language },
          onProgress,
        ),
      deleteEvents: (createdEvents) => deleteEntryEvents(harness.store, createdEvents, onProgress),
      getStoredTitles: () =>
        harness
          .getStoredEvents()
          .map(({ title }) => title)
          .sort(),
    };
  }

  test('creates free all-day events without reminders and reports the progress', async () => {
    const { addEvents, getStoredEvents, fake, onProgress } = createHarness();
    const { createdEvents, isComplete } = await addEvents('de');
    expect(isComplete).toBe(true);
    expect(getStoredEvents()).toMatchObject(
      ENTRIES.map(({ startDate, endDate, names }, index) => ({
        calendarId: 'family',
        title: names.de,
        allDay: true,
        startDate,
        endDate,
        notes: index === 0 ? 'Provisional\n\nODbL' : 'ODbL',
      })),
    );
    expect(createdEvents.map(({ id }) => fake.table.getRow(id))).toMatchObject(
      ENTRIES.map(() => ({ availability: 'free', alarms: [] })),
    );
    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 4 })),
    );
  });

  test.each(['en', 'de'])('a second run in language %s creates nothing', async (language) => {
    const { addEvents, getStoredEvents } = createHarness();
    await addEvents('en');
    expect(await addEvents(language)).toEqual({ createdEvents: [], isComplete: true });
    expect(getStoredEvents()).toHaveLength(4);
  });

  test('skips entries that an occurrence or a longer event with the same name covers', async () => {
    const { addEvents } = createHarness([
      buildAllDayEvent('new year’s day ', '2020-01-01', '2020-01-01', { rrule: 'FREQ=YEARLY' }),
      buildAllDayEvent('Chuseok', '2027-09-04', '2027-09-06'),
    ]);
    expect((await addEvents()).createdEvents).toMatchObject([{ title: 'Winter break' }]);
  });

  test('does not count a shorter event, a timed event or another calendar as a duplicate', async () => {
    const { addEvents } = createHarness([
      buildAllDayEvent('Winter break', '2026-12-23'),
      buildAllDayEvent('Neujahr', '2027-01-01', '2027-01-01', { calendarId: 'work' }),
      buildAllDayEvent('Chuseok', '2027-09-05T10:00', '2027-09-05T11:00', { allDay: false }),
    ]);
    expect((await addEvents()).createdEvents).toHaveLength(4);
  });

  test.each(['reject', 'rejectAfterEffect'])(
    'a second run completes the set after the fault %s on the third write',
    async (fault) => {
      const { addEvents, fake, getStoredTitles } = createHarness();
      let writeCount = 0;
      fake.setFaultSelector(({ kind }) =>
        kind === 'write' && ++writeCount === 3 ? fault : undefined,
      );
      expect(await addEvents()).toMatchObject({ createdEvents: [{}, {}], isComplete: false });
      expect((await addEvents()).isComplete).toBe(true);
      expect(getStoredTitles()).toEqual(['Chuseok', 'Chuseok', "New Year's Day", 'Winter break']);
    },
  );

  test('writes nothing if the existing events cannot be read', async () => {
    const { addEvents, fake } = createHarness();
    fake.setFaultSelector(({ name }) => (name.endsWith('listEvents') ? 'reject' : undefined));
    expect(await addEvents()).toEqual({ createdEvents: [], isComplete: false });
    expect(fake.getWriteCount()).toBe(0);
  });

  test('undo deletes only the created events, also if one is already deleted', async () => {
    const { addEvents, deleteEvents, fake, getStoredEvents } = createHarness([
      DENTIST,
      buildAllDayEvent('Neujahr', '2027-01-01'),
    ]);
    const initialEvents = getStoredEvents();
    const { createdEvents } = await addEvents();
    fake.deleteExternalEvent(createdEvents[0].id);
    expect(await deleteEvents(createdEvents)).toEqual([]);
    expect(getStoredEvents()).toEqual(initialEvents);
  });

  test('undo returns the events that it could not delete', async () => {
    const { addEvents, deleteEvents, fake, getStoredTitles } = createHarness();
    const { createdEvents } = await addEvents();
    fake.failNextWrite();
    const remainingEvents = await deleteEvents(createdEvents);
    expect(getStoredTitles()).toEqual(['Winter break']);
    expect(await deleteEvents(remainingEvents)).toEqual([]);
    expect(getStoredTitles()).toEqual([]);
  });
});
