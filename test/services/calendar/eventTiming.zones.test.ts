import { parseNativeTiming } from '@/services/calendar/nativeDates';
import { getSystemTimeZone } from '@/test/fakes/calendar/eventRow';
import {
  buildAllDay,
  buildCopy,
  buildNewEvent,
  buildTimed,
  createCalendarHarness,
  DENTIST,
  PLATFORMS,
} from '@/test/support/calendarHarness';

const ALL_DAY_EVENT = { ...DENTIST, allDay: true, startDate: '2027-05-12', endDate: '2027-05-12' };
const AFTERNOON = buildTimed('2027-05-12T14:00', '2027-05-12T15:30');

function toIsoString(localTime) {
  return new Date(localTime).toISOString();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', '2027-05-12T00:00:00.000Z', '2027-05-13T00:00:00.000Z'],
  ['android', '2027-05-12T00:00:00.000Z', '2027-05-12T00:00:00.000Z'],
  ['ios', toIsoString('2027-05-12T00:00'), toIsoString('2027-05-12T23:59:59')],
  ['ios', toIsoString('2027-05-12T00:00'), toIsoString('2027-05-13T00:00')],
])('the %s all-day form %s to %s is 12 May only', (platform, startDate, endDate) => {
  expect(parseNativeTiming({ startDate, endDate, allDay: true }, platform)).toEqual(
    buildAllDay('2027-05-12'),
  );
});

describe.each(PLATFORMS)('event timing on %s', (platform) => {
  async function countEventsByDay(event, dates) {
    const { listEvents } = createCalendarHarness(platform, [event]);
    return Promise.all(dates.map(async (date) => (await listEvents(date)).length));
  }

  test('an all-day event is listed on its date only', async () => {
    expect(
      await countEventsByDay(ALL_DAY_EVENT, ['2027-05-11', '2027-05-12', '2027-05-13']),
    ).toEqual([0, 1, 0]);
  });

  test.each([
    ['00:00', [1, 0]],
    ['00:01', [1, 1]],
  ])('Friday 20:00 to %s is listed %j', async (endTime, expected) => {
    const event = { ...DENTIST, startDate: '2027-05-14T20:00', endDate: `2027-05-15T${endTime}` };
    expect(await countEventsByDay(event, ['2027-05-14', '2027-05-15'])).toEqual(expected);
  });

  test('31 July to 14 August is listed in each week that it overlaps', async () => {
    const { listEvents } = createCalendarHarness(platform, [
      { ...ALL_DAY_EVENT, startDate: '2027-07-31', endDate: '2027-08-14' },
    ]);
    const expected = [{ timing: buildAllDay('2027-07-31', '2027-08-14') }];
    expect(await listEvents('2027-07-26', '2027-08-01')).toMatchObject(expected);
    expect(await listEvents('2027-08-02', '2027-08-08')).toMatchObject(expected);
    expect(await listEvents('2027-08-09', '2027-08-15')).toMatchObject(expected);
    expect(await listEvents('2027-08-15', '2027-08-22')).toEqual([]);
  });

  test('an all-day event on each day of the year reads back on that day', async () => {
    const { store, getOnlyEvent } = createCalendarHarness(platform);
    for (let day = 1; day <= 365; day += 1) {
      const date = new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
      const event = await store.createEvent(buildNewEvent({ timing: buildAllDay(date) }));
      expect(event.timing).toEqual(buildAllDay(date));
      expect(await getOnlyEvent(date)).toEqual(event);
    }
  });

  test('an event converts from all-day to timed and back', async () => {
    const { store, getOnlyEvent } = createCalendarHarness(platform, [ALL_DAY_EVENT]);
    for (const timing of [AFTERNOON, buildAllDay('2027-05-12', '2027-05-14')]) {
      await store.updateEvent(await getOnlyEvent('2027-05-12'), { timing }, 'single');
      expect((await getOnlyEvent('2027-05-12')).timing).toEqual(timing);
    }
  });
});

test('ios restores an all-day event if resending its times fails', async () => {
  const { store, fake, getOnlyEvent, getStoredEvents } = createCalendarHarness('ios', [
    { ...ALL_DAY_EVENT, notes: undefined },
  ]);
  const expected = getStoredEvents();
  fake.setFaultSelector(({ kind }) =>
    kind === 'write' && fake.getWriteCount() === 2 ? 'reject' : undefined,
  );
  const changes = { timing: AFTERNOON, title: 'Other', notes: 'Added', alarmOffsets: [] };
  await expect(
    store.updateEvent(await getOnlyEvent('2027-05-12'), changes, 'single'),
  ).rejects.toMatchObject({ code: 'platformFailure' });
  expect(getStoredEvents()).toEqual(expected);
});

test('ios reports an unverified write if both the resend and its rollback fail', async () => {
  const { store, fake, getOnlyEvent } = createCalendarHarness('ios', [ALL_DAY_EVENT]);
  fake.setFaultSelector(({ kind }) =>
    kind === 'write' && fake.getWriteCount() > 1 ? 'reject' : undefined,
  );
  await expect(
    store.updateEvent(await getOnlyEvent('2027-05-12'), { timing: AFTERNOON }, 'single'),
  ).rejects.toMatchObject({ code: 'unverifiedWrite' });
});

describe('time zone fields on android', () => {
  const deviceZones = { timeZone: getSystemTimeZone(), endTimeZone: getSystemTimeZone() };
  const utcZones = { timeZone: 'UTC', endTimeZone: 'UTC' };

  test('an all-day event created at 00:30 is stored between UTC midnights', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-05-12T00:30'));
    const { store, fake } = createCalendarHarness('android');
    const { id } = await store.createEvent(buildNewEvent({ timing: buildAllDay('2027-05-12') }));
    expect(fake.table.getRow(id)).toMatchObject({
      startMs: Date.parse('2027-05-12T00:00Z'),
      endMs: Date.parse('2027-05-13T00:00Z'),
      ...utcZones,
    });
  });

  test('a new time keeps the zones, and a conversion replaces them', async () => {
    const flightZones = { timeZone: 'Asia/Tokyo', endTimeZone: 'Europe/Lisbon' };
    const { store, fake, getOnlyEvent } = createCalendarHarness('android', [
      { ...DENTIST, ...flightZones },
    ]);
    for (const [timing, expectedZones] of [
      [AFTERNOON, flightZones],
      [buildAllDay('2027-05-12'), utcZones],
      [AFTERNOON, deviceZones],
    ]) {
      await store.updateEvent(await getOnlyEvent('2027-05-12'), { timing }, 'single');
      expect(fake.table.getRow('dentist')).toMatchObject(expectedZones);
    }
  });

  test('a timed copy of an all-day event has the zone of the device', async () => {
    const { store, fake, getOnlyEvent } = createCalendarHarness('android', [ALL_DAY_EVENT]);
    const details = await store.getEventDetails(await getOnlyEvent('2027-05-12'));
    const { id } = await store.createEvent({ ...buildCopy(details), timing: AFTERNOON });
    expect(fake.table.getRow(id)).toMatchObject(deviceZones);
  });
});
