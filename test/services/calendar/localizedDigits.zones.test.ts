import fc from 'fast-check';

import { RECURRENCE_PRESETS } from '@/domain/draftRecurrence';
import { addDays } from '@/domain/localDate';
import {
  buildAllDay,
  buildNewEvent,
  buildTimed,
  createCalendarHarness,
  PLATFORMS,
} from '@/test/support/calendarHarness';

const PERSIAN_ZERO = '\u06f0';

test.each(PLATFORMS)('a series on %s has the same occurrences with Persian digits', (platform) =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...RECURRENCE_PRESETS),
      fc.constantFrom('2027-01-31', '2027-05-12', '2027-08-30', '2028-02-29'),
      fc.oneof(fc.nat(70), fc.nat(1500), fc.constant(1461)),
      fc.boolean(),
      async (preset, startDate, dayCount, isAllDay) => {
        const timing = isAllDay
          ? buildAllDay(startDate)
          : buildTimed(`${startDate}T22:30`, `${startDate}T23:30`);
        const recurrence = { ...preset, endDate: addDays(startDate, dayCount) };

        async function listStartDates(zeroDigit) {
          const { store, fake } = createCalendarHarness(platform, [], { zeroDigit });
          await store.createEvent(buildNewEvent({ timing, recurrence }));
          return fake.getEvents('2027-01-01', '2040-01-01').map((event) => event.startDate);
        }

        expect(await listStartDates(PERSIAN_ZERO)).toEqual(await listStartDates('0'));
      },
    ),
  ),
);
