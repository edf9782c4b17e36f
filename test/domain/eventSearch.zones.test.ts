import fc from 'fast-check';

import { getTimingDates } from '@/domain/calendarEvent';
import { createSearchEntries, findEvents, getMonthRange, mergeChunks } from '@/domain/eventSearch';
import { addDays, toInstantMs } from '@/domain/localDate';

const TODAY = '2027-03-31';

function createEvent(key, timing, fields = {}) {
  return { key, title: `Event ${key}`, location: '', notes: '', timing, ...fields };
}

function createAllDayTiming(startDate, endDate = startDate) {
  return { kind: 'allDay', startDate, endDate };
}

function createTimedTiming(date, startHour, endHour) {
  const [startMs, endMs] = [startHour, endHour].map((hour) => toInstantMs(date, hour * 60));
  return { kind: 'timed', startMs, endMs };
}

function findKeys(entries, query) {
  return findEvents(entries, query, TODAY).map(({ date, events }) => [
    date,
    ...events.map(({ key }) => key),
  ]);
}

test.each([
  [-3, '2026-12-01', '2026-12-31'],
  [1, '2027-04-01', '2027-04-30'],
  [11, '2028-02-01', '2028-02-29'],
])('the month at offset %i is %s to %s', (monthOffset, startDate, endDate) => {
  expect(getMonthRange(TODAY, monthOffset)).toEqual({ startDate, endDate });
});

test.each([
  ['CAFE', 1],
  ['zóe', 1],
  ['muhlenstrasse', 1],
  ['(c++)', 1],
  ['book cafe', 1],
  ['cafe dinner', 0],
  ['.*', 0],
])('the query %s has %i matches', (query, matchCount) => {
  const event = createEvent('a', createAllDayTiming(TODAY), {
    title: 'Café with Zoë',
    location: 'Mühlenstraße 4',
    notes: 'Return the book (C++)',
  });
  expect(findKeys(createSearchEntries([event]), query)).toHaveLength(matchCount);
});

test('lists upcoming dates ascending, then past dates descending', () => {
  const entries = createSearchEntries([
    createEvent('lastYear', createAllDayTiming('2026-06-01')),
    createEvent('morning', createTimedTiming('2027-04-02', 9, 10)),
    createEvent('untilMidnight', createTimedTiming('2027-03-30', 20, 24)),
    createEvent('yesterday', createTimedTiming('2027-03-30', 8, 9)),
    createEvent('wholeDay', createAllDayTiming('2027-04-02')),
    createEvent('inProgress', createAllDayTiming('2027-03-20', '2027-04-10')),
  ]);
  expect(findKeys(entries, 'event')).toEqual([
    [TODAY, 'inProgress'],
    ['2027-04-02', 'wholeDay', 'morning'],
    ['2027-03-30', 'yesterday', 'untilMidnight'],
    ['2026-06-01', 'lastYear'],
  ]);
});

test('any subset of months, merged in any order, equals one read of their events', () => {
  const timingArbitrary = fc
    .tuple(fc.integer({ min: -100, max: 100 }), fc.nat(70), fc.nat(23), fc.boolean())
    .map(([dayOffset, dayCount, hour, isAllDay]) => {
      const date = addDays(TODAY, dayOffset);
      return isAllDay
        ? createAllDayTiming(date, addDays(date, dayCount))
        : createTimedTiming(date, hour, hour + dayCount);
    });
  const offsetsArbitrary = fc.shuffledSubarray([-3, -2, -1, 0, 1, 2, 3, 4]);
  const overlapsRange = (event, range) => {
    const { startDate, endDate } = getTimingDates(event.timing);
    return startDate <= range.endDate && endDate >= range.startDate;
  };

  fc.assert(
    fc.property(fc.array(timingArbitrary), offsetsArbitrary, (timings, monthOffsets) => {
      const events = timings.map((timing, index) => createEvent(`${index}`, timing));
      const ranges = monthOffsets.map((monthOffset) => getMonthRange(TODAY, monthOffset));
      const chunks = ranges.map((range) => ({
        monthStart: range.startDate,
        entries: createSearchEntries(events.filter((event) => overlapsRange(event, range))),
      }));
      const expectedEvents = events.filter((event) =>
        ranges.some((range) => overlapsRange(event, range)),
      );
      expect(mergeChunks(chunks)).toEqual(createSearchEntries(expectedEvents));
    }),
  );
});
