import {
  buildAllDay,
  buildCalendar,
  buildCopy,
  buildNewEvent,
  buildTimed,
  createCalendarHarness,
  DENTIST,
  PLATFORMS,
  TRAINING,
} from '@/test/support/calendarHarness';

async function openDentist(platform, fields = {}) {
  const harness = createCalendarHarness(platform, [{ ...DENTIST, ...fields }]);
  const event = await harness.getOnlyEvent('2027-05-12');
  const details = await harness.store.getEventDetails(event);
  const listRows = () =>
    harness.fake.table
      .listOccurrences(Date.parse('2027-05-01'), Date.parse('2027-06-01'))
      .map(({ row }) => row);
  return { ...harness, event, details, listRows, initialEvents: harness.getStoredEvents() };
}

const PRESERVED_FIELDS = {
  ios: { availability: 'free', url: 'https://example.com/booking' },
  android: {
    availability: 'free',
    accessLevel: 'private',
    timeZone: 'Asia/Tokyo',
    endTimeZone: 'Europe/Lisbon',
  },
};
const OTHER_ALARMS = {
  ios: [{ absoluteDate: '2027-05-01T08:00:00.000Z', relativeOffset: 0 }],
  android: [
    { relativeOffset: -60, method: 'email' },
    { relativeOffset: 1, method: 'alert' },
  ],
};

