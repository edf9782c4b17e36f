import {
  buildCalendar,
  buildNewEvent,
  buildRange,
  buildTimed,
  CALENDAR_IDS,
  createCalendarHarness,
  DENTIST,
  PLATFORMS,
  TRAINING,
} from '@/test/support/calendarHarness';

const SPRING = buildRange('2027-04-01', '2027-05-31');

describe.each(PLATFORMS)('reads on %s', (platform) => {
  test('lists calendars with their flags and defaults', async () => {
    const calendars = [
      buildCalendar('bare', { title: null, color: null, allowsModifications: false }),
      buildCalendar('flagged', { isHiddenBySystem: true, isBirthdayCalendar: true }),
    ];
    const { store } = createCalendarHarness(platform, [], { calendars });
    expect(await store.listCalendars()).toEqual([
      {
        ...calendars[0],
        title: 'alex',
        color: '#808080',
        isHiddenBySystem: false,
        isBirthdayCalendar: false,
      },
      {
        ...calendars[1],
        isHiddenBySystem: platform === 'android',
        isBirthdayCalendar: platform === 'ios',
      },
    ]);
  });

  test('creates a writable local calendar on a device without calendars', async () => {
    const { store } = createCalendarHarness(platform, [], { calendars: [] });
    const calendar = await store.createLocalCalendar('Weekleaf', '#189A63');
    expect(calendar).toMatchObject({
      title: 'Weekleaf',
      color: '#189A63',
      allowsModifications: true,
    });
    const event = await store.createEvent(buildNewEvent({ calendarId: calendar.id }));
    expect(await store.listEvents([calendar.id], SPRING)).toEqual([event]);
  });

  test.each(['listEvents', 'scanEvents'])(
    '%s returns only the requested calendars',
    async (methodName) => {
      const { store } = createCalendarHarness(platform, [DENTIST, TRAINING]);
      expect(await store[methodName]([], SPRING)).toEqual([]);
      expect(await store[methodName](['removed'], SPRING)).toEqual([]);
      expect(await store[methodName](['removed', 'work'], SPRING)).toMatchObject([
        { id: 'dentist' },
      ]);
      const events = await store[methodName](CALENDAR_IDS, SPRING);
      expect(new Set(events.map(({ key }) => key)).size).toBe(7);
    },
  );

  test('omits cancelled events and reads absent text as empty', async () => {
    const { getOnlyEvent } = createCalendarHarness(platform, [
      { ...DENTIST, id: 'cancelled', status: 'canceled' },
      { ...DENTIST, title: null, location: null, notes: null },
    ]);
    expect(await getOnlyEvent('2027-05-12')).toMatchObject({ title: '', location: '', notes: '' });
  });

  test('refuses a range that iOS would truncate', async () => {
    const { listEvents } = createCalendarHarness(platform);
    await expect(listEvents('2023-01-01', '2027-12-31')).rejects.toThrow('exceeds 1450 days');
  });

  test('distinguishes a failed read from missing access', async () => {
    const { store, fake, permission } = createCalendarHarness(platform);
    fake.failNextRead();
    await expect(store.listCalendars()).rejects.toMatchObject({ code: 'platformFailure' });
    permission.setStatus('denied');
    expect(await store.getPermission()).toEqual({ status: 'denied', canAskAgain: false });
    await expect(store.listEvents(CALENDAR_IDS, SPRING)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
    await expect(store.createEvent(buildNewEvent())).rejects.toMatchObject({
      code: 'permissionDenied',
    });
    permission.setStatus('undetermined');
    expect(await store.requestPermission()).toMatchObject({ status: 'granted' });
    expect(await store.listCalendars()).toHaveLength(CALENDAR_IDS.length);
  });

  test('runs one call at a time: writes, then the newest week, then scans', async () => {
    const { store, fake } = createCalendarHarness(platform, [DENTIST]);
    const completedNames = [];
    const calls = {
      scan: store.scanEvents(CALENDAR_IDS, SPRING),
      olderWeek: store.listEvents(CALENDAR_IDS, SPRING),
      newerWeek: store.listEvents(CALENDAR_IDS, SPRING),
      firstWrite: store.createEvent(buildNewEvent()),
      secondWrite: store.createEvent(buildNewEvent()),
    };
    await Promise.all(
      Object.entries(calls).map(([name, call]) => call.then(() => completedNames.push(name))),
    );
    expect(completedNames).toEqual(['firstWrite', 'secondWrite', 'newerWeek', 'olderWeek', 'scan']);
    expect(fake.getMaxConcurrency()).toBe(1);
  });

  test('an aborted scan rejects and reads no further calendar', async () => {
    const { store, fake } = createCalendarHarness(platform, [DENTIST]);
    const controller = new AbortController();
    const callNames = [];
    fake.setFaultSelector(({ name }) => {
      if (callNames.push(name) === 2) controller.abort();
    });
    await expect(store.scanEvents(CALENDAR_IDS, SPRING, controller.signal)).rejects.toThrow(
      'aborted',
    );
    expect(callNames).toEqual(['getCalendars', 'calendar.listEvents']);
  });

  test.each(['work', 'club'])('opens an event of "%s" in the calendar app', async (calendarId) => {
    const { store, fake, getOnlyEvent } = createCalendarHarness(platform, [
      { ...DENTIST, calendarId },
    ]);
    const event = await getOnlyEvent('2027-05-12');
    await store.openInCalendarApp(event);
    expect(fake.getOpenedEventIds()).toEqual(['dentist']);
    fake.setFaultSelector(({ name }) => (name === 'openInCalendar' ? 'reject' : undefined));
    await expect(store.openInCalendarApp(event)).rejects.toMatchObject({ code: 'platformFailure' });
  });
});

test.each([
  ['Arabic', '\u0660'],
  ['Persian', '\u06F0'],
  ['Devanagari', '\u0966'],
  ['Bengali', '\u09E6'],
  ['Myanmar', '\u1040'],
])(
  'android dates with %s digits are read, and identify an occurrence',
  async (_script, zeroDigit) => {
    const { store, getOnlyEvent, getStoredEvents } = createCalendarHarness('android', [TRAINING], {
      zeroDigit,
    });
    const event = await getOnlyEvent('2027-04-13');
    expect(event.timing).toEqual(buildTimed('2027-04-13T16:00', '2027-04-13T17:00'));
    await store.deleteEvent(event, 'single');
    expect(getStoredEvents()).toHaveLength(5);
  },
);

test('an event that was created in a hidden android calendar can be deleted', async () => {
  const calendars = [buildCalendar('work', { isHiddenBySystem: true })];
  const { store, listEvents, getStoredEvents } = createCalendarHarness('android', [], {
    calendars,
  });
  const event = await store.createEvent(buildNewEvent());
  expect(await listEvents('2027-05-12')).toEqual([]);
  await store.deleteEvent(event, 'single');
  expect(getStoredEvents()).toEqual([]);
});
