import fc from 'fast-check';

import { getTimingDates } from '@/domain/calendarEvent';
import {
  changeEnd,
  changeStart,
  createDefaultTiming,
  isEndBeforeStart,
  toggleAllDay,
} from '@/domain/draftTiming';
import {
  addDays,
  getMinuteOfDay,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import { buildAllDay, buildTimed } from '@/test/support/calendarHarness';

const toDate = (text: string) => text as LocalDate;

/** The daylight saving transitions of 2027 in Los Angeles, Berlin and Santiago. */
const TRANSITION_DATES = ['03-14', '11-07', '03-28', '10-31', '04-04', '09-05'].map((day) =>
  toDate(`2027-${day}`),
);

const dateArbitrary = fc
  .tuple(fc.constantFrom(...TRANSITION_DATES), fc.integer({ min: -1, max: 1 }))
  .map(([date, dayCount]) => addDays(date, dayCount));

const timedArbitrary = fc
  .tuple(dateArbitrary, fc.nat(95), fc.nat(300))
  .map(([date, startQuarterHours, durationQuarterHours]) => {
    const startMs = Date.parse(date) + startQuarterHours * 15 * MINUTE_MS;
    return {
      kind: 'timed',
      startMs,
      endMs: startMs + durationQuarterHours * 15 * MINUTE_MS,
    } as const;
  });

describe('createDefaultTiming', () => {
  test.each([
    ['2027-05-11T15:20', '10:00', '2027-05-12T11:00'],
    ['2027-05-12T07:05', '10:00', '2027-05-12T11:00'],
    ['2027-05-12T10:00', '11:00', '2027-05-12T12:00'],
    ['2027-05-12T22:59', '23:00', '2027-05-13T00:00'],
    ['2027-05-12T23:10', '10:00', '2027-05-12T11:00'],
  ])('at %s, an event on 12 May starts at %s', (now, startTime, end) => {
    expect(createDefaultTiming(toDate('2027-05-12'), Date.parse(now))).toEqual(
      buildTimed(`2027-05-12T${startTime}`, end),
    );
  });

  test.each(TRANSITION_DATES)('is from 10:00 to 11:00 on %s', (date) => {
    expect(createDefaultTiming(date, 0)).toEqual(buildTimed(`${date}T10:00`, `${date}T11:00`));
  });
});

describe('changeStart', () => {
  test('keeps the duration across daylight saving transitions', () => {
    fc.assert(
      fc.property(timedArbitrary, dateArbitrary, fc.nat(1439), (timing, date, minuteOfDay) => {
        const result = changeStart(timing, { date, minuteOfDay }) as typeof timing;
        expect(toLocalDate(result.startMs)).toBe(date);
        expect([minuteOfDay, minuteOfDay + 60]).toContain(getMinuteOfDay(result.startMs));
        expect(result.endMs - result.startMs).toBe(timing.endMs - timing.startMs);
      }),
    );
  });

  test.each(TRANSITION_DATES)('keeps the wall-clock time when the date becomes %s', (date) => {
    expect(changeStart(buildTimed('2027-01-12T16:00', '2027-01-12T17:30'), { date })).toEqual(
      buildTimed(`${date}T16:00`, `${date}T17:30`),
    );
  });

  test.each(TRANSITION_DATES)('confirming the shown time around %s moves no instant', (date) => {
    for (let hour = -24; hour < 48; hour += 1) {
      const startMs = Date.parse(date) + hour * 60 * MINUTE_MS;
      const timing = { kind: 'timed', startMs, endMs: startMs } as const;
      expect(changeStart(timing, { minuteOfDay: getMinuteOfDay(startMs) })).toEqual(timing);
    }
  });

  test('keeps the day count of an all-day event', () => {
    expect(
      changeStart(buildAllDay('2027-02-27', '2027-03-01'), { date: toDate('2027-10-30') }),
    ).toEqual(buildAllDay('2027-10-30', '2027-11-01'));
  });

  test.each([
    [buildAllDay('2027-05-12'), buildAllDay('2027-05-09', '2027-05-10')],
    [
      buildTimed('2027-05-12T10:00', '2027-05-12T11:00'),
      buildTimed('2027-05-09T10:00', '2027-05-10T11:00'),
    ],
  ])('corrects an end that was picked before the start: %j', (timing, expected) => {
    const invalidTiming = changeEnd(timing, { date: toDate('2027-05-10') });
    expect(isEndBeforeStart(invalidTiming)).toBe(true);
    expect(changeStart(invalidTiming, { date: toDate('2027-05-09') })).toEqual(expected);
  });
});

describe('toggleAllDay', () => {
  test('keeps the dates, and a second toggle restores the instants', () => {
    fc.assert(
      fc.property(timedArbitrary, (timing) => {
        const allDayTiming = toggleAllDay(timing);
        expect(allDayTiming).toEqual({ kind: 'allDay', ...getTimingDates(timing) });
        expect(toggleAllDay(allDayTiming, timing)).toEqual(timing);
      }),
    );
  });

  test('uses the default times without a previous timing', () => {
    expect(toggleAllDay(buildAllDay('2027-03-27', '2027-03-28'))).toEqual(
      buildTimed('2027-03-27T10:00', '2027-03-28T11:00'),
    );
  });

  test.each([
    ['an end at midnight', '2027-05-15T00:00', '2027-05-21T00:00'],
    ['an overnight event that was shortened to one day', '2027-05-15T08:00', '2027-05-20T21:00'],
  ])('applies the previous times of %s to a new date', (_name, previousEnd, expectedEnd) => {
    expect(
      toggleAllDay(buildAllDay('2027-05-20'), buildTimed('2027-05-14T20:00', previousEnd)),
    ).toEqual(buildTimed('2027-05-20T20:00', expectedEnd));
  });
});
