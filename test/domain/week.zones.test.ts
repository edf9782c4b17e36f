import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  isLeapYear,
  isLocalDate,
  toInstantMs,
  toLocalDate,
} from '@/domain/localDate';
import { getMonthGrid } from '@/domain/monthGrid';
import { getDayOfYear, getWeekNumber, getWeekStart } from '@/domain/week';

/** An independent calendar, counted day by day from Monday, 1 January 1900 without `Date`. */
function createReferenceDays() {
  const days = [];
  let weekNumber = 0;
  for (let year = 1900; year <= 2101; year += 1) {
    const februaryLength = year % 4 === 0 && year !== 1900 && year !== 2100 ? 29 : 28;
    let dayOfYear = 0;
    [31, februaryLength, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].forEach(
      (monthLength, monthIndex) => {
        for (let day = 1; day <= monthLength; day += 1) {
          const isNearFourthOfJanuary =
            (monthIndex === 11 && day >= 29) || (monthIndex === 0 && day <= 4);
          if (days.length % 7 === 0) weekNumber = isNearFourthOfJanuary ? 1 : weekNumber + 1;
          dayOfYear += 1;
          const date = [year, monthIndex + 1, day]
            .map((part) => String(part).padStart(2, '0'))
            .join('-');
          days.push({ date, weekNumber, dayOfYear });
        }
      },
    );
  }
  return days;
}

const referenceDays = createReferenceDays();
const dayIndexArbitrary = fc.noBias(fc.integer({ min: 40, max: referenceDays.length - 40 }));
const RUN_OPTIONS = { numRuns: 3000 };

test('week starts, week numbers and days of the year match the reference', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, (dayIndex) => {
      const { date, dayOfYear } = referenceDays[dayIndex];
      const monday = referenceDays[dayIndex - (dayIndex % 7)];
      const sundayIndex = dayIndex - ((dayIndex + 1) % 7);
      expect(getWeekStart(date, 'mon')).toBe(monday.date);
      expect(getWeekNumber(monday.date)).toBe(monday.weekNumber);
      expect(getWeekStart(date, 'sun')).toBe(referenceDays[sundayIndex].date);
      expect(getWeekNumber(referenceDays[sundayIndex].date)).toBe(
        referenceDays[sundayIndex + 1].weekNumber,
      );
      expect(getDayOfYear(date)).toBe(dayOfYear);
    }),
    RUN_OPTIONS,
  );
});

test('date arithmetic matches the reference', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, dayIndexArbitrary, (startIndex, endIndex) => {
      const [startDate, endDate] = [startIndex, endIndex].map((index) => referenceDays[index].date);
      expect(addDays(startDate, endIndex - startIndex)).toBe(endDate);
      expect(countDaysBetween(startDate, endDate)).toBe(endIndex - startIndex);
    }),
  );
});

test('minute 0 is the first instant of every date in 2027', () => {
  for (const { date } of referenceDays.filter((day) => day.date.startsWith('2027'))) {
    expect(toLocalDate(toInstantMs(date, 0))).toBe(date);
    expect(toLocalDate(toInstantMs(date, 0) - 1)).toBe(addDays(date, -1));
  }
});

test('a month grid holds the whole month and no week outside it', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, fc.constantFrom('mon', 'sun'), (dayIndex, firstWeekday) => {
      const { date } = referenceDays[dayIndex];
      const isInMonth = (gridDate) => gridDate.startsWith(date.slice(0, 7));
      const weeks = getMonthGrid(date, getWeekStart(date, firstWeekday));
      const nearbyDates = referenceDays.slice(dayIndex - 31, dayIndex + 31).map((day) => day.date);
      expect(weeks.flat().filter(isInMonth)).toEqual(nearbyDates.filter(isInMonth));
      expect(
        weeks.every(
          (week) => week.some(isInMonth) && getWeekStart(week[6], firstWeekday) === week[0],
        ),
      ).toBe(true);
    }),
  );
});

test.each([
  ['2027-01-01', 'mon', '2026-12-28', 53],
  ['2027-01-04', 'mon', '2027-01-04', 1],
  ['2029-12-31', 'mon', '2029-12-31', 1],
  ['2027-01-03', 'sun', '2027-01-03', 1],
])(
  '%s with first weekday %s is in the week from %s, number %i',
  (date, firstWeekday, expectedStart, expectedNumber) => {
    expect(getWeekStart(date, firstWeekday)).toBe(expectedStart);
    expect(getWeekNumber(expectedStart)).toBe(expectedNumber);
  },
);

test('isLeapYear applies the century rules', () => {
  expect([1900, 2000, 2027, 2028, 2100].filter(isLeapYear)).toEqual([2000, 2028]);
});

test('isLocalDate accepts only dates that exist', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', '', 20270101].filter(isLocalDate),
  ).toEqual(['2028-02-29']);
});