describe.each(PLATFORMS)('a single event on %s', (platform) => {
  test('is created with its text unchanged, its reminders and its availability', async () => {
    const { store, fake, getOnlyEvent } = createCalendarHarness(platform);
    const text = { title: '🎂 موعد 会议 {{x}}', location: 'A; B, C', notes: 'One\nTwo' };
    const event = await store.createEvent(
      buildNewEvent({ ...text, alarmOffsets: [0, -15], isFree: true }),
    );
    expect(await getOnlyEvent('2027-05-12')).toEqual(event);
    expect(await store.getEventDetails(event)).toMatchObject({
      event: text,
      alarmOffsets: [0, -15],
    });
    expect(fake.table.getRow(event.id).availability).toBe('free');
  });

  test('keeps both alarms through rename, delete and undo', async () => {
    const { store, event, getStoredEvents } = await openDentist(platform);
    const expected = [{ title: 'Orthodontist', notes: 'Check-up', alarmOffsets: [-15, -1440] }];
    await store.updateEvent(event, { title: 'Orthodontist' }, 'single');
    expect(getStoredEvents()).toMatchObject(expected);
    const snapshot = buildCopy(await store.getEventDetails(event));
    await store.deleteEvent(event, 'single');
    expect(getStoredEvents()).toEqual([]);
    await store.createEvent(snapshot);
    expect(getStoredEvents()).toMatchObject(expected);
  });

  test('keeps its preserved fields through delete and undo', async () => {
    const fields = { ...PRESERVED_FIELDS[platform], alarms: OTHER_ALARMS[platform] };
    const { store, event, details, listRows } = await openDentist(platform, fields);
    await store.deleteEvent(event, 'single');
    await store.createEvent(buildCopy(details));
    expect(listRows()).toMatchObject([fields]);
  });

  test('moves from Work to Family with its reminders and preserved fields', async () => {
    const { store, event, initialEvents, getStoredEvents, listRows } = await openDentist(
      platform,
      PRESERVED_FIELDS[platform],
    );
    await store.updateEvent(event, { calendarId: 'family' }, 'single');
    expect(getStoredEvents()).toEqual([
      { ...initialEvents[0], id: expect.any(String), calendarId: 'family' },
    ]);
    expect(listRows()).toMatchObject([PRESERVED_FIELDS[platform]]);
  });

  test.each([{ location: '' }, { location: '', calendarId: 'family' }])(
    'the change %j keeps a change made elsewhere',
    async (changes) => {
      const { store, fake, event, getOnlyEvent } = await openDentist(platform);
      fake.updateExternalEvent('dentist', { notes: 'Changed elsewhere' });
      await store.updateEvent(event, { ...changes, title: undefined }, 'single');
      expect(await getOnlyEvent('2027-05-12')).toMatchObject({
        ...changes,
        title: 'Dentist',
        notes: 'Changed elsewhere',
      });
    },
  );

  test('is not written without a change', async () => {
    const { store, fake, event } = await openDentist(platform);
    await store.updateEvent(event, { calendarId: 'work' }, 'single');
    expect(fake.getWriteCount()).toBe(0);
  });

  test('a change of reminders keeps the alarms that the editor cannot express', async () => {
    const otherAlarms = OTHER_ALARMS[platform];
    const alarms = [{ relativeOffset: -15 }, ...otherAlarms];
    const { store, event, details, listRows } = await openDentist(platform, { alarms });
    expect(details).toMatchObject({
      alarmOffsets: [-15],
      otherAlarmCount: otherAlarms.length,
      canEditAlarms: true,
    });
    await store.updateEvent(event, { alarmOffsets: [-60] }, 'single');
    expect(listRows()[0].alarms).toMatchObject([{ relativeOffset: -60 }, ...otherAlarms]);
    await store.updateEvent(event, { alarmOffsets: [] }, 'single');
    expect(listRows()[0].alarms).toEqual(otherAlarms);
  });

  test('with attendees is edited in place and never moved', async () => {
    const { store, event, details, getStoredEvents } = await openDentist(platform, {
      attendeeCount: 2,
    });
    expect(details.hasAttendees).toBe(true);
    await expect(
      store.updateEvent(event, { calendarId: 'family' }, 'single'),
    ).rejects.toMatchObject({ code: 'unsafeWrite' });
    await store.updateEvent(event, { timing: buildAllDay('2027-05-13') }, 'single');
    expect(getStoredEvents()).toMatchObject([
      { id: 'dentist', calendarId: 'work', startDate: '2027-05-13', attendeeCount: 2 },
    ]);
  });

  test('in a read-only calendar is readable and can be duplicated, but not written', async () => {
    const { store, fake, event, details } = await openDentist(platform, { calendarId: 'club' });
    expect(details).toMatchObject({
      event,
      textEditScopes: [],
      scheduleEditScopes: [],
      deleteScopes: [],
    });
    const expected = { code: 'calendarNotWritable' };
    await expect(store.updateEvent(event, { title: 'X' }, 'single')).rejects.toMatchObject(
      expected,
    );
    await expect(store.deleteEvent(event, 'single')).rejects.toMatchObject(expected);
    await expect(store.createEvent(buildCopy(details))).rejects.toMatchObject(expected);
    expect(fake.getWriteCount()).toBe(0);
    expect(await store.createEvent({ ...buildCopy(details), calendarId: 'work' })).toMatchObject({
      title: 'Dentist',
      calendarId: 'work',
    });
  });

  test('is not moved to a calendar that was removed', async () => {
    const { store, fake, event } = await openDentist(platform);
    fake.setCalendars([buildCalendar('work')]);
    await expect(
      store.updateEvent(event, { calendarId: 'family' }, 'single'),
    ).rejects.toMatchObject({ code: 'calendarNotWritable' });
    expect(fake.getWriteCount()).toBe(0);
  });

  test.each([
    buildTimed('2027-05-12T11:00', '2027-05-12T10:00'),
    buildTimed('invalid', '2027-05-12T10:00'),
    buildAllDay('2027-05-12', '2027-05-11'),
  ])('refuses the timing %j', async (timing) => {
    const { store, event } = await openDentist(platform);
    const expected = { code: 'unsafeWrite' };
    await expect(store.createEvent(buildNewEvent({ timing }))).rejects.toMatchObject(expected);
    await expect(store.updateEvent(event, { timing }, 'single')).rejects.toMatchObject(expected);
  });

  test.each([
    ['deleted', (fake) => fake.deleteExternalEvent('dentist')],
    [
      'rescheduled',
      (fake) => fake.updateExternalEvent('dentist', { startDate: '2027-05-12T09:00' }),
    ],
    ['moved', (fake) => fake.updateExternalEvent('dentist', { calendarId: 'family' })],
  ])('that was %s elsewhere is not found', async (_name, changeExternally) => {
    const { store, fake, event } = await openDentist(platform);
    changeExternally(fake);
    const expected = { code: 'eventNotFound' };
    await expect(store.getEventDetails(event)).rejects.toMatchObject(expected);
    await expect(store.updateEvent(event, { title: 'X' }, 'single')).rejects.toMatchObject(
      expected,
    );
    await expect(store.deleteEvent(event, 'single')).rejects.toMatchObject(expected);
    expect(fake.getWriteCount()).toBe(0);
  });

  test('that became a series elsewhere loses only one occurrence to a delete', async () => {
    const { store, fake, event, getStoredEvents } = await openDentist(platform);
    fake.updateExternalEvent('dentist', { rrule: 'FREQ=WEEKLY;COUNT=3' });
    await store.deleteEvent(event, 'single');
    expect(getStoredEvents()).toHaveLength(2);
  });

  test.each([
    [1, undefined, undefined],
    [1, 'ignore', 'platformFailure'],
    [2, undefined, 'unverifiedWrite'],
    [2, 'ignore', 'unverifiedWrite'],
  ])(
    'after %i failed verification queries, a delete with fault %s has the error code %s',
    async (queryFaultCount, deleteFault, expectedCode) => {
      const { store, fake, event } = await openDentist(platform);
      const queryFaults = Array(queryFaultCount).fill('reject');
      fake.setFaultSelector(({ kind }) => {
        if (kind === 'write') return deleteFault;
        return fake.getWriteCount() > 0 ? queryFaults.pop() : undefined;
      });
      expect(await store.deleteEvent(event, 'single').catch(({ code }) => code)).toBe(expectedCode);
    },
  );

  test('without a duration can be deleted', async () => {
    const { store, event, getStoredEvents } = await openDentist(platform, {
      endDate: DENTIST.startDate,
    });
    await store.deleteEvent(event, 'single');
    expect(getStoredEvents()).toEqual([]);
  });

  test.each([
    ['create', (store) => store.createEvent(buildNewEvent())],
    ['update', (store, event) => store.updateEvent(event, { title: 'X' }, 'single')],
    ['move', (store, event) => store.updateEvent(event, { calendarId: 'family' }, 'single')],
    ['delete', (store, event) => store.deleteEvent(event, 'single')],
    ['calendar creation', (store) => store.createLocalCalendar('Weekleaf', '#189A63')],
  ])('a failed %s changes nothing', async (_name, runWrite) => {
    const { store, fake, event, initialEvents, getStoredEvents } = await openDentist(platform);
    fake.failNextWrite();
    await expect(runWrite(store, event)).rejects.toMatchObject({
      name: 'CalendarError',
      code: 'platformFailure',
    });
    expect(getStoredEvents()).toEqual(initialEvents);
  });
});

