import fc from 'fast-check';

import { getYearRange } from '@/domain/dateRange';
import { addDays, createLocalDate, DAY_MS, MINUTE_MS, toLocalDate } from '@/domain/localDate';
import { computeMoonPhases } from '@/domain/moonPhases';

const PHASE_ORDER = ['new', 'firstQuarter', 'full', 'lastQuarter'];

function computeDayPhases(instantMs: number, method: 'exact' | 'average') {
  const date = toLocalDate(instantMs);
  return computeMoonPhases({ startDate: date, endDate: date }, method);
}

// Values of the United States Naval Observatory. Three are within two minutes of midnight:
// 2024 in Berlin, 2030 in Kathmandu and 2036 in New York.
test.each([
  ['2020-01-03T04:45Z', 'firstQuarter'],
  ['2024-02-09T22:59Z', 'new'],
  ['2027-03-30T00:54Z', 'lastQuarter'],
  ['2027-04-06T23:51Z', 'new'],
  ['2027-04-20T22:27Z', 'full'],
  ['2030-01-26T18:14Z', 'lastQuarter'],
  ['2036-02-27T04:59Z', 'new'],
  ['2040-12-18T12:15Z', 'full'],
])('the exact method gives %s (%s) within a minute, on the same local date', (instant, phase) => {
  const expectedMs = Date.parse(instant);
  const occurrences = computeDayPhases(expectedMs, 'exact');
  expect(occurrences).toMatchObject([{ phase }]);
  expect(Math.abs(occurrences[0]!.instantMs - expectedMs)).toBeLessThanOrEqual(MINUTE_MS);
});

test.each([
  [0, 'new'],
  [0.25, 'firstQuarter'],
  [-0.25, 'lastQuarter'],
  [1000.5, 'full'],
])(
  'the average method puts lunation %d at 29.530589 days each from 2000-01-06 18:14 UTC',
  (lunation, phase) => {
    const instantMs = Math.round(Date.parse('2000-01-06T18:14Z') + lunation * 29.530589 * DAY_MS);
    expect(computeDayPhases(instantMs, 'average')).toMatchObject([{ phase, instantMs }]);
  },
);

describe.each(['exact', 'average'] as const)('%s method', (method) => {
  const yearArbitrary = fc.integer({ min: 1900, max: 2200 });

  test('no phase is skipped or repeated across New Year', () => {
    fc.assert(
      fc.property(yearArbitrary, (year) => {
        const phases = [year, year + 1]
          .flatMap((listYear) => computeMoonPhases(getYearRange(listYear), method))
          .map(({ phase }) => phase);
        const offset = PHASE_ORDER.indexOf(phases[0]!);
        expect([98, 99, 100]).toContain(phases.length);
        expect(phases).toEqual(phases.map((_, index) => PHASE_ORDER[(offset + index) % 4]));
      }),
      { numRuns: 30 },
    );
  });

  test('single days add up to their year', () => {
    fc.assert(
      fc.property(yearArbitrary, (year) => {
        const startDate = createLocalDate(year, 1, 1);
        const dayPhases = Array.from({ length: 365 }, (_, index) =>
          addDays(startDate, index),
        ).flatMap((date) => computeMoonPhases({ startDate: date, endDate: date }, method));
        expect(dayPhases).toEqual(
          computeMoonPhases({ startDate, endDate: addDays(startDate, 364) }, method),
        );
      }),
      { numRuns: 20 },
    );
  });
});
