import { createLocalDate, toInstantMs } from './localDate';

/** A date without a daylight saving transition, so that every wall-clock time exists on it. */
const REFERENCE_DATE = createLocalDate(2026, 1, 14);

/** An instant at `minuteOfDay`, for the display of a time that has no date. */
export function toReferenceInstantMs(minuteOfDay: number): number {
  return toInstantMs(REFERENCE_DATE, minuteOfDay);
}