test('an ios location alarm locks the reminders, survives an edit and is not copied', async () => {
  const { store, event, details, getStoredEvents } = await openDentist('ios', {
    hasLocationAlarm: true,
  });
  expect(details).toMatchObject({ otherAlarmCount: 1, canEditAlarms: false });
  await expect(store.updateEvent(event, { alarmOffsets: [] }, 'single')).rejects.toMatchObject({
    code: 'unsafeWrite',
  });
  await store.updateEvent(event, { title: 'Renamed' }, 'single');
  await store.createEvent(buildCopy(details));
  expect(getStoredEvents()).toMatchObject([
    { title: 'Renamed', hasLocationAlarm: true },
    { title: 'Dentist', alarmOffsets: [-15, -1440] },
  ]);
});

test.each([
  ['reject', 'platformFailure', 1],
  ['rejectAfterEffect', 'unverifiedWrite', 2],
])('an android duplicate with alarms and fault %s reports %s', async (fault, code, eventCount) => {
  const { store, fake, details, getStoredEvents } = await openDentist('android');
  fake.setFaultSelector(({ name }) => (name === 'createEvent' ? fault : undefined));
  await expect(store.createEvent(buildCopy(details))).rejects.toMatchObject({ code });
  expect(getStoredEvents()).toHaveLength(eventCount);
});

describe.each([
  ['a move', DENTIST, '2027-05-12', { calendarId: 'family' }],
  ['an edit of one occurrence', TRAINING, '2027-04-13', { title: 'Match' }],
])('the delete step of %s on android', (_name, storedEvent, date, changes) => {
  /** `faults` applies to the create, the delete and the rollback. */
  async function runWithFaults(faults, { failsVerification = false } = {}) {
    const { store, fake, getOnlyEvent, getStoredEvents } = createCalendarHarness('android', [
      storedEvent,
    ]);
    const initialEvents = getStoredEvents();
    fake.setFaultSelector(({ kind }) => {
      if (kind === 'write') return faults[fake.getWriteCount() - 1];
      return failsVerification && fake.getWriteCount() === 2 ? 'reject' : undefined;
    });
    const errorCode = await store
      .updateEvent(await getOnlyEvent(date), changes, 'single')
      .catch(({ code }) => code);
    return {
      errorCode,
      initialEvents,
      events: getStoredEvents(),
      dayEvents: fake.getEvents(date, date),
    };
  }

  test.each(['reject', 'ignore'])('is rolled back after the fault "%s"', async (fault) => {
    const { errorCode, events, initialEvents } = await runWithFaults([undefined, fault]);
    expect(errorCode).toBe('platformFailure');
    expect(events).toEqual(initialEvents);
  });

  test('reports the copy if the rollback fails too', async () => {
    const { errorCode, dayEvents } = await runWithFaults([undefined, 'reject', 'reject']);
    expect(errorCode).toBe('copyRemains');
    expect(dayEvents).toHaveLength(2);
  });

  test('is reported as unverified if it has no effect and its verification fails', async () => {
    const result = await runWithFaults([undefined, 'ignore'], { failsVerification: true });
    expect(result.errorCode).toBe('unverifiedWrite');
    expect(result.dayEvents).toHaveLength(2);
  });

  test.each([
    ['rejectAfterEffect', false, undefined],
    [undefined, true, 'unverifiedWrite'],
    ['rejectAfterEffect', true, 'unverifiedWrite'],
  ])(
    'keeps the copy with fault %s and failsVerification %s',
    async (fault, failsVerification, errorCode) => {
      expect(await runWithFaults([undefined, fault], { failsVerification })).toMatchObject({
        errorCode,
        dayEvents: [changes],
      });
    },
  );
});
