import { first, full, last, newMoon } from 'astronomia/moonphase';

import type { MoonPhaseAnnotation } from './dayAnnotations';
import { DAY_MS, getUtcMidnightMs, MINUTE_MS, toLocalDate, type DateRange } from './localDate';

type MoonMethod = 'exact' | 'average';

interface MoonPhaseOccurrence extends MoonPhaseAnnotation {
  instantMs: number;
}

const SYNODIC_MONTH_MS = 29.530589 * DAY_MS;
/** The start of lunation 0. */
const REFERENCE_NEW_MOON_MS = Date.UTC(2000, 0, 6, 18, 14);

/** astronomia converts its decimal year argument to a lunation number with this factor. */
const LUNATIONS_PER_YEAR = 12.3685;
const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;
/** Terrestrial Time minus UTC, unchanged since the leap second of 2016. */
const DELTA_T_MS = 69_184;

const PHASES = [
  { phase: 'new', fraction: 0, getJulianDay: newMoon },
  { phase: 'firstQuarter', fraction: 0.25, getJulianDay: first },
  { phase: 'full', fraction: 0.5, getJulianDay: full },
  { phase: 'lastQuarter', fraction: 0.75, getJulianDay: last },
] as const;

/** Exceeds a day, plus the largest UTC offset, plus the largest error of the average cycle. */
const SEARCH_MARGIN_MS = 3 * DAY_MS;

function toLunation(instantMs: number): number {
  return (instantMs - REFERENCE_NEW_MOON_MS) / SYNODIC_MONTH_MS;
}

/** Rounds to the nearest minute, as almanacs do, but never across local midnight. */
function convertJulianDay(julianEphemerisDay: number): number {
  const instantMs = (julianEphemerisDay - UNIX_EPOCH_JULIAN_DAY) * DAY_MS - DELTA_T_MS;
  const roundedMs = Math.round(instantMs / MINUTE_MS) * MINUTE_MS;
  return toLocalDate(roundedMs) === toLocalDate(instantMs) ? roundedMs : roundedMs - MINUTE_MS;
}

/** The principal phases whose date in the device's time zone is within the range, in order. */
export function computeMoonPhases(
  { startDate, endDate }: DateRange,
  method: MoonMethod,
): MoonPhaseOccurrence[] {
  const minLunation = toLunation(getUtcMidnightMs(startDate) - SEARCH_MARGIN_MS);
  const maxLunation = toLunation(getUtcMidnightMs(endDate) + SEARCH_MARGIN_MS);
  const occurrences: MoonPhaseOccurrence[] = [];
  for (let cycle = Math.floor(minLunation); cycle <= maxLunation; cycle++) {
    for (const { phase, fraction, getJulianDay } of PHASES) {
      const lunation = cycle + fraction;
      if (lunation < minLunation || lunation > maxLunation) continue;
      const instantMs =
        method === 'exact'
          ? convertJulianDay(getJulianDay(2000 + lunation / LUNATIONS_PER_YEAR))
          : Math.round(REFERENCE_NEW_MOON_MS + lunation * SYNODIC_MONTH_MS);
      const date = toLocalDate(instantMs);
      if (date >= startDate && date <= endDate) occurrences.push({ date, phase, instantMs });
    }
  }
  return occurrences;
}
