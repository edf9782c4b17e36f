import { getSafeEditScopes } from '@/domain/eventDetails';
import { DAY_MS } from '@/domain/localDate';
import {
  buildAllDay,
  buildNewEvent,
  buildTimed,
  createCalendarHarness,
  PLATFORMS,
  TRAINING,
} from '@/test/support/calendarHarness';

const ALL_DAYS = [6, 8, 13, 15, 20, 22];

function createSeriesHarness(platform, fields = {}, otherEvents = []) {
  const harness = createCalendarHarness(platform, [...otherEvents, { ...TRAINING, ...fields }]);
  const listDays = (title = 'Training') =>
    harness
      .getStoredEvents()
      .filter((event) => event.title === title)
      .map(({ startDate }) => new Date(startDate).getDate());
  return { ...harness, listDays };
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('a series on %s', (platform) => {
  test('deleting the 13th keeps the other five in one series', async () => {
    const { store, getOnlyEvent, listDays, getStoredEvents } = createSeriesHarness(platform);
    await store.deleteEvent(await getOnlyEvent('2027-04-13'), 'single');
    expect(listDays()).toEqual([6, 8, 15, 20, 22]);
    for (const event of getStoredEvents()) {
      expect(event).toMatchObject({ id: 'training', rrule: TRAINING.rrule, alarmOffsets: [-30] });
    }
  });

  test('moving the 15th to 17:00 changes one of six entries', async () => {
    const { store, getOnlyEvent, getStoredEvents } = createSeriesHarness(platform);
    const previousEvents = getStoredEvents();
    const timing = buildTimed('2027-04-15T17:00', '2027-04-15T18:00');
    await store.updateEvent(await getOnlyEvent('2027-04-15'), { timing }, 'single');
    expect(getStoredEvents().toSpliced(3, 1)).toEqual(previousEvents.toSpliced(3, 1));
    expect(await store.getEventDetails(await getOnlyEvent('2027-04-15'))).toMatchObject({
      event: { title: 'Training', timing },
      alarmOffsets: [-30],
    });
  });

  test('an occurrence moved onto another one stays distinct from it', async () => {
    const { store, getOnlyEvent, listEvents } = createSeriesHarness(platform);
    const { timing } = await getOnlyEvent('2027-04-15');
    await store.updateEvent(await getOnlyEvent('2027-04-13'), { timing, title: 'Moved' }, 'single');
    const events = await listEvents('2027-04-15');
    expect(new Set(events.map(({ key }) => key)).size).toBe(2);
    await store.deleteEvent(
      events.find(({ title }) => title === 'Moved'),
      'single',
    );
    expect(await getOnlyEvent('2027-04-15')).toMatchObject({ title: 'Training' });
  });

  test('a write does not reach an unrelated event with the same start', async () => {
    const otherEvent = {
      id: 'other',
      calendarId: 'family',
      title: 'Other',
      startDate: '2027-04-13T16:00',
      endDate: '2027-04-13T17:00',
    };
    const { store, listEvents, listDays } = createSeriesHarness(platform, {}, [otherEvent]);
    const events = await listEvents('2027-04-13');
    await store.deleteEvent(
      events.find(({ id }) => id === 'training'),
      'single',
    );
    expect([listDays(), listDays('Other')]).toEqual([[6, 8, 15, 20, 22], [13]]);
  });

  test('renaming the series keeps its dates, rule, alarms and attendees', async () => {
    const { store, getOnlyEvent, getStoredEvents } = createSeriesHarness(platform, {
      attendeeCount: 2,
    });
    const expected = getStoredEvents().map((event) => ({ ...event, title: 'Practice' }));
    await store.updateEvent(await getOnlyEvent('2027-04-15'), { title: 'Practice' }, 'series');
    expect(getStoredEvents()).toEqual(expected);
  });

  test('renaming the series reaches a first occurrence on a leap day years ago', async () => {
    const { store, getOnlyEvent } = createSeriesHarness(platform, {
      allDay: true,
      startDate: '2012-02-29',
      endDate: '2012-02-29',
      rrule: 'FREQ=YEARLY',
    });
    await store.updateEvent(await getOnlyEvent('2028-02-29'), { title: 'Leap day' }, 'series');
    expect(await getOnlyEvent('2012-02-29')).toMatchObject({ id: 'training', title: 'Leap day' });
  });

  test('deleting the series removes past and future occurrences', async () => {
    const { store, getOnlyEvent, listDays } = createSeriesHarness(platform);
    await store.deleteEvent(await getOnlyEvent('2027-04-15'), 'series');
    expect(listDays()).toEqual([]);
  });

  test('an occurrence cannot change its calendar', async () => {
    const { store, fake, getOnlyEvent } = createSeriesHarness(platform);
    await expect(
      store.updateEvent(await getOnlyEvent('2027-04-15'), { calendarId: 'work' }, 'single'),
    ).rejects.toMatchObject({ code: 'unsafeWrite' });
    expect(fake.getWriteCount()).toBe(0);
  });

  test.each(['single', 'series'])(
    'a delete of scope %s without effect is reported',
    async (scope) => {
      const { store, fake, getOnlyEvent, listDays } = createSeriesHarness(platform);
      fake.setFaultSelector(({ kind }) => (kind === 'write' ? 'ignore' : undefined));
      await expect(
        store.deleteEvent(await getOnlyEvent('2027-04-13'), scope),
      ).rejects.toMatchObject({ code: 'platformFailure' });
      expect(listDays()).toEqual(ALL_DAYS);
    },
  );

  test('a new series keeps its wall-clock time all year and includes its end date', async () => {
    const { store, getStoredEvents } = createCalendarHarness(platform);
    const recurrence = { frequency: 'weekly', interval: 2, endDate: '2027-12-20' };
    const timing = buildTimed('2027-01-04T23:30', '2027-01-04T23:45');
    const event = await store.createEvent(buildNewEvent({ timing, recurrence }));
    const times = getStoredEvents().map(({ startDate }) =>
      new Date(startDate).toTimeString().slice(0, 5),
    );
    expect(times).toEqual(Array(26).fill('23:30'));
    expect(await store.getEventDetails(event)).toMatchObject({
      event: { seriesRole: 'occurrence', timing },
      recurrence,
    });
  });

  test('a new all-day series ends on its end date', async () => {
    const { store, getStoredEvents } = createCalendarHarness(platform);
    const recurrence = { frequency: 'daily', interval: 1, endDate: '2027-05-14' };
    const event = await store.createEvent(
      buildNewEvent({ timing: buildAllDay('2027-05-12'), recurrence }),
    );
    expect(getStoredEvents().map(({ startDate }) => startDate)).toEqual([
      '2027-05-12',
      '2027-05-13',
      '2027-05-14',
    ]);
    expect((await store.getEventDetails(event)).recurrence).toEqual(recurrence);
  });

  test('deleting one day of an all-day series keeps the others', async () => {
    const { store, getOnlyEvent, getStoredEvents } = createSeriesHarness(platform, {
      allDay: true,
      startDate: '2027-05-12',
      endDate: '2027-05-12',
      rrule: 'FREQ=DAILY;COUNT=3',
    });
    await store.deleteEvent(await getOnlyEvent('2027-05-13'), 'single');
    expect(getStoredEvents().map(({ startDate }) => startDate)).toEqual([
      '2027-05-12',
      '2027-05-14',
    ]);
  });

  test.each([
    { frequency: 'daily', interval: 1, endDate: '2027-05-11' },
    { frequency: 'daily', interval: 0 },
  ])('the rule %j is refused', async (recurrence) => {
    const { store, fake } = createCalendarHarness(platform);
    await expect(store.createEvent(buildNewEvent({ recurrence }))).rejects.toMatchObject({
      code: 'unsafeWrite',
    });
    expect(fake.getWriteCount()).toBe(0);
  });

  test('a rule that ends before the start time reports the previous date', async () => {
    const until = new Date('2027-04-22T01:59:59').toISOString().replace(/[-:]|\.000/g, '');
    const { store, getOnlyEvent } = createSeriesHarness(platform, {
      rrule: `FREQ=DAILY;UNTIL=${until}`,
    });
    const { recurrence } = await store.getEventDetails(await getOnlyEvent('2027-04-21'));
    expect(recurrence).toEqual({ frequency: 'daily', interval: 1, endDate: '2027-04-21' });
  });
});

describe('a series on ios only', () => {
  test('offers every scope, and one for an exception', async () => {
    const { store, getOnlyEvent } = createSeriesHarness('ios');
    const event = await getOnlyEvent('2027-04-13');
    expect(await store.getEventDetails(event)).toMatchObject({
      textEditScopes: ['single', 'following', 'series'],
      scheduleEditScopes: ['single', 'following'],
      deleteScopes: ['single', 'following', 'series'],
    });
    await store.updateEvent(event, { title: 'Match' }, 'single');
    expect(await store.getEventDetails(await getOnlyEvent('2027-04-13'))).toMatchObject({
      event: { seriesRole: 'exception' },
      textEditScopes: ['single'],
      deleteScopes: ['single'],
    });
  });

  test('"following" edits and deletes keep the earlier occurrences', async () => {
    const { store, getOnlyEvent, listDays } = createSeriesHarness('ios');
    const timing = buildTimed('2027-04-13T18:00', '2027-04-13T19:00');
    await store.updateEvent(
      await getOnlyEvent('2027-04-13'),
      { title: 'Late', timing },
      'following',
    );
    expect([listDays(), listDays('Late')]).toEqual([
      [6, 8],
      [13, 15, 20, 22],
    ]);
    expect((await getOnlyEvent('2027-04-22')).timing).toEqual(
      buildTimed('2027-04-22T18:00', '2027-04-22T19:00'),
    );
    await store.deleteEvent(await getOnlyEvent('2027-04-20'), 'following');
    expect([listDays(), listDays('Late')]).toEqual([
      [6, 8],
      [13, 15],
    ]);
  });

  test('a rule with named weekdays allows a new date for one occurrence only', async () => {
    const { store, fake, getOnlyEvent } = createSeriesHarness('ios');
    const details = await store.getEventDetails(await getOnlyEvent('2027-04-13'));
    const changes = { timing: buildTimed('2027-04-14T16:00', '2027-04-14T17:00') };
    expect(getSafeEditScopes(details, changes)).toEqual(['single']);
    await expect(store.updateEvent(details.event, changes, 'following')).rejects.toMatchObject({
      code: 'unsafeWrite',
    });
    expect(fake.getWriteCount()).toBe(0);
  });
});

describe('a series on android only', () => {
  const extraStartsMs = [Date.parse('2027-04-13T16:00')];
  const exceptionOf = { seriesId: 'series', startMs: 0 };

  test.each([
    ['a synced series', {}, ['single', 'series'], ['single'], ['single', 'series']],
    ['a series with attendees', { attendeeCount: 1 }, ['series'], [], ['single', 'series']],
    ['a local series', { calendarId: 'phone' }, ['series'], [], ['series']],
    ['an RDATE series', { rrule: undefined, extraStartsMs }, [], [], []],
    [
      'an RDATE series without a duration',
      { rrule: undefined, extraStartsMs, endDate: '2027-04-06T16:00' },
      [],
      [],
      [],
    ],
    ['an exception', { rrule: undefined, exceptionOf }, ['single'], ['single'], []],
  ])(
    '%s refuses every scope that it does not offer',
    async (_name, fields, textEditScopes, scheduleEditScopes, deleteScopes) => {
      const { store, fake, getOnlyEvent } = createSeriesHarness('android', fields);
      const event = await getOnlyEvent('2027-04-06');
      expect(await store.getEventDetails(event)).toMatchObject({
        textEditScopes,
        scheduleEditScopes,
        deleteScopes,
      });
      const writes = [
        [textEditScopes, (scope) => store.updateEvent(event, { title: 'Match' }, scope)],
        [scheduleEditScopes, (scope) => store.updateEvent(event, { alarmOffsets: [] }, scope)],
        [scheduleEditScopes, (scope) => store.updateEvent(event, { timing: event.timing }, scope)],
        [deleteScopes, (scope) => store.deleteEvent(event, scope)],
      ];
      for (const [safeScopes, runWrite] of writes) {
        for (const scope of ['single', 'following', 'series']) {
          if (safeScopes.includes(scope)) continue;
          await expect(runWrite(scope)).rejects.toMatchObject({ code: 'unsafeWrite' });
        }
      }
      expect(fake.getWriteCount()).toBe(0);
    },
  );

  test('an all-day series needs an end date', async () => {
    const { store } = createCalendarHarness('android');
    const recurrence = { frequency: 'yearly', interval: 1 };
    expect(store.requiresAllDaySeriesEndDate).toBe(true);
    await expect(
      store.createEvent(buildNewEvent({ timing: buildAllDay('2027-05-12'), recurrence })),
    ).rejects.toMatchObject({ code: 'unsafeWrite' });
  });

  test('occurrences that vanish from an unsynced series are reported, and the copy stays', async () => {
    const { store, getOnlyEvent, listDays } = createSeriesHarness('android', {
      syncedAtMs: Infinity,
    });
    await expect(
      store.updateEvent(await getOnlyEvent('2027-04-13'), { title: 'Match' }, 'single'),
    ).rejects.toMatchObject({ code: 'occurrencesMissing' });
    expect(listDays('Match')).toEqual([13]);
  });

  test('the series opens in the calendar app after its occurrence was deleted', async () => {
    const { store, fake, getOnlyEvent } = createSeriesHarness('android');
    const event = await getOnlyEvent('2027-04-13');
    await store.deleteEvent(event, 'single');
    await store.openInCalendarApp(event);
    expect(fake.getOpenedEventIds()).toEqual([event.id]);
  });

  test('"single" is withheld for a day after the creation, also after a restart', async () => {
    const { store, createStore } = createCalendarHarness('android');
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    const event = await store.createEvent(
      buildNewEvent({ recurrence: { frequency: 'daily', interval: 1 } }),
    );
    nowSpy.mockReturnValue(DAY_MS - 1);
    expect((await createStore().getEventDetails(event)).deleteScopes).toEqual(['series']);
    nowSpy.mockReturnValue(DAY_MS);
    expect((await createStore().getEventDetails(event)).deleteScopes).toEqual(['single', 'series']);
  });
});
