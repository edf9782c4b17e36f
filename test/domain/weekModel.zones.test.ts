import fc from 'fast-check';

import { buildWeek, createAllDayEvent, createTimedEvent } from '@/test/support/weekFixtures';

const QUARTER_HOUR_MS = 900_000;
const isoDateFormat = new Intl.DateTimeFormat('sv-SE');

function getOccupiedDates(weekStart, event) {
  return buildWeek(weekStart, { events: [event] })
    .filter((day) => day.events.length > 0)
    .map((day) => day.date);
}

test('a timed event is on exactly the dates that Intl reports for its quarter hours', () => {
  // The weeks of the daylight saving transitions in Los Angeles, Berlin and Santiago.
  const weekStarts = fc.constantFrom(
    '2027-03-08',
    '2027-03-22',
    '2027-03-29',
    '2027-08-30',
    '2027-10-25',
    '2027-11-01',
  );
  fc.assert(
    fc.property(
      weekStarts,
      fc.noBias(fc.integer({ min: -200, max: 800 })),
      fc.nat(300),
      (weekStart, startStep, stepCount) => {
        const startMs = Date.parse(weekStart) + startStep * QUARTER_HOUR_MS;
        const event = createTimedEvent('Event', startMs, startMs + stepCount * QUARTER_HOUR_MS);
        const expectedDates = new Set(
          Array.from({ length: stepCount || 1 }, (_, step) =>
            isoDateFormat.format(startMs + step * QUARTER_HOUR_MS),
          ),
        );
        const days = buildWeek(weekStart, { events: [event] });
        expect(days.map((day) => day.events.length)).toEqual(
          days.map((day) => Number(expectedDates.has(day.date))),
        );
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([
  ['2027-05-14T20:00', '2027-05-15T00:00', ['2027-05-14']],
  ['2027-05-14T20:00', '2027-05-15T00:01', ['2027-05-14', '2027-05-15']],
  ['2027-05-15T00:00', '2027-05-15T00:00', ['2027-05-15']],
])('an event from %s to %s is on %j', (start, end, expectedDates) => {
  expect(getOccupiedDates('2027-05-10', createTimedEvent('Party', start, end))).toEqual(
    expectedDates,
  );
});

test('an all-day span fills its days in each week', () => {
  const event = createAllDayEvent('Trip', '2027-07-31', '2027-08-14');
  expect(
    ['2027-07-26', '2027-08-02', '2027-08-09'].map(
      (weekStart) => getOccupiedDates(weekStart, event).length,
    ),
  ).toEqual([2, 7, 6]);
});

test('events are sorted all-day first and then by start, for any input order', () => {
  const expectedEvents = [
    createAllDayEvent('Trip', '2027-05-11', '2027-05-13'),
    createAllDayEvent('Bins', '2027-05-12'),
    createTimedEvent('Night shift', '2027-05-11T22:00', '2027-05-12T06:00'),
    createTimedEvent('Call A', '2027-05-12T09:00', '2027-05-12T10:00'),
    createTimedEvent('Call B', '2027-05-12T09:00', '2027-05-12T10:00'),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(expectedEvents, { minLength: expectedEvents.length }),
      (events) => {
        expect(buildWeek('2027-05-10', { events })[2].events).toEqual(expectedEvents);
      },
    ),
  );
});

test.each([
  [createAllDayEvent('Easter Monday', '2027-03-29'), 0],
  [createAllDayEvent('ostermontag ', '2027-03-29'), 0],
  [createAllDayEvent('Easter Monday', '2027-03-30'), 1],
  [createTimedEvent('Easter Monday', '2027-03-29T10:00', '2027-03-29T11:00'), 1],
])(
  'only an all-day event with the same title and date replaces a holiday label (%#)',
  (event, expectedLabelCount) => {
    const holidays = [
      { date: '2027-03-29', name: 'Easter Monday', alternativeNames: ['Ostermontag'] },
    ];
    const [monday] = buildWeek('2027-03-29', { events: [event], holidays });
    expect(monday.holidays).toHaveLength(expectedLabelCount);
    expect(monday.isPublicHoliday).toBe(true);
  },
);
